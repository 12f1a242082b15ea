// Runs the metronome: as a preview before recording, then as the count-in and click.
import { all, call, put, select } from 'redux-saga/effects'

import { createMetronome, createTrimEstimator, getBeatIntervalMs } from '#audio/index.js'
import { selectIsAppActive } from '#core/device/index.js'
import { getService, watchEvents, watchState } from '#core/utils/saga-effects.js'

import { attemptTask } from './device-sagas.js'
import { selectClickMode, selectMetronomeSettings } from './selectors.js'
import {
  selectBeatClock, selectIsMicrophoneDenied, selectIsPreviewPaused, selectIsRecorderOpen,
  selectRecorderPhase, setBeatClock
} from './slice.js'

/** Above the step of the audio clock, so that a steady click dispatches nothing. */
const MAX_BEAT_CLOCK_DRIFT_MS = 25

export function selectIsPreviewAudible (state) {
  const isReady = selectIsRecorderOpen(state) && selectRecorderPhase(state) === 'ready'
  return isReady && selectClickMode(state) !== 'off' && selectIsAppActive(state) &&
    !selectIsPreviewPaused(state) && !selectIsMicrophoneDenied(state)
}

function selectTempoBpm (state) {
  return selectMetronomeSettings(state).tempoBpm
}

function selectIsClickAudible (state) {
  return ['headphones', 'aloud'].includes(selectClickMode(state))
}

/** Runs until cancelled. */
export function * playPreview () {
  const audioSession = yield call(getService, 'audioSession')
  yield call(audioSession.activatePlayback)
  const metronome = createMetronome({ audioOutput: yield call(getService, 'audioOutput') })
  try {
    yield call(metronome.startMetronome, { tempoBpm: yield select(selectTempoBpm) })
    yield call(watchState, selectTempoBpm, metronome.setTempo)
  } finally {
    metronome.stopMetronome()
  }
}

/** Returns the epoch time of the first click. */
function getFirstClickTimeMs ({ beatPosition, tempoBpm, timestampMs }) {
  return timestampMs - beatPosition * getBeatIntervalMs(tempoBpm)
}

function * publishBeatClock (metronome) {
  const beatClock = { ...metronome.getBeatClock(), timestampMs: Date.now() }
  const storedClock = yield select(selectBeatClock)
  const driftMs = storedClock
    ? Math.abs(getFirstClickTimeMs(beatClock) - getFirstClickTimeMs(storedClock))
    : Infinity
  if (driftMs > MAX_BEAT_CLOCK_DRIFT_MS) yield put(setBeatClock(beatClock))
}

function * applyClickMode (metronome) {
  metronome.setAudible(yield select(selectIsClickAudible))
  yield call(attemptTask, metronome.refreshLatency)
}

function waitForReport (recorder) {
  return new Promise(resolve => {
    const unsubscribe = recorder.subscribeToProgress(() => {
      unsubscribe()
      resolve()
    })
  })
}

/** Plays the count-in and the click until cancelled, and lets `meter` locate the downbeat. */
export function * playClick ({ meter, settings: { tempoBpm, countInBars } }) {
  const audioOutput = yield call(getService, 'audioOutput')
  const recorder = yield call(getService, 'recorder')
  const { positionUncertaintyMs } = recorder
  // Starting the recorder restarts iOS's audio engine, which would drop scheduled clicks.
  yield call(waitForReport, recorder)

  const metronome = createMetronome({ audioOutput })
  try {
    const isAudible = yield select(selectIsClickAudible)
    const { downbeatSeconds } =
      yield call(metronome.startMetronome, { tempoBpm, countInBars, isAudible })
    const estimator = createTrimEstimator({ audioOutput, downbeatSeconds, positionUncertaintyMs })
    meter.setTrimEstimator(estimator)
    yield call(publishBeatClock, metronome)
    yield all([
      call(watchState, selectClickMode, () => applyClickMode(metronome)),
      call(watchEvents, recorder.subscribeToProgress, () => publishBeatClock(metronome))
    ])
  } finally {
    meter.setTrimEstimator(null)
    metronome.stopMetronome()
  }
}
