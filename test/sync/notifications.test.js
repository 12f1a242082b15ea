import assert from 'node:assert/strict'
import { test } from 'node:test'

import { parseLink } from '@takesheet/common/links.js'

import { shareAlbum } from '#core/albums/index.js'
import { openLink } from '#core/links/index.js'
import { selectIsPushDenied } from '#core/notifications/index.js'
import { updateProfile } from '#core/profile/index.js'
import { signOut } from '#core/session/index.js'
import { dismissToast, selectToast, showUndoToast } from '#core/toasts/index.js'
import { startTakeRecording } from '#test/helpers/app/app-recorder.js'
import { failRequests, startAppSuite, waitForStorage } from '#test/helpers/app/index.js'
import {
  createMember, createTestUser, createUserWithTrack, waitForPushToken, waitUntil
} from '#test/helpers/server/index.js'

const { testServer, startApp } = await startAppSuite()
const MESSAGE = { title: 'Demos', body: 'late snare', url: 'takesheet://takes/take-id?atMs=83000' }
const TOKEN_REQUEST_PATTERN = /^PUT \/me\/push-token/

function countTokenRequests ({ proxy }) {
  return proxy.requestLines.filter(line => TOKEN_REQUEST_PATTERN.test(line)).length
}

test('does not ask for permission while no album is shared', async () => {
  const app = await startApp(await createUserWithTrack(testServer))

  await waitForPushToken(testServer, { token: app.services.device.pushToken })

  assert.equal(app.services.device.pushPermission, 'undetermined')
})

test('asks for permission only after the share sheet has closed', async () => {
  const owner = await createUserWithTrack(testServer)
  const { dispatch, services: { device, shareSheet } } = await startApp(owner)
  let closeShareSheet
  shareSheet.shareLink = () => new Promise(resolve => { closeShareSheet = resolve })

  dispatch(shareAlbum(owner.album.id))
  await waitUntil('the share sheet', () => closeShareSheet)
  assert.equal(device.pushPermission, 'undetermined')
  closeShareSheet()

  await waitUntil('the permission', () => device.pushPermission === 'granted')
})

test('asks for permission when an album first has another member', async () => {
  const owner = await createUserWithTrack(testServer)
  const app = await startApp(owner)

  await createMember(testServer, owner)

  await waitUntil('the permission', () => app.services.device.pushPermission === 'granted')
})

test('does not ask again after a denial', async ({ mock }) => {
  const app = await startApp(await createMember(testServer, await createUserWithTrack(testServer)))

  await app.restartApp(({ device, push }) => {
    device.pushPermission = 'denied'
    mock.method(push, 'requestPermission')
  })
  await app.waitForSync()

  assert.equal(app.services.push.requestPermission.mock.callCount(), 0)
})

test('reads the permission again on returning from the background', async () => {
  const app = await startApp(await createTestUser(testServer))

  app.services.controls.setAppActive(false)
  await waitForStorage()
  app.services.device.pushPermission = 'denied'
  app.services.controls.setAppActive(true)

  await app.waitForState(selectIsPushDenied)
})

test('registers a changed token at the next launch, despite a lost request', async () => {
  const app = await startApp(await createTestUser(testServer))
  await waitForPushToken(testServer, { token: app.services.device.pushToken })
  app.proxy.chooseFault = failRequests(TOKEN_REQUEST_PATTERN, 'lostRequest', { faultCount: 1 })

  await app.restartApp(({ device }) => { device.pushToken = 'abcdef0123456789' })

  await waitForPushToken(testServer, { token: 'abcdef0123456789' })
})

test('registers the token again when the language changes', async () => {
  const app = await startApp(await createTestUser(testServer))

  app.dispatch(updateProfile({ changes: { locale: 'et' } }))

  await waitForPushToken(testServer, { token: app.services.device.pushToken, locale: 'et' })
})

test('after a 503, registers the token on returning from the background', async ({ mock }) => {
  const warnMock = mock.method(console, 'warn', () => {}).mock
  const app = await startApp()
  const fault = { status: 503, body: JSON.stringify({ code: 'service_unavailable' }) }
  app.proxy.chooseFault = failRequests(TOKEN_REQUEST_PATTERN, fault, { faultCount: 1 })
  await app.signInAs(await createTestUser(testServer))
  await waitUntil('the failure', () => warnMock.callCount() === 1)

  app.services.controls.setAppActive(true)

  await waitForPushToken(testServer, { token: app.services.device.pushToken })
  assert.equal(countTokenRequests(app), 2)
})

test('unregisters the device at an offline sign-out', async () => {
  const app = await startApp(await createTestUser(testServer))
  const { device } = app.services
  await waitUntil('the registration', () => device.registeredPushToken)
  app.setConnected(false)

  app.dispatch(signOut())

  await waitUntil('the unregistration', () => device.registeredPushToken === null)
})

test('shows a foreground message as a toast that opens its link', async () => {
  const app = await startApp(await createTestUser(testServer))

  app.services.controls.emitPushMessage(MESSAGE)

  const { values, button } = await app.waitForState(selectToast)
  assert.equal(values.body, MESSAGE.body)
  assert.deepEqual(button.action, openLink(parseLink(MESSAGE.url)))
})

test('shortens a long message', async () => {
  const app = await startApp(await createTestUser(testServer))

  app.services.controls.emitPushMessage({ ...MESSAGE, body: '🥁'.repeat(200) })

  assert.equal(app.selectState(selectToast).values.body, `${'🥁'.repeat(100)}…`)
})

test('holds a message while a toast offers Undo', async () => {
  const app = await startApp(await createTestUser(testServer))
  const { payload: undoToast } = app.dispatch(showUndoToast({ messageKey: 'common.delete' }))

  app.services.controls.emitPushMessage(MESSAGE)
  assert.equal(app.selectState(selectToast).id, undoToast.id)
  app.dispatch(dismissToast(undoToast.id))

  assert.equal(app.selectState(selectToast).values.body, MESSAGE.body)
})

test('shows no message during a recording', async () => {
  const app = await startApp(await createTestUser(testServer))
  await startTakeRecording(app)

  app.services.controls.emitPushMessage(MESSAGE)

  assert.equal(app.selectState(selectToast), null)
})
