import { all, call, getContext, put, select, takeLatest } from 'redux-saga/effects'

import { getErrorCode, isRefusal } from '#core/api/index.js'
import { TRANSFER_TIMEOUT_MS, retryUntilSettled, sendRequest } from '#core/api/sagas.js'
import { receiveComments } from '#core/comments/index.js'
import { loadStoredComments } from '#core/comments/sagas.js'
import { findTake, selectConfirmedAlbums, selectLatestRevision } from '#core/library/index.js'
import { waitForChange, waitForState } from '#core/utils/saga-effects.js'

import { receiveTakeDetails, selectTakeDetails, setOpenTake, setTakeLoadError } from './slice.js'

/** Changes with every change in the take's album. Undefined while the server lacks the take. */
function selectTakeVersion (state, takeId) {
  const take = findTake(selectConfirmedAlbums(state), takeId)
  return take && `${take.albumId}:${selectLatestRevision(state, take.albumId)}`
}

/** Fetches and stores a take's peaks, beats and comments. */
export function * fetchTakeDetails (takeId) {
  const storage = yield getContext('storage')
  const versionBefore = yield select(selectTakeVersion, takeId)
  const [{ peaks, beats }, { comments }] = yield all([
    call(sendRequest, { path: `/takes/${takeId}` }),
    call(sendRequest, { path: `/takes/${takeId}/comments` })
  ])
  // A comment that was confirmed during the request can be missing from the response.
  if (versionBefore !== (yield select(selectTakeVersion, takeId))) {
    return yield call(fetchTakeDetails, takeId)
  }

  yield put(receiveComments({ takeId, comments }))
  yield put(receiveTakeDetails({ takeId, peaks, beats }))
  yield call(storage.takes.writeData, takeId, 'details', { peaks, beats })
}

/** Returns data that never changes once a take is `ready`, from the device or else the server. */
function * loadImmutableData (takeId, kind, timeoutMs) {
  const storage = yield getContext('storage')
  const storedData = yield call(storage.takes.readData, takeId, kind)
  if (storedData) return storedData
  const data = yield call(sendRequest, { path: `/takes/${takeId}/${kind}`, timeoutMs })
  yield call(storage.takes.writeData, takeId, kind, data)
  return data
}

export function * loadPacketIndex (takeId) {
  return yield call(loadImmutableData, takeId, 'packet-index')
}

export function * loadFinePeaks (takeId) {
  return yield call(loadImmutableData, takeId, 'fine-peaks')
}

export function * cacheTakeData (takeId) {
  yield all([
    call(fetchTakeDetails, takeId),
    call(loadImmutableData, takeId, 'packet-index', TRANSFER_TIMEOUT_MS),
    call(loadImmutableData, takeId, 'fine-peaks', TRANSFER_TIMEOUT_MS)
  ])
}

function * loadStoredDetails (takeId) {
  const storage = yield getContext('storage')
  yield call(loadStoredComments, takeId)
  const details = yield call(storage.takes.readData, takeId, 'details')
  const isLoaded = Boolean(yield select(selectTakeDetails, takeId))
  if (details && !isLoaded) yield put(receiveTakeDetails({ takeId, ...details }))
}

function * fetchOpenTake (takeId) {
  try {
    yield call(fetchTakeDetails, takeId)
    yield put(setTakeLoadError(null))
  } catch (error) {
    yield put(setTakeLoadError(getErrorCode(error)))
    if (!isRefusal(error)) throw error
  }
}

function * syncOpenTake ({ payload: takeId }) {
  if (!takeId) return
  yield call(loadStoredDetails, takeId)
  while (true) {
    const version = yield call(waitForState, selectTakeVersion, takeId)
    yield call(retryUntilSettled, fetchOpenTake, takeId)
    yield call(waitForChange, state => selectTakeVersion(state, takeId), version)
  }
}

export function * watchOpenTake () {
  yield takeLatest(setOpenTake.match, syncOpenTake)
}
