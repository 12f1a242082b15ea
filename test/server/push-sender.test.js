import assert from 'node:assert/strict'
import { after, describe, test } from 'node:test'
import { MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'
import { createPushSender } from '#server/notifications/push-sender.js'
import { startFakeApns, startFakeFcm } from '#test/helpers/platforms/fake-push-servers.js'

const MESSAGE = {
  title: 'Intro',
  body: 'late snare',
  url: 'takesheet://takes/1?atMs=83000',
  channel: 'comments',
  collapseId: 'comment-1'
}

const apns = await startFakeApns()
const fcm = await startFakeFcm()
const endpoints = {
  apns: apns.production.endpoint,
  apnsSandbox: apns.sandbox.endpoint,
  fcmUrl: fcm.url
}
const sender = createPushSender({ ...apns.config, ...fcm.config }, endpoints)

after(() => {
  sender.closeConnections()
  apns.production.stopServer()
  apns.sandbox.stopServer()
  fcm.stopServer()
})

describe('APNs', () => {
  const device = { token: 'a1b2', platform: 'ios', environment: 'production' }

  test('sends an alert with the url at the top level', async () => {
    const result = await sender.sendMessage(device, MESSAGE)

    assert.equal(result.status, 'sent')
    assert.deepEqual(JSON.parse(apns.production.requests.at(-1).body), {
      url: MESSAGE.url,
      aps: {
        alert: { title: 'Intro', body: 'late snare' },
        sound: 'default',
        'thread-id': 'comments'
      }
    })
  })

  test('addresses the device token and the bundle id', async () => {
    await sender.sendMessage(device, MESSAGE)

    const { path, headers } = apns.production.requests.at(-1)
    assert.equal(path, '/3/device/a1b2')
    assert.equal(headers['apns-topic'], 'app.takesheet')
  })

  test('sends to the sandbox for a sandbox token', async () => {
    await sender.sendMessage({ ...device, token: 'c3d4', environment: 'sandbox' }, MESSAGE)

    assert.equal(apns.sandbox.requests.at(-1).path, '/3/device/c3d4')
  })

  for (const [status, reason, expectedStatus, expectedDelayMs] of [
    [410, 'Unregistered', 'unregistered'],
    [410, 'ExpiredToken', 'unregistered'],
    [400, 'BadDeviceToken', 'rejected'],
    [413, 'PayloadTooLarge', 'rejected'],
    [403, 'ExpiredProviderToken', 'retry', MINUTE_MS],
    [429, 'TooManyRequests', 'retry', MINUTE_MS],
    [500, 'InternalServerError', 'retry', 15 * MINUTE_MS],
    [503, 'ServiceUnavailable', 'retry', 15 * MINUTE_MS]
  ]) {
    test(`returns ${expectedStatus} for ${status} ${reason}`, async () => {
      apns.production.queueResponse({ status, body: { reason } })

      const result = await sender.sendMessage(device, MESSAGE)

      assert.equal(result.status, expectedStatus)
      assert.equal(result.retryDelayMs, expectedDelayMs)
    })
  }

  test('returns retry when the TLS connection fails', async context => {
    const untrustedEndpoint = { ...endpoints.apns, ca: null }
    const failingSender = createPushSender(apns.config, { ...endpoints, apns: untrustedEndpoint })
    context.after(() => failingSender.closeConnections())

    assert.equal((await failingSender.sendMessage(device, MESSAGE)).status, 'retry')
  })
})

describe('FCM', () => {
  const device = { token: 'installation-id', platform: 'android', environment: 'production' }

  test('sends a high-priority data message to the installation id', async () => {
    const result = await sender.sendMessage(device, MESSAGE)

    const { path, body } = fcm.requests.at(-1)
    assert.equal(result.status, 'sent')
    assert.equal(path, '/v1/projects/test-project/messages:send')
    assert.deepEqual(JSON.parse(body), {
      message: { fid: 'installation-id', data: MESSAGE, android: { priority: 'HIGH' } }
    })
  })

  for (const [status, errorCode, expectedStatus, expectedDelayMs] of [
    [404, 'UNREGISTERED', 'unregistered'],
    [400, 'INVALID_ARGUMENT', 'rejected'],
    [403, 'SENDER_ID_MISMATCH', 'rejected'],
    [429, 'QUOTA_EXCEEDED', 'retry', MINUTE_MS],
    [503, 'UNAVAILABLE', 'retry', 10 * SECOND_MS]
  ]) {
    test(`returns ${expectedStatus} for ${status} ${errorCode}`, async () => {
      fcm.queueResponse({ status, body: { error: { details: [{ errorCode }] } } })

      const result = await sender.sendMessage(device, MESSAGE)

      assert.equal(result.status, expectedStatus)
      assert.equal(result.retryDelayMs, expectedDelayMs)
    })
  }

  test('does not treat a 404 for the project as an unregistered token', async () => {
    fcm.queueResponse({ status: 404, body: { error: { status: 'NOT_FOUND' } } })

    assert.equal((await sender.sendMessage(device, MESSAGE)).status, 'rejected')
  })

  test('honours a Retry-After header that exceeds the minimum delay', async () => {
    fcm.queueResponse({ status: 429, headers: { 'retry-after': '300' } })

    assert.equal((await sender.sendMessage(device, MESSAGE)).retryDelayMs, 5 * MINUTE_MS)
  })

  test('reuses its access token', async () => {
    await sender.sendMessage(device, MESSAGE)
    const tokenRequestCount = fcm.tokenRequests.length

    await sender.sendMessage(device, MESSAGE)

    assert.equal(fcm.tokenRequests.length, tokenRequestCount)
  })

  test('requests a new access token after status 401', async () => {
    fcm.queueResponse({ status: 401 })
    await sender.sendMessage(device, MESSAGE)
    const tokenRequestCount = fcm.tokenRequests.length

    await sender.sendMessage(device, MESSAGE)

    assert.equal(fcm.tokenRequests.length, tokenRequestCount + 1)
  })
})
