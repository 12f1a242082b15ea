import { createSelector } from '@reduxjs/toolkit'
import { call, getContext, put, select } from 'redux-saga/effects'

import { waitBeforeRetry } from '#core/api/sagas.js'
import { selectConfirmedAlbums } from '#core/library/index.js'
import { selectMutations } from '#core/queue/index.js'
import { showErrorToast } from '#core/toasts/index.js'
import { selectUploadRecordsById } from '#core/uploads/index.js'
import { indexById } from '#core/utils/entities.js'
import { watchState } from '#core/utils/saga-effects.js'

const selectStoredTables = createSelector(
  [selectMutations, selectUploadRecordsById, selectConfirmedAlbums],
  (mutations, uploads, albums) => ({ mutations: indexById(mutations), uploads, albums })
)

/** Returns once the queue, the upload records and the albums are stored. Throws if they are not. */
export function * saveAccountState () {
  const storage = yield getContext('storage')
  yield call(storage.saveTables, yield select(selectStoredTables))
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
