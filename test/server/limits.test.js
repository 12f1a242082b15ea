import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { describe, mock, test } from 'node:test'
import * as limits from '@takesheet/common/limits.js'
import { getAacFile } from '#server/storage/files.js'
import {
  assertFields, buildComment, buildTake, createInvite, createTestUser, createUploadingTake,
  getResponseData, insertRows, insertTakes, setUpServer
} from '#test/helpers/server/index.js'

// Without a worker, the only queries are those of the requests.
const testServer = await setUpServer({ environment: { SERVER_ROLE: 'api' } })
const { database } = testServer

async function insertAlbums ({ user }, rowCount) {
  const albumIds = await insertRows(database, 'albums', rowCount, { title: 'Album' })
  await database('memberships').insert(albumIds.map(albumId => ({ albumId, userId: user.id })))
}

async function insertMembers ({ album }, rowCount) {
  const userIds = await insertRows(database, 'users', rowCount)
  await database('memberships').insert(userIds.map(userId => ({ albumId: album.id, userId })))
}

function insertTracks ({ album }, rowCount) {
  return insertRows(database, 'tracks', rowCount, { albumId: album.id, title: 'Track' })
}

function insertComments ({ take }, rowCount) {
  return insertRows(database, 'comments', rowCount, buildComment({ takeId: take.id }))
}

const ROW_LIMITS = [
  {
    type: 'album',
    limit: limits.MAX_ALBUMS_PER_USER,
    insertSiblings: insertAlbums,
    buildBody: () => ({ id: randomUUID(), title: 'Live' })
  },
  {
    type: 'track',
    limit: limits.MAX_TRACKS_PER_ALBUM,
    insertSiblings: insertTracks,
    buildBody: ({ album }) => ({ id: randomUUID(), albumId: album.id, title: 'Verse' })
  },
  {
    type: 'take',
    limit: limits.MAX_TAKES_PER_TRACK,
    insertSiblings: (owner, rowCount) => insertTakes(database, owner, rowCount),
    buildBody: ({ track }) => buildTake({ trackId: track.id })
  }
]

for (const { type, limit, insertSiblings, buildBody } of ROW_LIMITS) {
  describe(`the ${type} limit`, () => {
    const expectedError = { code: `too_many_${type}s`, limit }

    test(`admits one of two concurrent creates of ${type} ${limit}`, async () => {
      const owner = await createUploadingTake(testServer)
      await insertSiblings(owner, limit - 2)
      const postRow = () => owner.client.post(`/${type}s`, buildBody(owner))

      const responses = await Promise.all([postRow(), postRow()])

      assert.deepEqual(responses.map(response => response.status).sort(), [200, 409])
      assertFields(responses.find(response => response.status === 409).data, expectedError)
    })

    test('holds for a restore', async () => {
      const owner = await createUploadingTake(testServer)
      const url = `/${type}s/${owner[type].id}`
      await owner.client.delete(url)
      await insertSiblings(owner, limit)

      assertFields((await owner.client.post(`${url}/restore`)).data, expectedError)
    })
  })
}

test('the take limit holds for a move', async () => {
  const owner = await createUploadingTake(testServer)
  const [trackId] = await insertTracks(owner, 1)
  const track = { id: trackId, albumId: owner.album.id }
  await insertTakes(database, { ...owner, track }, limits.MAX_TAKES_PER_TRACK)

  const { data } = await owner.client.post(`/takes/${owner.take.id}/move`, { trackId })

  assert.equal(data.code, 'too_many_takes')
})

test('the album limit holds for a join', async () => {
  const { client, album } = await createUploadingTake(testServer)
  const { token } = await createInvite(client, album.id)
  const invitee = await createTestUser(testServer)
  await insertAlbums(invitee, limits.MAX_ALBUMS_PER_USER)

  const { data } = await invitee.client.post(`/invites/${token}/join`)

  assert.equal(data.code, 'too_many_albums')
})

test('an album refuses member 201', async () => {
  const owner = await createUploadingTake(testServer)
  const { token } = await createInvite(owner.client, owner.album.id)
  await insertMembers(owner, limits.MAX_MEMBERS_PER_ALBUM - 1)
  const { client } = await createTestUser(testServer)

  const { data } = await client.post(`/invites/${token}/join`)

  assertFields(data, { code: 'too_many_members', limit: 200 })
})

test('a take refuses comment 5,001', async () => {
  const owner = await createUploadingTake(testServer)
  await insertComments(owner, limits.MAX_COMMENTS_PER_TAKE)

  const { data } = await owner.client.post('/comments', buildComment({ takeId: owner.take.id }))

  assertFields(data, { code: 'too_many_comments', limit: 5000 })
})

describe('the query count', () => {
  async function countQueries ({ client }, url) {
    const onQuery = mock.fn()
    database.on('query', onQuery)
    await getResponseData(client.get(url))
    database.off('query', onQuery)
    return onQuery.mock.callCount()
  }

  for (const route of ['/albums', '/albums/:albumId', '/takes/:takeId/comments', '/me/takes']) {
    test(`of GET ${route} does not grow with the library`, async () => {
      const owner = await createUploadingTake(testServer)
      const url = route.replace(':albumId', owner.album.id).replace(':takeId', owner.take.id)
      const expectedCount = await countQueries(owner, url)

      for (const insertMore of [insertAlbums, insertMembers, insertTracks, insertComments]) {
        await insertMore(owner, 10)
      }
      await insertTakes(database, owner, 10)

      assert.equal(await countQueries(owner, url), expectedCount)
    })
  }

  test('of a stream request is one', async () => {
    const owner = await createUploadingTake(testServer)
    const aacKey = randomUUID()
    const [takeId] = await insertTakes(database, owner, 1, { status: 'ready', aacKey })
    await testServer.context.storage.writeFile(getAacFile({ aacKey }), Buffer.alloc(1))

    assert.equal(await countQueries(owner, `/takes/${takeId}/stream`), 1)
  })
})
