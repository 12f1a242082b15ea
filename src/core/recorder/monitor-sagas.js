// Watches a running recording. The recorder's progress reports drive this work, because Android
// stops JavaScript timers while the screen is locked.
import { SECOND_MS } from '@takesheet/common/time.js'
import { all, call, delay, put, select } from 'redux-saga/effects'

import { selectIsAppActive } from '#core/device/index.js'
import { selectUploadRecord, updateUploadRecord } from '#core/uploads/index.js'
import { getService, watchEvents, watchLatestState } from '#core/utils/saga-effects.js'

import { playClick } from './click-sagas.js'
import { attemptTask, checkHeadphones } from './device-sagas.js'
import { MAX_RECORDING_DURATION_MS, MIN_FREE_BYTE_COUNT } from './limits.js'
import { enterCapturePhase, selectRecorderPhase, stopRecording } from './slice.js'

const STORE_INTERVAL_MS = 5 * SECOND_MS
const DISK_CHECK_INTERVAL_MS = 2 * SECOND_MS
const HEADPHONE_CHECK_INTERVAL_MS = SECOND_MS
const STALL_CHECK_INTERVAL_MS = SECOND_MS
const MAX_STALLED_CHECK_COUNT = 5

/** Calls `task` once for every `intervalMs` of recorded audio. */
function * repeatTask (intervalMs, task, ...taskArguments) {
  const recorder = yield call(getService, 'recorder')
  let duePositionMs = intervalMs
  yield call(watchEvents, recorder.subscribeToProgress, function * runDueTask ({ positionMs }) {
    if (positionMs < duePositionMs) return
    duePositionMs = positionMs + intervalMs
    yield call(attemptTask, task, ...taskArguments)
  })
}

function * storeMeasurements ({ recordId, meter }) {
  yield put(updateUploadRecord({ id: recordId, changes: meter.getRecordFields() }))
}

function * checkFreeSpace () {
  const fileSystem = yield call(getService, 'fileSystem')
  const freeByteCount = yield call(fileSystem.getFreeByteCount)
  if (freeByteCount < MIN_FREE_BYTE_COUNT) yield put(stopRecording('diskFull'))
}

function * handleProgress (capture) {
  const { recordId, meter } = capture
  const record = yield select(selectUploadRecord, recordId)
  const isFirstTakeReport = record.durationMs === 0 && meter.hasPassedDownbeat()
  if (isFirstTakeReport || record.trimStartMs !== meter.getTrimStartMs()) {
    yield call(storeMeasurements, capture)
  }
  if (meter.hasPassedDownbeat() && (yield select(selectRecorderPhase)) === 'countIn') {
    yield put(enterCapturePhase({ phase: 'recording', recordId }))
  }
  if (meter.getDurationMs() >= MAX_RECORDING_DURATION_MS) yield put(stopRecording('lengthLimit'))
}

/**
 * Missing reports can only be detected with a timer, so this runs only in the foreground. It counts
 * checks and not elapsed time, so a blocked JavaScript thread does not look like a stall.
 */
function * detectStall (meter, isActive) {
  if (!isActive) return
  let stalledCheckCount = 0
  while (stalledCheckCount < MAX_STALLED_CHECK_COUNT) {
    const previousPositionMs = meter.getPositionMs()
    yield delay(STALL_CHECK_INTERVAL_MS)
    stalledCheckCount = meter.getPositionMs() > previousPositionMs ? 0 : stalledCheckCount + 1
  }
  yield put(stopRecording('stalled'))
}

/** On Android, the audio session's headphone events come from a timer. */
function * checkHeadphonesInBackground () {
  if (!(yield select(selectIsAppActive))) yield call(checkHeadphones)
}

/** Without a working audio output, the recording continues with no count-in or click. */
function * runMetronome (capture) {
  if (!capture.settings.isMetronomeUsed) return
  yield call(attemptTask, playClick, capture)
  yield put(enterCapturePhase({ phase: 'recording', recordId: capture.recordId }))
}

/** Runs until cancelled. `capture` is `{ recordId, meter, settings }`. */
export function * monitorCapture (capture) {
  const recorder = yield call(getService, 'recorder')
  yield all([
    call(runMetronome, capture),
    call(watchEvents, recorder.subscribeToProgress, () => handleProgress(capture)),
    call(repeatTask, STORE_INTERVAL_MS, storeMeasurements, capture),
    call(repeatTask, DISK_CHECK_INTERVAL_MS, checkFreeSpace),
    call(repeatTask, HEADPHONE_CHECK_INTERVAL_MS, checkHeadphonesInBackground),
    call(watchLatestState, selectIsAppActive, isActive => detectStall(capture.meter, isActive))
  ])
}
