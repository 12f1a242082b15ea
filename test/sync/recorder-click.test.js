import assert from 'node:assert/strict'
import { test } from 'node:test'

import { setPreferences } from '#core/preferences/index.js'
import {
  closeRecorder, openRecorder, selectBeatClock, selectRecorderPhase, selectRecorderRecord,
  setClickAloud, stopRecording
} from '#core/recorder/index.js'
import { selectDraftRecords } from '#core/uploads/index.js'
import { reportProgress, startTakeRecording, waitForPhase } from '#test/helpers/app/app-recorder.js'
import { startAppSuite } from '#test/helpers/app/index.js'
import { createPhoneOutput, getPeak } from '#test/helpers/audio/index.js'
import { createTestUser } from '#test/helpers/server/index.js'

const REPORT_INTERVAL_MS = 50
// The first report, the scheduler's lead of 40 ms, and one bar at 120 BPM.
const ONE_BAR_LEAD_IN_MS = 2090

const { testServer, startApp } = await startAppSuite()
const account = await createTestUser(testServer)

/** Starts an app whose audio clock and microphone advance together, in `recordAudio`. */
async function startMetronomeApp (preferences, deviceState) {
  const app = await startApp(account)
  const output = createPhoneOutput()
  let positionMs = 0
  Object.assign(app.services.audioOutput, output.audioOutput)
  Object.assign(app.services.device, deviceState)
  app.dispatch(setPreferences(preferences))

  /** Returns the peak of what the phone played meanwhile. */
  async function recordAudio (durationMs) {
    for (const endMs = positionMs + durationMs; positionMs < endMs;) {
      await output.advanceTime(REPORT_INTERVAL_MS, REPORT_INTERVAL_MS)
      positionMs += REPORT_INTERVAL_MS
      await reportProgress(app, positionMs)
    }
    return measureOutputPeak(0)
  }

  async function measureOutputPeak (durationMs) {
    return getPeak((await output.renderOutput(durationMs)).left)
  }

  return { app, output, recordAudio, measureOutputPeak }
}

test('the click is audible before recording', async () => {
  const { app, measureOutputPeak } = await startMetronomeApp({ isRecorderClickOn: true })

  app.dispatch(openRecorder())

  assert.ok(await measureOutputPeak(1000) > 0.1)
})

test('closing the Recorder stops the audio output', async () => {
  const { app, output } = await startMetronomeApp({ isRecorderClickOn: true })
  app.dispatch(openRecorder())
  await output.advanceTime(800)

  app.dispatch(closeRecorder())

  await output.advanceTime(100)
  assert.equal(output.isContextRunning(), false)
})

test('a count-in sounds with the click off, and the take is silent', async () => {
  const { app, recordAudio } = await startMetronomeApp({ countInBars: 1 }, { hasHeadphones: true })

  await startTakeRecording(app)

  assert.ok(await recordAudio(2000) > 0.1)
  assert.equal(await recordAudio(1000), 0)
})

test('the take starts on the downbeat after the count-in', async () => {
  const { app, recordAudio } = await startMetronomeApp({ countInBars: 1 })
  await startTakeRecording(app)

  await recordAudio(3000)
  app.dispatch(stopRecording())

  await waitForPhase(app, 'review')
  const { trimStartMs, durationMs, tempoBpm } = app.selectState(selectRecorderRecord)
  assert.deepEqual([trimStartMs, durationMs, tempoBpm], [ONE_BAR_LEAD_IN_MS, 910, 120])
})

test('a take that is killed just after the downbeat keeps its lead-in', async () => {
  const { app, recordAudio } = await startMetronomeApp({ countInBars: 1 })
  await startTakeRecording(app)
  await recordAudio(2200)

  await app.restartApp()

  assert.equal(app.selectState(selectRecorderRecord).trimStartMs, ONE_BAR_LEAD_IN_MS)
})

