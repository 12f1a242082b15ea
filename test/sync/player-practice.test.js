import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectIsTakeCached } from '#core/downloads/index.js'
import {
  finishScrub, pausePlayback, scrubTo, selectClickStatus, selectCurrentTake, selectEngine,
  selectIsBuffering, selectIsPlaying, selectLoop, setBeatError, setDownbeat, setLoop, startScrub,
  toggleClick, toggleFullLoop, toggleLoop
} from '#core/player/index.js'
import { deleteTakeWithUndo } from '#core/takes/index.js'
import { selectToast } from '#core/toasts/index.js'
import { failRequests, startAppSuite } from '#test/helpers/app/index.js'
import {
  getAnchoredPositionMs, getToastKey, startTakePlayback, waitForStream
} from '#test/helpers/app/player.js'
import { createPhoneOutput, getPeak } from '#test/helpers/audio/index.js'
import { buildWav } from '#test/helpers/audio-files/index.js'
import { createReadyTake, createTrack, uploadTake, waitUntil } from '#test/helpers/server/index.js'

const LOOP = { startMs: 2000, endMs: 3000 }
const FADE_TIMEOUT_MS = 100
const MIN_AUDIBLE_PEAK = 0.05

const { testServer, startApp } = await startAppSuite()
const owner = await createReadyTake(testServer, { durationMs: 10_000 })

/** Plays the take of `account` in the stream engine. `phone` renders the buffer engine's output. */
async function playOnPhone (account = owner, outputOptions) {
  const app = await startApp(account)
  const phone = createPhoneOutput(outputOptions)
  app.services.audioOutput = phone.audioOutput
  await startTakePlayback(app, account.take.id)
  return { app, phone, ...app.services.controls }
}

function selectIsBufferPlaying (state) {
  return selectEngine(state) === 'buffer' && selectIsPlaying(state) && !selectIsBuffering(state)
}

async function playLoop (account) {
  const playback = await playOnPhone(account)
  playback.app.dispatch(setLoop(LOOP))
  await playback.app.waitForState(selectIsBufferPlaying)
  await playback.phone.advanceTime(FADE_TIMEOUT_MS)
  return playback
}

async function isAudible (phone) {
  const { left } = await phone.renderOutput(600)
  return getPeak(left) > MIN_AUDIBLE_PEAK
}

/** The engine suspends its context once it has faded out. */
async function hasStopped (phone) {
  await phone.advanceTime(FADE_TIMEOUT_MS)
  return !phone.isContextRunning()
}

async function detectBeats (app) {
  app.dispatch(toggleClick())
  await app.waitForState(state => selectClickStatus(state) !== 'detecting')
  return app.selectState(selectClickStatus)
}

test('a loop moves the sound to the buffer engine', async () => {
  const { phone, audioState } = await playLoop()

  assert.deepEqual([audioState.isPlaying, await isAudible(phone)], [false, true])
})

test('a loop moves the lock screen to the buffer engine', async () => {
  const { audioState } = await playLoop()

  const { title, albumTitle, isPlaying } = audioState.lockScreenControls
  assert.deepEqual([title, albumTitle, isPlaying], ['Intro · Take 1', 'Demos', true])
  assert.equal(audioState.isLockScreenEnabled, false)
})

test('clearing the loop continues on the stream player from inside the loop', async () => {
  const { app, phone } = await playLoop()
  await phone.renderOutput(2500)

  app.dispatch(toggleLoop())

  const { positionMs, lockScreenControls } = await waitForStream(app)
  assert.ok(positionMs >= LOOP.startMs && positionMs < LOOP.endMs, `positionMs is ${positionMs}`)
  assert.deepEqual([lockScreenControls, await hasStopped(phone)], [null, true])
})

test('Full replaces a loop with the whole take', async () => {
  const { app } = await playLoop()

  app.dispatch(toggleFullLoop())

  assert.deepEqual(app.selectState(selectLoop), { startMs: 0, endMs: 10_000, isFull: true })
})

test('a cached take loops offline', async () => {
  const { app, phone } = await playOnPhone()
  await app.waitForState(selectIsTakeCached, owner.take.id)
  app.setConnected(false)

  app.dispatch(setLoop(LOOP))

  await app.waitForState(selectIsBufferPlaying)
  assert.ok(await isAudible(phone))
})

test('Pause on the lock screen silences a loop', async () => {
  const { phone, emitAudioSessionEvent } = await playLoop()

  emitAudioSessionEvent({ type: 'remotePause' })

  assert.ok(await hasStopped(phone))
})

