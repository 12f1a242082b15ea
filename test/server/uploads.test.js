import assert from 'node:assert/strict'
import { appendFile, readdir, truncate } from 'node:fs/promises'
import { join } from 'node:path'
import { PassThrough, Readable } from 'node:stream'
import { describe, test } from 'node:test'
import { PEAK_COUNT, THUMBNAIL_PEAK_COUNT } from '@takesheet/common/takes.js'
import { getSourceFile } from '#server/storage/files.js'
import { buildAudioFile, buildWav } from '#test/helpers/audio-files/index.js'
import { waitForDueJobs } from '#test/helpers/jobs/index.js'
import {
  BINARY_HEADERS, assertApiError, assertFields, assertInvalidField, createMember, createReadyTake,
  createUploadingTake, createUserWithTrack, getBytes, putChunk, putSource, setUpServer, uploadTake,
  waitForConversion, waitUntil
} from '#test/helpers/server/index.js'

const testServer = await setUpServer()
const { database, storage } = testServer.context
const bytes = buildWav({ durationMs: 1000 })

/** Returns a take whose first 1,000 bytes have arrived. */
async function startUpload () {
  const owner = await createUploadingTake(testServer)
  await putChunk(owner.client, owner.take.id, { bytes, end: 1000 })
  return owner
}

function putWithRange ({ client, take }, body, contentRange) {
  const headers = { ...BINARY_HEADERS, 'content-range': contentRange }
  return client.put(`/takes/${take.id}/source`, body, { headers })
}

async function assertSourceIsIntact (client, take) {
  const { data } = await getBytes(client, `/takes/${take.id}/export?format=original`)
  assert.ok(data.equals(bytes), 'the stored source differs from the uploaded bytes')
}

function createFullDiskError () {
  return Object.assign(new Error('no space left on device'), { code: 'ENOSPC' })
}

describe('conversion', () => {
  async function uploadFirstTake (fields) {
    const { client, track } = await createUserWithTrack(testServer)
    return uploadTake(client, { trackId: track.id, ...fields })
  }

  test('makes a take ready with its measured duration and peaks', async () => {
    const take = await uploadFirstTake({ bytes, durationMs: 60_000 })

    assertFields(take, { status: 'ready', durationMs: 1000, sourceExtension: 'wav' })
    assert.equal(take.peaks.length, PEAK_COUNT)
    assert.equal(take.thumbnailPeaks.length, THUMBNAIL_PEAK_COUNT)
  })

  test('removes trimStartMs from the start', async () => {
    const take = await uploadFirstTake({ bytes, trimStartMs: 250 })

    assert.equal(take.durationMs, 750)
  })

  for (const timeZone of ['Europe/Tallinn', 'GMT+02:00', 'GMT+0200']) {
    test(`reads an import's local recording time in ${timeZone}`, async () => {
      const ffmpegArgs = ['-metadata', 'date=2024-01-05T20:30:00']
      const mp3Bytes = await buildAudioFile('mp3', { ffmpegArgs })

      const take = await uploadFirstTake({ bytes: mp3Bytes, sourceType: 'import', timeZone })

      assert.equal(take.recordedAt, '2024-01-05T18:30:00.000Z')
    })
  }

  for (const text of ['', 'not audio']) {
    test(`fails the source ${JSON.stringify(text)} with unsupported_file`, async () => {
      const take = await uploadFirstTake({ bytes: Buffer.from(text) })

      assertFields(take, { status: 'failed', failureCode: 'unsupported_file' })
    })
  }

  test('is not repeated by a retry of a ready take', async () => {
    const { client, take } = await createReadyTake(testServer)

    assert.equal((await client.post(`/takes/${take.id}/retry`)).data.status, 'ready')
  })
})

