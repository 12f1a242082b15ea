import { PRODUCT_IDS } from '@takesheet/common/plans.js'
import { MINUTE_MS } from '@takesheet/common/time.js'
import { ApiError } from '../http/api-error.js'
import { uuidSchema } from '../http/schemas.js'
import { changeSubscriptions } from '../plans/service.js'
import { findUser } from '../users/queries.js'
import { getOwnUser, lockOwnUser } from '../users/service.js'
import { getNextCheckAt } from './check-schedule.js'
import {
  findSubscription, isOrderVoided, lockSubscription, markOrdersVoided, postponeDueSubscriptions,
  deactivateSubscription, upsertSubscription
} from './queries.js'

export const SUBSCRIPTION_REFRESH_QUEUE = 'refresh-subscription'
const FAILED_REFRESH_DELAY_MS = 30 * MINUTE_MS
const UUID_PATTERN = new RegExp(uuidSchema.pattern)

/** Returns undefined for a purchase made outside the app, or by an account since deleted. */
async function findPurchaserId (database, { purchaserId }) {
  if (!UUID_PATTERN.test(purchaserId)) return undefined
  return (await findUser(database, purchaserId))?.id
}

async function isEntitled (database, { store, purchaseId, orderId, productId, isActive }) {
  if (!isActive || !PRODUCT_IDS.includes(productId)) return false
  const replacement = await findSubscription(database, { store, replacedPurchaseId: purchaseId })
  return !replacement && !await isOrderVoided(database, orderId)
}

/** Stores `current`, the store's answer at `checkedAt`, over the locked row `stored`, if any. */
async function saveSubscription (context, transaction, { current, stored, userId, checkedAt }) {
  const isOutdated = stored && stored.checkedAt > checkedAt
  if (isOutdated) return

  const { purchaserId, needsAcknowledgement, ...columns } = current
  const isActive = await isEntitled(transaction, current)
  const nextCheckAt = getNextCheckAt({ isActive, expiresAt: current.expiresAt, checkedAt })
  const replaced = await findSubscription(transaction, {
    store: current.store, purchaseId: current.replacedPurchaseId
  })
  const ownerIds = [...new Set([userId, stored?.userId, replaced?.userId].filter(Boolean))]

  await changeSubscriptions(context, transaction, ownerIds, async () => {
    await lockOwnUser(transaction, userId)
    await upsertSubscription(transaction, { ...columns, userId, isActive, checkedAt, nextCheckAt })
    if (replaced) await deactivateSubscription(transaction, replaced.id)
  })
}

function enqueueRefresh ({ jobs }, transaction, { store, purchaseId }) {
  return jobs.enqueueJob(transaction, SUBSCRIPTION_REFRESH_QUEUE, { store, purchaseId })
}

/** Returns the user. An expired or refunded purchase is stored too, and grants nothing. */
export async function verifyPurchase (context, { userId, store, receipt }) {
  const checkedAt = new Date()
  const current = await context.receiptVerifier.verifyReceipt({ store, receipt })
  if (!PRODUCT_IDS.includes(current.productId)) {
    throw new ApiError('receipt_invalid', `receipt has the unknown productId ${current.productId}`)
  }

  return context.database.transaction(async transaction => {
    const stored = await lockSubscription(transaction, current)
    const ownerId = await findPurchaserId(transaction, current) ?? stored?.userId ?? userId
    if (ownerId !== userId) {
      throw new ApiError('receipt_of_other_user', 'receipt belongs to another user')
    }
    await saveSubscription(context, transaction, { current, stored, userId, checkedAt })
    if (current.needsAcknowledgement) await enqueueRefresh(context, transaction, current)
    return getOwnUser(transaction, userId)
  })
}

/** Follows a renewal, expiry, refund or plan change, and acknowledges a new Play purchase. */
export async function refreshSubscription (context, { store, purchaseId }) {
  const { database, receiptVerifier } = context
  const previous = await findSubscription(database, { store, purchaseId })
  if (!previous) return

  const checkedAt = new Date()
  // A wrong package name also makes a purchase unknown, so it keeps its paid period.
  const current = await receiptVerifier.fetchSubscription(previous) ??
    { ...previous, isActive: previous.isActive && previous.expiresAt > checkedAt }

  await database.transaction(async transaction => {
    const stored = await lockSubscription(transaction, current)
    if (!stored) return
    const userId = await findPurchaserId(transaction, current) ?? stored.userId
    await saveSubscription(context, transaction, { current, stored, userId, checkedAt })
  })
  if (current.isActive && current.needsAcknowledgement) {
    await receiptVerifier.acknowledgePlayPurchase(current)
  }
}

export function enqueueDueRefreshes (context) {
  return context.database.transaction(async transaction => {
    const subscriptions = await postponeDueSubscriptions(transaction, FAILED_REFRESH_DELAY_MS)
    for (const subscription of subscriptions) {
      await enqueueRefresh(context, transaction, subscription)
    }
  })
}

export async function importVoidedOrders ({ database, receiptVerifier }) {
  await markOrdersVoided(database, await receiptVerifier.listVoidedPlayOrderIds())
}
