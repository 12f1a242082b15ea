import { all, call, put, select, takeEvery } from 'redux-saga/effects'

import { restoreAlbum } from '#core/albums/index.js'
import { selectIsOnline } from '#core/device/index.js'
import { discardMutation, selectMutations } from '#core/queue/index.js'
import { fetchCurrentResource } from '#core/queue/sagas.js'
import { restoreDeletedTake } from '#core/takes/index.js'
import { showToast } from '#core/toasts/index.js'
import { restoreTrack } from '#core/tracks/index.js'
import { buildLocalTake, selectUploadRecord } from '#core/uploads/index.js'
import { takeOperation } from '#core/utils/operations.js'

import { findCancellableDeletion } from './deleted-items.js'
import { receiveDeletedItems, refreshDeletedItems, restoreDeletedItem } from './slice.js'

function * fetchDeletedItems () {
  const { items } = yield call(fetchCurrentResource, '/me/deleted')
  yield put(receiveDeletedItems(items))
}

function buildRestoreAction ({ type, id, albumId, title }, record) {
  if (type === 'album') return restoreAlbum({ albumId, title })
  if (type === 'track') return restoreTrack({ albumId, trackId: id, title })
  return restoreDeletedTake({ albumId, takeId: id, title, take: record && buildLocalTake(record) })
}

function * restoreItem ({ payload: item }) {
  const record = yield select(selectUploadRecord, item.id)
  const deletion = findCancellableDeletion(yield select(selectMutations), item)
  const isUnsentTake = Boolean(record?.deletedAt)
  const canCancel = deletion && !deletion.isSent && !isUnsentTake
  yield put(canCancel ? discardMutation({ mutation: deletion }) : buildRestoreAction(item, record))

  const isImmediate = canCancel || isUnsentTake || (yield select(selectIsOnline))
  const messageKey = isImmediate ? 'trash.restored' : 'trash.restoreQueued'
  yield put(showToast({ messageKey, values: { title: item.title } }))
}

export function * watchTrash () {
  yield all([
    takeOperation(refreshDeletedItems, fetchDeletedItems),
    takeEvery(restoreDeletedItem.match, restoreItem)
  ])
}
