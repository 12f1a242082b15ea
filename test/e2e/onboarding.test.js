import assert from 'node:assert/strict'
import { test } from 'node:test'

import { INVITE_LIFETIME_MS } from '@takesheet/common/limits.js'
import { SECOND_MS } from '@takesheet/common/time.js'

import { getTranslator } from '#server/i18n.js'
import { setUpHarness } from '#test/helpers/e2e/index.js'
import { addLocators } from '#test/helpers/e2e/locators.js'
import { requestSignInEmail } from '#test/helpers/e2e/onboarding.js'
import { openPlayer } from '#test/helpers/e2e/player.js'
import { createRecorderPage } from '#test/helpers/e2e/recorder.js'
import {
  backdateRows, createComment, createInvite, createMember, createReadyTake, createTestUser,
  createUserWithTrack, putPicture, waitForPushToken, waitUntil
} from '#test/helpers/server/index.js'

const harness = await setUpHarness()
const { server } = harness
const t = getTranslator('en')
const URL_PATTERN = /https?:\S+/

async function openPhone (user) {
  return addLocators(await harness.openDevice({ user }), t)
}

async function signUpByEmail (phone, { email, displayName }) {
  const emailText = await requestSignInEmail(server, phone, email)
  await phone.openLink(emailText.match(URL_PATTERN)[0])
  await phone.getField('settings.name').fill(displayName)
  await phone.getButton('common.continue').tap()
}

async function addAlbum (phone, title) {
  await phone.getButton('library.newAlbum').tap()
  await phone.page.getByRole('dialog').getByRole('textbox').fill(title)
  await phone.getSheetButton('library.create').tap()
  await phone.getButton('common.share').waitFor()
}

async function recordAndKeepTake (phone, trackTitle) {
  const recorder = createRecorderPage(phone, t)
  await recorder.openRecorder()
  await recorder.recordFor(2)
  await recorder.stopRecording()
  await phone.getButton('recorder.keep').tap()
  await phone.page.getByRole('textbox', { name: 'Track title' }).fill(trackTitle)
  await phone.page.getByRole('button', { name: `Save to ${trackTitle}` }).tap()
}

function waitForReadyTake (email) {
  const uploaderId = server.database('users').where({ email }).select('id')
  return waitUntil(`a ready take by ${email}`, () => {
    return server.database('takes').where({ uploaderId, status: 'ready' }).first()
  })
}

async function openFirstTake (phone, trackTitle) {
  await phone.focusedPage.getByText(trackTitle, { exact: true }).tap()
  await phone.focusedPage.getByText('Take 1', { exact: true }).tap()
  await phone.getButton('player.previousTrack').tap({ trial: true })
}

test('a new user records and shares a take, and an invitee pins a comment on it', async () => {
  const musician = await openPhone()
  await signUpByEmail(musician, { email: ' Mara@Example.com ', displayName: 'Mara' })
  await addAlbum(musician, 'Demos')
  await recordAndKeepTake(musician, 'Intro')
  await musician.getButton('common.backTo', { page: 'Demos' }).tap()
  await musician.getButton('common.share').tap()
  const inviteUrl = await musician.readShareSheet()
  await openFirstTake(musician, 'Intro')

  const invitee = await openPhone()
  await invitee.openLink(inviteUrl)
  await invitee.getText('signIn.waiting.invite').waitFor()
  await signUpByEmail(invitee, { email: 'javi@example.com', displayName: 'Javi' })
  await invitee.getButton('invite.join').tap()
  await waitForReadyTake('mara@example.com')
  await openFirstTake(invitee, 'Intro')
  await invitee.getButton('common.play').tap()
  await invitee.focusedPage.locator('[role=slider]:not([aria-valuetext^="0:00"])').waitFor()
  await invitee.doubleTapAt(invitee.getControl('slider', 'player.waveform'), { x: 0.5, y: 0.5 })
  await invitee.getField('comments.ownTitle').fill('late snare')
  await invitee.getButton('comments.post').tap()

  await musician.focusedPage.getByTestId('comment-list').getByText('late snare').waitFor()
})

