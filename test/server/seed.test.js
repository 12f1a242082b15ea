import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { SECOND_MS } from '@takesheet/common/time.js'

import { ALBUMS } from '#dev/seed/albums.js'
import { seedDatabase } from '#dev/seed/index.js'
import { EMPTY_LOGIN, MARA } from '#dev/seed/test-logins.js'
import { createSignedInClient } from '#dev/server/test-sessions.js'
import { startTestServer } from '#test/helpers/server/index.js'

const testServer = await startTestServer({ environment: { CONVERSION_CONCURRENCY: '2' } })
after(testServer.stopServer)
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

// Every test sees a seed that was interrupted once and then completed.
await assert.rejects(seedDatabase({ createClient: createFailingClient }), /simulated interruption/)
await seedDatabase({ createClient })

test('gives the first login every album in order', async () => {
  const { data: { albums } } = await (await createClient(MARA.email)).get('/albums')

  assert.deepEqual(albums.map(album => album.title), ALBUMS.map(album => album.title))
})

test('leaves one login empty', async () => {
  const { data: { albums } } = await (await createClient(EMPTY_LOGIN.email)).get('/albums')

  assert.deepEqual(albums, [])
})

test('uploads and converts each take once', async () => {
  const expectedTakes = ALBUMS.flatMap(album => album.tracks).flatMap(track => track.takes)

  const takes = await database('takes').select('status')

  assert.deepEqual(takes, expectedTakes.map(() => ({ status: 'ready' })))
})

test('gives each take a waveform of its own', async () => {
  const takes = await database('takes').select('thumbnailPeaks')

  assert.equal(new Set(takes.map(take => String(take.thumbnailPeaks))).size, takes.length)
})

test('threads a reply under the comment at 1:23', async () => {
  const comments = await database('comments').where({ atMs: 83 * SECOND_MS }).orderBy('createdAt')

  assert.deepEqual(comments.map(comment => comment.parentId), [null, comments[0].id])
})

test('skips a database that is already seeded', async () => {
  assert.equal(await seedDatabase({ createClient }), false)
})
