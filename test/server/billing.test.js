import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { getPlan } from '#test/helpers/billing/fixtures.js'
import {
  postAppStorePurchase, postPlayPurchase, startStoreSuite
} from '#test/helpers/billing/store-suite.js'
import {
  assertApiError, assertFields, createTestUser, getResponseData
} from '#test/helpers/server/index.js'

const {
  testServer, appStore, playStore, createAppStoreSubscriber, createPlaySubscriber
} = await startStoreSuite()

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
