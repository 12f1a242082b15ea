import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { describe, test } from 'node:test'
import sharp from 'sharp'
import {
  BINARY_HEADERS, assertApiError, assertFields, assertInvalidField, buildTake, createAlbum,
  createComment, createMember, createTake, createTestUser, createTrack, createUploadingTake,
  createUserWithTrack, getBytes, getSnapshot, putPicture, setUpServer
} from '#test/helpers/server/index.js'

const testServer = await setUpServer()

async function listAlbumTitles (client) {
  return (await client.get('/albums')).data.albums.map(album => album.title)
}

async function createTrackInNewAlbum (client) {
  return createTrack(client, { albumId: (await createAlbum(client)).id })
}

describe('albums', () => {
  test('a new album is first in the library', async () => {
    const { client } = await createUserWithTrack(testServer)

    await createAlbum(client, { title: 'Live' })

    assert.deepEqual(await listAlbumTitles(client), ['Live', 'Demos'])
  })

  test('the library counts live tracks, takes and their duration', async () => {
    const { client, album } = await createUploadingTake(testServer, { durationMs: 5000 })
    const deletedTrack = await createTrack(client, { albumId: album.id })
    await createTake(client, { trackId: deletedTrack.id, durationMs: 7000 })
    await client.delete(`/tracks/${deletedTrack.id}`)

    const { data } = await client.get('/albums')

    assertFields(data.albums[0], { trackCount: 1, takeCount: 1, durationMs: 5000 })
  })

  test('a title is measured in code points', async () => {
    const { client, album } = await createUserWithTrack(testServer)
    const title = '🎸'.repeat(80)

    assert.equal((await client.patch(`/albums/${album.id}`, { title })).data.title, title)
    assertInvalidField(await client.patch(`/albums/${album.id}`, { title: `${title}!` }), 'title')
  })

  test('a title of only white space is refused', async () => {
    const { client } = await createTestUser(testServer)

    assertInvalidField(await client.post('/albums', { id: randomUUID(), title: ' \n' }), 'title')
  })

  test("one member's order does not change another's", async () => {
    const { client, album } = await createUserWithTrack(testServer)
    const member = await createMember(testServer, { client, album })
    await createAlbum(client, { title: 'Live' })
    await createAlbum(member.client, { title: 'Solo' })

    await member.client.put('/me/album-order', { albumIds: [randomUUID(), album.id] })

    assert.deepEqual(await listAlbumTitles(member.client), ['Demos', 'Solo'])
    assert.deepEqual(await listAlbumTitles(client), ['Live', 'Demos'])
  })

  test('a cover is stored as a square JPEG without metadata', async () => {
    const { client, album } = await createUserWithTrack(testServer)

    const { coverUrl } = await putPicture(client, `/albums/${album.id}/cover`)

    const metadata = await sharp((await getBytes(client, coverUrl)).data).metadata()
    assertFields(metadata, { format: 'jpeg', width: 1024, height: 1024, exif: undefined })
  })

  test('a cover that is not a picture is refused', async () => {
    const { client, album } = await createUserWithTrack(testServer)

    const response = await client.put(`/albums/${album.id}/cover`, Buffer.from('text'), {
      headers: BINARY_HEADERS
    })

    assertApiError(response, 415, 'unsupported_image')
  })
})

describe('tracks', () => {
  test('a new order keeps unlisted tracks at the end', async () => {
    const { client, album, track } = await createUserWithTrack(testServer)
    await createTrack(client, { albumId: album.id, title: 'Verse' })
    const lastTrack = await createTrack(client, { albumId: album.id, title: 'Outro' })

    await client.put(`/albums/${album.id}/track-order`, { trackIds: [lastTrack.id, track.id] })

    const { tracks } = await getSnapshot(client, album.id)
    assert.deepEqual(tracks.map(({ title }) => title), ['Outro', 'Intro', 'Verse'])
  })

  test('any member can change title, colour and main take', async () => {
    const owner = await createUploadingTake(testServer)
    const member = await createMember(testServer, owner)
    const changes = { title: 'Bridge', colour: 'blue', mainTakeId: owner.take.id }

    await member.client.patch(`/tracks/${owner.track.id}`, changes)

    assertFields((await getSnapshot(owner.client, owner.album.id)).tracks[0], changes)
  })

  test("another track's take cannot be the main take", async () => {
    const { client, album, take } = await createUploadingTake(testServer)
    const otherTrack = await createTrack(client, { albumId: album.id })

    const response = await client.patch(`/tracks/${otherTrack.id}`, { mainTakeId: take.id })

    assertApiError(response, 404, 'not_found')
  })
})

