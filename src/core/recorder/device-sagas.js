// What the open Recorder needs from the phone: the permission, the output route and the screen.
import { all, call, put } from 'redux-saga/effects'

import { selectIsAppActive } from '#core/device/index.js'
import { getService, watchEvents, watchState } from '#core/utils/saga-effects.js'

import {
  setHeadphonesConnected, setMicrophoneDenied, setPreviewPaused, stopRecording
} from './slice.js'

const ACTIONS_BY_EVENT_TYPE = {
  interruptionBegan: [stopRecording('interrupted'), setPreviewPaused(true)],
  interruptionEnded: [setPreviewPaused(false)],
  headphonesConnected: [setHeadphonesConnected(true), setPreviewPaused(false)],
  headphonesDisconnected: [setHeadphonesConnected(false), setPreviewPaused(true)],
  remoteStopRecording: [stopRecording()]
}

/** Calls `task`, and returns whether it succeeded. A failure is logged and ends no recording. */
export function * attemptTask (task, ...taskArguments) {
  try {
    yield call(task, ...taskArguments)
    return true
  } catch (error) {
    console.warn(`${task.name} failed: ${error.message}`)
    return false
  }
}

/** Returns whether the microphone may be used. The system asks the user at most once. */
export function * requestMicrophone () {
  const audioSession = yield call(getService, 'audioSession')
  const isGranted = (yield call(audioSession.checkMicrophonePermission)) === 'granted' ||
    (yield call(audioSession.requestMicrophonePermission)) === 'granted'
  yield put(setMicrophoneDenied(!isGranted))
  return isGranted
}

function * checkMicrophone () {
  const audioSession = yield call(getService, 'audioSession')
  const permission = yield call(audioSession.checkMicrophonePermission)
  // Android reports a permanent denial as 'undetermined'.
  if (permission !== 'undetermined') yield put(setMicrophoneDenied(permission === 'denied'))
}

export function * checkHeadphones () {
  const audioSession = yield call(getService, 'audioSession')
  yield put(setHeadphonesConnected(yield call(audioSession.hasHeadphones)))
}

function * checkDevice (isActive) {
  if (isActive) yield all([call(attemptTask, checkMicrophone), call(attemptTask, checkHeadphones)])
}

function * handleSessionEvent ({ type }) {
  for (const action of ACTIONS_BY_EVENT_TYPE[type] ?? []) yield put(action)
}

/** Runs until cancelled. */
export function * watchRecorderDevice () {
  const audioSession = yield call(getService, 'audioSession')
  const { setKeepAwake } = yield call(getService, 'systemIntegration')
  try {
    yield all([
      call(attemptTask, setKeepAwake, true),
      call(watchEvents, audioSession.subscribeToEvents, handleSessionEvent),
      call(watchState, selectIsAppActive, checkDevice)
    ])
  } finally {
    yield call(attemptTask, setKeepAwake, false)
  }
}
