import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { INVITE_LIFETIME_MS } from '@takesheet/common/limits.js'
import { buildAppLink, buildWebLink } from '@takesheet/common/links.js'

import { deleteAccount, selectLocalOnlyTakeCount } from '#core/account/index.js'
import { joinAlbum, loadInvite } from '#core/invites/index.js'
import { selectAlbum } from '#core/library/index.js'
import { getInvitePath, getSeatCodePath, selectNavigationRequest } from '#core/navigation/index.js'
import { selectUser, updateProfile } from '#core/profile/index.js'
import { selectExpiredEmail, selectSessionStatus } from '#core/session/index.js'
import {
  selectCodeAttempt, sendSignInEmail, signInWithCode, signInWithPlatform
} from '#core/sign-in/index.js'
import { selectToast } from '#core/toasts/index.js'
import {
  failRequests, keepTake, runOperation, startAppSuite, waitForStorage
} from '#test/helpers/app/index.js'
import {
  createInvite, createTestUser, createUserWithTrack, waitUntil
} from '#test/helpers/server/index.js'

const { testServer, startApp } = await startAppSuite()

function waitForSessionStatus (app, expectedStatus) {
  return app.waitForState(state => selectSessionStatus(state) === expectedStatus)
}

function waitForCodeError (app) {
  return app.waitForState(state => selectCodeAttempt(state)?.errorCode)
}

async function waitForOpenedPath (app) {
  return (await app.waitForState(selectNavigationRequest)).argument.at(-1)
}

async function createAlbumInvite ({ ageMs = 0 } = {}) {
  const owner = await createUserWithTrack(testServer)
  const { token, url } = await createInvite(owner.client, owner.album.id)
  await testServer.database('invites').where({ token })
    .update({ expiresAt: new Date(Date.now() + INVITE_LIFETIME_MS - ageMs) })
  return { owner, token, url }
}

/** Returns the link in the email. Without `email`, it goes to an existing user. */
async function requestSignInLink (app, email) {
  email ??= (await createTestUser(testServer)).user.email
  await runOperation(app, sendSignInEmail(email))
  return buildWebLink(testServer.baseUrl, 'sign-in', testServer.inbox.getSignInCode(email))
}

test('signs in from a link that launches the app, and names the account', async () => {
  const app = await startApp()
  const link = await requestSignInLink(app, 'cold@example.com')

  await app.restartApp(({ controls }) => controls.emitLink(link))

  await waitForSessionStatus(app, 'signedIn')
  assert.equal(app.selectState(selectToast).values.email, 'cold@example.com')
})

test('sends a code once when its link is delivered twice', async () => {
  const app = await startApp()
  const link = await requestSignInLink(app)

  app.services.controls.emitLink(link)
  app.services.controls.emitLink(link)

  await waitForSessionStatus(app, 'signedIn')
  assert.equal(app.proxy.requestLines.filter(line => line === 'POST /auth/sessions').length, 1)
})

test('reports an unknown code as invalid', async () => {
  const app = await startApp()

  app.dispatch(signInWithCode('unknown'))

  assert.equal(await waitForCodeError(app), 'sign_in_code_invalid')
})

test('keeps the code for a retry while the server is unreachable', async () => {
  const app = await startApp()
  const link = await requestSignInLink(app)
  app.setConnected(false)
  app.services.controls.emitLink(link)
  assert.equal(await waitForCodeError(app), 'offline')

  app.setConnected(true)
  app.dispatch(signInWithCode(app.selectState(selectCodeAttempt).code))

  await waitForSessionStatus(app, 'signedIn')
})

test('opens a pending invite once a new user has a name, also after a restart', async () => {
  const invite = await createAlbumInvite()
  const app = await startApp()
  app.services.controls.emitLink(invite.url)
  app.services.controls.emitLink(await requestSignInLink(app, 'new@example.com'))
  await waitForSessionStatus(app, 'signedIn')
  await waitForStorage()

  await app.restartApp()
  app.dispatch(updateProfile({ changes: { displayName: 'Inés' } }))

  assert.equal(await waitForOpenedPath(app), getInvitePath(invite.token))
})

test('carries a seat link to the device that opens the email', async () => {
  const [firstApp, secondApp] = [await startApp(), await startApp()]
  firstApp.services.controls.emitLink(buildAppLink('seat', 'K7QM4XPD'))

  secondApp.services.controls.emitLink(await requestSignInLink(firstApp))

  assert.equal(await waitForOpenedPath(secondApp), getSeatCodePath('K7QM4XPD'))
})