describe('takes', () => {
  test('are listed by recording date, newest first', async () => {
    const { client, album, track } = await createUploadingTake(testServer, { name: 'Today' })
    await createTake(client, { trackId: track.id, name: 'Old', recordedAt: '2019-05-01T10:00:00Z' })

    const { takes } = await getSnapshot(client, album.id)

    assert.deepEqual(takes.map(take => take.name), ['Today', 'Old'])
  })

  test('any member can change name, colour and beat correction', async () => {
    const owner = await createUploadingTake(testServer)
    const member = await createMember(testServer, owner)
    const changes = { name: 'Keeper', colour: 'green', beatOffsetFix: 3, beatRateMultiplier: 0.5 }

    await member.client.patch(`/takes/${owner.take.id}`, changes)

    assertFields((await owner.client.get(`/takes/${owner.take.id}`)).data, changes)
  })

  test('an unknown time zone is refused', async () => {
    const { client, track } = await createUserWithTrack(testServer)
    const body = buildTake({ trackId: track.id, timeZone: 'Mars/Olympus' })

    assertInvalidField(await client.post('/takes', body), 'timeZone')
  })

  test('a moved take keeps its comments and loses its star', async () => {
    const { client, album, track, take } = await createUploadingTake(testServer)
    const otherTrack = await createTrack(client, { albumId: album.id })
    await createComment(client, { takeId: take.id })
    await client.patch(`/tracks/${track.id}`, { mainTakeId: take.id })

    await client.post(`/takes/${take.id}/move`, { trackId: otherTrack.id })

    const { tracks, takes } = await getSnapshot(client, album.id)
    assertFields(takes[0], { trackId: otherTrack.id, openCommentCount: 1 })
    assert.equal(tracks[0].mainTakeId, null)
  })

  test('a move to another album changes both revisions', async () => {
    const { client, album, take } = await createUploadingTake(testServer)
    const { id: trackId, albumId, revisions } = await createTrackInNewAlbum(client)

    const { data } = await client.post(`/takes/${take.id}/move`, { trackId })

    assert.deepEqual(data.revisions, {
      [album.id]: album.revision + 1, [albumId]: revisions[albumId] + 1
    })
  })

  test('only its uploader moves a take to another album', async () => {
    const owner = await createUploadingTake(testServer)
    const { client } = await createMember(testServer, owner)
    const { id: trackId } = await createTrackInNewAlbum(client)

    const response = await client.post(`/takes/${owner.take.id}/move`, { trackId })

    assertApiError(response, 403, 'uploader_only')
  })

  test('a take cannot move into an album that the caller is not in', async () => {
    const { client, take } = await createUploadingTake(testServer)
    const { track } = await createUserWithTrack(testServer)

    const response = await client.post(`/takes/${take.id}/move`, { trackId: track.id })

    assertApiError(response, 404, 'not_found')
  })
})

describe('a create that is repeated after a lost response', () => {
  const bodyBuildersByUrl = {
    '/albums': () => ({ title: 'Live' }),
    '/tracks': ({ album }) => ({ albumId: album.id, title: 'Verse' }),
    '/takes': ({ track }) => buildTake({ trackId: track.id, durationMs: 1_800_000 }),
    '/comments': ({ take }) => ({ takeId: take.id, atMs: 0, body: 'late snare' })
  }

  for (const [url, buildBody] of Object.entries(bodyBuildersByUrl)) {
    test(`POST ${url} returns the same row at the same revision`, async () => {
      const owner = await createUploadingTake(testServer)
      const body = { id: randomUUID(), ...buildBody(owner) }
      const firstResponse = await owner.client.post(url, body)

      const { status, data } = await owner.client.post(url, body)

      assert.deepEqual({ status, data }, { status: 200, data: firstResponse.data })
    })

    test(`POST ${url} does not bring back a row that was deleted meanwhile`, async () => {
      const owner = await createUploadingTake(testServer)
      const body = { id: randomUUID(), ...buildBody(owner) }
      await owner.client.post(url, body)
      await owner.client.delete(`${url}/${body.id}`)
      const expectedLibrary = (await owner.client.get('/albums')).data

      const { status } = await owner.client.post(url, body)

      assert.equal(status, url === '/takes' ? 404 : 200)
      assert.deepEqual((await owner.client.get('/albums')).data, expectedLibrary)
    })
  }
})
