import { createSelector } from '@reduxjs/toolkit'
import { all, call, getContext, put, race, select, takeEvery } from 'redux-saga/effects'

import { ApiError, getErrorCode } from '#core/api/index.js'
import { downloadFile, retryUntilSettled } from '#core/api/sagas.js'
import { selectIsCellular } from '#core/device/index.js'
import {
  finishSync, listReadyTakes, selectAlbum, selectConfirmedAlbums, selectTake
} from '#core/library/index.js'
import { readStoredFile, writeCachedList } from '#core/storage/index.js'
import { selectOpenTakeId } from '#core/take-data/index.js'
import { cacheTakeData } from '#core/take-data/sagas.js'
import { showErrorToast } from '#core/toasts/index.js'
import { takeOperation } from '#core/utils/operations.js'
import { getService, waitForChange, waitForState, watchState } from '#core/utils/saga-effects.js'

import {
  cancelDownloads, clearDownloads, downloadAlbum, finishDownload, requestDownloads,
  selectCachedByteCounts, selectDownloadReasons, setCachedByteCounts
} from './slice.js'

/** Reserves space for a recording of the maximum length, which is about 350 MB. */
const RESERVED_BYTE_COUNT = 500_000_000

const selectAlbumDownloadIds = createSelector(
  [selectDownloadReasons],
  reasons => Object.keys(reasons).filter(takeId => reasons[takeId] === 'album')
)

export function * loadDownloads () {
  const fileSystem = yield call(getService, 'fileSystem')
  const storage = yield getContext('storage')
  yield put(setCachedByteCounts(yield call(storage.takes.scanAudioFiles)))
  const takeIds = yield call(readStoredFile, fileSystem, storage.paths.albumDownloadsPath)
  if (takeIds) yield put(requestDownloads({ takeIds, reason: 'album' }))
}

function * saveAlbumDownloads (takeIds) {
  const fileSystem = yield call(getService, 'fileSystem')
  const { paths } = yield getContext('storage')
  yield call(writeCachedList, fileSystem, paths.albumDownloadsPath, takeIds)
}

function selectNextTakeId (state) {
  const reasons = selectDownloadReasons(state)
  const openTakeId = selectOpenTakeId(state)
  return reasons[openTakeId] ? openTakeId : Object.keys(reasons)[0]
}

/** The audio is stored last, so a cached take has all of its data. Returns the audio's size. */
function * downloadTakeFiles ({ id: takeId, aacByteCount }) {
  const fileSystem = yield call(getService, 'fileSystem')
  const storage = yield getContext('storage')
  const filePath = storage.takes.getAudioPath(takeId)
  yield call(cacheTakeData, takeId)
  yield call(downloadFile, { path: `/takes/${takeId}/stream`, filePath })
  const { byteCount } = yield call(fileSystem.statFile, filePath)
  if (byteCount !== aacByteCount) {
    yield call(fileSystem.removePath, filePath)
    const message = `byteCount ${byteCount} of take ${takeId} is not aacByteCount ${aacByteCount}`
    throw new ApiError({ code: 'offline', message })
  }
  return byteCount
}

function * failDownload (takeId, errorCode) {
  const reasons = yield select(selectDownloadReasons)
  if (reasons[takeId] === 'album') yield put(showErrorToast(errorCode))
  yield put(cancelDownloads([takeId]))
}

function * downloadTake (takeId) {
  const fileSystem = yield call(getService, 'fileSystem')
  const take = yield select(selectTake, takeId)
  if (take?.status !== 'ready') return yield put(cancelDownloads([takeId]))

  const freeByteCount = yield call(fileSystem.getFreeByteCount)
  if (freeByteCount - take.aacByteCount < RESERVED_BYTE_COUNT) {
    return yield call(failDownload, takeId, 'phone_storage_full')
  }
  try {
    const byteCount = yield call(retryUntilSettled, downloadTakeFiles, take)
    yield put(finishDownload({ takeId, byteCount }))
  } catch (error) {
    yield call(failDownload, takeId, getErrorCode(error))
  }
}

function * downloadRequestedTakes () {
  while (true) {
    const takeId = yield call(waitForState, selectNextTakeId)
    yield race([
      call(waitForState, state => !selectDownloadReasons(state)[takeId]),
      call(downloadTake, takeId)
    ])
  }
}

function * cancelDownloadsOfClosedTakes () {
  while (true) {
    const takeId = yield call(waitForState, selectOpenTakeId)
    yield call(waitForChange, selectOpenTakeId, takeId)
    const reasons = yield select(selectDownloadReasons)
    const isCellular = yield select(selectIsCellular)
    if (isCellular && reasons[takeId] === 'playback') yield put(cancelDownloads([takeId]))
  }
}

function * requestAlbumDownload ({ payload: albumId }) {
  const album = yield select(selectAlbum, albumId)
  const readyTakes = listReadyTakes(album.takesById)
  yield put(requestDownloads({ takeIds: readyTakes.map(take => take.id), reason: 'album' }))
}

function * removeCachedAudio () {
  const storage = yield getContext('storage')
  yield put(cancelDownloads(Object.keys(yield select(selectDownloadReasons))))
  yield put(setCachedByteCounts({}))
  yield call(storage.takes.removeAudioFiles)
}

/** Removes the files of takes that were deleted, or whose album the user has lost. */
function * removeInaccessibleTakes () {
  const storage = yield getContext('storage')
  const albums = Object.values(yield select(selectConfirmedAlbums))
  const takeIds = new Set(albums.flatMap(album => Object.keys(album.takesById)))
  const entries = Object.entries(yield select(selectCachedByteCounts))
  const keptEntries = entries.filter(([takeId]) => takeIds.has(takeId))
  if (keptEntries.length < entries.length) {
    yield put(setCachedByteCounts(Object.fromEntries(keptEntries)))
  }
  const inaccessibleTakeIds = Object.keys(yield select(selectDownloadReasons))
    .filter(takeId => !takeIds.has(takeId))
  if (inaccessibleTakeIds.length > 0) yield put(cancelDownloads(inaccessibleTakeIds))
  yield call(storage.takes.removeTakesExcept, takeId => takeIds.has(takeId))
}

export function * watchDownloads () {
  yield all([
    takeEvery(downloadAlbum.match, requestAlbumDownload),
    takeOperation(clearDownloads, removeCachedAudio),
    takeEvery(finishSync.match, removeInaccessibleTakes),
    call(watchState, selectAlbumDownloadIds, saveAlbumDownloads),
    call(cancelDownloadsOfClosedTakes),
    call(downloadRequestedTakes)
  ])
}