test('signs in despite an expired pending invite', async () => {
  const invite = await createAlbumInvite({ ageMs: 2 * INVITE_LIFETIME_MS })
  const app = await startApp()
  app.services.controls.emitLink(invite.url)

  app.services.controls.emitLink(await requestSignInLink(app))

  await waitForSessionStatus(app, 'signedIn')
})

test('signs in despite a pending invite with an overlong token', async () => {
  const app = await startApp()
  app.services.controls.emitLink(buildAppLink('invite', 'x'.repeat(500)))

  app.services.controls.emitLink(await requestSignInLink(app))

  await waitForSessionStatus(app, 'signedIn')
})

test('delivers the name that Apple supplied to a failed attempt', async () => {
  const app = await startApp()
  const account = { subject: randomUUID(), email: 'apple@example.com' }
  app.services.device.platformAccount = { ...account, displayName: 'Liis Tamm' }
  app.proxy.chooseFault = failRequests(/platform-sessions/, 'lostRequest', { faultCount: 1 })
  await runOperation(app, signInWithPlatform())

  await app.restartApp(({ device }) => { device.platformAccount = account })
  await runOperation(app, signInWithPlatform())

  assert.equal(app.selectState(selectUser).displayName, 'Liis Tamm')
})

test('reports no error for a cancelled platform sign-in', async () => {
  const app = await startApp(null, { platform: 'android' })
  app.services.device.platformAccount = null

  const { errorCode } = await runOperation(app, signInWithPlatform())

  assert.equal(errorCode, undefined)
  assert.equal(app.selectState(selectSessionStatus), 'signedOut')
})

test('has the album in the library when joining settles', async () => {
  const { owner, token } = await createAlbumInvite()
  const app = await startApp(await createTestUser(testServer))

  const { result } = await runOperation(app, joinAlbum(token))

  assert.equal(app.selectState(selectAlbum, result.albumId).id, owner.album.id)
})

test('resolves an expired invite to the album for a member', async () => {
  const { owner, token } = await createAlbumInvite({ ageMs: 2 * INVITE_LIFETIME_MS })
  const app = await startApp(owner)

  const { result } = await runOperation(app, loadInvite(token))

  assert.deepEqual(result, { albumId: owner.album.id })
})

async function startWithUnsentTake () {
  const owner = await createUserWithTrack(testServer)
  const app = await startApp(owner)
  app.proxy.chooseFault = failRequests(/^POST \/takes/, 'noResponse')
  const { filePath } = keepTake(app, owner.track)
  await waitUntil('the upload', () => app.proxy.requestLines.includes('POST /takes'))
  return { app, user: owner.user, filePath }
}

function listUserPaths (app, user) {
  return app.services.controls.listPaths().filter(path => path.includes(user.id))
}

test('counts the takes that would be lost with the account', async () => {
  const { app } = await startWithUnsentTake()

  assert.equal(app.selectState(selectLocalOnlyTakeCount), 1)
})

test('removes unsent takes with the account', async () => {
  const { app, user } = await startWithUnsentTake()

  app.dispatch(deleteAccount())

  await waitForSessionStatus(app, 'signedOut')
  assert.deepEqual(listUserPaths(app, user), [])
  assert.equal(app.selectState(selectExpiredEmail), null)
})

test('removes unsent takes when the response to the deletion is lost', async () => {
  const { app, user } = await startWithUnsentTake()
  app.proxy.chooseFault = failRequests(/^DELETE \/me$/, 'lostResponse')

  app.dispatch(deleteAccount())

  await waitForSessionStatus(app, 'signedOut')
  assert.deepEqual(listUserPaths(app, user), [])
})

test('keeps unsent takes when an expired session cannot delete the account', async () => {
  const { app, user, filePath } = await startWithUnsentTake()
  await testServer.database('sessions').where({ userId: user.id }).delete()

  app.dispatch(deleteAccount())

  await waitForSessionStatus(app, 'signedOut')
  assert.deepEqual(listUserPaths(app, user), [filePath])
})

test('keeps the session when deleting the account fails', async () => {
  const app = await startApp(await createTestUser(testServer))
  app.setConnected(false)

  const { errorCode } = await runOperation(app, deleteAccount())

  assert.equal(errorCode, 'offline')
  assert.equal(app.selectState(selectSessionStatus), 'signedIn')
})
