import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { Status } from '@apple/app-store-server-library'
import { DAY_MS } from '@takesheet/common/time.js'
import { SUBSCRIPTION_REFRESH_QUEUE } from '#server/billing/service.js'
import { getPlan } from '#test/helpers/billing/fixtures.js'
import { postPlayPurchase, startStoreSuite } from '#test/helpers/billing/store-suite.js'
import { runDelayedJobs, runScheduledJob } from '#test/helpers/jobs/index.js'
import { connectSocket } from '#test/helpers/server/index.js'

const {
  testServer, appStore, playStore, createAppStoreSubscriber, createPlaySubscriber
} = await startStoreSuite()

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
