// Other browser tests trust the preview's stand-ins to behave like a phone. These check that.
import assert from 'node:assert/strict'
import { test } from 'node:test'

import { SAMPLE_RATE } from '@takesheet/common/takes.js'

import { decodeChannels } from '#test/helpers/audio-files/index.js'
import { setUpHarness } from '#test/helpers/e2e/index.js'
import { describeServices } from '#test/helpers/services/describe-services.js'
import { createFakeServices } from '#test/helpers/services/index.js'

const harness = await setUpHarness()

function requestHealth (page) {
  return page.evaluate(() => {
    return fetch(`${window.phone.services.serverUrl}/health`).then(response => response.status)
  })
}

test('the stand-ins have the same members as the fakes', async () => {
  const { page } = await harness.openDevice()
  const { device, controls, ...fakeServices } = createFakeServices({ serverUrl: '' })

  const servicesHandle = await page.evaluateHandle(() => window.phone.services)
  const { components, ...description } = await servicesHandle.evaluate(describeServices)

  assert.deepEqual(description, describeServices(fakeServices))
})

test('a recording in progress is a playable file after a restart', async () => {
  const { page, restartApp } = await harness.openDevice()
  await page.evaluate(async () => {
    const { recorder } = window.phone.services
    await recorder.startRecording('test/take.wav')
    await new Promise(resolve => {
      recorder.subscribeToProgress(({ positionMs }) => positionMs > 1500 && resolve())
    })
  })

  await restartApp()

  const bytes = await page.evaluate(() => {
    return window.phone.services.fileSystem.readBytes('test/take.wav', 0, Number.MAX_SAFE_INTEGER)
  })
  const [samples] = await decodeChannels(bytes)
  assert.ok(samples.length > SAMPLE_RATE / 2, `sample count is ${samples.length}`)
  assert.ok(samples.some(sample => sample > 0.1), 'the recording is silent')
})

test('the offline switch refuses requests, also after a restart', async () => {
  const { page, goOffline, restartApp } = await harness.openDevice()

  await goOffline()
  await restartApp()

  await assert.rejects(requestHealth(page), /Failed to fetch/)
})

test('the offline switch closes an open WebSocket', async () => {
  const { page, goOffline } = await harness.openDevice()
  const socket = await page.evaluateHandle(() => new Promise(resolve => {
    const url = `${window.phone.services.serverUrl}/socket.io/?EIO=4&transport=websocket`
    new WebSocket(url).addEventListener('message', event => resolve(event.target))
  }))

  await goOffline()

  await page.waitForFunction(({ readyState }) => readyState === WebSocket.CLOSED, socket)
})

test('the offline switch leaves other devices online', async () => {
  const offlineDevice = await harness.openDevice()
  const { page } = await harness.openDevice()

  await offlineDevice.goOffline()

  assert.equal(await requestHealth(page), 200)
})
