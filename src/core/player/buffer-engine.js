// Makes the buffer player and the scrubber of src/audio follow the player's state. Both take a
// `loadedTake`, `{ takeId, takeAudio }`, through which they share the decoded windows.
import { buffers, channel } from 'redux-saga'
import {
  all, call, getContext, put, select, take as takeAction, takeLatest
} from 'redux-saga/effects'

import { createBufferPlayer, createScrubber, createTakeAudio } from '#audio/index.js'
import { sendHttpRequest } from '#core/api/client.js'
import { ApiError } from '#core/api/index.js'
import { selectPreference } from '#core/preferences/index.js'
import { selectToken } from '#core/session/index.js'
import { loadPacketIndex } from '#core/take-data/sagas.js'
import { showToast } from '#core/toasts/index.js'
import { getService, waitForState, watchLatestState } from '#core/utils/saga-effects.js'

import { changeAudioRoute, finishTake, scrubTo } from './actions.js'
import { selectBeatGrid } from './click-selectors.js'
import {
  activateAudioSession, correctDrift, getPositionMs, reportPlaybackFailure, selectEngineCommand
} from './engine-sagas.js'
import {
  reportPosition, reportStall, selectIsClickOn, selectIsPlaying, selectLoop, setEngine, setLoop,
  toggleClick
} from './slice.js'

/** The returned function checks for the cached file on each call, because the cache changes. */
function * createByteReader (takeId) {
  const { fileSystem, serverUrl } = yield getContext('services')
  const storage = yield getContext('storage')
  const connection = { serverUrl, token: yield select(selectToken) }
  const filePath = storage.takes.getAudioPath(takeId)

  return async function readBytes (byteOffset, byteCount) {
    if (await fileSystem.statFile(filePath)) {
      return fileSystem.readBytes(filePath, byteOffset, byteCount)
    }
    const byteRange = { first: byteOffset, last: byteOffset + byteCount - 1 }
    const request = { path: `/takes/${takeId}/stream`, byteRange }
    return new Uint8Array(await sendHttpRequest(connection, request))
  }
}

function * getTakeAudio (loadedTake) {
  loadedTake.takeAudio ??= createTakeAudio({
    audioOutput: yield call(getService, 'audioOutput'),
    packetIndex: yield call(loadPacketIndex, loadedTake.takeId),
    readBytes: yield call(createByteReader, loadedTake.takeId)
  })
  return loadedTake.takeAudio
}

function selectClick (state) {
  const grid = selectBeatGrid(state)
  return grid && { grid, volume: selectPreference(state, 'clickVolume') }
}

function * watchEngineCommands (player) {
  let isStarted = false

  function * applyCommand ({ isRunning }) {
    if (!isRunning) {
      isStarted = false
      player.pausePlayback()
    } else if (isStarted) {
      player.seekTo(yield call(getPositionMs))
      yield put(reportPosition(player.getPositionMs()))
    } else if (yield call(activateAudioSession)) {
      isStarted = true
      yield call(player.startPlayback, yield call(getPositionMs))
      yield put(reportPosition(player.getPositionMs()))
    }
  }

  yield call(watchLatestState, state => selectEngineCommand(state, 'buffer'), applyCommand)
}

function * watchAudioRoute (player) {
  yield takeLatest(changeAudioRoute.match, player.refreshLatency)
}

function * watchPlayerEvents (eventChannel) {
  while (true) {
    const event = yield takeAction(eventChannel)
    if (event.type === 'failed') throw event.error
    if (event.type === 'progress') yield call(correctDrift, event.positionMs)
    if (event.type === 'buffering') yield put(reportStall(event.isBuffering))
    if (event.type === 'ended') yield put(finishTake())
  }
}

function * playBuffers (loadedTake) {
  const audioOutput = yield call(getService, 'audioOutput')
  const takeAudio = yield call(getTakeAudio, loadedTake)
  const eventChannel = channel(buffers.expanding())
  const player = createBufferPlayer({ audioOutput, takeAudio, onEvent: eventChannel.put })
  try {
    // The stream player goes on sounding until the first windows are decoded.
    player.setLoop(yield select(selectLoop))
    yield call(player.preloadAudio, yield call(getPositionMs))
    yield put(setEngine('buffer'))
    yield all([
      call(watchPlayerEvents, eventChannel),
      call(watchLatestState, selectLoop, player.setLoop),
      call(watchLatestState, selectClick, player.setClick),
      call(watchEngineCommands, player),
      call(watchAudioRoute, player)
    ])
  } finally {
    player.pausePlayback()
  }
}

/** All of these are dispatched together, because the first of them can cancel this saga. */
function * fallBackToStream (error) {
  console.warn(`the buffer player failed: ${error.message}`)
  const actions = [
    showToast({ messageKey: 'player.practiceFailed' }),
    setLoop(null),
    ...(yield select(selectIsClickOn)) ? [toggleClick()] : [],
    setEngine('stream')
  ]
  yield all(actions.map(action => put(action)))
}

/** Takes over from the stream engine, and runs until cancelled or until decoding fails. */
export function * runBufferEngine (loadedTake) {
  while (true) {
    if (!(yield select(selectIsPlaying))) yield put(setEngine('buffer'))
    yield call(waitForState, selectIsPlaying)
    try {
      yield call(playBuffers, loadedTake)
    } catch (error) {
      if (!(error instanceof ApiError)) return yield call(fallBackToStream, error)
      yield call(reportPlaybackFailure, error)
    }
  }
}

function logScrubError (error) {
  console.warn(`the scrub continues silently: ${error.message}`)
}

/** Sounds each `scrubTo` until cancelled. */
export function * runScrubber (loadedTake) {
  const audioOutput = yield call(getService, 'audioOutput')
  let scrubber
  try {
    const takeAudio = yield call(getTakeAudio, loadedTake)
    scrubber = createScrubber({ audioOutput, takeAudio, onError: logScrubError })
    while (true) {
      const { payload: positionMs } = yield takeAction(scrubTo.match)
      scrubber.scrubTo(positionMs)
    }
  } catch (error) {
    logScrubError(error)
  } finally {
    scrubber?.stopScrub()
  }
}
