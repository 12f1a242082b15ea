// A loopback stand-in for the App Store Server API, with a generated certificate chain.
import { randomUUID, X509Certificate } from 'node:crypto'
import { APIError, Status } from '@apple/app-store-server-library'
import { PRO_PRODUCT_ID } from '@takesheet/common/plans.js'
import { DAY_MS } from '@takesheet/common/time.js'
import { SignJWT } from 'jose'
import {
  generateCertificate,
  generateEcKeys,
  getBearerToken,
  isValidJwt,
  writeCredentialFile
} from './keys.js'
import { startLoopbackServer } from './loopback-server.js'

const DER_NULL = '0500'
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true }
// Apple's library requires these two marker extensions.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: DER_NULL }
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: DER_NULL }

export function createTransactionSigner () {
  const root = generateCertificate({ commonName: 'Root', extensions: [AUTHORITY_EXTENSION] })
  const intermediate = generateCertificate({
    commonName: 'Intermediate',
    extensions: [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION],
    issuer: root
  })
  const leaf = generateCertificate({
    commonName: 'Leaf',
    extensions: [LEAF_EXTENSION],
    issuer: intermediate
  })
  const x5c = [leaf, intermediate, root]
    .map(({ certificatePem }) => new X509Certificate(certificatePem).raw.toString('base64'))

  function signTransaction (transaction) {
    return new SignJWT(transaction).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey)
  }

  return { rootCertificatePem: root.certificatePem, signTransaction }
}

export async function startFakeAppStore () {
  const { rootCertificatePem, signTransaction } = createTransactionSigner()
  const apiKeys = generateEcKeys()
  const config = {
    iosBundleId: 'app.takesheet',
    appStoreAppId: 1234,
    appStoreIssuerId: randomUUID(),
    appStoreKeyId: 'KEY7654321',
    appStoreKeyPath: writeCredentialFile(apiKeys.privateKeyPem),
    appleRootCertificatePath: writeCredentialFile(rootCertificatePem)
  }
  const purchasesByPath = new Map()

  async function handleRequest (request) {
    const expectedClaims = { issuer: config.appStoreIssuerId, audience: 'appstoreconnect-v1' }
    if (!await isValidJwt(getBearerToken(request), apiKeys.publicKey, expectedClaims)) {
      return { status: 401 }
    }
    const purchase = purchasesByPath.get(request.path)
    if (!purchase) return { status: 404, body: { errorCode: APIError.TRANSACTION_ID_NOT_FOUND } }

    const lastTransaction = {
      originalTransactionId: purchase.transaction.originalTransactionId,
      status: purchase.status,
      signedTransactionInfo: await signTransaction(purchase.transaction)
    }
    return { body: { data: [{ lastTransactions: [lastTransaction] }] } }
  }

  /** Returns the store's own record; assign to `status` or `transaction` to change it. */
  async function createPurchase (transactionFields) {
    const transaction = {
      bundleId: config.iosBundleId,
      environment: 'Production',
      originalTransactionId: randomUUID(),
      transactionId: randomUUID(),
      productId: PRO_PRODUCT_ID,
      expiresDate: Date.now() + 30 * DAY_MS,
      ...transactionFields
    }
    const receipt = await signTransaction(transaction)
    const purchase = { status: Status.ACTIVE, transaction, receipt }
    const { environment, originalTransactionId } = transaction
    const path = `/${environment}/inApps/v1/subscriptions/${originalTransactionId}`
    purchasesByPath.set(path, purchase)
    return purchase
  }

  const server = await startLoopbackServer(handleRequest)
  const endpoints = {
    appStoreUrl: `${server.url}/Production`,
    appStoreSandboxUrl: `${server.url}/Sandbox`
  }
  return { ...server, config, endpoints, createPurchase, signTransaction }
}
