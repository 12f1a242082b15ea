// Sign-in, the invite landing and Settings.
import { randomUUID } from 'node:crypto'

import { INVITE_LIFETIME_MS, MAX_MEMBERS_PER_ALBUM } from '@takesheet/common/limits.js'
import { LINK_TOKEN_LENGTH, buildAppLink } from '@takesheet/common/links.js'

import { MARA } from '#dev/seed/test-logins.js'
import { createLocators } from '#test/helpers/e2e/locators.js'
import { requestSignInEmail } from '#test/helpers/e2e/onboarding.js'
import { openPlayer } from '#test/helpers/e2e/player.js'
import {
  backdateRows, createAlbum, createComment, createInvite, createMember, createReadyTake,
  createTestUser, waitForPushToken, waitUntil
} from '#test/helpers/server/index.js'

import { LONG_NAME, LONG_TITLE } from '../sample-data.js'
import { captureAboveKeyboard, captureSheet } from '../scene-steps.js'

const UNKNOWN_TOKEN = 'x'.repeat(LINK_TOKEN_LENGTH)

function isAacPath (path) {
  return path.endsWith('.m4a')
}

export async function captureSignIn (scene) {
  const { harness, t, openPhone, captureScreen } = scene
  const phone = await openPhone()
  const locators = createLocators(phone, t)
  const { getButton, getField, getText } = locators
  const email = `ines.${randomUUID().slice(0, 4)}@example.com`
  await getField('signIn.email').waitFor()
  await captureScreen(phone, 'sign-in')
  await getButton('library.pasteLink').tap()
  await captureSheet(scene, phone, 'sign-in-paste')

  await phone.openLink(buildAppLink('invite', UNKNOWN_TOKEN))
  await getField('signIn.email').fill('ines@example')
  await getButton('signIn.sendEmail').tap()
  await captureScreen(phone, 'sign-in-invalid-email')
  await captureAboveKeyboard(scene, phone, 'sign-in-keyboard')

  await requestSignInEmail(harness.server, locators, email)
  await captureScreen(phone, 'sign-in-check-email')

  await getField('invite.paste.label').fill(UNKNOWN_TOKEN)
  await getField('invite.paste.label').press('Enter')
  await getText('errors.sign_in_code_invalid').waitFor()
  await captureAboveKeyboard(scene, phone, 'sign-in-invalid-link')

  await getField('invite.paste.label').fill(harness.server.inbox.getSignInCode(email))
  await getButton('common.signIn').tap()
  await getField('settings.name').waitFor()
  await captureScreen(phone, 'sign-in-name')
}

export async function captureExpiredSession ({ harness, t, openPhone, captureScreen }) {
  const { user } = await createTestUser(harness.server)
  const phone = await openPhone(user)
  const { getButton, getText } = createLocators(phone, t)
  await harness.server.database('sessions').where({ userId: user.id }).delete()
  await phone.restartApp()
  await getText('signIn.sessionExpired').waitFor()
  await phone.goOffline()
  await getButton('signIn.sendEmail').tap()
  await getButton('common.retry').waitFor()
  await captureScreen(phone, 'sign-in-expired-offline')
}

async function createFullAlbumInvite (server) {
  const { client } = await createTestUser(server, { displayName: LONG_NAME })
  const album = await createAlbum(client, { title: LONG_TITLE })
  const rows = Array.from({ length: MAX_MEMBERS_PER_ALBUM - 1 }, () => ({ displayName: 'Tõnu' }))
  const users = await server.database('users').insert(rows).returning('id')
  await server.database('memberships')
    .insert(users.map(user => ({ albumId: album.id, userId: user.id, sortIndex: 0 })))
  return createInvite(client, album.id)
}