describe('a chunk', () => {
  test('past the received bytes gets the offset to resume from', async () => {
    const { client, take } = await startUpload()

    const { data } = await putChunk(client, take.id, { bytes, start: 2000 })

    assertFields(data, { code: 'offset_mismatch', receivedBytes: 1000 })
  })

  test('repeated after the last response was lost gets the full byte count', async () => {
    const { client, take } = await startUpload()
    await putChunk(client, take.id, { bytes, start: 1000 })

    const { data } = await putChunk(client, take.id, { bytes, start: 1000 })

    assertFields(data, { code: 'offset_mismatch', receivedBytes: bytes.length })
  })

  test('that arrives twice at once is stored once', async () => {
    const { client, take } = await createUploadingTake(testServer)

    for (const [start, end] of [[0, 1000], [1000, 2000], [2000, bytes.length]]) {
      const sendChunk = () => putChunk(client, take.id, { bytes, start, end })
      const responses = await Promise.all([sendChunk(), sendChunk()])

      assert.deepEqual(responses.map(response => response.status).sort(), [200, 409])
    }
    await assertSourceIsIntact(client, take)
  })

  test('from another member is refused', async () => {
    const owner = await createUploadingTake(testServer)
    const { client } = await createMember(testServer, owner)

    assertApiError(await putSource(client, owner.take.id, bytes), 403, 'uploader_only')
  })

  test('for a take whose track was deleted gets 404', async () => {
    const { client, track, take } = await startUpload()
    await client.delete(`/tracks/${track.id}`)

    assertApiError(await putChunk(client, take.id, { bytes, start: 1000 }), 404, 'not_found')
  })

  const invalidRanges = [
    'bytes', 'bytes 1000-1003/*', 'bytes */5000', 'items 1000-1003/5000', 'bytes 1003-1000/5000',
    'bytes 1000-1003/1003', 'bytes 1000-1003/5000', `bytes 1000-1003/${'9'.repeat(30)}`
  ]
  for (const contentRange of invalidRanges) {
    test(`with Content-Range "${contentRange}" is refused`, async () => {
      const response = await putWithRange(await startUpload(), Buffer.alloc(4), contentRange)

      assertInvalidField(response, 'content-range')
    })
  }

  for (const byteCount of [9, 11]) {
    test(`of ${byteCount} bytes for a range of 10 is refused`, async () => {
      const owner = await createUploadingTake(testServer)
      const body = Readable.from([Buffer.alloc(byteCount)])

      assertInvalidField(await putWithRange(owner, body, 'bytes 0-9/100'), 'body')
    })
  }

  test('whose connection breaks leaves nothing behind', async () => {
    const { client, take } = await createUploadingTake(testServer)
    const directory = join(testServer.config.mediaDirectory, 'temporary')
    await waitForDueJobs(testServer)
    const body = new PassThrough()
    body.write(bytes.subarray(0, 1000))
    const rejection = assert.rejects(putSource(client, take.id, body))
    await waitUntil('a temporary file', async () => (await readdir(directory)).length > 0)

    body.destroy(new Error('connection lost'))
    await rejection

    await waitUntil('its removal', async () => (await readdir(directory)).length === 0)
    const { data } = await client.get(`/takes/${take.id}`)
    assertFields(data, { status: 'uploading', receivedBytes: 0 })
  })

  test('is requested again when a restored media volume lacks it', async () => {
    const { client, take } = await startUpload()
    const row = await database('takes').where({ id: take.id }).first()
    await truncate(storage.getPath(getSourceFile(row)), 400)

    const { data } = await putChunk(client, take.id, { bytes, start: 1000 })

    assertFields(data, { code: 'offset_mismatch', receivedBytes: 400 })
  })
})

describe('a full disk', () => {
  test('answers with 507 while the body is still arriving', async context => {
    const { client, take } = await createUploadingTake(testServer)
    context.mock.method(storage, 'writeTemporaryFile', async (temporaryPath, body) => {
      await body.next()
      await body.return()
      throw createFullDiskError()
    })

    const response = await putSource(client, take.id, Buffer.alloc(8_000_000))

    assertApiError(response, 507, 'server_storage_full')
  })

  test('does not corrupt a source when it interrupts a chunk', async context => {
    const { client, take } = await startUpload()
    context.mock.method(storage, 'commitChunk', async (temporaryPath, file) => {
      await appendFile(storage.getPath(file), 'partial write')
      throw createFullDiskError()
    }, { times: 1 })
    await putChunk(client, take.id, { bytes, start: 1000 })

    await putChunk(client, take.id, { bytes, start: 1000 })

    await assertSourceIsIntact(client, take)
  })

  test('delays a conversion until the next attempt', async context => {
    await waitForDueJobs(testServer)
    const commitFile = context.mock.method(storage, 'commitFile')
    commitFile.mock.mockImplementationOnce(() => Promise.reject(createFullDiskError()))

    const { client, take } = await createUploadingTake(testServer)
    await putSource(client, take.id, bytes)

    assert.equal((await waitForConversion(client, take.id)).status, 'ready')
    assert.equal(commitFile.mock.callCount(), 2)
  })
})
