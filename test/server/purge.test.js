import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { utimes, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, test } from 'node:test'
import { DELETION_RETENTION_MS, IDLE_UPLOAD_LIFETIME_MS } from '@takesheet/common/limits.js'
import { DAY_MS } from '@takesheet/common/time.js'
import { getAacFile, getImageFile, getSourceFile } from '#server/storage/files.js'
import { buildWav } from '#test/helpers/audio-files/index.js'
import { runScheduledJob, waitForDueJobs } from '#test/helpers/jobs/index.js'
import {
  assertApiError, assertFields, backdateRows, buildTake, createComment, createInvite, createMember,
  createReadyTake, createUploadingTake, createUserWithTrack, putChunk, putPicture, putSource,
  setUpServer, waitForConversion
} from '#test/helpers/server/index.js'

const testServer = await setUpServer()
const { database, storage } = testServer.context
const bytes = buildWav()

const runPurge = () => runScheduledJob(testServer, 'purge-expired-data')

async function purgeDeletionsAfter (ageMs) {
  await backdateRows(database('deletions'), 'deletedAt', ageMs)
  await runPurge()
}

async function getTakePaths ({ id }) {
  const take = await database('takes').where({ id }).first()
  return [getSourceFile(take), getAacFile(take)].map(storage.getPath)
}

async function createExpiredUpload () {
  const owner = await createUploadingTake(testServer)
  const { id } = owner.take
  await putChunk(owner.client, id, { bytes, end: 1000 })
  const [sourcePath] = await getTakePaths(owner.take)
  await backdateRows(database('takes').where({ id }), 'progressedAt', IDLE_UPLOAD_LIFETIME_MS)
  await runPurge()
  return { ...owner, sourcePath }
}

describe('after 30 days', () => {
  for (const type of ['album', 'track', 'take']) {
    test(`a deleted ${type} is erased with its audio`, async () => {
      const owner = await createReadyTake(testServer)
      const { id } = owner[type]
      const paths = await getTakePaths(owner.take)
      await createComment(owner.client, { takeId: owner.take.id })
      await owner.client.delete(`/${type}s/${id}`)

      await purgeDeletionsAfter(DELETION_RETENTION_MS)

      assert.deepEqual(await database(`${type}s`).where({ id }), [])
      assert.deepEqual(paths.filter(existsSync), [])
    })
  }

  test('an album is erased with its cover and with earlier deletions in it', async () => {
    const { client, album, track, take } = await createUploadingTake(testServer)
    const { coverKey } = await putPicture(client, `/albums/${album.id}/cover`)
    await client.delete(`/takes/${take.id}`)
    await client.delete(`/tracks/${track.id}`)
    await client.delete(`/albums/${album.id}`)

    await purgeDeletionsAfter(DELETION_RETENTION_MS)

    assert.deepEqual(await database('deletions'), [])
    assert.equal(existsSync(storage.getPath(getImageFile(coverKey))), false)
  })

  test('a track is erased with a take that was deleted a day after it', async () => {
    const { client, track, take } = await createUploadingTake(testServer)
    await client.delete(`/tracks/${track.id}`)
    await backdateRows(database('deletions'), 'deletedAt', DAY_MS)
    await client.delete(`/takes/${take.id}`)

    await purgeDeletionsAfter(DELETION_RETENTION_MS - DAY_MS)

    assert.deepEqual(await database('tracks').where({ id: track.id }), [])
  })

  test('a take that was restored from a deleted album still plays', async () => {
    const { client, album, take } = await createReadyTake(testServer)
    await client.delete(`/albums/${album.id}`)
    await client.post(`/takes/${take.id}/restore`)

    await purgeDeletionsAfter(DELETION_RETENTION_MS)

    assert.equal((await client.get(`/takes/${take.id}/stream`)).status, 200)
  })
})

test('after 29 days a deleted take can be restored and played', async () => {
  const { client, take } = await createReadyTake(testServer)
  await client.delete(`/takes/${take.id}`)
  await purgeDeletionsAfter(DELETION_RETENTION_MS - DAY_MS)

  await client.post(`/takes/${take.id}/restore`)

  assert.equal((await client.get(`/takes/${take.id}/stream`)).status, 200)
})

