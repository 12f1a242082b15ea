import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_TAKE_DURATION_MS } from '@takesheet/common/limits.js'

import { playTake, selectIsPlaying } from '#core/player/index.js'
import {
  closeRecorder, openRecorder, selectIsMicrophoneDenied, selectRecorderNotice, selectRecorderPhase,
  selectRecorderRecord, startRecording, stopRecording
} from '#core/recorder/index.js'
import { MAX_RECORDING_DURATION_MS, MIN_FREE_BYTE_COUNT } from '#core/recorder/limits.js'
import { selectDraftRecords } from '#core/uploads/index.js'
import {
  recordDraft, reportProgress, startTakeRecording, waitForPhase
} from '#test/helpers/app/app-recorder.js'
import { startAppSuite, waitForStorage } from '#test/helpers/app/index.js'
import { createReadyTake, createTestUser } from '#test/helpers/server/index.js'

const { testServer, startApp } = await startAppSuite()
const account = await createTestUser(testServer)

async function assertTakeIsOffered (app, { notice, durationMs }) {
  await waitForPhase(app, 'review')
  const record = app.selectState(selectRecorderRecord)
  assert.equal(app.selectState(selectRecorderNotice), notice)
  assert.equal(record.durationMs, durationMs)
  assert.ok(app.services.controls.listPaths().includes(record.filePath))
  assert.equal(app.services.controls.audioState.recordingPath, null)
}

test('stores the draft record before the microphone opens', async context => {
  const app = await startApp(account)
  let storedKeys
  context.mock.method(app.services.recorder, 'startRecording', async () => {
    storedKeys = [...app.services.device.storedValues.keys()]
  })

  const { id } = await startTakeRecording(app)

  assert.ok(storedKeys.some(key => key.endsWith(id)))
})

test('a double press starts one recording', async () => {
  const app = await startApp(account)
  app.dispatch(openRecorder())

  app.dispatch(startRecording())
  app.dispatch(startRecording())

  await waitForPhase(app, 'recording')
  assert.equal(app.selectState(selectDraftRecords).length, 1)
})

test('a take without the metronome has no tempo and no lead-in', async () => {
  const { tempoBpm, trimStartMs } = await recordDraft(await startApp(account))

  assert.deepEqual({ tempoBpm, trimStartMs }, { tempoBpm: null, trimStartMs: 0 })
})

test('holds the recording session only while recording', async () => {
  const app = await startApp(account)
  await startTakeRecording(app)
  assert.equal(app.services.controls.audioState.sessionMode, 'recording')

  app.dispatch(stopRecording())

  await waitForPhase(app, 'review')
  assert.equal(app.services.controls.audioState.sessionMode, 'playback')
})

test('keeps the screen awake only while the Recorder is open', async () => {
  const app = await startApp(account)
  app.dispatch(openRecorder())
  assert.equal(app.services.device.isKeptAwake, true)

  app.dispatch(closeRecorder())

  assert.equal(app.services.device.isKeptAwake, false)
})

test('opening the Recorder pauses playback', async () => {
  const owner = await createReadyTake(testServer)
  const app = await startApp(owner)
  app.dispatch(playTake({ takeId: owner.take.id }))
  await app.waitForState(selectIsPlaying)

  app.dispatch(openRecorder())

  assert.equal(app.selectState(selectIsPlaying), false)
})

test('a refused microphone permission creates no draft', async () => {
  const app = await startApp(account)
  app.services.device.microphonePermissionResponse = 'denied'

  app.dispatch(openRecorder({ shouldStart: true }))

  await app.waitForState(selectIsMicrophoneDenied)
  assert.deepEqual(app.selectState(selectDraftRecords), [])
})

test('checks the microphone permission again on return from Settings', async () => {
  const app = await startApp(account)
  const { controls, device } = app.services
  device.microphonePermission = 'denied'
  app.dispatch(openRecorder())
  await app.waitForState(selectIsMicrophoneDenied)

  controls.setAppActive(false)
  device.microphonePermission = 'granted'
  controls.setAppActive(true)

  await waitForStorage()
  assert.equal(app.selectState(selectIsMicrophoneDenied), false)
})

test('refuses to start on a phone that is almost full', async () => {
  const app = await startApp(account)
  app.services.controls.setFreeByteCount(MIN_FREE_BYTE_COUNT)

  app.dispatch(openRecorder({ shouldStart: true }))

  assert.equal(await app.waitForState(selectRecorderNotice), 'noSpace')
  assert.deepEqual(app.selectState(selectDraftRecords), [])
})

test('leaves no draft when the microphone cannot open', async context => {
  const app = await startApp(account)
  context.mock.method(console, 'warn', () => {})
  context.mock.method(app.services.recorder, 'startRecording', async () => {
    throw new Error('busy')
  })

  app.dispatch(openRecorder({ shouldStart: true }))

  assert.equal(await app.waitForState(selectRecorderNotice), 'microphoneUnavailable')
  assert.deepEqual(app.selectState(selectDraftRecords), [])
})

test('a call stops the recording and leads to keep or discard', async () => {
  const app = await startApp(account)
  await startTakeRecording(app)
  await reportProgress(app, 3000)

  app.services.controls.emitAudioSessionEvent({ type: 'interruptionBegan' })

  await assertTakeIsOffered(app, { notice: 'interrupted', durationMs: 3000 })
})

test('a disk that fills while the phone is locked stops the recording in time', async () => {
  const app = await startApp(account)
  await startTakeRecording(app)
  app.services.controls.setAppActive(false)

  app.services.controls.setFreeByteCount(MIN_FREE_BYTE_COUNT - 1)
  await reportProgress(app, 3000)

  await assertTakeIsOffered(app, { notice: 'diskFull', durationMs: 3000 })
})

test('stops just before the length limit of a take', async () => {
  const app = await startApp(account)
  await startTakeRecording(app)
  await reportProgress(app, MAX_TAKE_DURATION_MS - 10_000)
  assert.equal(app.selectState(selectRecorderPhase), 'recording')

  await reportProgress(app, MAX_RECORDING_DURATION_MS)

  await assertTakeIsOffered(app, { notice: 'lengthLimit', durationMs: MAX_RECORDING_DURATION_MS })
})

test('a recorder that stops reporting leads to keep or discard with the whole file', async () => {
  const app = await startApp(account)
  app.services.controls.audioState.sourceDurationMs = 4200
  await startTakeRecording(app)

  await reportProgress(app, 3000)

  await app.waitForState(state => !selectRecorderRecord(state).isDurationPartial)
  await assertTakeIsOffered(app, { notice: 'stalled', durationMs: 4200 })
})

test('the Stop button of the notification leads to keep or discard', async () => {
  const app = await startApp(account, { platform: 'android' })
  await startTakeRecording(app)
  await reportProgress(app, 3000)

  app.services.controls.emitAudioSessionEvent({ type: 'remoteStopRecording' })

  await assertTakeIsOffered(app, { notice: null, durationMs: 3000 })
})

test('offers the take when the recorder fails to stop', async context => {
  const app = await startApp(account)
  context.mock.method(console, 'warn', () => {})
  context.mock.method(app.services.recorder, 'stopRecording', async () => {
    throw new Error('failed')
  })

  const record = await recordDraft(app)

  assert.ok(app.services.controls.listPaths().includes(record.filePath))
})