test('a recording that is killed during the count-in is offered untrimmed', async () => {
  const { app, recordAudio } = await startMetronomeApp({ countInBars: 1 })
  await startTakeRecording(app)
  await recordAudio(1000)

  await app.restartApp()

  assert.equal(app.selectState(selectRecorderRecord).trimStartMs, 0)
})

test('stopping during the count-in cancels the recording', async () => {
  const { app, recordAudio } = await startMetronomeApp({ countInBars: 3 })
  const { filePath } = await startTakeRecording(app)
  await recordAudio(1000)

  app.dispatch(stopRecording())

  await waitForPhase(app, 'ready')
  assert.deepEqual(app.selectState(selectDraftRecords), [])
  assert.ok(!app.services.controls.listPaths().includes(filePath))
})

test('without headphones the click is silent, and its beat clock runs', async () => {
  const { app, recordAudio } = await startMetronomeApp({ isRecorderClickOn: true })

  await startTakeRecording(app)

  assert.equal(await recordAudio(1000), 0)
  assert.ok(app.selectState(selectBeatClock).beatPosition > 0)
})

test('"Play it aloud" sounds the click without headphones', async () => {
  const { app, recordAudio } = await startMetronomeApp({ isRecorderClickOn: true })
  app.dispatch(openRecorder())

  app.dispatch(setClickAloud(true))
  await startTakeRecording(app)

  assert.ok(await recordAudio(1000) > 0.1)
})

test("a take with an audible click holds only the microphone's bytes", async () => {
  const { app, recordAudio } =
    await startMetronomeApp({ isRecorderClickOn: true }, { hasHeadphones: true })
  const { device, fileSystem } = app.services
  const { filePath } = await startTakeRecording(app)
  await recordAudio(1000)

  app.dispatch(stopRecording())

  await waitForPhase(app, 'review')
  const storedBytes = await fileSystem.readBytes(filePath, 0, Number.MAX_SAFE_INTEGER)
  assert.equal(Buffer.compare(storedBytes, device.recordingBytes), 0)
})

test('plugging in headphones sounds the click', async () => {
  const { app, recordAudio } = await startMetronomeApp({ isRecorderClickOn: true })
  await startTakeRecording(app)
  await recordAudio(800)

  app.services.controls.emitAudioSessionEvent({ type: 'headphonesConnected' })

  assert.ok(await recordAudio(1000) > 0.1)
})

test('unplugging headphones mutes the click', async () => {
  const { app, recordAudio } =
    await startMetronomeApp({ isRecorderClickOn: true }, { hasHeadphones: true })
  await startTakeRecording(app)
  assert.ok(await recordAudio(800) > 0.1)

  app.services.controls.emitAudioSessionEvent({ type: 'headphonesDisconnected' })

  assert.equal(await recordAudio(1000), 0)
})

test('unplugging mutes the click on a locked phone, which sends no event', async () => {
  const { app, recordAudio } =
    await startMetronomeApp({ isRecorderClickOn: true }, { hasHeadphones: true })
  await startTakeRecording(app)
  app.services.controls.setAppActive(false)

  app.services.device.hasHeadphones = false
  await recordAudio(1300)

  assert.equal(await recordAudio(1000), 0)
})

test('the take starts even if the audio clock stalls during the count-in', async () => {
  const { app, recordAudio } = await startMetronomeApp({ countInBars: 1 })
  await startTakeRecording(app)
  await recordAudio(500)

  await reportProgress(app, 60_000)

  assert.equal(app.selectState(selectRecorderPhase), 'recording')
  assert.equal(app.selectState(selectRecorderRecord).durationMs, 55_000)
})

test('records without a count-in when the audio output fails', async context => {
  const { app } = await startMetronomeApp({ countInBars: 1 })
  context.mock.method(console, 'warn', () => {})
  context.mock.method(app.services.audioOutput, 'getContext', () => {
    throw new Error('no output')
  })
  await startTakeRecording(app)

  await reportProgress(app, REPORT_INTERVAL_MS)

  assert.equal(app.selectState(selectRecorderPhase), 'recording')
})
