import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import {
  assertApiError, assertFields, createMember, createTake, createUploadingTake, getSnapshot,
  setUpServer
} from '#test/helpers/server/index.js'

const testServer = await setUpServer()

/** Returns an album whose one track has a take by its creator and one by another member. */
async function createSharedTrack () {
  const creator = await createUploadingTake(testServer, { name: 'Creator take', durationMs: 1000 })
  const { album, track, take } = creator
  const member = await createMember(testServer, creator)
  const memberTake = await createTake(member.client, {
    trackId: track.id, name: 'Member take', durationMs: 2000
  })
  await testServer.database('takes')
    .where({ trackId: track.id })
    .update({ status: 'ready', sourceByteCount: 1, receivedBytes: 1 })
  return { creator, member, album, track, take, memberTake }
}

async function listDeletedItems ({ client }) {
  return (await client.get('/me/deleted')).data.items
}

async function listDeletedTitles (account) {
  return (await listDeletedItems(account)).map(item => item.title)
}

async function listTakeNames ({ client, album }) {
  return (await getSnapshot(client, album.id)).takes.map(take => take.name).sort()
}

describe('deleting', () => {
  test('a shared album is for its creator only', async () => {
    const { member, album } = await createSharedTrack()

    assertApiError(await member.client.delete(`/albums/${album.id}`), 403, 'album_creator_only')
  })

  test('an album is allowed to its only member', async () => {
    const { creator, member, album } = await createSharedTrack()
    await creator.client.delete(`/albums/${album.id}/members/${creator.user.id}`)

    await member.client.delete(`/albums/${album.id}`)

    assert.deepEqual((await member.client.get('/albums')).data.albums, [])
  })

  test('an album hides it and its takes from every member', async () => {
    const { creator, member, album, memberTake } = await createSharedTrack()

    await creator.client.delete(`/albums/${album.id}`)

    assertApiError(await member.client.get(`/albums/${album.id}`), 404, 'not_found')
    assertApiError(await member.client.get(`/takes/${memberTake.id}`), 404, 'not_found')
  })

  test('a take deleted after its track stays deleted when the track is restored', async () => {
    const { creator, member, track, memberTake } = await createSharedTrack()
    await creator.client.delete(`/tracks/${track.id}`)

    await member.client.delete(`/takes/${memberTake.id}`)
    await creator.client.post(`/tracks/${track.id}/restore`)

    assert.deepEqual(await listTakeNames(creator), ['Creator take'])
  })

  test('the starred take removes the star', async () => {
    const { client, album, track, take } = await createUploadingTake(testServer)
    await client.patch(`/tracks/${track.id}`, { mainTakeId: take.id })

    await client.delete(`/takes/${take.id}`)

    assert.equal((await getSnapshot(client, album.id)).tracks[0].mainTakeId, null)
  })
})

describe('a request that is repeated after a lost response', () => {
  for (const type of ['album', 'track', 'take']) {
    test(`deletes the ${type} once`, async () => {
      const owner = await createUploadingTake(testServer)
      const url = `/${type}s/${owner[type].id}`
      const { data } = await owner.client.delete(url)

      assertFields(await owner.client.delete(url), { status: 200, data })
    })

    test(`restores the ${type} once`, async () => {
      const owner = await createUploadingTake(testServer)
      const url = `/${type}s/${owner[type].id}`
      await owner.client.delete(url)
      const { data } = await owner.client.post(`${url}/restore`)

      assertFields(await owner.client.post(`${url}/restore`), { status: 200, data })
    })
  }
})

