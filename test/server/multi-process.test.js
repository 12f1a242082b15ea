import assert from 'node:assert/strict'
import { readdir } from 'node:fs/promises'
import { after, test } from 'node:test'
import { SIGN_IN_EMAIL_RATE_LIMIT, WRONG_SEAT_CODE_RATE_LIMIT } from '@takesheet/common/limits.js'
import { MINUTE_MS } from '@takesheet/common/time.js'
import { buildWav } from '#test/helpers/audio-files/index.js'
import {
  buildTake, connectSocket, createApiClient, createComment, createMember, createTestUser,
  createUploadingTake, createUserWithTrack, getBytes, putChunk, putSource, uploadTake,
  waitForConversion, waitUntil
} from '#test/helpers/server/index.js'
import { createTestCluster } from '#test/helpers/server/test-cluster.js'

const cluster = await createTestCluster()
const [firstApi, secondApi, ...workers] = await Promise.all(
  ['api', 'api', 'worker', 'worker'].map(role => {
    return cluster.startProcess({ SERVER_ROLE: role, DATABASE_POOL_SIZE: '3' })
  })
)
after(cluster.removeCluster)

/** Sends `requestCount` requests at once, alternating between the APIs. Returns status counts. */
async function countStatusesAcrossApis (token, requestCount, sendRequest) {
  const clients = [firstApi, secondApi].map(api => createApiClient(api.baseUrl, token))
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(clients[index % 2]))
  )
  const countsByStatus = {}
  for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1
  return countsByStatus
}

test('processes that start together run each migration once', async () => {
  const expectedNames = await readdir(new URL('../../server/migrations', import.meta.url))

  const names = await cluster.database('knexMigrations').orderBy('id').pluck('name')

  assert.deepEqual(names, expectedNames)
})

test('a worker answers health checks and serves no API route', async () => {
  const client = createApiClient(workers[0].baseUrl)

  assert.equal((await client.get('/health')).status, 200)
  assert.equal((await client.get('/me')).status, 404)
})

test('a comment reaches a socket on the other API process', async () => {
  const owner = await createUploadingTake(firstApi)
  const member = await createMember(firstApi, owner)
  const { waitForEvent } = await connectSocket(secondApi.baseUrl, member.token)

  await createComment(owner.client, { takeId: owner.take.id, body: 'late snare' })

  assert.equal((await waitForEvent('comment:new')).comment.body, 'late snare')
})

test('an event over the NOTIFY payload limit crosses processes unchanged', async () => {
  const { client, token, take } = await createUploadingTake(firstApi)
  const { waitForEvent } = await connectSocket(secondApi.baseUrl, token)

  const { revisions, ...comment } = await createComment(client, {
    takeId: take.id, body: '🥁'.repeat(2000)
  })

  assert.deepEqual((await waitForEvent('comment:new')).comment, comment)
})

test("a worker's status event reaches a socket on an API process", async () => {
  const { client, token, take } = await createUploadingTake(firstApi)
  const { waitForEvent } = await connectSocket(secondApi.baseUrl, token)

  await putSource(client, take.id, buildWav())

  const event = await waitForEvent('take:status', payload => payload.take.status === 'ready')
  assert.equal(event.take.id, take.id)
})

test('signing out closes a socket on the other API process', async () => {
  const { client, token } = await createTestUser(firstApi)
  const { socket } = await connectSocket(secondApi.baseUrl, token)
  const disconnection = new Promise(resolve => socket.once('disconnect', resolve))

  await client.delete('/auth/sessions/current')

  assert.equal(await disconnection, 'io server disconnect')
})

test('an upload continues on the other API process', async () => {
  const bytes = buildWav()
  const { client, token, take } = await createUploadingTake(firstApi)
  await putChunk(client, take.id, { bytes, end: 1000 })

  await putChunk(createApiClient(secondApi.baseUrl, token), take.id, { bytes, start: 1000 })

  assert.equal((await waitForConversion(client, take.id)).status, 'ready')
  const original = await getBytes(client, `/takes/${take.id}/export?format=original`)
  assert.ok(original.data.equals(bytes))
})

test('two workers run each job once', async () => {
  const { client, track } = await createUserWithTrack(firstApi)

  await Promise.all(Array.from({ length: 6 }, () => uploadTake(client, { trackId: track.id })))

  const jobIds = await cluster.database('pgboss.job').where({ name: 'convert-take' }).pluck('id')
  const endedJobs = await waitUntil('the workers to log every conversion', () => {
    const entries = workers
      .flatMap(worker => worker.logEntries)
      .filter(entry => entry.msg === 'job ended' && entry.queueName === 'convert-take')
    return entries.length >= jobIds.length && entries
  })
  assert.deepEqual(endedJobs.map(entry => entry.jobId).sort(), jobIds.sort())
})

test('the quota holds across API processes', async () => {
  const { token, track } = await createUserWithTrack(firstApi)

  const statusCounts = await countStatusesAcrossApis(token, 8, client => {
    return client.post('/takes', buildTake({ trackId: track.id, durationMs: 10 * MINUTE_MS }))
  })

  assert.deepEqual(statusCounts, { 200: 3, 402: 5 })
})

test('the sign-in email limit holds across API processes', async () => {
  const { maxCount } = SIGN_IN_EMAIL_RATE_LIMIT

  const statusCounts = await countStatusesAcrossApis(null, maxCount + 3, client => {
    return client.post('/auth/magic-links', { email: 'mara@example.com' })
  })

  assert.deepEqual(statusCounts, { 204: maxCount, 429: 3 })
})

test('the wrong seat code limit holds across API processes', async () => {
  const { maxCount } = WRONG_SEAT_CODE_RATE_LIMIT
  const { token } = await createTestUser(firstApi)

  const statusCounts = await countStatusesAcrossApis(token, maxCount + 4, client => {
    return client.post('/seats/redeem', { code: 'AAAA2222' })
  })

  assert.deepEqual(statusCounts, { 404: maxCount, 429: 4 })
})