describe('erasing a take', () => {
  test('removes its files at once', async () => {
    const { client, take } = await createReadyTake(testServer)
    const paths = await getTakePaths(take)
    await client.delete(`/takes/${take.id}`)

    await client.post(`/takes/${take.id}/erase`)
    await waitForDueJobs(testServer)

    assert.deepEqual(paths.filter(existsSync), [])
  })

  test('is for its uploader only', async () => {
    const owner = await createUploadingTake(testServer)
    const { client } = await createMember(testServer, owner)

    assertApiError(await client.post(`/takes/${owner.take.id}/erase`), 403, 'uploader_only')
  })

  test('succeeds when repeated', async () => {
    const { client, take } = await createUploadingTake(testServer)
    await client.post(`/takes/${take.id}/erase`)

    assert.equal((await client.post(`/takes/${take.id}/erase`)).status, 200)
  })

  test('is not undone by a repeated create', async () => {
    const { client, take } = await createUploadingTake(testServer)
    await client.post(`/takes/${take.id}/erase`)

    const response = await client.post('/takes', buildTake({ id: take.id, trackId: take.trackId }))

    assertApiError(response, 404, 'not_found')
  })
})

describe('an upload that is idle for 7 days', () => {
  test('fails and loses its partial file', async () => {
    const { client, take, sourcePath } = await createExpiredUpload()

    assertApiError(await putChunk(client, take.id, { bytes, start: 1000 }), 410, 'upload_expired')
    assert.equal(existsSync(sourcePath), false)
  })

  test('starts from byte 0 on a retry', async () => {
    const { client, take } = await createExpiredUpload()

    const { data } = await client.post(`/takes/${take.id}/retry`)
    await putSource(client, take.id, bytes)

    assertFields(data, { status: 'uploading', receivedBytes: 0 })
    assert.equal((await waitForConversion(client, take.id)).status, 'ready')
  })
})

test('a replaced cover loses its file', async () => {
  const { client, album } = await createUserWithTrack(testServer)
  const { coverKey } = await putPicture(client, `/albums/${album.id}/cover`)

  await putPicture(client, `/albums/${album.id}/cover`)
  await waitForDueJobs(testServer)

  assert.equal(existsSync(storage.getPath(getImageFile(coverKey))), false)
})

describe('the purge', () => {
  test('fails a processing take whose job was lost', async () => {
    const { client, take } = await createUploadingTake(testServer)
    const progressedAt = new Date(Date.now() - 2 * DAY_MS)
    await database('takes').where({ id: take.id }).update({ status: 'processing', progressedAt })

    await runPurge()

    assert.equal((await client.get(`/takes/${take.id}`)).data.failureCode, 'conversion_failed')
  })

  test('removes only old temporary files', async () => {
    const directory = join(testServer.config.mediaDirectory, 'temporary')
    const paths = [join(directory, 'old'), join(directory, 'recent')]
    const yesterday = new Date(Date.now() - DAY_MS)
    await Promise.all(paths.map(path => writeFile(path, '')))
    await utimes(paths[0], yesterday, yesterday)

    await runPurge()

    assert.deepEqual(paths.map(existsSync), [false, true])
  })

  test('removes only expired sign-in codes', async () => {
    const { client } = await createUserWithTrack(testServer)
    await client.post('/auth/magic-links', { email: 'expired@example.com' })
    await backdateRows(database('signInCodes'), 'expiresAt', DAY_MS)
    await client.post('/auth/magic-links', { email: 'live@example.com' })

    await runPurge()

    assert.deepEqual(await database('signInCodes').pluck('email'), ['live@example.com'])
  })

  test('keeps a recently expired invite, so its link still says that it has expired', async () => {
    const { client, album } = await createUserWithTrack(testServer)
    const { token } = await createInvite(client, album.id)
    await backdateRows(database('invites'), 'expiresAt', 7 * DAY_MS)

    await runPurge()

    const invitee = await createUserWithTrack(testServer)
    assertApiError(await invitee.client.get(`/invites/${token}`), 410, 'invite_expired')
  })
})
