import assert from 'node:assert/strict'
import { test } from 'node:test'

import { PRO_PRODUCT_ID } from '@takesheet/common/plans.js'

import {
  loadProducts, purchaseProduct, restorePurchases, selectPurchaseStatus
} from '#core/billing/index.js'
import { selectConfirmedUser } from '#core/session/index.js'
import { selectToast } from '#core/toasts/index.js'
import { failRequests, runOperation, startAppSuite } from '#test/helpers/app/index.js'
import { getPlan } from '#test/helpers/billing/fixtures.js'
import { createTestUser, waitUntil } from '#test/helpers/server/index.js'

const VERIFY_PATTERN = /^POST \/billing\/verify/
const STORE_OUTAGE = { status: 503, body: JSON.stringify({ code: 'store_unavailable' }) }

const { testServer, startApp } = await startAppSuite()

async function startBuyer () {
  const account = await createTestUser(testServer)
  return { account, app: await startApp(account) }
}

function buyPro (app) {
  return runOperation(app, purchaseProduct(PRO_PRODUCT_ID))
}

/** Adds a purchase to the store without the app's knowledge. */
async function addStorePurchase ({ services: { billing } }, { user }, { isFinished } = {}) {
  const { purchase } = await billing.purchase(PRO_PRODUCT_ID, { userId: user.id })
  if (isFinished) await billing.finishPurchase(purchase)
  return purchase
}

async function countUnfinishedPurchases (app) {
  return (await app.services.billing.listUnfinishedPurchases()).length
}

function countVerifications (app) {
  return app.proxy.requestLines.filter(line => VERIFY_PATTERN.test(line)).length
}

function waitForFinishedPurchases (app) {
  return waitUntil('finished purchases', async () => await countUnfinishedPurchases(app) === 0)
}

test('a purchase sets the plan and is then finished', async () => {
  const { app } = await startBuyer()

  const outcome = await buyPro(app)

  assert.deepEqual(outcome, { result: 'purchased' })
  assert.equal(app.selectState(selectConfirmedUser).plan, 'pro')
  assert.equal(await countUnfinishedPurchases(app), 0)
})

test('a cancelled purchase sends nothing to the server', async () => {
  const { app } = await startBuyer()
  app.services.controls.setNextPurchaseOutcome('cancelled')

  const outcome = await buyPro(app)

  assert.deepEqual(outcome, { result: 'cancelled' })
  assert.equal(countVerifications(app), 0)
})

test('a purchase that the store declines is reported as failed', async () => {
  const { app } = await startBuyer()
  app.services.controls.setNextPurchaseOutcome('failed')

  assert.deepEqual(await buyPro(app), { errorCode: 'purchase_failed' })
})

test('an unavailable store is reported in place of the products', async () => {
  const { app } = await startBuyer()
  app.services.controls.setNextPurchaseOutcome('unavailable')

  assert.deepEqual(await runOperation(app, loadProducts()), { errorCode: 'store_unavailable' })
})

test('nothing is bought while the server is unreachable', async () => {
  const { app } = await startBuyer()
  app.setConnected(false)

  const outcome = await buyPro(app)

  assert.deepEqual(outcome, { errorCode: 'offline' })
  assert.deepEqual(await app.services.billing.restore(), [])
})

test('a pending purchase grants nothing', async () => {
  const { app, account } = await startBuyer()
  app.services.controls.setNextPurchaseOutcome('pending')

  await buyPro(app)

  assert.equal(app.selectState(selectPurchaseStatus, PRO_PRODUCT_ID), 'pending')
  assert.equal(await getPlan(account), 'free')
})

test('a pending purchase sets the plan once it is approved', async () => {
  const { app, account } = await startBuyer()
  app.services.controls.setNextPurchaseOutcome('pending')
  await buyPro(app)

  app.services.controls.approvePendingPurchases()

  await waitForFinishedPurchases(app)
  assert.equal(await getPlan(account), 'pro')
  assert.equal(app.selectState(selectPurchaseStatus, PRO_PRODUCT_ID), undefined)
  assert.equal(app.selectState(selectToast).messageKey, 'plan.purchased')
})

test('a purchase stays unfinished while the server cannot verify it', async () => {
  const { app } = await startBuyer()
  app.proxy.chooseFault = failRequests(VERIFY_PATTERN, STORE_OUTAGE)

  const outcome = await buyPro(app)

  assert.deepEqual(outcome, { result: 'unverified' })
  assert.equal(await countUnfinishedPurchases(app), 1)
})

test('a verification that lost its connection is repeated on reconnect', async () => {
  const { app, account } = await startBuyer()
  app.proxy.chooseFault = failRequests(VERIFY_PATTERN, 'lostRequest', { faultCount: 1 })
  await buyPro(app)
  app.setConnected(false)

  app.setConnected(true)

  await waitForFinishedPurchases(app)
  assert.equal(await getPlan(account), 'pro')
})

test('a verification that a kill interrupted is repeated at the next launch', async () => {
  const { app, account } = await startBuyer()
  app.proxy.chooseFault = failRequests(VERIFY_PATTERN, 'noResponse')
  app.dispatch(purchaseProduct(PRO_PRODUCT_ID))
  await waitUntil('the verification request', () => countVerifications(app) > 0)

  await app.restartApp(() => { app.proxy.chooseFault = () => undefined })

  await waitForFinishedPurchases(app)
  assert.equal(await getPlan(account), 'pro')
})

test('a purchase that completed in the background is verified on foreground', async () => {
  const { app, account } = await startBuyer()
  app.services.controls.setAppActive(false)
  await addStorePurchase(app, account)

  app.services.controls.setAppActive(true)

  await waitForFinishedPurchases(app)
  assert.equal(await getPlan(account), 'pro')
})

test("another user's purchase is sent once, and stays unfinished for them", async context => {
  const warn = context.mock.method(console, 'warn', () => {})
  const { app } = await startBuyer()
  await addStorePurchase(app, await createTestUser(testServer))
  app.services.controls.setAppActive(true)
  await waitUntil('the refusal', () => warn.mock.callCount() > 0)

  app.services.controls.setAppActive(true)
  await app.waitForSync()

  assert.equal(countVerifications(app), 1)
  assert.equal(await countUnfinishedPurchases(app), 1)
})

test("Restore finds the user's subscription after another user's", async () => {
  const { app, account } = await startBuyer()
  await addStorePurchase(app, await createTestUser(testServer), { isFinished: true })
  await addStorePurchase(app, account, { isFinished: true })

  const outcome = await runOperation(app, restorePurchases())

  assert.deepEqual(outcome, { result: 'restored' })
  assert.equal(await getPlan(account), 'pro')
})

test('Restore says when the subscription belongs to another user', async () => {
  const { app } = await startBuyer()
  await addStorePurchase(app, await createTestUser(testServer), { isFinished: true })

  const outcome = await runOperation(app, restorePurchases())

  assert.deepEqual(outcome, { errorCode: 'receipt_of_other_user' })
})

test('Restore does not count an expired subscription', async () => {
  const { app, account } = await startBuyer()
  const { receipt } = await addStorePurchase(app, account, { isFinished: true })
  testServer.context.receiptVerifier.expireReceipt(receipt)

  assert.deepEqual(await runOperation(app, restorePurchases()), { result: 'nothingToRestore' })
})
