import { ApiError } from '../http/api-error.js'
import { readAppStoreCredentials, readGoogleServiceAccount } from '../platforms/credentials.js'
import { createAppStore } from './app-store.js'
import { createPlayStore } from './play-store.js'

const PRODUCTION_ENDPOINTS = {
  appStoreUrl: 'https://api.storekit.apple.com',
  appStoreSandboxUrl: 'https://api.storekit-sandbox.apple.com',
  playUrl: 'https://androidpublisher.googleapis.com'
}

/**
 * A store's current record of one subscription.
 *
 * @typedef {object} StoreSubscription
 * @property {'app_store'|'play_store'} store
 * @property {string} purchaseId Apple's original transaction id, or Play's purchase token.
 * @property {boolean} isSandbox
 * @property {?string} orderId Identifies the latest payment.
 * @property {?string} replacedPurchaseId The Play purchase that this one supersedes.
 * @property {string} productId
 * @property {?string} purchaserId The user id that the app attached to the purchase.
 * @property {boolean} isActive
 * @property {Date} expiresAt
 * @property {boolean} needsAcknowledgement
 */

export function createReceiptVerifier (config, endpoints = PRODUCTION_ENDPOINTS) {
  const credentials = readAppStoreCredentials(config)
  const serviceAccount = readGoogleServiceAccount(config)
  const stores = {
    app_store: credentials && createAppStore({
      credentials,
      productionUrl: endpoints.appStoreUrl,
      sandboxUrl: endpoints.appStoreSandboxUrl
    }),
    play_store: serviceAccount && createPlayStore({
      serviceAccount,
      packageName: config.androidPackageName,
      baseUrl: endpoints.playUrl
    })
  }

  function getStore (name) {
    if (!stores[name]) {
      throw new ApiError('store_unavailable', `store ${name} has no credentials configured`)
    }
    return stores[name]
  }

  /** Returns a StoreSubscription, or null when the store does not know `purchaseId`. */
  async function fetchSubscription ({ store, purchaseId, isSandbox }) {
    const storeClient = getStore(store)
    try {
      return await storeClient.fetchSubscription({ purchaseId, isSandbox })
    } catch (cause) {
      throw new ApiError('store_unavailable', `request to store ${store} failed`, { cause })
    }
  }

  /** Returns the subscription's current state, so an old receipt cannot undo a refund. */
  async function verifyReceipt ({ store, receipt }) {
    const purchase = await getStore(store).decodeReceipt(receipt)
    const subscription = await fetchSubscription({ store, ...purchase })
    if (!subscription) throw new ApiError('receipt_invalid', `receipt is unknown to store ${store}`)
    return subscription
  }

  /** Play refunds a purchase that is not acknowledged within three days. */
  async function acknowledgePlayPurchase ({ purchaseId, productId }) {
    await getStore('play_store').acknowledgePurchase({ purchaseId, productId })
  }

  /** Lists the orders that Play refunded or charged back in the last 30 days. */
  async function listVoidedPlayOrderIds () {
    return stores.play_store ? stores.play_store.listVoidedOrderIds() : []
  }

  return { verifyReceipt, fetchSubscription, acknowledgePlayPurchase, listVoidedPlayOrderIds }
}
