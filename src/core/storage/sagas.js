import { createSelector } from '@reduxjs/toolkit'
import { call, getContext, put, select, take as takeAction } from 'redux-saga/effects'

import { waitBeforeRetry } from '#core/api/sagas.js'
import { selectReturnedComments } from '#core/comments/index.js'
import { selectCommentDrafts } from '#core/composer/index.js'
import { retryRequests, setStorageUnreadable } from '#core/device/index.js'
import { selectConfirmedAlbums } from '#core/library/index.js'
import { selectMutations } from '#core/queue/index.js'
import { showErrorToast } from '#core/toasts/index.js'
import { selectUploadRecordsById } from '#core/uploads/index.js'
import { indexById } from '#core/utils/entities.js'
import { watchState } from '#core/utils/saga-effects.js'

const selectStoredTables = createSelector(
  [
    selectMutations, selectUploadRecordsById, selectReturnedComments, selectCommentDrafts,
    selectConfirmedAlbums
  ],
  (mutations, uploads, returnedComments, commentDrafts, albums) => ({
    mutations: indexById(mutations),
    uploads,
    returnedComments: indexById(returnedComments),
    commentDrafts,
    albums
  })
)

/**
 * Calls `loadData` until it succeeds, and offers Retry after each failure. The app does not open
 * without its stored data, because that includes the unsent takes and edits.
 */
export function * loadStoredData (loadData) {
  while (true) {
    try {
      return yield call(loadData)
    } catch (error) {
      console.warn(`${loadData.name} failed: ${error.message}`)
    }
    yield put(setStorageUnreadable(true))
    yield takeAction(retryRequests.match)
    yield put(setStorageUnreadable(false))
  }
}

/** Returns once the queue, the upload records and the albums are stored. Throws if they are not. */
export function * saveAccountState () {
  const storage = yield getContext('storage')
  yield call(storage.saveTables, yield select(selectStoredTables))
}

/** Like `saveAccountState`, without the albums, which belong to the cache. */
export function * saveUnsentWork () {
  const storage = yield getContext('storage')
  yield call(storage.saveTables, { ...yield select(selectStoredTables), albums: {} })
}

function * saveUntilStored () {
  for (let failureCount = 1; ; failureCount++) {
    try {
      return yield call(saveAccountState)
    } catch (error) {
      console.warn(`saving the account state failed: ${error.message}`)
      if (failureCount === 1) yield put(showErrorToast('phone_storage_full'))
    }
    yield call(waitBeforeRetry, failureCount)
  }
}

export function * watchStoredState () {
  yield call(watchState, selectStoredTables, saveUntilStored)
}
