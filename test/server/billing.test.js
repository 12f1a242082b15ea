// Runs the real receipt verifier against loopback stand-ins for the two stores.
import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'
import { Status } from '@apple/app-store-server-library'
import { DAY_MS } from '@takesheet/common/time.js'
import { createReceiptVerifier } from '#server/billing/receipt-verifier.js'
import { SUBSCRIPTION_REFRESH_QUEUE } from '#server/billing/service.js'
import { getPlan } from '#test/helpers/billing/fixtures.js'
import { runDelayedJobs, runScheduledJob, waitForDueJobs } from '#test/helpers/jobs/index.js'
import { startFakeAppStore } from '#test/helpers/platforms/fake-app-store.js'
import { startFakePlayStore } from '#test/helpers/platforms/fake-play-store.js'
import {
  assertApiError, assertFields, connectSocket, createTestUser, getResponseData, startTestServer
} from '#test/helpers/server/index.js'

const appStore = await startFakeAppStore()
const playStore = await startFakePlayStore()
const receiptVerifier = createReceiptVerifier(
  { ...appStore.config, ...playStore.config },
  { ...appStore.endpoints, playUrl: playStore.url }
)
const testServer = await startTestServer({ receiptVerifier })

after(async () => {
  await testServer.stopServer()
  appStore.close()
  playStore.close()
})

function postAppStorePurchase ({ client }, { receipt }) {
  return client.post('/billing/verify', { store: 'app_store', receipt })
}

function postPlayPurchase ({ client }, { token }) {
  return client.post('/billing/verify', { store: 'play_store', receipt: token })
}

async function createAppStoreSubscriber (fields) {
  const account = await createTestUser(testServer)
  const purchase = await appStore.createPurchase({ appAccountToken: account.user.id, ...fields })
  await getResponseData(postAppStorePurchase(account, purchase))
  return { ...account, purchase }
}

async function createPlaySubscriber (fields) {
  const account = await createTestUser(testServer)
  const purchase = playStore.createPurchase({ userId: account.user.id, ...fields })
  await getResponseData(postPlayPurchase(account, purchase))
  await waitForDueJobs(testServer)
  return { ...account, purchase }
}

function selectSubscriptions ({ user }) {
  return testServer.database('subscriptions').where({ userId: user.id })
}

/** Runs the subscriber's next scheduled check now. */
async function runNextCheck (subscriber) {
  await selectSubscriptions(subscriber)
    .whereNotNull('nextCheckAt')
    .update({ nextCheckAt: new Date(0) })
  await runScheduledJob(testServer, 'enqueue-subscription-refreshes')
}

describe('POST /billing/verify', () => {
  test('grants pro for an App Store purchase', async () => {
    const account = await createTestUser(testServer)
    const purchase = await appStore.createPurchase({ appAccountToken: account.user.id })

    const response = await postAppStorePurchase(account, purchase)

    assertFields(response.data, { plan: 'pro', limitSeconds: 54_000 })
  })

  test('grants pro for a Play purchase', async () => {
    assert.equal(await getPlan(await createPlaySubscriber()), 'pro')
  })

  test('acknowledges a Play purchase', async () => {
    assert.equal((await createPlaySubscriber()).purchase.isAcknowledged, true)
  })

  test('does not acknowledge a pending Play purchase', async () => {
    assert.equal((await createPlaySubscriber({ state: 'PENDING' })).purchase.isAcknowledged, false)
  })

  test('grants nothing for an expired purchase', async () => {
    assert.equal(await getPlan(await createPlaySubscriber({ state: 'EXPIRED' })), 'free')
  })

  test('accepts the same receipt again', async () => {
    const subscriber = await createAppStoreSubscriber()

    assert.equal((await postAppStorePurchase(subscriber, subscriber.purchase)).data.plan, 'pro')
  })

  test("takes the product from the store, not from the request's productId", async () => {
    const { client, purchase: { receipt } } = await createAppStoreSubscriber()
    const body = { store: 'app_store', receipt, productId: 'app.takesheet.seats30' }

    await getResponseData(client.post('/billing/verify', body))

    assert.equal((await client.get('/seats')).data.pool, null)
  })

  test('refuses a product that the server does not sell', async () => {
    const account = await createTestUser(testServer)
    const purchase = await appStore.createPurchase({ productId: 'app.takesheet.other' })

    assertApiError(await postAppStorePurchase(account, purchase), 400, 'receipt_invalid')
  })

  test("answers 503 during a store outage, without the store's response", async () => {
    const account = await createTestUser(testServer)
    appStore.queueResponse({ status: 500 })

    const response = await postAppStorePurchase(account, await appStore.createPurchase())

    assertApiError(response, 503, 'store_unavailable')
    assert.deepEqual(Object.keys(response.data), ['code', 'message'])
  })

  test('retires a replaced Play purchase, even if it is sent again', async () => {
    const teacher = await createPlaySubscriber({ productId: 'app.takesheet.seats10' })
    const downgrade = playStore.createPurchase({
      productId: 'app.takesheet.seats3', linkedToken: teacher.purchase.token
    })

    await postPlayPurchase(teacher, downgrade)
    await postPlayPurchase(teacher, teacher.purchase)

    assert.equal((await teacher.client.get('/seats')).data.pool.seats, 3)
  })
})

