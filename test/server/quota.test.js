import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { getLimitMs } from '@takesheet/common/plans.js'
import { buildWav } from '#test/helpers/audio-files/index.js'
import {
  assertApiError, assertFields, buildComment, buildTake, createAlbum, createInvite, createMember,
  createReadyTake, createTake, createTrack, createUploadingTake, getResponseData, insertTakes,
  putSource, setUpServer, uploadTake, waitForConversion
} from '#test/helpers/server/index.js'

const LIMIT_MS = getLimitMs('free')
const bytes = buildWav({ durationMs: 1000 })

const testServer = await setUpServer()
const { database } = testServer

function createUserWithFreeQuota (remainingMs) {
  return createUploadingTake(testServer, { durationMs: LIMIT_MS - remainingMs })
}

function postTake ({ client, track }, durationMs) {
  return client.post('/takes', buildTake({ trackId: track.id, durationMs }))
}

async function getUsedMs ({ client }) {
  return (await client.get('/me')).data.usedMs
}

/** Returns a user in the state that an ended plan leaves, with one ready and one waiting take. */
async function createUserOverLimit () {
  const owner = await createReadyTake(testServer)
  const waitingTake = await createTake(owner.client, { trackId: owner.track.id })
  const [longTakeId] = await insertTakes(database, owner, 1, { durationMs: LIMIT_MS })
  return { ...owner, waitingTake, longTakeId }
}

describe('usage', () => {
  test("counts only one's own takes", async () => {
    const owner = await createUploadingTake(testServer, { durationMs: 5000 })
    const member = await createMember(testServer, owner)

    await createTake(member.client, { trackId: owner.track.id, durationMs: 7000 })

    assert.deepEqual([await getUsedMs(owner), await getUsedMs(member)], [5000, 7000])
  })

  test('adds up across albums, including one that the user has left', async () => {
    const owner = await createUploadingTake(testServer, { durationMs: 5000 })
    const { client, user, album } = owner
    const otherTrack = await createTrack(client, { albumId: (await createAlbum(client)).id })
    await createTake(client, { trackId: otherTrack.id, durationMs: 7000 })
    await createMember(testServer, owner)

    await getResponseData(client.delete(`/albums/${album.id}/members/${user.id}`))

    assert.equal((await client.get('/me')).data.usedSeconds, 12)
  })

  test('excludes a failed take', async () => {
    const owner = await createUploadingTake(testServer, { durationMs: 50 })

    await putSource(owner.client, owner.take.id, Buffer.from('text'))
    await waitForConversion(owner.client, owner.take.id)

    assert.equal(await getUsedMs(owner), 0)
  })

  test('is listed by take, longest first', async () => {
    const owner = await createUploadingTake(testServer, { durationMs: 5000 })
    await postTake(owner, 9000)
    await postTake(owner, 7000)

    const { takes } = (await owner.client.get('/me/takes')).data

    assert.deepEqual(takes.map(take => take.durationMs), [9000, 7000, 5000])
  })
})

describe('a new take', () => {
  test('can fill the limit exactly', async () => {
    const { client, track } = await createUserWithFreeQuota(1000)

    const take = await uploadTake(client, { trackId: track.id, durationMs: 1000 })

    assert.equal((await client.get(`/takes/${take.id}/stream`)).status, 200)
  })

  test('is refused 1 ms past the limit, with the usage', async () => {
    const response = await postTake(await createUserWithFreeQuota(1000), 1001)

    assertApiError(response, 402, 'quota_exceeded')
    assertFields(response.data, { usedMs: LIMIT_MS - 1000, limitSeconds: 1800 })
  })

  test('fits once another take is deleted', async () => {
    const owner = await createUserWithFreeQuota(10_000)

    await owner.client.delete(`/takes/${owner.take.id}`)

    assert.equal((await postTake(owner, 20_000)).status, 200)
  })

  test('cannot pass the limit together with concurrent ones', async () => {
    const owner = await createUserWithFreeQuota(2000)

    await Promise.all(Array.from({ length: 8 }, () => postTake(owner, 1000)))

    assert.equal(await getUsedMs(owner), LIMIT_MS)
  })
})

