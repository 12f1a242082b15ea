import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectTake } from '#core/library/index.js'
import { deleteTakeWithUndo } from '#core/takes/index.js'
import { selectUploadFailure, selectUploadRecordsById } from '#core/uploads/index.js'
import {
  failRequests, keepTake, startAppSuite, waitForTakeStatus
} from '#test/helpers/app/index.js'
import { buildWav } from '#test/helpers/audio-files/index.js'
import { getSnapshot, waitUntil } from '#test/helpers/server/index.js'

const { startOwnerApp } = await startAppSuite()

const TWO_CHUNK_AUDIO = { durationMs: 6000, bytes: buildWav({ durationMs: 6000 }) }
const CHUNK_PATTERN = /PUT .*\/source/

function countChunkRequests (app) {
  return app.proxy.requestLines.filter(line => CHUNK_PATTERN.test(line)).length
}

async function fetchSource (client, takeId) {
  const path = `/takes/${takeId}/export?format=original`
  return (await client.get(path, { responseType: 'arraybuffer' })).data
}

test('uploads the source unchanged, in chunks', async () => {
  const { app, client, track } = await startOwnerApp()

  const { id } = keepTake(app, track, TWO_CHUNK_AUDIO)
  await waitForTakeStatus(app, id, 'ready')

  assert.equal(countChunkRequests(app), 2)
  assert.ok(TWO_CHUNK_AUDIO.bytes.equals(await fetchSource(client, id)))
})

test('resumes from the server offset when the app is killed between chunks', async () => {
  const { app, client, track } = await startOwnerApp()
  const secondChunk = { firstIndex: 1, faultCount: 1 }
  app.proxy.chooseFault = failRequests(CHUNK_PATTERN, 'noResponse', secondChunk)
  const { id } = keepTake(app, track, TWO_CHUNK_AUDIO)
  await waitUntil('the second chunk', () => countChunkRequests(app) === 2)

  await app.restartApp()
  await waitForTakeStatus(app, id, 'ready')

  assert.equal(countChunkRequests(app), 3)
  assert.ok(TWO_CHUNK_AUDIO.bytes.equals(await fetchSource(client, id)))
})

test('sends nothing again when the app is killed after the last chunk', async () => {
  const { app, track } = await startOwnerApp()
  app.proxy.chooseFault = failRequests(CHUNK_PATTERN, 'lostResponse')
  const { id } = keepTake(app, track)
  await app.waitForState(selectUploadFailure, id)

  await app.restartApp()
  await app.waitForState(state => !selectUploadRecordsById(state)[id])

  assert.equal(app.selectState(selectTake, id).status, 'ready')
  assert.equal(countChunkRequests(app), 1)
})

test('creates the take once when the response to its creation is lost', async () => {
  const { app, client, album, track } = await startOwnerApp()
  app.proxy.chooseFault = failRequests(/POST \/takes$/, 'lostResponse', { faultCount: 1 })

  await waitForTakeStatus(app, keepTake(app, track).id, 'ready')

  assert.equal((await getSnapshot(client, album.id)).takes.length, 1)
})

test('resumes the upload of a deleted take when it is restored elsewhere', async () => {
  const { app, client, album, track } = await startOwnerApp()
  app.proxy.chooseFault = failRequests(CHUNK_PATTERN, 'noResponse', { faultCount: 1 })
  const { id } = keepTake(app, track)
  await waitUntil('the first chunk', () => countChunkRequests(app) === 1)
  app.dispatch(deleteTakeWithUndo({ albumId: album.id, takeId: id, title: 'Take 1' }))
  await app.waitForSync()

  await client.post(`/takes/${id}/restore`, {})

  assert.ok(await waitForTakeStatus(app, id, 'ready'))
})
