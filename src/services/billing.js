import { NativeModules } from 'react-native'

import { PRODUCT_IDS, SEAT_COUNT_BY_PRODUCT_ID } from '@takesheet/common/plans.js'

import { subscribeToNativeEvent } from './native-events.js'

const SEAT_PRODUCT_IDS = Object.keys(SEAT_COUNT_BY_PRODUCT_ID)

/**
 * Returns the subscriptions that a purchase of `productId` replaces. The App Store knows them from
 * the subscription group; Google Play would bill both unless the purchase names the old one.
 */
function listReplacedProductIds (productId) {
  if (!SEAT_PRODUCT_IDS.includes(productId)) return []
  return SEAT_PRODUCT_IDS.filter(seatProductId => seatProductId !== productId)
}

/** Creates the BillingService. A purchase is `{ id, store, productId, receipt }`. */
export function createBillingService () {
  const { Billing } = NativeModules

  return {
    getProducts: () => Billing.getProducts(PRODUCT_IDS),
    /** Resolves with `{ status, purchase? }`; `status` is 'purchased', 'pending' or 'cancelled'. */
    purchase: (productId, { userId }) => Billing.purchaseProduct({
      productId,
      userId,
      replacedProductIds: listReplacedProductIds(productId)
    }),
    restore: () => Billing.restorePurchases(),
    listUnfinishedPurchases: () => Billing.listUnfinishedPurchases(),
    /** Call it only after the server has verified `purchase`. */
    finishPurchase: purchase => Billing.finishPurchase(purchase.id),
    /** Receives purchases that complete outside `purchase`, such as an approved pending one. */
    subscribeToPurchases: listener => subscribeToNativeEvent(Billing, 'purchaseUpdated', listener),
    openSubscriptionManagement: () => Billing.openSubscriptionManagement()
  }
}
