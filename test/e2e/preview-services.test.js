// Other browser tests trust the preview's stand-ins to behave like a phone. These check that.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { SAMPLE_RATE } from '@takesheet/common/stream-format.js'

import { decodeChannels } from '#test/helpers/audio-files/index.js'
import { setUpHarness } from '#test/helpers/e2e/index.js'
import {
  createComment, createMember, createReadyTake, waitForPushToken, waitUntil
} from '#test/helpers/server/index.js'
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
  const description = await servicesHandle.evaluate(describeServices)

  assert.deepEqual(description, describeServices(fakeServices))
})

test('a device that opens with a user stores that user’s album', async () => {
  const { user, album } = await createReadyTake(harness.server)

  const { listFilePaths } = await harness.openDevice({ user })

  await waitUntil('the album file', async () => (await listFilePaths()).join().includes(album.id))
})

test('a push shows on a locked phone, and a tap on it unlocks the phone', async () => {
  const owner = await createReadyTake(harness.server)
  const member = await createMember(harness.server, owner)
  const { page, updateSettings } = await harness.openDevice({ user: owner.user })
  await waitForPushToken(harness.server, { userId: owner.user.id })
  // The app asks for the permission only in the foreground.
  await waitUntil('the notification permission', async () =>
    await page.evaluate(() => window.phone.services.push.getPermissionStatus()) === 'granted'
  )
  await updateSettings({ isLocked: true })
  await createComment(member.client, { takeId: owner.take.id, body: 'late snare' })

  await page.getByRole('button', { name: /late snare/ }).tap()

  await page.getByRole('button', { name: 'Unlock' }).waitFor({ state: 'detached' })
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

test('two windows of the preview show different phones', async () => {
  const context = await harness.openContext()
  const pages = [await context.newPage(), await context.newPage()]

  for (const page of pages) {
    await page.goto(harness.previewUrl)
    await page.getByText('Test logins').waitFor()
  }

  const deviceIds = pages.map(page => new URL(page.url()).searchParams.get('device'))
  assert.deepEqual(deviceIds, ['phone-1', 'phone-2'])
})