describe('purchase ownership', () => {
  test('refuses a receipt that names another user, also before that user sends it', async () => {
    const { user: buyer } = await createTestUser(testServer)
    const purchase = playStore.createPurchase({ userId: buyer.id })

    const response = await postPlayPurchase(await createTestUser(testServer), purchase)

    assertApiError(response, 409, 'receipt_of_other_user')
  })

  test('binds a purchase made outside the app to the first user who sends it', async () => {
    const { purchase } = await createAppStoreSubscriber({ appAccountToken: undefined })

    const response = await postAppStorePurchase(await createTestUser(testServer), purchase)

    assertApiError(response, 409, 'receipt_of_other_user')
  })

  test("restores a deleted account's subscription to a new account", async () => {
    const { client, purchase } = await createAppStoreSubscriber()
    await getResponseData(client.delete('/me'))

    const response = await postAppStorePurchase(await createTestUser(testServer), purchase)

    assert.equal(response.data.plan, 'pro')
  })

  test('moves a subscription that another user has bought again on one Apple account', async () => {
    const first = await createAppStoreSubscriber()
    const second = await createTestUser(testServer)
    first.purchase.transaction.appAccountToken = second.user.id

    await postAppStorePurchase(second, first.purchase)

    assert.deepEqual([await getPlan(first), await getPlan(second)], ['free', 'pro'])
  })
})

describe('scheduled refresh', () => {
  test('stores the new expiry after a renewal', async () => {
    const subscriber = await createAppStoreSubscriber()
    subscriber.purchase.transaction.expiresDate += 30 * DAY_MS

    await runNextCheck(subscriber)

    const { expiresAt } = await selectSubscriptions(subscriber).first()
    assert.equal(expiresAt.getTime(), subscriber.purchase.transaction.expiresDate)
  })

  for (const statusName of ['EXPIRED', 'REVOKED']) {
    test(`ends the plan when the App Store reports ${statusName}`, async () => {
      const subscriber = await createAppStoreSubscriber()
      subscriber.purchase.status = Status[statusName]

      await runNextCheck(subscriber)

      assert.equal(await getPlan(subscriber), 'free')
    })
  }

  test('emits user:changed when the plan ends', async () => {
    const subscriber = await createAppStoreSubscriber()
    const { waitForEvent } = await connectSocket(testServer.baseUrl, subscriber.token)
    subscriber.purchase.status = Status.EXPIRED

    await runNextCheck(subscriber)

    assert.deepEqual(await waitForEvent('user:changed'), {})
  })

  test('grants the plan once a pending payment arrives', async () => {
    const subscriber = await createPlaySubscriber({ state: 'PENDING' })
    subscriber.purchase.state = 'ACTIVE'

    await runNextCheck(subscriber)

    assert.equal(await getPlan(subscriber), 'pro')
  })

  test('keeps a plan past its expiry during a store outage', async () => {
    const subscriber = await createAppStoreSubscriber({ expiresDate: Date.now() - DAY_MS })
    subscriber.purchase.status = Status.EXPIRED
    appStore.queueResponse({ status: 503 })

    await runNextCheck(subscriber)

    assert.equal(await getPlan(subscriber), 'pro')
  })

  test('asks again after a store outage', async () => {
    const subscriber = await createAppStoreSubscriber()
    subscriber.purchase.status = Status.EXPIRED
    appStore.queueResponse({ status: 503 })
    await runNextCheck(subscriber)

    await runDelayedJobs(testServer, SUBSCRIPTION_REFRESH_QUEUE)

    assert.equal(await getPlan(subscriber), 'free')
  })

  test('keeps the paid period of a purchase that the store no longer finds', async () => {
    const subscriber = await createPlaySubscriber()
    playStore.queueResponse({ status: 404 })

    await runNextCheck(subscriber)

    assert.equal(await getPlan(subscriber), 'pro')
  })

  test('ends an expired purchase that the store no longer finds', async () => {
    const subscriber = await createPlaySubscriber()
    await selectSubscriptions(subscriber).update({ expiresAt: new Date(0) })
    playStore.queueResponse({ status: 410 })

    await runNextCheck(subscriber)

    assert.equal(await getPlan(subscriber), 'free')
  })
})

describe('voided Play order', () => {
  async function createRefundedSubscriber () {
    const subscriber = await createPlaySubscriber()
    playStore.voidedOrderIds.push(subscriber.purchase.orderId)
    await runScheduledJob(testServer, 'import-voided-orders')
    await runScheduledJob(testServer, 'enqueue-subscription-refreshes')
    return subscriber
  }

  test('ends the plan', async () => {
    assert.equal(await getPlan(await createRefundedSubscriber()), 'free')
  })

  test('is not undone by sending the receipt again', async () => {
    const subscriber = await createRefundedSubscriber()

    assert.equal((await postPlayPurchase(subscriber, subscriber.purchase)).data.plan, 'free')
  })

  test('does not affect a later renewal', async () => {
    const subscriber = await createRefundedSubscriber()
    subscriber.purchase.orderId += '..0'

    await runNextCheck(subscriber)

    assert.equal(await getPlan(subscriber), 'pro')
  })
})
