import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import { describe, test } from 'node:test'
import { MINUTE_MS } from '@takesheet/common/time.js'
import { BEAT_DETECTION_QUEUE, detectTakeBeats } from '#server/beats/service.js'
import { convertTake } from '#server/conversion/service.js'
import { getAacFile } from '#server/storage/files.js'
import { assertBeatsMatch } from '#test/helpers/beats/assertions.js'
import {
  encodeSignal, listBeatTimes, renderDrums, renderNoise
} from '#test/helpers/beats/signals.js'
import {
  assertApiError, backdateRows, connectSocket, createMember, createReadyTake, createUploadingTake,
  getSnapshot, putSource, startInProcessServer, setUpServer, waitUntil
} from '#test/helpers/server/index.js'
import { createTestCluster } from '#test/helpers/server/test-cluster.js'

const expectedBeats = listBeatTimes({ bpm: 113, endMs: 5000 })
const bytes = encodeSignal(renderDrums(expectedBeats))

const testServer = await setUpServer()

function postBeats ({ client, take }) {
  return client.post(`/takes/${take.id}/beats`)
}

/** Returns the first response that is not 202. */
function waitForDetection (owner) {
  return waitUntil(`the beats of take ${owner.take.id}`, async () => {
    const response = await postBeats(owner)
    return response.status !== 202 && response
  })
}

function selectDetectionJobs ({ database }, takeId) {
  return database('pgboss.job')
    .where({ name: BEAT_DETECTION_QUEUE, data: JSON.stringify({ takeId }) })
}

async function createReadyTakeWithoutWorker (api) {
  const owner = await createUploadingTake(api)
  await putSource(owner.client, owner.take.id, bytes)
  await convertTake(api.context, owner.take.id)
  return owner
}

describe('POST /takes/:id/beats', () => {
  test('answers the first request with 202', async () => {
    const owner = await createReadyTake(testServer)

    const response = await postBeats(owner)

    assert.equal(response.status, 202)
  })

  test('returns beats within 5 ms of those in the uploaded file', async () => {
    const owner = await createReadyTake(testServer, { bytes })

    const response = await waitForDetection(owner)

    assertBeatsMatch(response.data.beats, expectedBeats, 5)
  })

  test('returns an empty list for a take without a beat', async () => {
    const owner = await createReadyTake(testServer, { bytes: encodeSignal(renderNoise(3000, 0.3)) })

    const { status, data } = await waitForDetection(owner)

    assert.deepEqual({ status, data }, { status: 200, data: { beats: [] } })
  })

  test("uses the take's tempoBpm", async () => {
    const fastBeats = listBeatTimes({ bpm: 280, endMs: 5000 })
    const fields = { bytes: encodeSignal(renderDrums(fastBeats)), tempoBpm: 280 }
    const owner = await createReadyTake(testServer, fields)

    const response = await waitForDetection(owner)

    assertBeatsMatch(response.data.beats, fastBeats)
  })

  test('enqueues one job for concurrent and repeated requests', async () => {
    const owner = await createReadyTake(testServer)

    await Promise.all([waitForDetection(owner), waitForDetection(owner)])

    assert.equal((await selectDetectionJobs(testServer, owner.take.id)).length, 1)
  })

  test('refuses a take that is not ready', async () => {
    const owner = await createUploadingTake(testServer)

    assertApiError(await postBeats(owner), 409, 'take_not_ready')
  })
})

describe('a completed detection', () => {
  test('notifies other members, who then get the beats with the take', async context => {
    const owner = await createReadyTake(testServer, { bytes })
    const member = await createMember(testServer, owner)
    const { socket, waitForEvent } = await connectSocket(testServer.baseUrl, member.token)
    context.after(() => socket.close())

    await postBeats(owner)
    await waitForEvent('album:changed', ({ takeId }) => takeId === owner.take.id)

    const response = await member.client.get(`/takes/${owner.take.id}`)
    assertBeatsMatch(response.data.beats, expectedBeats)
  })

  test('does not count as activity in the album', async () => {
    const owner = await createReadyTake(testServer)
    const { album: { updatedAt } } = await getSnapshot(owner.client, owner.album.id)

    await waitForDetection(owner)

    assert.equal((await getSnapshot(owner.client, owner.album.id)).album.updatedAt, updatedAt)
  })

  test('changes nothing when its job runs again', async () => {
    const owner = await createReadyTake(testServer)
    await waitForDetection(owner)
    const expectedSnapshot = await getSnapshot(owner.client, owner.album.id)

    await detectTakeBeats(testServer.context, owner.take.id)

    assert.deepEqual(await getSnapshot(owner.client, owner.album.id), expectedSnapshot)
  })
})

describe('a failed detection', () => {
  test('answers 422 once the job has no retries left', async () => {
    const owner = await createReadyTake(testServer)
    const row = await testServer.database('takes').where({ id: owner.take.id }).first()
    await writeFile(testServer.context.storage.getPath(getAacFile(row)), 'not audio')

    await postBeats(owner)
    await selectDetectionJobs(testServer, owner.take.id).update({ retryLimit: 0 })

    assertApiError(await waitForDetection(owner), 422, 'beat_detection_failed')
  })

  test('restarts on the request after the 422', async () => {
    const owner = await createReadyTake(testServer, { bytes })
    await testServer.database('takes').where('id', owner.take.id).update({ beatsStatus: 'failed' })
    await postBeats(owner)

    const response = await waitForDetection(owner)

    assertBeatsMatch(response.data.beats, expectedBeats)
  })

  test('is restarted by another worker after its worker is killed', async context => {
    const cluster = await createTestCluster()
    const api = await startInProcessServer({ ...cluster.variables, SERVER_ROLE: 'api' })
    const servers = [api]
    context.after(async () => {
      await Promise.all(servers.map(server => server.stopServer()))
      await cluster.removeCluster()
    })
    const owner = await createReadyTakeWithoutWorker(api)
    const killedWorker = await cluster.startWorkerWithHangingFfmpeg()
    await postBeats(owner)
    await waitUntil('the detection to start', () => {
      return cluster.database('jobHeartbeats').where({ queueName: BEAT_DETECTION_QUEUE }).first()
    })

    await killedWorker.stopProcess('SIGKILL')
    await backdateRows(cluster.database('jobHeartbeats'), 'updatedAt', MINUTE_MS)
    servers.push(await startInProcessServer({ ...cluster.variables, SERVER_ROLE: 'worker' }))

    assertBeatsMatch((await waitForDetection(owner)).data.beats, expectedBeats)
  })
})
