// Connects playback to the phone: the lock screen, calls and headphones.
import { call, getContext, put, select } from 'redux-saga/effects'

import { getService, watchEvents, watchLatestState } from '#core/utils/saga-effects.js'

import {
  changeAudioRoute, playNextTrack, playPreviousTrack, resumePlayback, seekBy
} from './actions.js'
import { getPositionMs } from './engine-sagas.js'
import { selectCurrentTake, selectDurationMs, selectTakeMetadata } from './selectors.js'
import { pausePlayback, seekTo, selectAnchor, selectIsPlaying } from './slice.js'

const CREATE_ACTION_BY_EVENT_TYPE = {
  interruptionBegan: pausePlayback,
  headphonesDisconnected: pausePlayback,
  headphonesConnected: changeAudioRoute,
  remotePlay: resumePlayback,
  remotePause: pausePlayback,
  remoteSeek: seekTo,
  remoteSkip: seekBy,
  remoteNext: playNextTrack,
  remotePrevious: playPreviousTrack
}

function * handleSessionEvent ({ type, positionMs, distanceMs }) {
  const createAction = CREATE_ACTION_BY_EVENT_TYPE[type]
  if (createAction) yield put(createAction(positionMs ?? distanceMs))
}

export function * watchAudioSession () {
  const audioSession = yield call(getService, 'audioSession')
  yield call(watchEvents, audioSession.subscribeToEvents, handleSessionEvent)
}

function selectLockScreenState (state) {
  return {
    metadata: selectTakeMetadata(state, selectCurrentTake(state)),
    isPlaying: selectIsPlaying(state),
    anchor: selectAnchor(state)
  }
}

/** Playback goes on without controls, as where Android refuses to start their service. */
function logLockScreenError (error) {
  console.warn(`updating the lock-screen controls failed: ${error.message}`)
}

function * showBufferControls ({ metadata, isPlaying }) {
  const audioSession = yield call(getService, 'audioSession')
  const durationMs = yield select(selectDurationMs)
  const positionMs = yield call(getPositionMs)
  yield audioSession.showLockScreenControls({ ...metadata, durationMs, positionMs, isPlaying })
    .catch(logLockScreenError)
}

/** Gives the lock screen to `engine` until cancelled. With null, neither engine has it. */
export function * assignLockScreen (engine) {
  const { audioSession, streamPlayer } = yield getContext('services')
  streamPlayer.setLockScreenEnabled(engine === 'stream')
  if (engine !== 'buffer') return
  try {
    yield call(watchLatestState, selectLockScreenState, showBufferControls)
  } finally {
    audioSession.hideLockScreenControls().catch(logLockScreenError)
  }
}
