import assert from 'node:assert/strict'
import { test } from 'node:test'

import { ALBUMS } from '#dev/seed/albums.js'
import { seedDatabase } from '#dev/seed/index.js'
import { EMPTY_LOGIN, JAVI, MARA } from '#dev/seed/test-logins.js'
import { createSignedInClient } from '#dev/server/test-sessions.js'
import { setUpServer } from '#test/helpers/server/index.js'

const SHORT_TAKE = {
  name: 'Take 1',
  uploader: MARA,
  daysAgo: 1,
  form: 'outro',
  comments: [
    { atSeconds: 1, author: JAVI, body: 'late snare', replies: [{ author: MARA, body: 'Sorry' }] }
  ]
}
// The whole library is ten minutes of audio, which is slow to convert.
const albums = ALBUMS.slice(0, 2).map(album => {
  return { ...album, tracks: [{ ...album.tracks[0], takes: [SHORT_TAKE] }] }
})

const testServer = await setUpServer()
const { database } = testServer

function createClient (email) {
  return createSignedInClient(testServer.context, testServer.baseUrl, email)
}

async function createFailingClient (email) {
  const client = await createClient(email)
  client.interceptors.request.use(request => {
    if (request.data?.parentId) throw new Error('simulated interruption at the first reply')
    return request
  })
  return client
}

async function listAlbumTitles ({ email }) {
  const client = await createClient(email)
  const response = await client.get('/albums')
  return response.data.albums.map(album => album.title)
}

// Every test sees a seed that was interrupted once and then completed.
await assert.rejects(seedDatabase({ createClient: createFailingClient, albums }), /interruption/)
await seedDatabase({ createClient, albums })

test('gives the first login every album in order', async () => {
  assert.deepEqual(await listAlbumTitles(MARA), ['Spring EP', 'Tuesday rehearsals'])
})

test('leaves one login empty', async () => {
  assert.deepEqual(await listAlbumTitles(EMPTY_LOGIN), [])
})

test('uploads and converts each take once', async () => {
  assert.deepEqual(await database('takes').pluck('status'), ['ready', 'ready'])
})

test('threads a reply under its comment', async () => {
  const comments = await database('comments').orderBy('createdAt').limit(2)

  assert.deepEqual(comments.map(comment => comment.parentId), [null, comments[0].id])
})

test('skips a database that is already seeded', async () => {
  assert.equal(await seedDatabase({ createClient, albums }), false)
})
