// The loading and error states of pages whose content is not stored, and the crash screen.
import { randomUUID } from 'node:crypto'

import { buildAppLink } from '@takesheet/common/links.js'

import { getFocusedPage, getPageButton } from '#test/helpers/e2e/locators.js'
import { createTestUser } from '#test/helpers/server/index.js'

import { UNKNOWN_TOKEN } from '../sample-data.js'
import { failRequests, holdRequests } from '../scene-steps.js'

const LIBRARY_URL_PATTERN = '**/albums'

async function openEmptyLibrary ({ harness, t, openPhone }) {
  const { user } = await createTestUser(harness.server)
  const phone = await openPhone(user)
  await phone.page.getByText(t('library.emptyTitle')).waitFor()
  return phone
}

/** Captures the page that `openPage` opens while its request is pending, offline and failing. */
async function captureStates (scene, { name, urlPattern, openPage }) {
  const { t, captureScreen } = scene
  const phone = await openEmptyLibrary(scene)
  const heldRoutes = await holdRequests(phone, urlPattern)
  await openPage(phone)
  await getFocusedPage(phone).getByRole('progressbar', { name: t('common.loading') }).waitFor()
  await captureScreen(phone, `${name}-loading`)

  await phone.goOffline()
  await Promise.all(heldRoutes.map(route => route.abort()))
  await phone.page.unroute(urlPattern)
  await getPageButton(phone, t('common.retry')).waitFor()
  await captureScreen(phone, `${name}-offline`)

  await failRequests(phone, urlPattern, 'internal_error')
  await phone.goOnline()
  await getFocusedPage(phone).getByText(t('errors.internal_error')).waitFor()
  await captureScreen(phone, `${name}-error`)
}

export function captureLibrary (scene) {
  const openPage = phone => phone.restartApp()
  return captureStates(scene, { name: 'library', urlPattern: LIBRARY_URL_PATTERN, openPage })
}

export function captureAlbum (scene) {
  const openPage = phone => phone.openLink(buildAppLink('albums', randomUUID()))
  return captureStates(scene, { name: 'album', urlPattern: LIBRARY_URL_PATTERN, openPage })
}

export function captureTrack (scene) {
  const openPage = phone => phone.openLink(buildAppLink('tracks', randomUUID()))
  return captureStates(scene, { name: 'track', urlPattern: LIBRARY_URL_PATTERN, openPage })
}

export function captureRecentlyDeleted (scene) {
  async function openPage (phone) {
    await getPageButton(phone, scene.t('settings.title')).tap()
    await getPageButton(phone, scene.t('trash.title')).tap()
  }

  return captureStates(scene, { name: 'deleted', urlPattern: '**/me/deleted', openPage })
}

export async function captureTakeLink (scene) {
  const phone = await openEmptyLibrary(scene)
  await holdRequests(phone, LIBRARY_URL_PATTERN)
  await phone.openLink(buildAppLink('takes', randomUUID()))
  await scene.captureScreen(phone, 'take-loading')
}

export async function captureCrash (scene) {
  const phone = await openEmptyLibrary(scene)
  // The Invite page throws while it renders a preview that has no members.
  await phone.page.route('**/invites/*', route => route.fulfill({ json: { album: {} } }))
  await phone.openLink(buildAppLink('invite', UNKNOWN_TOKEN))
  await phone.page.getByText(scene.t('common.crashMessage')).waitFor()
  await scene.captureScreen(phone, 'crash')
}
