import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { INVITE_LIFETIME_MS } from '@takesheet/common/limits.js'
import {
  assertApiError, assertFields, backdateRows, connectSocket, createApiClient, createComment,
  createInvite, createMember, createTake, createTestUser, createUploadingTake, createUserWithTrack,
  getSnapshot, putPicture, setUpServer
} from '#test/helpers/server/index.js'

const testServer = await setUpServer()
const { baseUrl, database } = testServer
const anonymousClient = createApiClient(baseUrl)

async function createSharedAlbum () {
  const creator = await createUploadingTake(testServer, { durationMs: 5000 })
  const member = await createMember(testServer, creator, { displayName: 'Javi' })
  const { token } = await createInvite(creator.client, creator.album.id)
  return { creator, member, album: creator.album, take: creator.take, url: `/invites/${token}` }
}

function expireInvites () {
  return backdateRows(database('invites'), 'expiresAt', INVITE_LIFETIME_MS)
}

function removeMember ({ client }, album, { user }) {
  return client.delete(`/albums/${album.id}/members/${user.id}`)
}

describe('an invite', () => {
  test('is a link with a 22-character token', async () => {
    const { client, album } = await createUserWithTrack(testServer)

    const { url } = await createInvite(client, album.id)

    assert.match(url, /^https:\/\/takesheet\.example\/invite\/[\w-]{22}$/)
  })

  test('shows title, counts and names to anyone who has it', async () => {
    const { album, member, url } = await createSharedAlbum()

    const { data } = await anonymousClient.get(url)

    assert.deepEqual(data.album, {
      id: album.id, title: 'Demos', coverUrl: null, trackCount: 1, takeCount: 1, durationMs: 5000
    })
    assert.deepEqual(data.members[1], { id: member.user.id, displayName: 'Javi' })
  })

  test('grants the cover only until it expires', async () => {
    const { creator, album, url } = await createSharedAlbum()
    await putPicture(creator.client, `/albums/${album.id}/cover`)
    const { coverUrl } = (await anonymousClient.get(url)).data.album

    assert.equal((await anonymousClient.get(coverUrl)).status, 200)
    await expireInvites()
    assertApiError(await anonymousClient.get(coverUrl), 410, 'invite_expired')
  })

  test('adds several people, each of them once', async () => {
    const { creator, album, url } = await createSharedAlbum()
    const invitees = [await createTestUser(testServer), await createTestUser(testServer)]

    await Promise.all([...invitees, ...invitees].map(({ client }) => client.post(`${url}/join`)))

    assert.equal((await getSnapshot(creator.client, album.id)).members.length, 4)
  })

  test('adds no member after 24 hours', async () => {
    const { url } = await createSharedAlbum()
    const { client } = await createTestUser(testServer)
    await expireInvites()

    assertApiError(await client.post(`${url}/join`), 410, 'invite_expired')
    assert.deepEqual((await client.get('/albums')).data.albums, [])
  })

  test('still leads a member to the album after it has expired', async () => {
    const { member, album, url } = await createSharedAlbum()
    await expireInvites()

    assert.equal((await member.client.get(url)).data.isMember, true)
    assert.equal((await member.client.post(`${url}/join`)).data.albumId, album.id)
  })

  test('is invalid once any member revokes the links', async () => {
    const { member, album, url } = await createSharedAlbum()

    await member.client.delete(`/albums/${album.id}/invites`)

    assertApiError(await anonymousClient.get(url), 404, 'invite_invalid')
  })

  test('is invalid while its album is deleted', async () => {
    const { creator, album, url } = await createSharedAlbum()

    await creator.client.delete(`/albums/${album.id}`)

    assertApiError(await anonymousClient.get(url), 404, 'invite_invalid')
  })
})

