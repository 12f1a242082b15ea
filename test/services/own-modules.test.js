import { setImmediate as flushPromises } from 'node:timers/promises'

import { PRO_PRODUCT_ID } from '@takesheet/common/plans.js'
import { DeviceEventEmitter, NativeModules } from 'react-native'

import { createBillingService } from '#services/billing.js'
import { createLinksService } from '#services/links.js'
import { createPushService } from '#services/push.js'
import { createSystemIntegrationService } from '#services/system-integration.js'
import { collectEvents } from '#test/helpers/jest/native-events.js'

const { Billing, LaunchQueue, SystemIntegration } = NativeModules

describe('links', () => {
  test('delivers the URLs that were queued before the subscription, in order', async () => {
    LaunchQueue.drainUrls.mockResolvedValueOnce(['takesheet://library', 'takesheet://record'])

    const urls = collectEvents(createLinksService().subscribeToLinks)
    await flushPromises()

    expect(urls).toEqual(['takesheet://library', 'takesheet://record'])
  })

  test('delivers a URL that is queued later', async () => {
    const urls = collectEvents(createLinksService().subscribeToLinks)
    LaunchQueue.drainUrls.mockResolvedValueOnce(['takesheet://record'])

    DeviceEventEmitter.emit('launchUrlQueued')
    await flushPromises()

    expect(urls).toEqual(['takesheet://record'])
  })

  test('leaves URLs in the queue after unsubscribing', () => {
    const unsubscribe = createLinksService().subscribeToLinks(jest.fn())
    LaunchQueue.drainUrls.mockClear()

    unsubscribe()
    DeviceEventEmitter.emit('launchUrlQueued')

    expect(LaunchQueue.drainUrls).not.toHaveBeenCalled()
  })
})

describe('push', () => {
  test('passes on a foreground message', () => {
    const message = { title: 'Javi', body: 'late snare', url: 'takesheet://takes/1' }
    const messages = collectEvents(createPushService().onMessage)

    DeviceEventEmitter.emit('pushMessageReceived', message)

    expect(messages).toEqual([message])
  })
})

describe('billing', () => {
  test('a seat plan replaces the other seat plans', async () => {
    await createBillingService().purchase('app.takesheet.seats10', { userId: 'user-id' })

    expect(Billing.purchaseProduct).toHaveBeenCalledWith({
      productId: 'app.takesheet.seats10',
      userId: 'user-id',
      replacedProductIds: ['app.takesheet.seats3', 'app.takesheet.seats30']
    })
  })

  test('Pro replaces no other subscription', async () => {
    await createBillingService().purchase(PRO_PRODUCT_ID, { userId: 'user-id' })

    expect(Billing.purchaseProduct.mock.lastCall[0].replacedProductIds).toEqual([])
  })

  test('finishes a purchase by its id', async () => {
    await createBillingService().finishPurchase({ id: '42', receipt: 'signed' })

    expect(Billing.finishPurchase).toHaveBeenCalledWith('42')
  })

  test('passes on a purchase that completes later', () => {
    const purchases = collectEvents(createBillingService().subscribeToPurchases)

    DeviceEventEmitter.emit('purchaseUpdated', { id: '42' })

    expect(purchases).toEqual([{ id: '42' }])
  })
})

describe('system integration', () => {
  test('publishes the snapshot as JSON', async () => {
    await createSystemIntegrationService().publishSnapshot({ shortcuts: [] })

    expect(SystemIntegration.publishSnapshot).toHaveBeenCalledWith('{"shortcuts":[]}')
  })

  test('the notification of waiting takes opens the pending page', async () => {
    const labels = { title: 'a', text: 'b', expiredTitle: 'c', expiredText: 'd' }

    await createSystemIntegrationService().beginBackgroundUpload(labels)

    expect(SystemIntegration.beginBackgroundUpload)
      .toHaveBeenCalledWith({ ...labels, url: 'takesheet://pending' })
  })
})
