import assert from 'node:assert/strict'
import { readFile, readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { PassThrough } from 'node:stream'
import { after, before, describe, test } from 'node:test'
import { MINUTE_MS } from '@takesheet/common/time.js'
import { getSourceFile } from '#server/storage/files.js'
import { createStorage } from '#server/storage/storage.js'
import { buildWav } from '#test/helpers/audio-files/index.js'
import { startDatabaseProxy } from '#test/helpers/server/database-proxy.js'
import {
  assertApiError, assertFields, backdateRows, connectSocket, createAlbum, createApiClient,
  createTestUser, createUploadingTake, putChunk, putSource, startInProcessServer, waitForConversion,
  waitUntil
} from '#test/helpers/server/index.js'
import { createTestCluster } from '#test/helpers/server/test-cluster.js'

const CHUNK_BYTE_COUNT = 50_000
const bytes = buildWav()

const cluster = await createTestCluster()
const { database, variables } = cluster
const api = await startInProcessServer({ ...variables, SERVER_ROLE: 'api' })

after(async () => {
  await api.stopServer()
  await cluster.removeCluster()
})

async function startHealthyWorker (context) {
  const worker = await startInProcessServer({ ...variables, SERVER_ROLE: 'worker' })
  context.after(worker.stopServer)
}

async function createProcessingTake () {
  const owner = await createUploadingTake(api)
  await putSource(owner.client, owner.take.id, bytes)
  return owner
}

async function startHangingConversion (takeId) {
  const worker = await cluster.startWorkerWithHangingFfmpeg()
  await waitUntil('the conversion to start', () => {
    return database('jobHeartbeats')
      .join('pgboss.job', 'job.id', 'jobId')
      .where({ data: JSON.stringify({ takeId }) })
      .first()
  })
  return worker
}

describe('a killed API process', () => {
  test('leaves an acknowledged chunk on disk', async () => {
    const killedApi = await cluster.startProcess({ SERVER_ROLE: 'api' })
    const { client, take } = await createUploadingTake(killedApi)
    await putChunk(client, take.id, { bytes, end: CHUNK_BYTE_COUNT })
    await putChunk(client, take.id, { bytes, start: CHUNK_BYTE_COUNT, end: 2 * CHUNK_BYTE_COUNT })

    await killedApi.stopProcess('SIGKILL')

    const row = await database('takes').where({ id: take.id }).first()
    const storage = await createStorage(variables.MEDIA_DIRECTORY)
    const storedBytes = await readFile(storage.getPath(getSourceFile(row)))
    assert.equal(row.receivedBytes, 2 * CHUNK_BYTE_COUNT)
    assert.ok(storedBytes.equals(bytes.subarray(0, row.receivedBytes)))
  })

  test('loses only the request that it was receiving', async context => {
    const killedApi = await cluster.startProcess({ SERVER_ROLE: 'api' })
    const { client, token, take } = await createUploadingTake(killedApi)
    const unfinishedBody = new PassThrough()
    unfinishedBody.write(bytes.subarray(0, CHUNK_BYTE_COUNT))
    const rejection = assert.rejects(putSource(client, take.id, unfinishedBody))
    await waitUntil('the body to reach a temporary file', async () => {
      return (await readdir(join(variables.MEDIA_DIRECTORY, 'temporary'))).length > 0
    })

    await killedApi.stopProcess('SIGKILL')
    await rejection
    await startHealthyWorker(context)
    const otherApiClient = createApiClient(api.baseUrl, token)
    await putSource(otherApiClient, take.id, bytes)

    const convertedTake = await waitForConversion(otherApiClient, take.id)
    assertFields(convertedTake, { status: 'ready', durationMs: 1000 })
  })
})

describe('an interrupted conversion', () => {
  test('is restarted by another worker after its worker is killed', async context => {
    const { client, take } = await createProcessingTake()
    const killedWorker = await startHangingConversion(take.id)

    await killedWorker.stopProcess('SIGKILL')
    await backdateRows(database('jobHeartbeats'), 'updatedAt', MINUTE_MS)
    await startHealthyWorker(context)

    assert.equal((await waitForConversion(client, take.id)).status, 'ready')
  })

  test('is returned to the queue by a worker that shuts down', async context => {
    const { client, take } = await createProcessingTake()
    const stoppedWorker = await startHangingConversion(take.id)

    const exitCode = await stoppedWorker.stopProcess('SIGTERM')
    await startHealthyWorker(context)

    assert.equal(exitCode, 0)
    assert.equal((await waitForConversion(client, take.id)).status, 'ready')
  })

  test('fails the take when ffmpeg hangs in every attempt', async context => {
    const { client, take } = await createProcessingTake()
    await database('pgboss.job')
      .where({ data: JSON.stringify({ takeId: take.id }) })
      .update({ expireIn: '1 second', retryLimit: 1, retryDelay: 0 })

    const worker = await cluster.startWorkerWithHangingFfmpeg()
    context.after(() => worker.stopProcess('SIGTERM'))

    const failedTake = await waitForConversion(client, take.id)
    assertFields(failedTake, { status: 'failed', failureCode: 'conversion_failed' })
  })
})

describe('a PostgreSQL outage', () => {
  let proxy, server

  before(async () => {
    proxy = await startDatabaseProxy(variables.DATABASE_URL)
    server = await cluster.startProcess({ DATABASE_URL: proxy.url })
  })

  after(async () => {
    await server.stopProcess()
    proxy.stopProxy()
  })

  function endOutage () {
    proxy.endOutage()
    const client = createApiClient(server.baseUrl)
    return waitUntil('readiness', async () => (await client.get('/health')).status === 200)
  }

  test('closes sockets afterwards, and delivers events to those that reconnect', async () => {
    const { client, token } = await createTestUser(api)
    const staleConnection = await connectSocket(server.baseUrl, token)

    proxy.startOutage()
    await endOutage()
    await waitUntil('the socket to close', () => staleConnection.socket.disconnected)
    const { waitForEvent } = await connectSocket(server.baseUrl, token)
    const album = await createAlbum(client)

    assert.equal((await waitForEvent('album:changed')).albumId, album.id)
  })

  test('fails readiness and not liveness', async context => {
    const client = createApiClient(server.baseUrl)
    context.after(endOutage)

    proxy.startOutage()

    assertApiError(await client.get('/health'), 503, 'service_unavailable')
    assert.equal((await client.get('/health/live')).status, 200)
  })

  test('answers a chunk with 503, and completes the upload once it has ended', async () => {
    const { client, take } = await createUploadingTake(server)
    await putChunk(client, take.id, { bytes, end: CHUNK_BYTE_COUNT })

    proxy.startOutage()
    const response = await putChunk(client, take.id, { bytes, start: CHUNK_BYTE_COUNT })
    await endOutage()
    await putChunk(client, take.id, { bytes, start: CHUNK_BYTE_COUNT })

    assertApiError(response, 503, 'service_unavailable')
    assert.equal((await waitForConversion(client, take.id)).status, 'ready')
  })

  test('repeats a conversion whose transaction it interrupted', async () => {
    const blockingTransaction = await database.transaction()
    await blockingTransaction.raw('lock table take_analyses in exclusive mode')
    const { client, take } = await createProcessingTake()
    await waitUntil('the conversion to wait for the table', () => {
      return database('pgStatActivity')
        .where({ waitEvent: 'relation', datname: database.raw('current_database()') })
        .first()
    })
    const logIndex = server.logEntries.length

    proxy.startOutage()
    await waitUntil('the job to fail', () => {
      return server.logEntries.slice(logIndex).some(entry => entry.msg === 'job failed')
    })
    await blockingTransaction.commit()
    await endOutage()
    await backdateRows(database('jobHeartbeats'), 'updatedAt', MINUTE_MS)

    assert.equal((await waitForConversion(client, take.id)).status, 'ready')
  })
})
