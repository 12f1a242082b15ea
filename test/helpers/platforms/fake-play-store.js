// A loopback stand-in for the Play Developer API's purchase endpoints.
import { randomUUID } from 'node:crypto'
import { PRO_PRODUCT_ID } from '@takesheet/common/plans.js'
import { DAY_MS } from '@takesheet/common/time.js'
import { startFakeGoogleApi } from './fake-google-api.js'

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.takesheet/purchases'

function buildResource (purchase) {
  const { productId, expiresAt, orderId } = purchase
  const acknowledgement = purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${purchase.state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}`,
    linkedPurchaseToken: purchase.linkedToken,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.userId },
    lineItems: [{ productId, expiryTime: expiresAt, latestSuccessfulOrderId: orderId }]
  }
}

export async function startFakePlayStore () {
  const purchases = []
  const voidedOrderIds = []

  /** Has one order on each page, so that two orders need pagination. */
  function buildVoidedPage (index) {
    if (index >= voidedOrderIds.length) return {}
    return {
      voidedPurchases: [{ orderId: voidedOrderIds[index] }],
      tokenPagination: { nextPageToken: String(index + 1) }
    }
  }

  function handleRequest ({ method, path, query }) {
    const route = `${method} ${decodeURIComponent(path).replace(PURCHASES_PATH, '')}`
    if (route === 'GET /voidedpurchases' && query.get('type') === '1') {
      return { body: buildVoidedPage(Number(query.get('token'))) }
    }
    for (const purchase of purchases) {
      const { productId, token } = purchase
      if (route === `GET /subscriptionsv2/tokens/${token}`) return { body: buildResource(purchase) }
      if (route === `POST /subscriptions/${productId}/tokens/${token}:acknowledge`) {
        purchase.isAcknowledged = true
        return {}
      }
    }
    return { status: 400, body: { error: { message: 'Invalid Value' } } }
  }

  /** Returns the store's own record; assign to its fields to renew, expire or hold it. */
  function createPurchase (fields) {
    const purchase = {
      token: randomUUID(),
      orderId: `GPA.${randomUUID()}`,
      productId: PRO_PRODUCT_ID,
      state: 'ACTIVE',
      expiresAt: new Date(Date.now() + 30 * DAY_MS),
      isAcknowledged: false,
      ...fields
    }
    purchases.push(purchase)
    return purchase
  }

  return { ...await startFakeGoogleApi(OAUTH_SCOPE, handleRequest), createPurchase, voidedOrderIds }
}
