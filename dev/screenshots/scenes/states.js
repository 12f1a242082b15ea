// The loading and error states of pages whose content is not stored, and the crash screen.
import { HTTP_STATUS_BY_ERROR_CODE } from '@takesheet/common/error-codes.js'
import { buildAppLink, LINK_TOKEN_LENGTH } from '@takesheet/common/links.js'

import { createStudent, createTeacher } from '#test/helpers/billing/fixtures.js'
import { getFocusedPage, getPageButton } from '#test/helpers/e2e/library.js'
import { createTestUser } from '#test/helpers/server/index.js'

const SERVER_ERROR_RESPONSE = {
  status: HTTP_STATUS_BY_ERROR_CODE.internal_error,
  json: { code: 'internal_error' }
}

async function openEmptyLibrary ({ harness, t, openPhone }) {
  const { user } = await createTestUser(harness.server)
  const phone = await openPhone(user)
  await phone.page.getByText(t('library.emptyTitle')).waitFor()
  return phone
}

/** Leaves matching requests pending, and returns the list that collects their routes. */
async function holdRequests ({ page }, urlPattern) {
  const heldRoutes = []
  await page.route(urlPattern, route => heldRoutes.push(route))
  return heldRoutes
}

async function captureLoading ({ t, captureScreen }, phone, name) {
  await getFocusedPage(phone).getByRole('progressbar', { name: t('common.loading') }).waitFor()
  await captureScreen(phone, name)
}

async function captureError ({ t, captureScreen }, phone, name) {
  await getPageButton(phone, t('common.retry')).waitFor()
  await captureScreen(phone, name)
}

// Seats can lead to a student's album before the library holds it. Links wait for the library.
export async function captureAlbum (scene) {
  const { harness: { server }, t, openPhone } = scene
  const teacher = await createTeacher(server)
  const phone = await openPhone(teacher.user)
  await holdRequests(phone, '**/albums/*')
  await createStudent(server, teacher, { displayName: 'Tõnu' })
  await phone.restartApp()
  await getPageButton(phone, t('settings.title')).tap()
  await getPageButton(phone, t('settings.seats')).tap()
  await getFocusedPage(phone).getByText('Tõnu').tap()
  await captureLoading(scene, phone, 'album-loading')

  await phone.goOffline()
  await captureError(scene, phone, 'album-offline')
}

export async function captureRecentlyDeleted (scene) {
  const { t } = scene
  const phone = await openEmptyLibrary(scene)
  const heldRoutes = await holdRequests(phone, '**/me/deleted')
  await getPageButton(phone, t('settings.title')).tap()
  await getPageButton(phone, t('trash.title')).tap()
  await captureLoading(scene, phone, 'deleted-loading')

  await phone.goOffline()
  await Promise.all(heldRoutes.map(route => route.abort()))
  await captureError(scene, phone, 'deleted-offline')

  await phone.page.route('**/me/deleted', route => route.fulfill(SERVER_ERROR_RESPONSE))
  await phone.goOnline()
  await getFocusedPage(phone).getByText(t('common.errorTitle'), { exact: true }).waitFor()
  await captureError(scene, phone, 'deleted-error')
}

export async function captureCrash (scene) {
  const phone = await openEmptyLibrary(scene)
  // The Invite page throws while it renders a preview that has no members.
  await phone.page.route('**/invites/*', route => route.fulfill({ json: { album: {} } }))
  await phone.openLink(buildAppLink('invite', 'x'.repeat(LINK_TOKEN_LENGTH)))
  await phone.page.getByText(scene.t('common.crashMessage')).waitFor()
  await scene.captureScreen(phone, 'crash')
}