describe('members', () => {
  test('are listed in join order, without email addresses', async () => {
    const { creator, member, album } = await createSharedAlbum()

    const snapshot = await getSnapshot(member.client, album.id)

    assert.deepEqual(snapshot.members.map(({ id }) => id), [creator.user.id, member.user.id])
    assert.doesNotMatch(JSON.stringify(snapshot), /@/)
  })

  test('a removed member cannot return through an existing link', async () => {
    const { creator, member, album, url } = await createSharedAlbum()

    await removeMember(creator, album, member)

    assertApiError(await member.client.post(`${url}/join`), 404, 'invite_invalid')
    assertApiError(await member.client.get(`/albums/${album.id}`), 404, 'not_found')
  })

  test('leaving keeps the links', async () => {
    const { member, album, url } = await createSharedAlbum()

    await removeMember(member, album, member)

    assert.equal((await member.client.get(url)).data.isMember, false)
  })

  test('only the creator removes someone else', async () => {
    const { creator, member, album } = await createSharedAlbum()

    assertApiError(await removeMember(member, album, creator), 403, 'album_creator_only')
  })

  test('any member removes someone once the creator has left', async () => {
    const { creator, member, album } = await createSharedAlbum()
    const thirdMember = await createMember(testServer, creator)
    await removeMember(creator, album, creator)

    assert.equal((await removeMember(member, album, thirdMember)).status, 200)
  })

  test('the last member leaving moves the album to Recently deleted', async () => {
    const owner = await createUserWithTrack(testServer)

    await removeMember(owner, owner.album, owner)

    const { items } = (await owner.client.get('/me/deleted')).data
    assertFields(items[0], { type: 'album', id: owner.album.id })
  })

  test("a former member's take stays theirs to list and delete", async () => {
    const { creator, album, take } = await createSharedAlbum()

    await removeMember(creator, album, creator)

    const { takes } = (await creator.client.get('/me/takes')).data
    assert.equal(takes[0].id, take.id)
    assert.equal((await creator.client.delete(`/takes/${take.id}`)).status, 200)
  })
})

describe('a former member receives no titles and no comment details', () => {
  const NO_TITLES = { albumTitle: null, trackTitle: null }
  const NO_COMMENTS = { openCommentCount: 0, lastCommentAt: null, lastCommentAuthorId: null }

  async function createFormerMember () {
    const { creator, member, album, take } = await createSharedAlbum()
    await removeMember(creator, album, creator)
    await createComment(member.client, { takeId: take.id })
    return creator
  }

  test('from the list of their own takes', async () => {
    const { client } = await createFormerMember()

    const { data } = await client.get('/me/takes')

    assertFields(data.takes[0], { ...NO_TITLES, ...NO_COMMENTS })
  })

  test('from Recently deleted', async () => {
    const { client, take } = await createFormerMember()
    await database('takes').where({ id: take.id }).update({ sourceByteCount: 1, receivedBytes: 1 })
    await client.delete(`/takes/${take.id}`)

    const { data } = await client.get('/me/deleted')

    assertFields(data.items[0], NO_TITLES)
  })

  test('from restoring their take', async () => {
    const { client, take } = await createFormerMember()

    const { data } = await client.post(`/takes/${take.id}/restore`)

    assertFields(data, NO_COMMENTS)
  })
})

describe('events', () => {
  test('take:new carries the take and the revision', async () => {
    const { creator, member, album } = await createSharedAlbum()
    const { waitForEvent } = await connectSocket(baseUrl, member.token)

    const { revisions, ...take } = await createTake(creator.client, { trackId: creator.track.id })

    const expectedEvent = { albumId: album.id, revision: revisions[album.id], take }
    assert.deepEqual(await waitForEvent('take:new'), expectedEvent)
  })

  test('user:changed notifies an uploader that another member freed their minutes', async () => {
    const { creator, member, take } = await createSharedAlbum()
    const { waitForEvent } = await connectSocket(baseUrl, creator.token)

    await member.client.delete(`/takes/${take.id}`)

    assert.deepEqual(await waitForEvent('user:changed'), {})
  })

  test('a removed member receives the removal event and no later event', async () => {
    const { creator, member, album, take } = await createSharedAlbum()
    const { events, waitForEvent } = await connectSocket(baseUrl, member.token)

    const { revisions } = (await removeMember(creator, album, member)).data
    await createComment(creator.client, { takeId: take.id })
    // One process's events arrive in order, so this one marks the end.
    await member.client.patch('/me', { locale: 'es' })
    await waitForEvent('user:changed')

    assert.deepEqual(events.at(-2), {
      name: 'album:changed', payload: { albumId: album.id, revision: revisions[album.id] }
    })
  })
})
