import { formatSeatCode } from '@takesheet/common/seat-codes.js'
import { all, call, getContext, put, select } from 'redux-saga/effects'

import { sendRequest } from '#core/api/sagas.js'
import { callSystemDialog } from '#core/device/system-dialog.js'
import { requestSync } from '#core/library/index.js'
import { syncLibrary } from '#core/library/sagas.js'
import { showToast } from '#core/toasts/index.js'
import { takeOperation } from '#core/utils/operations.js'
import { getService } from '#core/utils/saga-effects.js'

import {
  copySeatCode, receiveSeatPool, redeemSeatCode, refreshSeatPool, releaseSeat, replaceSeatCode,
  selectSeatPool, shareSeatLink
} from './slice.js'

function * fetchPool () {
  const { pool } = yield call(sendRequest, { path: '/seats' })
  yield put(receiveSeatPool(pool))
}

/** A read in flight may predate the change. The page reads the pool again after the sync. */
function * changePool (request, messageKey) {
  const { pool } = yield call(sendRequest, request)
  yield put(receiveSeatPool(pool))
  yield put(requestSync())
  yield put(showToast({ messageKey }))
}

function * requestNewCode () {
  yield call(changePool, { method: 'POST', path: '/seats/code', body: {} }, 'seats.codeReplaced')
}

function * deleteClaim (studentId) {
  yield call(changePool, { method: 'DELETE', path: `/seats/claims/${studentId}` }, 'seats.freed')
}

function * writeCodeToClipboard () {
  const clipboard = yield call(getService, 'clipboard')
  const { code } = yield select(selectSeatPool)
  yield call(clipboard.writeText, formatSeatCode(code))
  yield put(showToast({ messageKey: 'seats.copied' }))
}

function * openShareSheet () {
  const shareSheet = yield call(getService, 'shareSheet')
  const i18n = yield getContext('i18n')
  const { code, url } = yield select(selectSeatPool)
  const message = i18n.t('seats.shareMessage', { code: formatSeatCode(code) })
  yield call(callSystemDialog, shareSheet.shareLink, { url, message })
}

/** The sync brings both the new plan and the album. */
function * claimSeat (code) {
  const request = { method: 'POST', path: '/seats/redeem', body: { code } }
  const { albumId } = yield call(sendRequest, request)
  yield call(syncLibrary)
  yield put(showToast({ messageKey: 'seats.redeemed' }))
  return albumId
}

export function * watchSeats () {
  yield all([
    takeOperation(refreshSeatPool, fetchPool),
    takeOperation(copySeatCode, writeCodeToClipboard),
    takeOperation(shareSeatLink, openShareSheet),
    takeOperation(replaceSeatCode, requestNewCode),
    takeOperation(releaseSeat, deleteClaim),
    takeOperation(redeemSeatCode, claimSeat)
  ])
}
