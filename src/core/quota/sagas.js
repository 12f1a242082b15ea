import { call, put, select } from 'redux-saga/effects'

import { selectConfirmedAlbums } from '#core/library/index.js'
import { fetchCurrentResource } from '#core/queue/sagas.js'
import { takeOperation } from '#core/utils/operations.js'

import { receiveExternalTakes, refreshExternalTakes } from './slice.js'

function * fetchExternalTakes () {
  const { takes } = yield call(fetchCurrentResource, '/me/takes')
  const albumsById = yield select(selectConfirmedAlbums)
  yield put(receiveExternalTakes(takes.filter(take => !albumsById[take.albumId])))
}

export function * watchQuota () {
  yield takeOperation(refreshExternalTakes, fetchExternalTakes)
}
