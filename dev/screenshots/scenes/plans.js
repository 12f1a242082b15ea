// Storage & plan, purchases, a teacher's seats and a student's seat code.
import { buildAppLink } from '@takesheet/common/links.js'
import { HOUR_MS, MINUTE_MS } from '@takesheet/common/time.js'

import { buildWav } from '#test/helpers/audio-files/index.js'
import {
  buySeats, createStudent, createTeacher, endSubscription, insertUsage
} from '#test/helpers/billing/fixtures.js'
import { addLocators } from '#test/helpers/e2e/locators.js'
import { createAlbum, createTestUser, createTrack } from '#test/helpers/server/index.js'

import { LONG_NAME, LONG_TITLE } from '../sample-data.js'
import {
  buildErrorResponse, captureAboveKeyboard, captureSheet, holdRequests
} from '../scene-steps.js'

const DURATION_MS_BY_TAKE_NAME = {
  'Full run-through': 552_000,
  'Take 3': 340_000,
  [LONG_TITLE]: 222_000,
  'Kitchen demo': 194_000,
  'Take 1': 142_000
}

async function openPhone (context, { user }) {
  return addLocators(await context.openPhone(user), context.t)
}

/** Returns a free user with 24:10 of audio. */
async function createMusician ({ server }) {
  const account = await createTestUser(server, { displayName: 'Mara' })
  const album = await createAlbum(account.client, { title: 'Spring EP' })
  const track = await createTrack(account.client, { albumId: album.id, title: 'Night Bus' })
  const musician = { ...account, album, track }
  for (const [name, durationMs] of Object.entries(DURATION_MS_BY_TAKE_NAME)) {
    await insertUsage(server, musician, durationMs, name)
  }
  return musician
}

async function addStudent ({ server }, teacher, displayName, durationMs) {
  const student = await createStudent(server, teacher, { displayName })
  const track = await createTrack(student.client, { albumId: student.albumId, title: 'Étude' })
  if (durationMs) await insertUsage(server, { ...student, track }, durationMs)
  return student
}

async function importSilence (phone, durationMs) {
  const bytes = buildWav({ durationMs, sampleRate: 8000, channelCount: 1, getSample: () => 0 })
  await phone.shareFiles([{ fileName: 'Encore.wav', bytes }])
  await phone.page.getByRole('radio', { name: 'Night Bus' }).tap()
  await phone.getButton('chooseTrack.saveTo', { title: 'Night Bus' }).tap()
}

export async function captureUpgrade (context) {
  const phone = await openPhone(context, await createMusician(context.harness))
  await phone.openSettingsRow('settings.storage')
  await context.captureScreen(phone, 'storage-free')
  await phone.getPageButton('common.moreActions').tap()
  await captureSheet(context, phone, 'storage-menu')

  for (const purchaseOutcome of ['cancelled', 'failed', 'pending']) {
    await phone.updateSettings({ purchaseOutcome })
    await phone.getButton('plan.upgrade').tap()
    await context.captureScreen(phone, `purchase-${purchaseOutcome}`)
  }

  await phone.approvePendingPurchases()
  await phone.getText('plan.names.pro').waitFor()
  await context.captureScreen(phone, 'storage-pro')

  await phone.focusedPage.getByText('Full run-through').tap()
  await context.captureScreen(phone, 'take-menu')

  await phone.getText('track.deleteTake').tap()
  await phone.getButton('common.undo').waitFor()
  await context.captureScreen(phone, 'take-deleted')
}

export async function captureUnavailableStore (context) {
  const phone = await openPhone(context, await createTestUser(context.harness.server))
  await phone.updateSettings({ purchaseOutcome: 'unavailable' })
  await phone.openSettingsRow('settings.storage')
  await phone.goOffline()
  await context.captureScreen(phone, 'store-unavailable')

  await phone.getButton('plan.restore').tap()
  await phone.getText('plan.noTakesMessage').scrollIntoViewIfNeeded()
  await context.captureScreen(phone, 'storage-empty-offline')
}

export async function captureOverLimit (context) {
  const musician = await createMusician(context.harness)
  await insertUsage(context.harness.server, musician, HOUR_MS)
  const phone = await openPhone(context, musician)
  await phone.getButton('offline.fix').waitFor()
  await context.captureScreen(phone, 'over-limit-banner')

  await phone.getButton('offline.fix').tap()
  await context.captureScreen(phone, 'storage-over-limit')
}

