import assert from 'node:assert/strict'
import { test } from 'node:test'

import { clearDownloads, selectIsTakeCached } from '#core/downloads/index.js'
import { requestSync, selectTake } from '#core/library/index.js'
import { STORAGE_PATH } from '#core/navigation/index.js'
import {
  closeDraft, openDraft, playTake, selectCurrentTakeId, selectDraftId, selectIsPlaying,
  togglePlayback
} from '#core/player/index.js'
import { selectToast } from '#core/toasts/index.js'
import { keepUpload, selectUploadRecord, updateUploadRecord } from '#core/uploads/index.js'
import {
  addDraft, failRequests, keepTake, startAppSuite, waitForTakeStatus
} from '#test/helpers/app/index.js'
import {
  getAnchoredPositionMs, getToastKey, stallStream, startTakePlayback, waitForStream
} from '#test/helpers/app/player.js'
import {
  createMember, createReadyTake, insertTakes, waitUntil
} from '#test/helpers/server/index.js'

const CACHED_URI_PATTERN = /\.m4a$/
const SIGNED_URL_PATTERN = /\/stream\?/

const { testServer, startApp } = await startAppSuite()
const owner = await createReadyTake(testServer, { durationMs: 5000 })
const { take, track } = owner

async function playCachedTake (account) {
  const app = await startApp(account)
  await startTakePlayback(app, account.take.id)
  await app.waitForState(selectIsTakeCached, account.take.id)
  await app.restartApp()
  await startTakePlayback(app, account.take.id)
  return app
}

async function playUncachedTake () {
  const app = await startApp(owner)
  app.proxy.chooseFault = failRequests(/GET .*\/stream$/, 'noResponse')
  await startTakePlayback(app, take.id)
  return app
}

function failStream (app) {
  app.services.controls.emitPlayerEvent({ type: 'failed', message: 'Response code: 401' })
}

test('streams an uncached take from a signed URL that needs no token', async () => {
  const app = await startApp(owner)

  const { source } = await startTakePlayback(app, take.id)

  assert.equal((await fetch(source.uri, { method: 'HEAD' })).status, 200)
})

test('plays the cached file once a take has been played', async () => {
  const app = await playCachedTake(owner)

  assert.match(app.services.controls.audioState.source.uri, CACHED_URI_PATTERN)
})

test('continues from the cached file when the connection drops', async () => {
  const app = await startApp(owner)
  await startTakePlayback(app, take.id, 2000)
  await app.waitForState(selectIsTakeCached, take.id)

  app.setConnected(false)

  const { source } = await waitForStream(app, CACHED_URI_PATTERN)
  assert.ok(source.positionMs >= 2000)
})

test('continues from the server when the cache is cleared', async () => {
  const app = await playCachedTake(owner)
  stallStream(app, 2000)

  app.dispatch(clearDownloads())

  const { source } = await waitForStream(app, SIGNED_URL_PATTERN)
  assert.equal(source.positionMs, 2000)
})

test('renews a refused URL at the same position', async () => {
  const app = await playUncachedTake()
  const refusedUri = app.services.controls.audioState.source.uri
  stallStream(app, 2000)

  failStream(app)

  const { source } = await waitForStream(app)
  assert.notEqual(source.uri, refusedUri)
  assert.equal(source.positionMs, 2000)
})

test('pauses with a message when the renewed URL fails too', async context => {
  context.mock.method(console, 'warn', () => {})
  const app = await playUncachedTake()
  stallStream(app, 2000)
  failStream(app)
  await waitForStream(app)
  stallStream(app, 2000)

  failStream(app)

  assert.equal(app.selectState(selectIsPlaying), false)
  assert.equal(getToastKey(app), 'player.playbackFailed')
})

test('refuses an uncached take while offline', async () => {
  const app = await startApp(owner)
  app.setConnected(false)

  app.dispatch(playTake({ takeId: take.id }))

  assert.equal(app.selectState(selectIsPlaying), false)
  assert.equal(getToastKey(app), 'player.blockers.offline')
})

