// Runs in Node, in Jest and in the browser preview.
import { PRODUCT_IDS, SEAT_COUNT_BY_PRODUCT_ID } from '@takesheet/common/plans.js'

const PRO_PRICE = '€4.99'
const PRICE_BY_SEAT_COUNT = { 3: '€11.99', 10: '€34.99', 30: '€89.99' }
const OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed', 'unavailable']

function buildProduct (id) {
  const seatCount = SEAT_COUNT_BY_PRODUCT_ID[id]
  const price = seatCount ? PRICE_BY_SEAT_COUNT[seatCount] : PRO_PRICE
  return { id, price, period: 'P1M' }
}

export function buildFakePurchase (productId, userId) {
  const transactionId = globalThis.crypto.randomUUID()
  const receipt = JSON.stringify({ productId, userId, transactionId })
  return { id: transactionId, store: 'app_store', productId, receipt }
}

/** A BillingService that approves a purchase at once, unless `setNextOutcome` was called. */
export function createFakeBillingService () {
  const purchases = []
  const pendingPurchases = []
  const finishedPurchaseIds = new Set()
  const listeners = new Set()
  let nextOutcome = 'purchased'

  function assertStoreAvailable () {
    if (nextOutcome === 'unavailable') throw new Error('The fake store is unavailable')
  }

  return {
    async getProducts () {
      assertStoreAvailable()
      return PRODUCT_IDS.map(buildProduct)
    },

    async purchase (productId, { userId }) {
      assertStoreAvailable()
      const status = nextOutcome
      nextOutcome = 'purchased'
      if (status === 'failed') throw new Error(`The fake store declined productId ${productId}`)
      if (status === 'cancelled') return { status }

      const purchase = buildFakePurchase(productId, userId)
      if (status === 'pending') {
        pendingPurchases.push(purchase)
        return { status }
      }
      purchases.push(purchase)
      return { status, purchase }
    },

    async restore () {
      assertStoreAvailable()
      return [...purchases]
    },

    async listUnfinishedPurchases () {
      return purchases.filter(purchase => !finishedPurchaseIds.has(purchase.id))
    },

    async finishPurchase (purchase) {
      finishedPurchaseIds.add(purchase.id)
    },

    subscribeToPurchases (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    async openSubscriptionManagement () {},

    /** Applies to one purchase, except 'unavailable', which lasts until the next call. */
    setNextOutcome (outcome) {
      if (!OUTCOMES.includes(outcome)) {
        throw new Error(`outcome ${outcome} is not one of ${OUTCOMES.join(', ')}`)
      }
      nextOutcome = outcome
    },

    /** Completes the pending purchases, as a parent's approval or a delayed payment does. */
    approvePendingPurchases () {
      for (const purchase of pendingPurchases.splice(0)) {
        purchases.push(purchase)
        for (const listener of listeners) listener(purchase)
      }
    }
  }
}
