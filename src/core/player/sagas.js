// One saga drives both engines. Commands only change the player's state; the engines follow that
// state, so views never know which engine is active. See docs/playback.md.
import { all, call, getContext, put, select } from 'redux-saga/effects'

import { ApiError } from '#core/api/index.js'
import { sendRequest } from '#core/api/sagas.js'
import { selectIsActive, selectIsOnline } from '#core/device/index.js'
import { requestDownloads } from '#core/downloads/index.js'
import { selectUser } from '#core/profile/index.js'
import { selectIsRecorderBusy } from '#core/recorder/index.js'
import { setOpenTake } from '#core/take-data/index.js'
import { markTakeOpened } from '#core/takes/index.js'
import { selectUploadRecord } from '#core/uploads/index.js'
import { getService, waitForState, watchLatestState, watchState } from '#core/utils/saga-effects.js'

import { runBufferEngine, runScrubber } from './buffer-engine.js'
import { selectIsCurrentTakeReady } from './click-selectors.js'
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
  if (!selectIsActive(state)) return selectEngine(state)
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

  function * switchScrubber (isAudible) {
    if (isAudible) yield call(runScrubber, loadedTake)
  }

  yield all([
    call(watchAudioSession),
    call(watchLatestState, selectRequiredEngine, switchEngine),
    call(watchLatestState, selectIsScrubAudible, switchScrubber),
    call(runStreamEngine, takeId)
  ])
}

/** Without a connection, a take plays on for as long as it has data. */
function selectMustPause (state) {
  if (!selectIsPlaying(state)) return false
  const blocker = selectCurrentBlocker(state)
  return !selectLoadedId(state) || (blocker === 'offline' ? selectIsStalled(state) : blocker)
}

function * pauseBlockedPlayback () {
  while (true) {
    yield call(waitForState, selectMustPause)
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

function selectPlayingTakeId (state) {
  return selectIsPlaying(state) && selectCanDecode(state) ? selectCurrentTake(state).id : null
}

/** Recent listening describes the present, so a report that fails is not sent later. */
function * reportListening (takeId) {
  const { sharesListening } = yield select(selectUser)
  if (!sharesListening || !(yield select(selectIsOnline))) return
  try {
    yield call(sendRequest, { method: 'PUT', path: `/takes/${takeId}/listening`, body: {} })
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
  }
}

function * registerPlay (takeId) {
  if (!takeId) return
  const { albumId, isOpened, seenCommentAt } = yield select(selectCurrentTake)
  yield put(requestDownloads({ takeIds: [takeId], reason: 'playback' }))
  if (!isOpened) yield put(markTakeOpened({ albumId, takeId, seenCommentAt }))
  yield call(reportListening, takeId)
}

function * openTakeData (takeId) {
  yield put(setOpenTake(takeId))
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
      call(watchLatestState, selectPlayingTakeId, registerPlay),
      call(watchState, state => selectCurrentTake(state)?.id ?? null, openTakeData),
      call(pauseBlockedPlayback),
      call(closeFinishedDrafts)
    ])
  } finally {
    streamPlayer.unloadSource()
    streamPlayer.setLockScreenEnabled(false)
  }
}
