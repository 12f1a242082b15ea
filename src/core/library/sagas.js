import { all, call, getContext, put, select, take as takeAction } from 'redux-saga/effects'

import { ApiError, getErrorCode, isNotFound } from '#core/api/index.js'
import { TRANSFER_TIMEOUT_MS, sendRequest, waitBeforeRetry } from '#core/api/sagas.js'
import { retryRequests } from '#core/device/index.js'
import { receiveUser } from '#core/session/index.js'
import { takeOperation } from '#core/utils/operations.js'
import { waitForState } from '#core/utils/saga-effects.js'

import { isValidAlbum, mergeSnapshot } from './album-state.js'
import {
  failSync, finishSync, loadAlbums, receiveAlbumList, receiveSnapshotAlbum, refreshLibrary,
  removeAlbum, selectConfirmedAlbums, selectIsListStale, selectLatestRevision,
  selectLatestRevisions, startListFetch
} from './slice.js'
import { selectNeedsSync, selectStaleAlbumIds } from './sync-selectors.js'

const MAX_CONCURRENT_FETCH_COUNT = 6

export function * loadLibrary () {
  const storage = yield getContext('storage')
  yield put(loadAlbums(yield call(storage.albums.readTable, isValidAlbum)))
}

function * fetchAlbumList () {
  const revisionsBefore = yield select(selectLatestRevisions)
  const { albums } = yield call(sendRequest, { path: '/albums' })
  const revisionsAfter = yield select(selectLatestRevisions)

  // The response can be older than an event or a write response that arrived during the request.
  function isResponseCurrent (albumId) {
    return revisionsBefore[albumId] === revisionsAfter[albumId]
  }

  // A current response can lower a revision, after the server was restored from a backup.
  const revisions = Object.fromEntries(albums.map(({ id, revision }) => [
    id, isResponseCurrent(id) ? revision : Math.max(revision, revisionsAfter[id] ?? revision)
  ]))
  yield put(receiveAlbumList({ albums, revisions }))
  for (const albumId of Object.keys(revisionsAfter)) {
    if (!(albumId in revisions) && isResponseCurrent(albumId)) yield put(removeAlbum(albumId))
  }
}

function * fetchUser () {
  yield put(receiveUser(yield call(sendRequest, { path: '/me' })))
}

function * fetchAlbum (albumId, timeoutMs) {
  const revisionBefore = yield select(selectLatestRevision, albumId)
  try {
    const snapshot = yield call(sendRequest, { path: `/albums/${albumId}`, timeoutMs })
    const albumsById = yield select(selectConfirmedAlbums)
    yield put(receiveSnapshotAlbum(mergeSnapshot(albumsById[albumId], snapshot)))
  } catch (error) {
    if (!isNotFound(error)) throw error
    const revisionAfter = yield select(selectLatestRevision, albumId)
    if (revisionAfter === revisionBefore) yield put(removeAlbum(albumId))
  }
}

function * fetchChanges (snapshotTimeoutMs) {
  while (yield select(selectNeedsSync)) {
    if (yield select(selectIsListStale)) {
      yield put(startListFetch())
      yield all([call(fetchUser), call(fetchAlbumList)])
    }
    const albumIds = (yield select(selectStaleAlbumIds)).slice(0, MAX_CONCURRENT_FETCH_COUNT)
    yield all(albumIds.map(id => call(fetchAlbum, id, snapshotTimeoutMs)))
  }
}

/** Returns when the library matches the server, and throws if the server cannot be reached. */
export function * syncLibrary () {
  yield put(retryRequests())
  const action = yield takeAction([finishSync.match, failSync.match])
  if (failSync.match(action)) {
    throw new ApiError({ code: action.payload, message: `sync failed with ${action.payload}` })
  }
}

export function * watchLibrary () {
  yield takeOperation(refreshLibrary, syncLibrary)
  let failureCount = 0
  while (true) {
    yield call(waitForState, selectNeedsSync)
    try {
      // The first attempt detects a dead connection quickly, and a retry allows for a slow one.
      yield call(fetchChanges, failureCount > 0 ? TRANSFER_TIMEOUT_MS : undefined)
      failureCount = 0
      yield put(finishSync())
    } catch (error) {
      yield put(failSync(getErrorCode(error)))
      if (!(error instanceof ApiError)) throw error
      yield call(waitBeforeRetry, ++failureCount)
    }
  }
}