test('9. Expired invite', async () => {
  const owner = await createUserWithTrack(server)
  const { token, url } = await createInvite(owner.client, owner.album.id)
  const inviteRows = server.database('invites').where({ token })
  await backdateRows(inviteRows, 'expiresAt', INVITE_LIFETIME_MS + SECOND_MS)
  const { user } = await createTestUser(server)
  const phone = await openPhone(user)

  await phone.openLink(url)

  await phone.focusedPage.getByText('This link has expired, ask for a new one').waitFor()
  assert.deepEqual(await server.database('memberships').where({ userId: user.id }), [])
})

test('a pasted invite takes a member straight into the album', async () => {
  const { client, user, album, track } = await createUserWithTrack(server)
  const { url } = await createInvite(client, album.id)
  const phone = await openPhone(user)
  await phone.openLink(url.slice(0, -1))
  await phone.getButton('invite.pasteAnother').tap()
  await phone.page.evaluate(text => navigator.clipboard.writeText(text), `Join us!\n${url}.`)

  await phone.getSheetButton('invite.paste.paste').tap()

  await phone.focusedPage.getByText(track.title, { exact: true }).waitFor()
})

test('a chosen language applies at once and is saved to the account', async () => {
  const { client, user } = await createTestUser(server)
  const phone = await openPhone(user)
  await phone.getButton('settings.title').tap()
  await phone.getRow('settings.language').tap()

  await phone.page.getByRole('radio', { name: 'Eesti' }).tap()

  await phone.focusedPage.getByRole('heading', { name: 'Seaded' }).waitFor()
  await waitUntil('the locale', async () => (await client.get('/me')).data.locale === 'et')
})

test('an account from platform sign-in can be deleted in Settings', async () => {
  const phone = await openPhone()
  await phone.getButton('signIn.providers.apple').tap()
  await phone.page.getByRole('button', { name: 'Continue' }).tap()
  await phone.getButton('settings.title').tap()
  await phone.getRow('settings.deleteAccount').tap()

  await phone.getSheetButton('settings.confirmDeletion').tap()

  await phone.getField('signIn.email').tap()
  assert.deepEqual(await server.database('identities'), [])
})

test('tapping a notification opens the take at the time of the comment', async () => {
  const owner = await createReadyTake(server, { durationMs: 5000 })
  const { user } = await createMember(server, owner)
  const phone = await openPhone(user)
  await waitForPushToken(server, { userId: user.id })
  await phone.updateSettings({ isLocked: true })
  await createComment(owner.client, { takeId: owner.take.id, atMs: 3000, body: 'late snare' })

  await phone.page.getByRole('button', { name: 'late snare' }).tap()

  const waveform = phone.getControl('slider', 'player.waveform')
  await waveform.and(phone.page.locator('[aria-valuetext^="0:03"]')).waitFor()
})

test('the app contacts only our server', async () => {
  const owner = await createReadyTake(server)
  await putPicture(owner.client, `/albums/${owner.album.id}/cover`)
  const invite = await createInvite(owner.client, owner.album.id)
  const { user } = await createTestUser(server)
  const phone = await openPhone()
  const urls = []
  phone.page.on('request', request => urls.push(new URL(request.url())))
  phone.page.on('websocket', socket => urls.push(new URL(socket.url())))

  await phone.restartApp({ link: invite.url })
  const emailText = await requestSignInEmail(server, phone, user.email)
  await phone.getField('invite.paste.label').fill(emailText)
  await phone.getButton('common.signIn').tap()
  await phone.getButton('invite.join').tap()
  await phone.getButton('common.share').waitFor()
  const player = await openPlayer(phone, t, { takeId: owner.take.id })
  await player.getButton('common.play').tap()
  for (const path of ['/cover', '/push-token', '/socket.io/', '/stream']) {
    await waitUntil(`a request for ${path}`, () => urls.some(url => url.pathname.endsWith(path)))
  }

  // Blob and data URLs have no host. The preview's host serves what a phone has in its bundle.
  const hosts = new Set(urls.map(url => url.host).filter(Boolean))
  const previewHost = new URL(harness.previewUrl).host
  const serverHost = `${phone.deviceId}.${previewHost}`
  assert.deepEqual(hosts, new Set([previewHost, serverHost]))
})
