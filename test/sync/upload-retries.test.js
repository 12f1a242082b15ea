import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getLimitMs } from '@takesheet/common/plans.js'

import { selectMissingSpaceMs } from '#core/quota/index.js'
import { moveTakeToTrack } from '#core/takes/index.js'
import { keepUpload, selectUploadPrompt, updateUploadRecord } from '#core/uploads/index.js'
import {
  addDraft, failRequests, keepTake, startAppSuite, waitForTakeStatus
} from '#test/helpers/app/index.js'
import { buildWav } from '#test/helpers/audio-files/index.js'
import { insertUsage } from '#test/helpers/billing/fixtures.js'
import {
  createAlbum, createTrack, createUserWithTrack, getBytes, waitUntil
} from '#test/helpers/server/index.js'

const { testServer, startApp, startOwnerApp } = await startAppSuite()

const CHUNK_PATTERN = /PUT .*\/source/
const LIMIT_MS = getLimitMs('free')

/** Returns the id of a one-second take whose first chunk gets no response. */
async function startStalledUpload ({ app, track }) {
  app.proxy.chooseFault = failRequests(CHUNK_PATTERN, 'noResponse', { faultCount: 1 })
  const { id } = keepTake(app, track, { durationMs: 1000 })
  await waitUntil('a chunk', () => app.proxy.requestLines.some(line => CHUNK_PATTERN.test(line)))
  return id
}

/** Puts the user one second over the limit after an upload has started. */
async function exceedLimitDuringUpload () {
  const owner = await startOwnerApp()
  await insertUsage(testServer, owner, LIMIT_MS - 1000)
  const id = await startStalledUpload(owner)
  const excessTakeId = await insertUsage(testServer, owner, 1000)
  owner.app.proxy.dropConnections()
  await owner.app.waitForState(selectUploadPrompt, 'quota_exceeded')
  await owner.app.waitForSync()
  return { ...owner, id, excessTakeId }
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

test('retries a take over the quota when quota was freed while the app was closed', async () => {
  const owner = await startOwnerApp()
  const { app, client, track } = owner
  const longTakeId = await insertUsage(testServer, owner, LIMIT_MS - 500)
  const { id } = keepTake(app, track, { durationMs: 0, bytes: buildWav({ durationMs: 1000 }) })
  await app.waitForState(selectUploadPrompt, 'quota_exceeded')

  await app.restartApp(() => client.delete(`/takes/${longTakeId}`))

  assert.ok(await waitForTakeStatus(app, id, 'ready'))
})

test('resumes a started upload as soon as the user is back within the limit', async () => {
  const { app, client, id, excessTakeId } = await exceedLimitDuringUpload()

  await client.delete(`/takes/${excessTakeId}`)

  assert.ok(await waitForTakeStatus(app, id, 'ready'))
})

test('counts a started upload once in the space to free', async () => {
  const { app } = await exceedLimitDuringUpload()

  assert.equal(app.selectState(selectMissingSpaceMs), 1000)
})

test('sends no more audio until the move of its take is confirmed', async () => {
  const owner = await createUserWithTrack(testServer)
  const privateAlbum = await createAlbum(owner.client)
  const privateTrack = await createTrack(owner.client, { albumId: privateAlbum.id })
  const app = await startApp(owner)
  const id = await startStalledUpload({ ...owner, app })
  const serverError = { status: 500, body: JSON.stringify({ code: 'internal_error' }) }
  app.setConnected(false)
  app.proxy.chooseFault = failRequests(/\/move/, serverError, { faultCount: 3 })
  app.dispatch(moveTakeToTrack({ takeId: id, trackId: privateTrack.id }))

  app.setConnected(true)
  await waitForTakeStatus(app, id, 'ready')
  await app.waitForSync()

  const lastLine = app.proxy.requestLines.findLast(line => /\/(move|source)$/.test(line))
  assert.match(lastLine, CHUNK_PATTERN)
})
