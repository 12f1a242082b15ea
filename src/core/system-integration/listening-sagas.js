// Only the widget shows the band's recent listening. It is cached, so an offline launch keeps it.
import { call, put, race, select, take as takeAction, takeLatest } from 'redux-saga/effects'

import { ApiError } from '#core/api/index.js'
import { sendRequest } from '#core/api/sagas.js'
import { receiveAlbumList } from '#core/library/index.js'
import { isSessionEndAction, selectUserId } from '#core/session/index.js'
import { getAccountPaths } from '#core/storage/index.js'
import { readStoredFile, writeStoredFile } from '#core/storage/stored-value.js'
import { getService } from '#core/utils/saga-effects.js'

import { requestSystemSnapshot } from './actions.js'

export function * readRecentListening (userId) {
  const fileSystem = yield call(getService, 'fileSystem')
  const { recentListeningPath } = getAccountPaths(userId)
  return (yield call(readStoredFile, fileSystem, recentListeningPath)) ?? []
}

/** After a failed request the widget keeps its entries, and the next sync tries again. */
function * fetchRecentListening () {
  const fileSystem = yield call(getService, 'fileSystem')
  const { recentListeningPath } = getAccountPaths(yield select(selectUserId))
  try {
    const { entries } = yield call(sendRequest, { path: '/me/recent-listening' })
    yield call(writeStoredFile, fileSystem, recentListeningPath, entries)
    yield put(requestSystemSnapshot())
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
  }
}

/** A response that outlived its session would be written after the cache was removed. */
function * fetchWithinSession () {
  yield race([
    call(fetchRecentListening),
    takeAction(isSessionEndAction)
  ])
}

/** The album list arrives on launch, foreground and reconnect. */
export function * watchRecentListening () {
  yield takeLatest(receiveAlbumList.match, fetchWithinSession)
}
