// One recording, from the press of the record button to keep or discard.
import { call, getContext, put, race, select } from 'redux-saga/effects'

import { updateUploadRecord } from '#core/uploads/index.js'
import { createDraftRecord, deleteUploadRecord } from '#core/uploads/record-sagas.js'
import { getService, waitForState } from '#core/utils/saga-effects.js'

import { attemptTask, requestMicrophone } from './device-sagas.js'
import { MIN_STARTING_FREE_BYTE_COUNT } from './limits.js'
import { monitorCapture } from './monitor-sagas.js'
import { selectMetronomeSettings } from './selectors.js'
import {
  enterCapturePhase, enterReadyPhase, enterReviewPhase, enterStartingPhase, selectIsRecorderOpen,
  selectRecorderPhase, selectStopReason, selectSuggestedDestination, stopRecording
} from './slice.js'
import { createTakeMeter, getMaxLeadInMs } from './take-meter.js'

/** The notice for a recording that ends without any audio after the count-in. */
const EMPTY_NOTICE_BY_STOP_REASON = {
  interrupted: 'microphoneUnavailable',
  stalled: 'microphoneUnavailable',
  diskFull: 'noSpace'
}

/** Returns the stored draft record, or null where the phone has no space for a recording. */
function * reserveDraft ({ tempoBpm, isMetronomeUsed }) {
  const { fileSystem, recorder } = yield getContext('services')
  if ((yield call(fileSystem.getFreeByteCount)) < MIN_STARTING_FREE_BYTE_COUNT) return null
  return yield call(createDraftRecord, {
    ...yield select(selectSuggestedDestination),
    sourceType: 'recording',
    fileExtension: recorder.fileExtension,
    tempoBpm: isMetronomeUsed ? tempoBpm : null,
    isDurationPartial: true
  })
}

/** Writes the microphone to the draft's file until there is a stop reason. */
function * captureAudio (capture) {
  const { audioSession, recorder } = yield getContext('services')
  const i18n = yield getContext('i18n')
  const { recordId, filePath, meter, settings } = capture
  const unsubscribe = recorder.subscribeToProgress(meter.addReport)
  try {
    yield call(audioSession.activateRecording, {
      title: i18n.t('recorder.recording'),
      text: i18n.t('recorder.notificationText'),
      stopLabel: i18n.t('recorder.stop')
    })
    yield call(recorder.startRecording, filePath)
    capture.startTimeMs = Date.now()
    const phase = settings.countInBars > 0 ? 'countIn' : 'recording'
    yield put(enterCapturePhase({ phase, recordId }))
    yield race([call(waitForState, selectStopReason), call(monitorCapture, capture)])
  } finally {
    unsubscribe()
    yield call(attemptTask, recorder.stopRecording)
    // This ends Android's foreground service, also during a call, when it then rejects.
    yield call(attemptTask, audioSession.activatePlayback)
  }
}

/** Returns false only where the file certainly holds nothing after the count-in. */
function * hasRecordedAudio ({ filePath, settings, startTimeMs }) {
  const fileSystem = yield call(getService, 'fileSystem')
  if (startTimeMs === null) return false
  // Without progress reports the phase does not advance, although the file may.
  const hasPassedCountIn = (yield select(selectRecorderPhase)) === 'recording' ||
    Date.now() - startTimeMs > getMaxLeadInMs(settings)
  return hasPassedCountIn && (yield call(fileSystem.statFile, filePath))?.byteCount > 0
}

function * finishCapture (capture) {
  const { recordId, meter } = capture
  const stopReason = yield select(selectStopReason)
  if (!(yield call(hasRecordedAudio, capture))) {
    yield call(deleteUploadRecord, recordId)
    return yield put(enterReadyPhase(EMPTY_NOTICE_BY_STOP_REASON[stopReason]))
  }
  const changes = { ...meter.getRecordFields(), isDurationPartial: stopReason === 'stalled' }
  yield put(updateUploadRecord({ id: recordId, changes }))
  yield put(enterReviewPhase({ recordId, notice: stopReason === 'requested' ? null : stopReason }))
}

function * recordDraft () {
  if (!(yield call(requestMicrophone))) return yield put(enterReadyPhase())
  const settings = yield select(selectMetronomeSettings)
  const record = yield call(reserveDraft, settings)
  if (!record) return yield put(enterReadyPhase('noSpace'))

  const capture = {
    recordId: record.id,
    filePath: record.filePath,
    settings,
    meter: createTakeMeter(getMaxLeadInMs(settings)),
    // The epoch time at which the microphone opened.
    startTimeMs: null
  }
  if (!(yield call(attemptTask, captureAudio, capture))) yield put(stopRecording('stalled'))
  yield call(finishCapture, capture)
}

/** After an unexpected failure, any draft stays stored and is offered again later. */
export function * recordTake () {
  if (!(yield select(selectIsRecorderOpen))) return
  yield put(enterStartingPhase())
  if (!(yield call(attemptTask, recordDraft))) yield put(enterReadyPhase('failed'))
}
