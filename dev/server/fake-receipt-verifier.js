import { DAY_MS } from '@takesheet/common/time.js'
import { parseFakeToken } from './fake-token.js'

const BILLING_PERIOD_MS = 30 * DAY_MS

/**
 * Approves any `receipt` of the form `JSON.stringify({ productId, userId, transactionId })`.
 * The receipt is also the purchase id, so a subscription keeps renewing after a server restart.
 */
export function createFakeReceiptVerifier () {
  const expiredReceipts = new Set()

  async function verifyReceipt ({ store, receipt }) {
    const fields = parseFakeToken(receipt, ['productId', 'transactionId'], 'receipt_invalid')
    const isActive = !expiredReceipts.has(receipt)
    return {
      store,
      purchaseId: receipt,
      isSandbox: true,
      orderId: String(fields.transactionId),
      replacedPurchaseId: null,
      productId: fields.productId,
      purchaserId: fields.userId ?? null,
      isActive,
      expiresAt: new Date(Date.now() + (isActive ? BILLING_PERIOD_MS : 0)),
      needsAcknowledgement: false
    }
  }

  return {
    verifyReceipt,
    fetchSubscription: ({ store, purchaseId }) => verifyReceipt({ store, receipt: purchaseId }),
    acknowledgePlayPurchase: async () => {},
    listVoidedPlayOrderIds: async () => [],

    /** Ends the subscription. The server notices when `receipt` is next verified or refreshed. */
    expireReceipt (receipt) {
      expiredReceipts.add(receipt)
    }
  }
}
