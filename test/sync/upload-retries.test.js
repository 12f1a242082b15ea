import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getLimitMs } from '@takesheet/common/plans.js'

import { keepUpload, selectUploadPrompt, updateUploadRecord } from '#core/uploads/index.js'
import {
  addDraft, failRequests, keepTake, startAppSuite, waitForTakeStatus
} from '#test/helpers/app/index.js'
import { buildWav } from '#test/helpers/audio-files/index.js'
import { insertUsage } from '#test/helpers/billing/fixtures.js'
import { createUserWithTrack, getBytes, waitUntil } from '#test/helpers/server/index.js'

const { testServer, startApp } = await startAppSuite()

const CHUNK_PATTERN = /PUT .*\/source/
const LIMIT_MS = getLimitMs('free')

async function startOwnerApp () {
  const owner = await createUserWithTrack(testServer)
  return { ...owner, app: await startApp(owner) }
}

test('finishes an upload over a link that fails before a full chunk arrives', async () => {
  const { app, client, track } = await startOwnerApp()
  const bytes = buildWav({ durationMs: 3000 })
  app.proxy.chooseFault = (requestLine, headers) =>
    headers['content-length'] > bytes.length / 2 ? 'lostRequest' : undefined

  const { id } = keepTake(app, track, { bytes })
  await waitForTakeStatus(app, id, 'ready')

  const { data } = await getBytes(client, `/takes/${id}/export?format=original`)
  assert.ok(data.equals(bytes))
})

test('uploads a take from a time zone that the server does not know', async () => {
  const { app, album, track } = await startOwnerApp()
  const { id } = addDraft(app)
  app.dispatch(updateUploadRecord({ id, changes: { timeZone: 'America/New_Zone' } }))

  app.dispatch(keepUpload({ id, albumId: album.id, trackId: track.id, name: 'Take 1' }))

  assert.ok(await waitForTakeStatus(app, id, 'ready'))
})

test('retries a take that did not fit when room was made while the app was closed', async () => {
  const owner = await startOwnerApp()
  const { app, client, track } = owner
  const longTakeId = await insertUsage(testServer, owner, LIMIT_MS - 500)
  const { id } = keepTake(app, track, { durationMs: 0, bytes: buildWav({ durationMs: 1000 }) })
  await app.waitForState(selectUploadPrompt, 'quota_exceeded')

  await app.restartApp(() => client.delete(`/takes/${longTakeId}`))

  assert.ok(await waitForTakeStatus(app, id, 'ready'))
})

test('resumes a started upload as soon as the user is back within the limit', async () => {
  const owner = await startOwnerApp()
  const { app, client, track } = owner
  await insertUsage(testServer, owner, LIMIT_MS - 1000)
  app.proxy.chooseFault = failRequests(CHUNK_PATTERN, 'noResponse', { faultCount: 1 })
  const { id } = keepTake(app, track, { durationMs: 1000 })
  await waitUntil('a chunk', () => app.proxy.requestLines.some(line => CHUNK_PATTERN.test(line)))
  const excessTakeId = await insertUsage(testServer, owner, 1000)
  app.proxy.dropConnections()
  await app.waitForState(selectUploadPrompt, 'quota_exceeded')
  await app.waitForSync()

  await client.delete(`/takes/${excessTakeId}`)

  assert.ok(await waitForTakeStatus(app, id, 'ready'))
})
