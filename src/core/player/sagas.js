// One saga drives both engines. Commands only change the player's state; the engines follow that
// state, so views never know which engine is active. See docs/audio.md.
import { all, call, getContext, put, select } from 'redux-saga/effects'

import { selectIsAppActive } from '#core/device/index.js'
import { selectIsRecorderBusy } from '#core/recorder/index.js'
import { selectUploadRecord } from '#core/uploads/index.js'
import {
  getService, runWhileSelected, waitForState, watchLatestState
} from '#core/utils/saga-effects.js'

import { runBufferEngine, runScrubber } from './buffer-engine.js'
import { selectIsCurrentTakeReady } from './click-selectors.js'
import { watchCurrentTake } from './current-take-sagas.js'
import { showBlockerToast } from './engine-sagas.js'
import { watchPractice } from './practice-sagas.js'
import { selectCurrentBlocker, selectCurrentTake } from './selectors.js'
import {
  closeDraft, pausePlayback, selectDraftId, selectEngine, selectIsClickOn, selectIsPlaying,
  selectIsScrubbing, selectIsStalled, selectLoop, setAiffSupport, setEngine
} from './slice.js'
import { runStreamEngine } from './stream-engine.js'
import { assignLockScreen, watchAudioSession } from './system-sagas.js'
import { watchTransport } from './transport-sagas.js'

/** Returns the id of the draft or take that the engines hold. A recording unloads the take. */
function selectLoadedId (state) {
  const takeId = selectIsRecorderBusy(state) ? undefined : selectCurrentTake(state)?.id
  return selectDraftId(state) ?? takeId
}

function selectCanDecode (state) {
  return !selectDraftId(state) && selectIsCurrentTakeReady(state)
}

function selectRequiredEngine (state) {
  if (!selectCanDecode(state)) return 'stream'
  // Android restricts starting the other engine's service from the background.
  if (!selectIsAppActive(state)) return selectEngine(state)
  return selectLoop(state) || selectIsClickOn(state) ? 'buffer' : 'stream'
}

function selectIsScrubAudible (state) {
  return selectIsScrubbing(state) && selectIsPlaying(state) && selectCanDecode(state)
}

function selectLockScreenEngine (state) {
  return selectLoadedId(state) && !selectDraftId(state) ? selectEngine(state) : null
}

function * runEngines (takeId) {
  const streamPlayer = yield call(getService, 'streamPlayer')
  if (!takeId) return streamPlayer.unloadSource()
  const loadedTake = { takeId, takeAudio: null }

  function * switchEngine (engine) {
    yield engine === 'buffer' ? call(runBufferEngine, loadedTake) : put(setEngine('stream'))
  }

  yield all([
    call(watchAudioSession),
    call(watchLatestState, selectRequiredEngine, switchEngine),
    call(runWhileSelected, selectIsScrubAudible, runScrubber, loadedTake),
    call(runStreamEngine, takeId)
  ])
}

/** Without a connection, a take plays on for as long as it has data. */
function selectShouldPause (state) {
  if (!selectIsPlaying(state)) return false
  const blocker = selectCurrentBlocker(state)
  return !selectLoadedId(state) || (blocker === 'offline' ? selectIsStalled(state) : blocker)
}

function * pauseBlockedPlayback () {
  while (true) {
    yield call(waitForState, selectShouldPause)
    const blocker = yield select(selectCurrentBlocker)
    yield put(pausePlayback())
    if (blocker) yield put(showBlockerToast(blocker))
  }
}

function selectIsDraftFinished (state) {
  const draftId = selectDraftId(state)
  return draftId && selectUploadRecord(state, draftId)?.stage !== 'draft'
}

function * closeFinishedDrafts () {
  while (true) {
    yield call(waitForState, selectIsDraftFinished)
    yield put(closeDraft())
  }
}

export function * watchPlayer () {
  const { platform, streamPlayer } = yield getContext('services')
  // ExoPlayer has no AIFF extractor.
  yield put(setAiffSupport(platform !== 'android'))
  try {
    yield all([
      call(watchTransport),
      call(watchPractice),
      call(watchLatestState, selectLoadedId, runEngines),
      call(watchLatestState, selectLockScreenEngine, assignLockScreen),
      call(watchCurrentTake),
      call(pauseBlockedPlayback),
      call(closeFinishedDrafts)
    ])
  } finally {
    streamPlayer.unloadSource()
    streamPlayer.setLockScreenEnabled(false)
  }
}