describe('Recently deleted', () => {
  test('lists an album as one item with its totals', async () => {
    const { creator, album } = await createSharedTrack()

    await creator.client.delete(`/albums/${album.id}`)

    const [item, ...otherItems] = await listDeletedItems(creator)
    assertFields(item, { type: 'album', takeCount: 2, durationMs: 3000, canRestore: true })
    assert.deepEqual(otherItems, [])
  })

  test('excludes an unfinished upload', async () => {
    const owner = await createUploadingTake(testServer)

    await owner.client.delete(`/takes/${owner.take.id}`)

    assert.deepEqual(await listDeletedItems(owner), [])
  })

  test('lists separate deletions newest first', async () => {
    const { creator, track, take } = await createSharedTrack()

    await creator.client.delete(`/takes/${take.id}`)
    await creator.client.delete(`/tracks/${track.id}`)

    assert.deepEqual(await listDeletedTitles(creator), ['Intro', 'Creator take'])
  })

  test("lists only one's own take from a track that someone else deleted", async () => {
    const { creator, member, track } = await createSharedTrack()

    await creator.client.delete(`/tracks/${track.id}`)

    assert.deepEqual(await listDeletedTitles(member), ['Member take'])
  })

  test("offers only to erase one's own take in an album that someone else deleted", async () => {
    const { creator, member, album } = await createSharedTrack()

    await creator.client.delete(`/albums/${album.id}`)

    assertFields((await listDeletedItems(member))[0], { canRestore: false, canErase: true })
  })

  test("lists a track's remaining takes once one of them has brought it back", async () => {
    const { creator, member, track, memberTake } = await createSharedTrack()
    await creator.client.delete(`/tracks/${track.id}`)

    await member.client.post(`/takes/${memberTake.id}/restore`)

    assert.deepEqual(await listDeletedTitles(creator), ['Creator take'])
  })

  test("hides other people's takes from a deleter who has been removed", async () => {
    const { creator, member, album, track } = await createSharedTrack()
    await member.client.delete(`/tracks/${track.id}`)

    await creator.client.delete(`/albums/${album.id}/members/${member.user.id}`)

    assert.deepEqual(await listDeletedTitles(member), ['Member take'])
  })
})

describe('restoring', () => {
  test('an album restores only what was deleted with it', async () => {
    const { creator, album, take } = await createSharedTrack()
    await creator.client.delete(`/takes/${take.id}`)
    await creator.client.delete(`/albums/${album.id}`)

    await creator.client.post(`/albums/${album.id}/restore`)

    assert.deepEqual(await listTakeNames(creator), ['Member take'])
  })

  test("one's own take restores its track, but not the track's other takes", async () => {
    const { creator, member, album, track, memberTake } = await createSharedTrack()
    await creator.client.delete(`/tracks/${track.id}`)

    await member.client.post(`/takes/${memberTake.id}/restore`)

    assert.equal((await getSnapshot(creator.client, album.id)).tracks[0].id, track.id)
    assert.deepEqual(await listTakeNames(creator), ['Member take'])
  })

  test('a take is refused to a member who neither deleted nor uploaded it', async () => {
    const { creator, member, take } = await createSharedTrack()
    await creator.client.delete(`/takes/${take.id}`)

    assertApiError(await member.client.post(`/takes/${take.id}/restore`), 404, 'not_found')
  })

  test('a take cannot bring back an album that someone else deleted', async () => {
    const { creator, member, album, memberTake } = await createSharedTrack()
    await member.client.delete(`/takes/${memberTake.id}`)
    await creator.client.delete(`/albums/${album.id}`)

    assertApiError(await member.client.post(`/takes/${memberTake.id}/restore`), 404, 'not_found')
  })

  test('lets a former member undo their own deletion', async () => {
    const { creator, member, album, memberTake } = await createSharedTrack()
    await member.client.delete(`/albums/${album.id}/members/${member.user.id}`)
    await member.client.delete(`/takes/${memberTake.id}`)

    await member.client.post(`/takes/${memberTake.id}/restore`)

    assert.deepEqual(await listTakeNames(creator), ['Creator take', 'Member take'])
  })

  test('lets a former member restore their take after another member deleted it', async () => {
    const { creator, member, album, memberTake } = await createSharedTrack()
    await creator.client.delete(`/albums/${album.id}/members/${member.user.id}`)
    await creator.client.delete(`/takes/${memberTake.id}`)

    await member.client.post(`/takes/${memberTake.id}/restore`)

    assert.deepEqual(await listTakeNames(creator), ['Creator take', 'Member take'])
  })
})