test('deleting a looping take silences it and clears the lock screen', async () => {
  const account = await createReadyTake(testServer, { durationMs: 4000 })
  const { app, phone, audioState } = await playLoop(account)

  app.dispatch(deleteTakeWithUndo({ albumId: account.album.id, takeId: account.take.id }))

  assert.deepEqual([audioState.lockScreenControls, await hasStopped(phone)], [null, true])
})

test('in the background, the buffer engine plays the next track too', async () => {
  const nextTrack = await createTrack(owner.client, { albumId: owner.album.id, title: 'Outro' })
  await uploadTake(owner.client, { trackId: nextTrack.id })
  const { app, phone, audioState, setAppActive, emitAudioSessionEvent } = await playLoop()
  setAppActive(false)

  emitAudioSessionEvent({ type: 'remoteNext' })

  await app.waitForState(selectIsBufferPlaying)
  assert.equal(audioState.lockScreenControls.title, 'Outro · Take 1')
  assert.ok(await isAudible(phone))
})

test('a decoding failure is reported, and plain playback continues', async context => {
  context.mock.method(console, 'warn', () => {})
  const beforeDecode = () => Promise.reject(new Error('unsupported format'))
  const { app } = await playOnPhone(owner, { beforeDecode })

  app.dispatch(toggleClick())

  await app.waitForState(selectToast)
  assert.equal(getToastKey(app), 'player.practiceFailed')
  assert.equal(app.selectState(selectClickStatus), 'off')
  assert.ok(await waitForStream(app))
})

test('dragging a playing take sounds grains in place of the stream', async () => {
  const { app, phone, audioState } = await playOnPhone()

  app.dispatch(startScrub())
  await waitUntil('a grain', () => {
    app.dispatch(scrubTo(3980))
    return phone.countUnrenderedSources() > 0
  })

  assert.deepEqual([audioState.isPlaying, await isAudible(phone)], [false, true])
})

test('playback resumes where a scrub ends', async () => {
  const { app } = await playOnPhone()
  app.dispatch(startScrub())

  app.dispatch(finishScrub(7000))

  assert.equal((await waitForStream(app)).positionMs, 7000)
})

test('dragging a paused take moves it without starting it', async () => {
  const { app } = await playOnPhone()
  app.dispatch(pausePlayback())

  app.dispatch(startScrub())
  app.dispatch(finishScrub(7000))

  assert.deepEqual([getAnchoredPositionMs(app), app.selectState(selectIsPlaying)], [7000, false])
})

test('a silent take has no beat', async () => {
  const bytes = buildWav({ durationMs: 3000, getSample: () => 0 })
  const { app } = await playOnPhone(await createReadyTake(testServer, { bytes }))

  assert.equal(await detectBeats(app), 'noBeat')
})

test('Retry finds the beat after a failed detection', async () => {
  const { app } = await playOnPhone(await createReadyTake(testServer, { durationMs: 10_000 }))
  const body = JSON.stringify({ code: 'beat_detection_failed' })
  app.proxy.chooseFault = failRequests(/\/beats$/, { status: 422, body }, { faultCount: 1 })
  const firstStatus = await detectBeats(app)

  app.dispatch(setBeatError(null))

  await app.waitForState(state => selectClickStatus(state) !== 'detecting')
  assert.deepEqual([firstStatus, app.selectState(selectClickStatus)], ['failed', 'on'])
})

test('detection waits for a connection', async () => {
  const { app } = await playOnPhone(await createReadyTake(testServer, { durationMs: 10_000 }))
  await app.waitForState(state => selectIsTakeCached(state, selectCurrentTake(state).id))
  app.setConnected(false)
  const offlineStatus = await detectBeats(app)

  app.setConnected(true)

  assert.equal(offlineStatus, 'offline')
  assert.ok(await app.waitForState(state => selectClickStatus(state) === 'on'))
})

test('Undo reverts a tapped downbeat', async () => {
  const { app } = await playOnPhone()
  await detectBeats(app)
  app.dispatch(setDownbeat(3000))
  const tappedOffsetFix = app.selectState(selectCurrentTake).beatOffsetFix

  app.dispatch(app.selectState(selectToast).button.action)

  assert.notEqual(tappedOffsetFix, 0)
  assert.equal(app.selectState(selectCurrentTake).beatOffsetFix, 0)
})
