import assert from 'node:assert/strict'
import { test } from 'node:test'

import { formatSeatCode } from '@takesheet/common/seat-codes.js'
import { MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'

import { getTranslator } from '#server/i18n.js'
import {
  createStudent, createTeacher, getPlan, getPool, insertUsage
} from '#test/helpers/billing/fixtures.js'
import { setUpHarness } from '#test/helpers/e2e/index.js'
import { addLocators } from '#test/helpers/e2e/locators.js'
import { requestSignInEmail } from '#test/helpers/e2e/onboarding.js'
import { createRecorderPage } from '#test/helpers/e2e/recorder.js'
import {
  createTestUser, createUserWithTrack, getSnapshot, waitUntil
} from '#test/helpers/server/index.js'

const harness = await setUpHarness()
const { server } = harness
const t = getTranslator('en')

async function openPhone ({ user } = {}) {
  return addLocators(await harness.openDevice({ user }), t)
}

async function openSeats (teacher) {
  const phone = await openPhone(teacher)
  await phone.openSettingsRow('settings.seats')
  return phone
}

test('8. Quota block', async () => {
  const owner = await createUserWithTrack(server)
  const listTakes = async () => (await getSnapshot(owner.client, owner.album.id)).takes
  await insertUsage(server, owner, 28 * MINUTE_MS + 50 * SECOND_MS)
  await insertUsage(server, owner, MINUTE_MS, 'One minute')
  const phone = await openPhone(owner)
  const recorder = createRecorderPage(phone, t)
  await recorder.openRecorder()
  await recorder.recordFor(10)
  await recorder.page.getByRole('timer', { name: /^0:2\d/ }).waitFor()
  await recorder.stopRecording()

  await phone.getButton('recorder.keep').tap()
  await phone.page.getByRole('radio', { name: 'Intro' }).tap()
  await phone.getButton('chooseTrack.saveTo', { title: 'Intro' }).tap()

  await phone.page.getByText('29:50 of 30:00 used').waitFor()
  await phone.getSheetButton('plan.upgradeToPro').waitFor()
  assert.equal((await listTakes()).length, 2)

  await phone.getSheetButton('plan.freeUpSpace').tap()
  await phone.getButton('plan.deleteTake', { name: 'One minute' }).tap()

  const keptTake = await waitUntil('the kept take', async () =>
    (await listTakes()).find(take => take.name === 'Take 3' && take.status === 'ready')
  )
  assert.ok(keptTake.durationMs > 19 * SECOND_MS, `durationMs ${keptTake.durationMs} is too short`)
})

test('12. Seat code', async () => {
  const teacher = await createTestUser(server, { displayName: 'Mara' })
  const student = await createTestUser(server, { displayName: 'Tõnu' })
  const teacherPhone = await openSeats(teacher)
  await teacherPhone.page.getByRole('radio', { name: '3 seats, €11.99 / month' }).tap()
  await teacherPhone.getButton('seats.buy', { count: 3 }).tap()
  const code = await teacherPhone.page.getByTestId('seat-code').textContent()

  const studentPhone = await openPhone(student)
  await studentPhone.openSettingsRow('settings.enterSeatCode')
  await studentPhone.getField('seats.code').fill(code.toLowerCase())
  await studentPhone.getButton('seats.redeem').tap()

  await studentPhone.focusedPage.getByRole('heading', { name: 'Mara & Tõnu' }).waitFor()
  assert.equal(await getPlan(student), 'seat')
  await teacherPhone.focusedPage.getByText('1 of 3 seats taken').waitFor()
  await teacherPhone.focusedPage.getByRole('button', { name: 'Tõnu No takes yet' }).tap()
  await teacherPhone.focusedPage.getByRole('heading', { name: 'Mara & Tõnu' }).waitFor()
})

test('the over-limit banner leads to an upgrade, which removes it', async () => {
  const owner = await createUserWithTrack(server)
  await insertUsage(server, owner, 45 * MINUTE_MS)
  const phone = await openPhone(owner)

  await phone.getButton('offline.fix').tap()
  await phone.focusedPage.getByText('€4.99 / month').waitFor()
  await phone.getButton('plan.upgrade').tap()

  await phone.focusedPage.getByText('of 15:00:00').waitFor()
  assert.equal(await getPlan(owner), 'pro')
  assert.equal(await phone.page.getByText('Storage is full').count(), 0)
})

test('a seat link persists across sign-in, and is redeemed only on confirmation', async () => {
  const teacher = await createTeacher(server, { displayName: 'Mara' })
  const student = await createTestUser(server, { displayName: 'Kim' })
  const phone = await openPhone()
  await phone.openLink((await getPool(teacher)).url)
  const emailText = await requestSignInEmail(server, phone, student.user.email)
  await phone.openLink(emailText.match(/https:\S+/)[0])
  await phone.getText('seats.linkIntroduction').waitFor()
  const planBeforeAgreeing = await getPlan(student)

  await phone.getButton('seats.redeem').tap()

  await phone.focusedPage.getByRole('heading', { name: 'Mara & Kim' }).waitFor()
  assert.deepEqual([planBeforeAgreeing, await getPlan(student)], ['free', 'seat'])
})

test('a teacher frees a seat', async () => {
  const teacher = await createTeacher(server)
  const student = await createStudent(server, teacher, { displayName: 'Kim' })
  const phone = await openSeats(teacher)

  await phone.getButton('track.takeActions', { name: 'Kim' }).tap()
  await phone.getSheetButton('seats.free').tap()
  await phone.getText('seats.freeTitle').waitFor()
  await phone.getSheetButton('seats.free').tap()

  await phone.focusedPage.getByText('3 open seats').waitFor()
  assert.equal(await getPlan(student), 'free')
})

test('a teacher replaces the code, and shares its new link', async () => {
  const teacher = await createTeacher(server)
  const phone = await openSeats(teacher)

  await phone.getPageButton('common.moreActions').tap()
  await phone.getSheetButton('seats.replaceCode').tap()
  await phone.getText('seats.replaceCodeTitle').waitFor()
  await phone.getSheetButton('seats.replaceCode').tap()
  await phone.getButton('seats.shareLink').tap()

  const { code, url } = await getPool(teacher)
  assert.notEqual(code, teacher.code)
  assert.equal(await phone.readShareSheet(), url)
  assert.equal(await phone.page.getByTestId('seat-code').textContent(), formatSeatCode(code))
})
