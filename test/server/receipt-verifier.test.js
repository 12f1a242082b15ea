import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, describe, test } from 'node:test'
import { Status } from '@apple/app-store-server-library'
import { PRO_PRODUCT_ID } from '@takesheet/common/plans.js'
import { DAY_MS } from '@takesheet/common/time.js'
import { createReceiptVerifier } from '#server/billing/receipt-verifier.js'
import {
  createTransactionSigner,
  startFakeAppStore
} from '#test/helpers/platforms/fake-app-store.js'
import { startFakePlayStore } from '#test/helpers/platforms/fake-play-store.js'

const appStore = await startFakeAppStore()
const playStore = await startFakePlayStore()
const endpoints = { ...appStore.endpoints, playUrl: playStore.url }
const verifier = createReceiptVerifier({ ...appStore.config, ...playStore.config }, endpoints)

after(() => {
  appStore.stopServer()
  playStore.stopServer()
})

describe('App Store', () => {
  const verifyReceipt = receipt => verifier.verifyReceipt({ store: 'app_store', receipt })

  test('returns the subscription of a valid receipt', async () => {
    const userId = randomUUID()
    const { receipt, transaction } = await appStore.createPurchase({ appAccountToken: userId })

    assert.deepEqual(await verifyReceipt(receipt), {
      store: 'app_store',
      purchaseId: transaction.originalTransactionId,
      isSandbox: false,
      orderId: transaction.transactionId,
      replacedPurchaseId: null,
      productId: PRO_PRODUCT_ID,
      purchaserId: userId,
      isActive: true,
      expiresAt: new Date(transaction.expiresDate),
      needsAcknowledgement: false
    })
  })

  test('looks up a sandbox receipt in the sandbox', async () => {
    const { receipt } = await appStore.createPurchase({ environment: 'Sandbox' })

    const { isActive, isSandbox } = await verifyReceipt(receipt)

    assert.deepEqual({ isActive, isSandbox }, { isActive: true, isSandbox: true })
  })

  for (const [statusName, expectedIsActive] of [
    ['BILLING_GRACE_PERIOD', true],
    ['BILLING_RETRY', false],
    ['EXPIRED', false],
    ['REVOKED', false]
  ]) {
    test(`sets isActive to ${expectedIsActive} for status ${statusName}`, async () => {
      const purchase = await appStore.createPurchase()
      purchase.status = Status[statusName]

      assert.equal((await verifyReceipt(purchase.receipt)).isActive, expectedIsActive)
    })
  }

  test('does not let a receipt from before a refund undo it', async () => {
    const purchase = await appStore.createPurchase()
    purchase.transaction.revocationDate = Date.now()

    assert.equal((await verifyReceipt(purchase.receipt)).isActive, false)
  })

  for (const [origin, transactionFields] of [
    ['another app', { bundleId: 'another.app' }],
    ['the Xcode environment', { environment: 'Xcode' }],
    ['the LocalTesting environment', { environment: 'LocalTesting' }]
  ]) {
    test(`refuses a receipt from ${origin}`, async () => {
      const { receipt } = await appStore.createPurchase(transactionFields)

      await assert.rejects(verifyReceipt(receipt), { code: 'receipt_invalid' })
    })
  }

  test('refuses a receipt signed under another root certificate', async () => {
    const { transaction } = await appStore.createPurchase()
    const receipt = await createTransactionSigner().signTransaction(transaction)

    await assert.rejects(verifyReceipt(receipt), { code: 'receipt_invalid' })
  })

  test('refuses a signed transaction that the store does not know', async () => {
    const { transaction } = await appStore.createPurchase()
    const receipt = await appStore.signTransaction({ ...transaction, originalTransactionId: '1' })

    await assert.rejects(verifyReceipt(receipt), { code: 'receipt_invalid' })
  })

  test('refuses text that is not a signed transaction', async () => {
    await assert.rejects(verifyReceipt('{}'), { code: 'receipt_invalid' })
  })

  for (const status of [401, 429, 500]) {
    test(`reports status ${status} as store_unavailable`, async () => {
      const { receipt } = await appStore.createPurchase()
      appStore.queueResponse({ status })

      await assert.rejects(verifyReceipt(receipt), { code: 'store_unavailable' })
    })
  }
})

describe('Play Store', () => {
  const verifyReceipt = receipt => verifier.verifyReceipt({ store: 'play_store', receipt })

  test('returns the subscription of a valid purchase token', async () => {
    const purchase = playStore.createPurchase({ userId: randomUUID(), linkedToken: 'previous' })

    assert.deepEqual(await verifyReceipt(purchase.token), {
      store: 'play_store',
      purchaseId: purchase.token,
      isSandbox: false,
      orderId: purchase.orderId,
      replacedPurchaseId: 'previous',
      productId: PRO_PRODUCT_ID,
      purchaserId: purchase.userId,
      isActive: true,
      expiresAt: purchase.expiresAt,
      needsAcknowledgement: true
    })
  })

  for (const [state, expectedIsActive] of [
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['PENDING', false],
    ['PAUSED', false],
    ['ON_HOLD', false],
    ['EXPIRED', false]
  ]) {
    test(`sets isActive to ${expectedIsActive} for state ${state}`, async () => {
      const { token } = playStore.createPurchase({ state })

      assert.equal((await verifyReceipt(token)).isActive, expectedIsActive)
    })
  }

  test('ends a cancelled subscription at its expiry', async () => {
    const expiresAt = new Date(Date.now() - DAY_MS)
    const { token } = playStore.createPurchase({ state: 'CANCELED', expiresAt })

    assert.equal((await verifyReceipt(token)).isActive, false)
  })

  test('replaces no purchase while an upgrade is unpaid', async () => {
    const { token } = playStore.createPurchase({ state: 'PENDING', linkedToken: 'previous' })

    assert.equal((await verifyReceipt(token)).replacedPurchaseId, null)
  })

  test('refuses an unknown purchase token', async () => {
    await assert.rejects(verifyReceipt('unknown'), { code: 'receipt_invalid' })
  })

  test('does not let a suffix turn one purchase token into a second purchase', async () => {
    const { token } = playStore.createPurchase()

    await assert.rejects(verifyReceipt(`${token}?copy=1`), { code: 'receipt_invalid' })
  })

  for (const status of [403, 429, 500]) {
    test(`reports status ${status} as store_unavailable`, async () => {
      const { token } = playStore.createPurchase()
      playStore.queueResponse({ status })

      await assert.rejects(verifyReceipt(token), { code: 'store_unavailable' })
    })
  }

  test('lists voided orders from every page', async () => {
    playStore.voidedOrderIds.push('GPA.1', 'GPA.2')

    assert.deepEqual(await verifier.listVoidedPlayOrderIds(), ['GPA.1', 'GPA.2'])
  })
})
