// Drives the Recorder of a test app, whose fake microphone reports only when a test tells it to.
import { setImmediate as waitForEventLoop } from 'node:timers/promises'

import {
  openRecorder, selectRecorderPhase, selectRecorderRecord, stopRecording
} from '#core/recorder/index.js'

export function waitForPhase (app, phase) {
  return app.waitForState(state => selectRecorderPhase(state) === phase)
}

/** Resolves with the draft's record once the microphone is open. */
export async function startTakeRecording (app, destination) {
  app.dispatch(openRecorder({ ...destination, shouldStart: true }))
  return app.waitForState(selectRecorderRecord)
}

/** Emits one progress report, and resolves once the app has handled and stored it. */
export async function reportProgress (app, positionMs, levelDb = -6) {
  app.services.controls.emitRecordingProgress({ positionMs, levelDb })
  await waitForEventLoop()
}

/** Resolves with the draft's record once it awaits keep or discard. */
export async function recordDraft (app, destination, durationMs = 1000) {
  await startTakeRecording(app, destination)
  await reportProgress(app, durationMs)
  app.dispatch(stopRecording())
  await waitForPhase(app, 'review')
  return app.selectState(selectRecorderRecord)
}
