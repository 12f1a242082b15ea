import { acquireAdvisoryLock, buildTimeFromNow } from '../database/database.js'

export function findSubscription (database, conditions) {
  return database('subscriptions').where(conditions).first()
}

/** Returns the subscription, if it exists. The lock is advisory because the row may not exist. */
export async function lockSubscription (transaction, { store, purchaseId }) {
  await acquireAdvisoryLock(transaction, `${store}:${purchaseId}`)
  return findSubscription(transaction, { store, purchaseId })
}

export function upsertSubscription (database, fields) {
  return database('subscriptions').insert(fields).onConflict(['store', 'purchaseId']).merge()
}

export function deactivateSubscription (database, id) {
  return database('subscriptions').where({ id }).update({ isActive: false, nextCheckAt: null })
}

export async function listActiveProductIds (database, userId) {
  const subscriptions = await database('subscriptions').where({ userId, isActive: true })
  return subscriptions.map(subscription => subscription.productId)
}

/** Returns the due subscriptions, and makes each due again after `retryDelayMs`. */
export function postponeDueSubscriptions (database, retryDelayMs) {
  return database('subscriptions')
    .where('nextCheckAt', '<=', database.fn.now())
    .update({ nextCheckAt: buildTimeFromNow(database, retryDelayMs) }, ['store', 'purchaseId'])
}

/** Stores the ids, because Play lists an order for only 30 days. Their subscriptions become due. */
export async function markOrdersVoided (database, orderIds) {
  await database.raw(
    'insert into voided_orders select unnest(?::text[]) on conflict do nothing',
    [orderIds]
  )
  await database('subscriptions')
    .where({ isActive: true })
    .whereIn('orderId', database('voidedOrders').select('orderId'))
    .update({ nextCheckAt: database.fn.now() })
}

export async function isOrderVoided (database, orderId) {
  return Boolean(await database('voidedOrders').where({ orderId }).first())
}