test('plays an uncached take offline until its data runs out', async () => {
  const app = await playUncachedTake()
  app.setConnected(false)
  const wasPlaying = app.selectState(selectIsPlaying)

  stallStream(app, 2000)

  assert.deepEqual([wasPlaying, app.selectState(selectIsPlaying)], [true, false])
})

test('pauses a cached take over the limit, and offers Storage & plan', async () => {
  const account = await createReadyTake(testServer)
  const app = await playCachedTake(account)
  await insertTakes(testServer.database, account, 1, { durationMs: 1_800_000 })

  app.dispatch(requestSync())

  const toast = await app.waitForState(selectToast)
  assert.equal(app.services.controls.audioState.isPlaying, false)
  assert.equal(toast.button.action.payload, STORAGE_PATH)
})

test('plays an unsent take from its file, past the lead-in', async () => {
  const app = await startApp(owner)
  app.setConnected(false)
  const record = keepTake(app, track)
  app.dispatch(updateUploadRecord({ id: record.id, changes: { trimStartMs: 4000 } }))

  const { source } = await startTakePlayback(app, record.id)

  assert.ok(source.uri.endsWith(record.filePath))
  assert.equal(source.positionMs, 4000)
})

test('keeps playing the file of a take that becomes ready', async () => {
  const app = await startApp(owner)
  const record = keepTake(app, track)
  const { source } = await startTakePlayback(app, record.id)

  await waitForTakeStatus(app, record.id, 'ready')
  await app.waitForState(selectIsTakeCached, record.id)

  assert.equal((await waitForStream(app)).source, source)
  assert.ok(app.services.controls.listPaths().includes(record.filePath))
})

test('refuses an unsent AIFF file on Android', async () => {
  const app = await startApp(owner, { platform: 'android' })
  app.setConnected(false)
  const { id } = keepTake(app, track)
  app.dispatch(updateUploadRecord({ id, changes: { filePath: 'recordings/demo.aiff' } }))

  app.dispatch(playTake({ takeId: id }))

  assert.equal(getToastKey(app), 'player.blockers.needsUpload')
})

test('marks a take as opened on its first play', async () => {
  const app = await startApp(await createMember(testServer, owner))

  await startTakePlayback(app, take.id)

  assert.equal(app.selectState(selectTake, take.id).isOpened, true)
})

test("reports a play to the band's recent listening", async () => {
  const member = await createMember(testServer, owner)

  await startTakePlayback(await startApp(member), take.id)

  const entry = await waitUntil('a listening entry', async () => {
    const { data } = await owner.client.get('/me/recent-listening')
    return data.entries.find(({ userId }) => userId === member.user.id)
  })
  assert.equal(entry.takeId, take.id)
})

test('plays a draft without lock-screen controls', async () => {
  const app = await startApp(owner)
  app.dispatch(openDraft(addDraft(app).id))

  app.dispatch(togglePlayback())

  assert.equal((await waitForStream(app, /\.wav$/)).isLockScreenEnabled, false)
})

test('measures a recovered draft, less its lead-in', async () => {
  const app = await startApp(owner)
  const { id } = addDraft(app)
  app.dispatch(updateUploadRecord({ id, changes: { durationMs: 0, trimStartMs: 4000 } }))
  app.services.controls.audioState.sourceDurationMs = 10_000

  app.dispatch(openDraft(id))

  assert.equal(await app.waitForState(state => selectUploadRecord(state, id).durationMs), 6000)
})

test('unloads a draft when it is kept', async () => {
  const app = await startApp(owner)
  app.setConnected(false)
  const { id } = addDraft(app)
  app.dispatch(openDraft(id))
  app.dispatch(togglePlayback())
  const audioState = await waitForStream(app)

  app.dispatch(keepUpload({ id, albumId: track.albumId, trackId: track.id, name: 'Take 2' }))

  assert.deepEqual([app.selectState(selectDraftId), audioState.source], [null, null])
})

test('returns to the take and its position after a draft', async () => {
  const app = await playUncachedTake()
  stallStream(app, 2000)
  app.dispatch(openDraft(addDraft(app).id))

  app.dispatch(closeDraft())

  assert.equal(app.selectState(selectCurrentTakeId), take.id)
  assert.equal(getAnchoredPositionMs(app), 2000)
})
