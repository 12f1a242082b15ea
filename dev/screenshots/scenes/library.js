// The Library, search and the person page.
import { MARA } from '#dev/seed/test-logins.js'
import { getAlbumItem } from '#test/helpers/e2e/library.js'
import { getFocusedPage, getPageButton, getSheetButton } from '#test/helpers/e2e/locators.js'
import { createTestUser } from '#test/helpers/server/index.js'

import { createLargeAlbum } from '../large-album.js'
import { LONG_NAME, LONG_TITLE } from '../sample-data.js'
import { captureAboveKeyboard } from '../scene-steps.js'

export async function captureLibrary ({ t, openPhone, captureScreen }) {
  const phone = await openPhone(MARA)
  await getAlbumItem(phone, 'Spring EP').waitFor()
  await captureScreen(phone, 'grid')

  await getPageButton(phone, t('library.showList')).tap()
  await captureScreen(phone, 'list')

  await getPageButton(phone, t('library.sortAlbums')).tap()
  await captureScreen(phone, 'sort')
  await phone.page.getByRole('radio', { name: t('library.sortOrders.manual') }).tap()

  const searchField = getFocusedPage(phone).getByRole('searchbox')
  await searchField.tap()
  await searchField.fill('xylophone')
  await captureScreen(phone, 'no-results')
  await searchField.fill('li')
  await captureScreen(phone, 'search')

  await getFocusedPage(phone).getByRole('button', { name: 'Northern Lights' }).tap()
  await captureScreen(phone, 'track-from-search')
  await getPageButton(phone, t('common.backTo', { page: t('library.title') })).tap()

  await searchField.fill('liis')
  await getFocusedPage(phone).getByRole('button', { name: 'Liis' }).tap()
  await captureScreen(phone, 'person')
}

export async function captureFirstUse (scene) {
  const { harness, t, openPhone, captureScreen } = scene
  const { user } = await createTestUser(harness.server)
  const phone = await openPhone(user)
  await phone.page.getByText(t('library.emptyTitle')).waitFor()
  await captureScreen(phone, 'empty')

  await phone.goOffline()
  await getPageButton(phone, t('library.newAlbum')).tap()
  await phone.page.getByRole('textbox').tap()
  await phone.page.getByRole('textbox').fill('Basement tapes')
  await captureAboveKeyboard(scene, phone, 'new-album')
  await phone.page.keyboard.press('Escape')
  await captureScreen(phone, 'discard-question')
  await getSheetButton(phone, t('common.keepEditing')).tap()
  await getSheetButton(phone, t('library.create')).tap()
  await getFocusedPage(phone).getByText(t('library.pending')).waitFor()
  await captureScreen(phone, 'pending-album')

  await getPageButton(phone, t('common.backTo', { page: t('library.title') })).tap()
  await getPageButton(phone, t('library.shareAlbum', { title: 'Basement tapes' })).tap()
  await captureScreen(phone, 'pending')
}

export async function captureLongText ({ harness, t, openPhone, captureScreen }) {
  const { user, client, album, member } = await createLargeAlbum(harness.server)
  const phone = await openPhone(user)
  await getAlbumItem(phone, LONG_TITLE).waitFor()
  await captureScreen(phone, 'long-grid')
  await phone.holdAndDrag(getAlbumItem(phone, 'Riffs'), {
    deltaX: 40, deltaY: 50, beforeRelease: () => captureScreen(phone, 'dragging')
  })

  await getPageButton(phone, t('library.showList')).tap()
  await captureScreen(phone, 'long-list')

  await getFocusedPage(phone).getByRole('searchbox').fill('an de')
  await captureScreen(phone, 'long-search')
  await getFocusedPage(phone).getByRole('button', { name: LONG_NAME }).tap()
  await captureScreen(phone, 'long-person')

  await client.delete(`/albums/${album.id}/members/${member.user.id}`)
  await phone.page.getByText(t('library.noSharedAlbumsTitle')).waitFor()
  await captureScreen(phone, 'person-gone')
}