export async function captureInvite (scene) {
  const { harness, t, openPhone, captureScreen } = scene
  const { server } = harness
  const maraClient = await harness.createClient(MARA.email)
  const album = await server.database('albums')
    .where({ title: 'Spring EP' }).orderBy('createdAt').first()
  const invite = await createInvite(maraClient, album.id)
  const phone = await openPhone((await createTestUser(server)).user)
  const { getButton, getField, getText } = createLocators(phone, t)

  await phone.updateSettings({ isStalled: true })
  await phone.openLink(invite.url)
  await getButton('common.close').waitFor()
  await captureScreen(phone, 'invite-loading')

  await phone.goOffline()
  await getText('invite.loadFailed').waitFor()
  await captureScreen(phone, 'invite-offline')

  await phone.goOnline()
  await getButton('invite.join').waitFor()
  await captureScreen(phone, 'invite')

  await phone.goOffline()
  await getButton('invite.join').tap()
  await phone.page.getByRole('alert').waitFor()
  await captureScreen(phone, 'invite-join-failed')
  await phone.goOnline()

  await phone.openLink((await createFullAlbumInvite(server)).url)
  await phone.page.getByText(LONG_TITLE).waitFor()
  await getText('errors.too_many_members').waitFor()
  await captureScreen(phone, 'invite-full')

  const inviteRows = server.database('invites').where({ albumId: album.id })
  await backdateRows(inviteRows, 'expiresAt', INVITE_LIFETIME_MS)
  await phone.openLink(invite.url)
  await getText('errors.invite_expired').waitFor()
  await captureScreen(phone, 'invite-expired')

  await getButton('invite.pasteAnother').tap()
  await getField('invite.paste.label').fill('takesheet.example/inv')
  await getButton('common.continue').tap()
  await getField('invite.paste.label').focus()
  await captureAboveKeyboard(scene, phone, 'invite-paste')

  await getField('invite.paste.label').fill(UNKNOWN_TOKEN)
  await getButton('common.continue').tap()
  await getText('errors.invite_invalid').waitFor()
  await captureScreen(phone, 'invite-invalid')
}

export async function captureSettings (scene) {
  const { t, openPhone, captureScreen } = scene
  const phone = await openPhone(MARA)
  const { getButton, getRow } = createLocators(phone, t)

  await getButton('settings.title').tap()
  await getRow('settings.storage').waitFor()
  await captureScreen(phone, 'settings')

  await getButton('settings.editProfile').tap()
  await captureScreen(phone, 'settings-profile')
  await getButton('settings.changeName').tap()
  await getButton('common.save').waitFor()
  await captureSheet(scene, phone, 'settings-name')

  await getRow('settings.language').tap()
  await captureSheet(scene, phone, 'settings-language')

  await getRow('settings.deleteAccount').tap()
  await captureSheet(scene, phone, 'settings-delete-account')
  await phone.page.getByRole('link', { name: t('legal.terms.title') }).scrollIntoViewIfNeeded()
  await captureScreen(phone, 'settings-end')
}

export async function captureSettingsNotices ({ harness, t, openPhone, captureScreen }) {
  const { server } = harness
  const owner = await createReadyTake(server)
  const { user } = await createMember(server, owner, { displayName: LONG_NAME })
  const phone = await openPhone(user)
  const { getButton, getControl, getRow, getSheetButton, getText } = createLocators(phone, t)

  await waitForPushToken(server, { userId: user.id })
  await createComment(owner.client, { takeId: owner.take.id, body: 'late snare' })
  await getButton('common.open').waitFor()
  await captureScreen(phone, 'notification-toast')
  await getButton('common.open').tap()

  const player = await openPlayer(phone, t, { takeId: owner.take.id })
  await player.getButton('common.play').tap()
  await waitUntil('the download', async () => (await phone.listFilePaths()).some(isAacPath))
  await phone.updateSettings({ deniesNotifications: true, isOffline: true })
  await phone.restartApp()
  await getButton('settings.title').tap()
  await getControl('switch', 'settings.newTakes').tap()
  await getText('settings.notifications').first().scrollIntoViewIfNeeded()
  await captureScreen(phone, 'settings-notifications-denied')

  await getRow('settings.downloads').tap()
  await captureScreen(phone, 'settings-downloads')
  await getSheetButton('common.close').tap()

  await getRow('settings.signOut').tap()
  await captureScreen(phone, 'settings-sign-out')
  await getSheetButton('common.cancel').tap()

  await getRow('settings.deleteAccount').tap()
  await getSheetButton('settings.confirmDeletion').tap()
  await phone.page.getByRole('alert').waitFor()
  await captureScreen(phone, 'settings-delete-account-offline')
}
