import {
  APIError,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationStatus
} from '@apple/app-store-server-library'
import { ApiError } from '../http/api-error.js'
import { fetchWithTimeout } from '../platforms/http.js'

const ENTITLED_STATUSES = [Status.ACTIVE, Status.BILLING_GRACE_PERIOD]
const NOT_FOUND_API_ERRORS = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND
]
// A receipt only names a subscription, whose state is then read from Apple over TLS. A revoked
// signing certificate can therefore grant nothing, and OCSP would only add a point of failure.
const HAS_ONLINE_CHECKS = false

/** Adds a request timeout and a base URL parameter, which the library's client lacks. */
class AppStoreClient extends AppStoreServerAPIClient {
  constructor ({ privateKeyPem, keyId, issuerId, bundleId }, environment, baseUrl) {
    super(privateKeyPem, keyId, issuerId, bundleId, environment)
    this.baseUrl = baseUrl
  }

  makeFetchRequest (path, query, method, body, headers) {
    return fetchWithTimeout(`${this.baseUrl}${path}?${query}`, { method, body, headers })
  }
}

function createEnvironment (credentials, name, baseUrl) {
  const { rootCertificate, bundleId, appId } = credentials
  return {
    client: new AppStoreClient(credentials, name, baseUrl),
    verifier: new SignedDataVerifier([rootCertificate], HAS_ONLINE_CHECKS, name, bundleId, appId)
  }
}

export function createAppStore ({ credentials, productionUrl, sandboxUrl }) {
  // The library checks no signature in its Xcode and LocalTesting environments, so only these
  // two exist. App Review buys in the sandbox.
  const production = createEnvironment(credentials, Environment.PRODUCTION, productionUrl)
  const sandbox = createEnvironment(credentials, Environment.SANDBOX, sandboxUrl)

  async function verifyTransaction (signedTransaction) {
    try {
      return await production.verifier.verifyAndDecodeTransaction(signedTransaction)
    } catch (error) {
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) throw error
      return sandbox.verifier.verifyAndDecodeTransaction(signedTransaction)
    }
  }

  /** `receipt` is a StoreKit 2 transaction's `jwsRepresentation`. */
  async function decodeReceipt (receipt) {
    try {
      const { originalTransactionId, environment } = await verifyTransaction(receipt)
      return { purchaseId: originalTransactionId, isSandbox: environment === Environment.SANDBOX }
    } catch (error) {
      const reason = VerificationStatus[error.status]
      throw new ApiError('receipt_invalid', `receipt failed verification with status ${reason}`)
    }
  }

  async function fetchLastTransaction (client, originalTransactionId) {
    try {
      const { data: groups } = await client.getAllSubscriptionStatuses(originalTransactionId)
      return groups
        .flatMap(group => group.lastTransactions)
        .find(item => item.originalTransactionId === originalTransactionId)
    } catch (error) {
      if (NOT_FOUND_API_ERRORS.includes(error.apiError)) return undefined
      throw error
    }
  }

  async function fetchSubscription ({ purchaseId, isSandbox }) {
    const { client, verifier } = isSandbox ? sandbox : production
    const lastTransaction = await fetchLastTransaction(client, purchaseId)
    if (!lastTransaction) return null

    const { status, signedTransactionInfo } = lastTransaction
    const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo)
    const isWithdrawn = Boolean(transaction.revocationDate || transaction.isUpgraded)
    return {
      store: 'app_store',
      purchaseId,
      isSandbox,
      orderId: transaction.transactionId,
      replacedPurchaseId: null,
      productId: transaction.productId,
      purchaserId: transaction.appAccountToken?.toLowerCase() ?? null,
      isActive: ENTITLED_STATUSES.includes(status) && !isWithdrawn,
      expiresAt: new Date(transaction.expiresDate),
      needsAcknowledgement: false
    }
  }

  return { decodeReceipt, fetchSubscription }
}