describe('a take that is longer than it declared', () => {
  test('fails with its measured duration when it does not fit', async () => {
    const { client, track } = await createUserWithFreeQuota(999)

    const take = await uploadTake(client, { trackId: track.id, bytes, durationMs: 1 })

    assertFields(take, { status: 'failed', failureCode: 'quota_exceeded', durationMs: 1000 })
  })

  test('cannot pass the limit together with concurrent ones', async () => {
    const { client, track } = await createUserWithFreeQuota(1500)

    const takes = await Promise.all(
      Array.from({ length: 3 }, () => uploadTake(client, { trackId: track.id, bytes }))
    )

    assert.deepEqual(takes.map(take => take.status).sort(), ['failed', 'failed', 'ready'])
  })

  test('cannot be retried without free quota', async () => {
    const { client, track } = await createUserWithFreeQuota(999)
    const take = await uploadTake(client, { trackId: track.id, bytes })

    assertApiError(await client.post(`/takes/${take.id}/retry`), 402, 'quota_exceeded')
  })

  test('is converted by a retry once quota is freed, without a second upload', async () => {
    const { client, track, take: longTake } = await createUserWithFreeQuota(999)
    const take = await uploadTake(client, { trackId: track.id, bytes })
    await client.delete(`/takes/${longTake.id}`)

    await client.post(`/takes/${take.id}/retry`)

    assert.equal((await waitForConversion(client, take.id)).status, 'ready')
  })
})

test('a restore must fit the quota of each uploader', async () => {
  const uploader = await createUserWithFreeQuota(0)
  const deleter = await createMember(testServer, uploader)
  await deleter.client.delete(`/takes/${uploader.take.id}`)
  await postTake(uploader, 1)

  const { data } = await deleter.client.post(`/takes/${uploader.take.id}/restore`)

  assertFields(data, { code: 'quota_exceeded', uploaderId: uploader.user.id, usedMs: 0 })
})

describe('a user over the limit', () => {
  test('cannot play', async () => {
    const { client, take } = await createUserOverLimit()

    assertApiError(await client.get(`/takes/${take.id}/stream`), 402, 'quota_exceeded')
    assertApiError(await client.post(`/takes/${take.id}/stream-url`), 402, 'quota_exceeded')
  })

  test('cannot start or continue an upload', async () => {
    const { client, track, waitingTake } = await createUserOverLimit()

    assertApiError(await postTake({ client, track }), 402, 'quota_exceeded')
    assertApiError(await putSource(client, waitingTake.id, bytes), 402, 'quota_exceeded')
  })

  test('can browse, comment and export', async () => {
    const { client, album, take } = await createUserOverLimit()

    const responses = await Promise.all([
      client.get(`/albums/${album.id}`),
      client.post('/comments', buildComment({ takeId: take.id })),
      client.get(`/takes/${take.id}/export?format=aac`),
      client.get(`/takes/${take.id}/export?format=original`)
    ])

    assert.deepEqual(responses.map(response => response.status), [200, 200, 200, 200])
  })

  test('can still invite a member, and join an album', async () => {
    const { client, album } = await createUserOverLimit()
    const invitee = await createUserOverLimit()
    const { token } = await createInvite(client, album.id)

    assert.equal((await invitee.client.post(`/invites/${token}/join`)).status, 200)
  })

  test('does not keep other members from playing their takes', async () => {
    const owner = await createUserOverLimit()
    const { client } = await createMember(testServer, owner)

    assert.equal((await client.get(`/takes/${owner.take.id}/stream`)).status, 200)
  })

  test('plays again after deleting enough', async () => {
    const { client, take, longTakeId } = await createUserOverLimit()

    await client.delete(`/takes/${longTakeId}`)

    assert.equal((await client.get(`/takes/${take.id}/stream`)).status, 200)
  })
})
