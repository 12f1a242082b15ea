import assert from 'node:assert/strict'
import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { PassThrough } from 'node:stream'
import { describe, test } from 'node:test'
import * as limits from '@takesheet/common/limits.js'
import {
  BINARY_HEADERS, assertFields, buildTake, createTestUser, createUploadingTake, insertTakes,
  putSource, setUpServer, waitUntil
} from '#test/helpers/server/index.js'

// Without a worker, the only queries are those of the requests.
const testServer = await setUpServer({ environment: { SERVER_ROLE: 'api' } })
const { database } = testServer

test('a take that declares more than 4 hours is refused', async () => {
  const { client, track } = await createUploadingTake(testServer)
  const limit = limits.MAX_TAKE_DURATION_MS
  const body = buildTake({ trackId: track.id, durationMs: limit + 1 })

  assertFields((await client.post('/takes', body)).data, { code: 'take_too_long', limit })
})

const OVERSIZED_HEADERS = {
  'content-range': `bytes 0-0/${limits.MAX_TAKE_BYTE_COUNT + 1}`,
  'content-length': String(limits.MAX_TAKE_BYTE_COUNT + 1)
}
for (const [name, value] of Object.entries(OVERSIZED_HEADERS)) {
  test(`a source over 2 GiB is refused by its ${name}, before it arrives`, async () => {
    const { client, take } = await createUploadingTake(testServer)
    const headers = { ...BINARY_HEADERS, [name]: value, connection: 'close' }

    const { data } = await client.put(`/takes/${take.id}/source`, Buffer.alloc(1), { headers })

    assertFields(data, { code: 'take_too_large', limit: limits.MAX_TAKE_BYTE_COUNT })
  })
}

test('uploads wait while deleted sources hold 20 GiB, until those are erased', async () => {
  const owner = await createUploadingTake(testServer)
  const { client, take } = owner
  const limit = limits.MAX_UNCOUNTED_SOURCE_BYTE_COUNT
  const [largeTakeId] = await insertTakes(database, owner, 1, { sourceByteCount: limit })
  await client.delete(`/takes/${largeTakeId}`)

  const refusal = await putSource(client, take.id, Buffer.alloc(1))
  await client.post(`/takes/${largeTakeId}/erase`)

  assertFields(refusal.data, { code: 'source_storage_full', limit })
  assert.equal((await putSource(client, take.id, Buffer.alloc(1))).status, 200)
})

describe('request bodies that are still arriving', () => {
  const temporaryDirectory = join(testServer.config.mediaDirectory, 'temporary')

  function waitForTemporaryFiles (fileCount) {
    return waitUntil(`${fileCount} temporary files`, async () => {
      return (await readdir(temporaryDirectory)).length === fileCount
    })
  }

  /** Starts uploads whose bodies stay open, and returns the function that finishes them. */
  async function startUploads ({ client, take }, uploadCount) {
    const bodies = Array.from({ length: uploadCount }, () => new PassThrough())
    bodies.forEach(body => body.write('audio'))
    const responses = bodies.map(body => putSource(client, take.id, body))
    await waitForTemporaryFiles(uploadCount)
    return function finishUploads () {
      bodies.forEach(body => body.end())
      return Promise.all(responses)
    }
  }

  test('count toward the 20 GiB until they end', async () => {
    const owner = await createUploadingTake(testServer)
    const limit = limits.MAX_UNCOUNTED_SOURCE_BYTE_COUNT
    await insertTakes(database, owner, 1, { sourceByteCount: limit - limits.MAX_TAKE_BYTE_COUNT })
    const [takeId] = await insertTakes(database, owner, 1)
    const finishUploads = await startUploads(owner, 1)

    const refusal = await putSource(owner.client, takeId, Buffer.alloc(1))
    await finishUploads()

    assertFields(refusal.data, { code: 'source_storage_full', limit })
    assert.equal((await putSource(owner.client, takeId, Buffer.alloc(1))).status, 200)
  })

  test('are limited to 32 for each user', async () => {
    const owner = await createUploadingTake(testServer)
    owner.client.defaults.headers['content-range'] = 'bytes 0-4/100'
    const finishUploads = await startUploads(owner, 32)

    const { data } = await putSource(owner.client, owner.take.id, Buffer.from('audio'))
    await finishUploads()

    assertFields(data, { code: 'rate_limited', limit: 32 })
  })
})

test('a picture over 20 MB is refused', async () => {
  const { client } = await createTestUser(testServer)
  const bytes = Buffer.alloc(limits.MAX_IMAGE_BYTE_COUNT + 1)

  const { data } = await client.put('/me/avatar', bytes, { headers: BINARY_HEADERS })

  assertFields(data, { code: 'image_too_large', limit: limits.MAX_IMAGE_BYTE_COUNT })
})
