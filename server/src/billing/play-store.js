import { createGoogleClient } from '../platforms/google-client.js'
import { assertResponseOk } from '../platforms/http.js'

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
// A cancelled subscription only stops renewing, so it counts until it expires.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED'
]
const UNPAID_STATES = ['SUBSCRIPTION_STATE_PENDING', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED']
/** Returned for a malformed, an unknown and a long-expired purchase token. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410]
/** Without this `type`, the list has only one-time products. */
const VOIDED_TYPE_WITH_SUBSCRIPTIONS = '1'

/** After a deferred plan change, both products are listed, and the current one expires last. */
function findCurrentLineItem (lineItems) {
  const getExpiryMs = ({ expiryTime }) => expiryTime ? Date.parse(expiryTime) : 0
  return lineItems.toSorted((first, second) => getExpiryMs(second) - getExpiryMs(first))[0]
}

function parseSubscription (purchaseToken, purchase) {
  const lineItem = findCurrentLineItem(purchase.lineItems)
  const now = new Date()
  const expiresAt = lineItem.expiryTime ? new Date(lineItem.expiryTime) : now
  const isPaid = !UNPAID_STATES.includes(purchase.subscriptionState)
  return {
    store: 'play_store',
    purchaseId: purchaseToken,
    isSandbox: Boolean(purchase.testPurchase),
    orderId: lineItem.latestSuccessfulOrderId ?? null,
    replacedPurchaseId: isPaid ? purchase.linkedPurchaseToken ?? null : null,
    productId: lineItem.productId,
    purchaserId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    isActive: ENTITLED_STATES.includes(purchase.subscriptionState) && expiresAt > now,
    expiresAt,
    needsAcknowledgement: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
  }
}

export function createPlayStore ({ serviceAccount, packageName, baseUrl }) {
  const client = createGoogleClient(serviceAccount, OAUTH_SCOPE)
  const purchasesUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases`

  /** `receipt` is the purchase token, which is opaque. */
  async function decodeReceipt (receipt) {
    return { purchaseId: receipt }
  }

  async function fetchSubscription ({ purchaseId }) {
    const url = `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseId)}`
    const response = await client.sendRequest('GET', url)
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null
    await assertResponseOk(response, 'Play subscriptionsv2.get')
    return parseSubscription(purchaseId, await response.json())
  }

  async function acknowledgePurchase ({ purchaseId, productId }) {
    const token = encodeURIComponent(purchaseId)
    const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${token}:acknowledge`
    const response = await client.sendRequest('POST', url, {})
    await assertResponseOk(response, 'Play subscriptions.acknowledge')
  }

  async function listVoidedOrderIds (pageToken) {
    const query = new URLSearchParams({ type: VOIDED_TYPE_WITH_SUBSCRIPTIONS })
    if (pageToken) query.set('token', pageToken)
    const response = await client.sendRequest('GET', `${purchasesUrl}/voidedpurchases?${query}`)
    await assertResponseOk(response, 'Play voidedpurchases.list')

    const { voidedPurchases = [], tokenPagination } = await response.json()
    const orderIds = voidedPurchases.map(purchase => purchase.orderId)
    if (!tokenPagination?.nextPageToken) return orderIds
    return [...orderIds, ...await listVoidedOrderIds(tokenPagination.nextPageToken)]
  }

  return { decodeReceipt, fetchSubscription, acknowledgePurchase, listVoidedOrderIds }
}