export async function captureQuotaPrompt (context) {
  const musician = await createMusician(context.harness)
  await insertUsage(context.harness.server, musician, 340_000)
  const phone = await openPhone(context, musician)
  await importSilence(phone, 20_000)
  await phone.getSheetButton('plan.freeUpSpace').waitFor()
  await context.captureScreen(phone, 'quota-prompt')

  await phone.getButton('plan.upgradeToPro').tap()
  await phone.getButton('plan.upgrade').waitFor()
  await context.captureScreen(phone, 'upgrade-sheet')

  await phone.restartApp()
  await phone.getSheetButton('plan.freeUpSpace').tap()
  await phone.getText('plan.largestTakes').waitFor()
  await context.captureScreen(phone, 'free-space')

  const { database } = context.harness.server
  const albumId = musician.album.id
  await database('takes').where({ albumId, status: 'failed' }).update({ durationMs: HOUR_MS })
  await database('albums').where({ id: albumId }).increment('revision')
  await phone.restartApp()
  await phone.getButton('track.export').waitFor()
  await context.captureScreen(phone, 'too-long-prompt')
}

export async function captureSeatOffer (context) {
  const phone = await openPhone(context, await createTestUser(context.harness.server))
  await phone.getButton('settings.title').waitFor()
  await phone.goOffline()
  await phone.openSettingsRow('settings.seats')
  await context.captureScreen(phone, 'seats-offline')

  await phone.goOnline()
  await phone.getText('seats.offerTitle').waitFor()
  await context.captureScreen(phone, 'seats-offer')
}

export async function captureSeatLoading (context) {
  const { harness, t, captureScreen } = context
  const phone = await openPhone(context, await createTeacher(harness.server))
  const heldRoutes = await holdRequests(phone, '**/seats')
  await phone.restartApp()
  await phone.openSettingsRow('settings.seats')
  await phone.focusedPage.getByRole('progressbar', { name: t('common.loading') }).waitFor()
  await captureScreen(phone, 'seats-loading')

  await Promise.all(heldRoutes.map(route => route.fulfill(buildErrorResponse('internal_error'))))
  await phone.getPageButton('common.retry').waitFor()
  await captureScreen(phone, 'seats-error')

  await phone.page.unroute('**/seats')
  await phone.getPageButton('common.retry').tap()
  await phone.getButton('seats.copy').waitFor()
  await captureScreen(phone, 'seats-empty')
}

export async function captureSeats (context) {
  const { harness, captureScreen } = context
  const teacher = await createTeacher(harness.server, { seatCount: 10, displayName: 'Mara' })
  await addStudent(harness, teacher, 'Tõnu Saar', 38 * MINUTE_MS)
  await addStudent(harness, teacher, 'Lucía Peña', 21 * MINUTE_MS)
  await addStudent(harness, teacher, 'Kim Ito')
  const phone = await openPhone(context, teacher)
  await phone.openSettingsRow('settings.seats')
  await phone.getButton('seats.copy').waitFor()
  await captureScreen(phone, 'seats')

  await phone.getPageButton('common.moreActions').tap()
  await captureScreen(phone, 'seats-menu')
  await phone.getSheetButton('seats.replaceCode').tap()
  await phone.getText('seats.replaceCodeMessage').waitFor()
  await captureSheet(context, phone, 'replace-code')

  await addStudent(harness, teacher, LONG_NAME, 3 * HOUR_MS)
  const purchase = await buySeats(teacher, 3)
  await endSubscription(harness.server, teacher)
  await phone.getText('seats.suspendedNote', { count: 1 }).waitFor()
  await captureScreen(phone, 'seats-suspended')

  await phone.getButton('seats.moreSeats').tap()
  await captureSheet(context, phone, 'more-seats')

  await endSubscription(harness.server, { ...teacher, purchase })
  await phone.getText('seats.endedTitle').waitFor()
  await captureScreen(phone, 'seats-ended')

  await phone.getButton('track.takeActions', { name: 'Tõnu Saar' }).tap()
  await captureScreen(phone, 'student-menu')
  await phone.getSheetButton('seats.free').tap()
  await phone.getText('seats.freeTitle').waitFor()
  await captureSheet(context, phone, 'free-seat')

  await phone.goOffline()
  await phone.focusedPage.getByText(LONG_NAME).scrollIntoViewIfNeeded()
  await captureScreen(phone, 'students-offline')
}

export async function captureSeatCode (context) {
  const { harness, captureScreen } = context
  const teacher = await createTeacher(harness.server, { displayName: 'Mara' })
  const student = await addStudent(harness, teacher, 'Tõnu Saar', 11.5 * HOUR_MS)
  const phone = await openPhone(context, student)
  await phone.openSettingsRow('settings.storage')
  await captureScreen(phone, 'storage-seat')

  await phone.openLink(buildAppLink('seat', 'K7QM4XPD'))
  await captureScreen(phone, 'seat-link')

  await phone.getButton('seats.redeem').tap()
  await phone.getButton('seats.anotherCode').waitFor()
  await captureScreen(phone, 'seat-link-refused')

  await phone.getButton('seats.anotherCode').tap()
  await phone.getField('seats.code').fill('K7QM 4X')
  await phone.getPageButton('seats.redeem').tap()
  await captureScreen(phone, 'seat-code')
  await phone.getField('seats.code').focus()
  await captureAboveKeyboard(context, phone, 'seat-code-keyboard')
}
