// A purchase is finished only after the server has verified it. Until then the store keeps listing
// it, so the app stores nothing and an interrupted verification is never lost.
import { all, call, put, select, takeEvery, takeLatest } from 'redux-saga/effects'

import { ApiError, isRefusal } from '#core/api/index.js'
import { retryUntilSettled, sendRequest } from '#core/api/sagas.js'
import { retryRequests, selectIsOnline } from '#core/device/index.js'
import { requestSync } from '#core/library/index.js'
import { receiveUser, selectConfirmedUser, selectUserId } from '#core/session/index.js'
import { showErrorToast, showToast } from '#core/toasts/index.js'
import { indexById } from '#core/utils/entities.js'
import { takeOperation } from '#core/utils/operations.js'
import { getService, watchEvents } from '#core/utils/saga-effects.js'

import {
  clearPurchaseStatus, loadProducts, manageSubscriptions, purchaseProduct, receivePurchase,
  restorePurchases, selectPurchaseStatus, setPurchaseStatus
} from './slice.js'

function selectHasPaidPlan (state) {
  return selectConfirmedUser(state).plan !== 'free'
}

/** Calls `requestStore(billing)`, and throws its rejection as an ApiError with `errorCode`. */
function * callStore (requestStore, errorCode = 'store_unavailable') {
  const billing = yield call(getService, 'billing')
  return yield requestStore(billing).catch(error => {
    throw new ApiError({ code: errorCode, message: `the store request failed: ${error.message}` })
  })
}

function * assertOnline () {
  if (yield select(selectIsOnline)) return
  throw new ApiError({ code: 'offline', message: 'billing requires a connection to the server' })
}

function * verifyPurchase (purchase) {
  const { store, productId, receipt } = purchase
  const request = { method: 'POST', path: '/billing/verify', body: { store, productId, receipt } }
  yield put(receiveUser(yield call(sendRequest, request)))
  yield put(clearPurchaseStatus(productId))
  yield put(requestSync())
  yield call(callStore, billing => billing.finishPurchase(purchase))
}

function * fetchProducts () {
  return indexById(yield call(callStore, billing => billing.getProducts()))
}

/** The user has paid, so a transient failure is reported as a delay and not as an error. */
function * verifyNewPurchase (purchase) {
  try {
    yield call(verifyPurchase, purchase)
  } catch (error) {
    if (isRefusal(error)) throw error
    yield put(setPurchaseStatus({ productId: purchase.productId, status: 'unverified' }))
    yield put(receivePurchase(purchase))
    return 'unverified'
  }

  // The App Store can answer a purchase with an unfinished transaction that has already expired.
  if (!(yield select(selectHasPaidPlan))) {
    const message = `the purchase of ${purchase.productId} is not active`
    throw new ApiError({ code: 'purchase_failed', message })
  }
  yield put(showToast({ messageKey: 'plan.purchased' }))
  return 'purchased'
}

function * runPurchase (productId) {
  yield call(assertOnline)
  const userId = yield select(selectUserId)
  const requestPurchase = billing => billing.purchase(productId, { userId })
  const { status, purchase } = yield call(callStore, requestPurchase, 'purchase_failed')
  if (status === 'purchased') return yield call(verifyNewPurchase, purchase)
  if (status === 'pending') yield put(setPurchaseStatus({ productId, status }))
  return status
}

/** One store account can hold purchases of several users, so a refusal does not stop the rest. */
function * runRestore () {
  yield call(assertOnline)
  const purchases = yield call(callStore, billing => billing.restore())
  const refusals = []
  for (const purchase of purchases) {
    try {
      yield call(verifyPurchase, purchase)
    } catch (error) {
      if (!isRefusal(error)) throw error
      refusals.push(error)
    }
  }

  if (refusals.length < purchases.length && (yield select(selectHasPaidPlan))) return 'restored'
  if (refusals.length > 0) throw refusals[0]
  return 'nothingToRestore'
}

function * openSubscriptionManagement () {
  yield call(callStore, billing => billing.openSubscriptionManagement())
}

/**
 * Returns whether the server accepted `purchase`. Renewals and other accounts' purchases arrive
 * here too, and the user is told of neither.
 */
function * verifyUntilSettled (purchase) {
  const isAwaited = Boolean(yield select(selectPurchaseStatus, purchase.productId))
  const isRenewal = !isAwaited && (yield select(selectHasPaidPlan))
  try {
    yield call(retryUntilSettled, verifyPurchase, purchase)
  } catch (error) {
    if (!isRefusal(error)) throw error
    yield put(clearPurchaseStatus(purchase.productId))
    if (isAwaited) yield put(showErrorToast(error.code))
    else console.warn(`the purchase of ${purchase.productId} was refused with ${error.code}`)
    return false
  }

  if (!isRenewal && (yield select(selectHasPaidPlan))) {
    yield put(showToast({ messageKey: 'plan.purchased' }))
  }
  return true
}

/** A refused purchase stays unfinished for its owner, and is sent again only on request. */
function * watchReceivedPurchases () {
  const activeReceipts = new Set()
  const refusedReceipts = new Set()

  yield takeEvery(receivePurchase.match, function * verifyOnce ({ payload: purchase }) {
    const { productId, receipt } = purchase
    const isRequested = (yield select(selectPurchaseStatus, productId)) === 'unverified'
    if (activeReceipts.has(receipt) || (refusedReceipts.has(receipt) && !isRequested)) return
    activeReceipts.add(receipt)
    if (!(yield call(verifyUntilSettled, purchase))) refusedReceipts.add(receipt)
    activeReceipts.delete(receipt)
  })
}

function * handlePurchase (purchase) {
  yield put(receivePurchase(purchase))
}

function * collectUnfinishedPurchases () {
  const billing = yield call(getService, 'billing')
  const purchases = yield billing.listUnfinishedPurchases().catch(error => {
    console.warn(`listing unfinished purchases failed: ${error.message}`)
    return []
  })
  for (const purchase of purchases) yield call(handlePurchase, purchase)
}

export function * watchBilling () {
  const billing = yield call(getService, 'billing')
  yield all([
    takeOperation(loadProducts, fetchProducts),
    takeOperation(purchaseProduct, runPurchase),
    takeOperation(restorePurchases, runRestore),
    takeOperation(manageSubscriptions, openSubscriptionManagement),
    call(watchReceivedPurchases),
    // `retryRequests` follows each return to the foreground and each reconnect.
    takeLatest(retryRequests.match, collectUnfinishedPurchases),
    call(watchEvents, billing.subscribeToPurchases, handlePurchase),
    call(collectUnfinishedPurchases)
  ])
}
