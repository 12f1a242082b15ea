// The Album page and its sheets.
import { MARA } from '#dev/seed/test-logins.js'
import { getTrackRow, openAlbum } from '#test/helpers/e2e/library.js'
import { getFocusedPage, getPageButton, getSheetButton } from '#test/helpers/e2e/locators.js'

import { createLargeAlbum } from '../large-album.js'
import { LONG_NAME, LONG_TITLE } from '../sample-data.js'
import { captureAboveKeyboard, failRequests, scrollToEnd } from '../scene-steps.js'

async function chooseMenuAction (phone, t, labelKey) {
  await getPageButton(phone, t('album.actions')).tap()
  await getSheetButton(phone, t(labelKey)).tap()
}

/** Captures the screen once it shows the text of `messageKey`. */
async function captureText ({ t, captureScreen }, phone, { messageKey, name }) {
  await phone.page.getByText(t(messageKey)).waitFor()
  await captureScreen(phone, name)
}

function cancelSheet (phone, t) {
  return phone.page.getByRole('button', { name: t('common.cancel'), exact: true }).tap()
}

export async function captureAlbum (scene) {
  const { t, openPhone, captureScreen } = scene
  const phone = await openPhone(MARA)
  await openAlbum(phone, 'Spring EP')
  await getPageButton(phone, `02, ${t('album.playTrack', { title: 'Night Bus' })}`).tap()
  await phone.page.getByText(/^Take 4 · 0:0[1-9]/).waitFor()
  await captureScreen(phone, 'playing')

  await getPageButton(phone, t('album.actions')).tap()
  await captureScreen(phone, 'menu')
  await phone.updateSettings({ isStalled: true })
  await getSheetButton(phone, t('album.download')).tap()
  await getPageButton(phone, t('album.stopDownload')).waitFor()
  await captureScreen(phone, 'downloading')
  await phone.goOffline()
  await captureScreen(phone, 'offline')
  await phone.goOnline()
  await getFocusedPage(phone).getByText(t('album.downloaded')).waitFor()

  await phone.dragElement(getTrackRow(phone, 'Paper Lanterns'), { deltaX: -160 })
  await captureScreen(phone, 'downloaded-and-swiped')
  await getPageButton(phone, t('common.colour')).tap()
  await captureText(scene, phone, { messageKey: 'album.colourDetail', name: 'track-colour' })

  await phone.page.keyboard.press('Escape')
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' })
  await scrollToEnd(getFocusedPage(phone).getByTestId('track-list'))
  await captureScreen(phone, 'end')
  // A drag this short drops the row where it was.
  await phone.holdAndDrag(getFocusedPage(phone).getByTestId('track-row').last(), {
    deltaY: -20, beforeRelease: () => captureScreen(phone, 'dragging')
  })
}

export async function captureMemberView (scene) {
  const { harness, t, openPhone, captureScreen } = scene
  const { member } = await createLargeAlbum(harness.server)
  const phone = await openPhone(member.user)
  await openAlbum(phone, LONG_TITLE)
  await phone.goOffline()
  await getPageButton(phone, t('album.actions')).tap()
  await getSheetButton(phone, t('album.leaveAlbum')).scrollIntoViewIfNeeded()
  await captureScreen(phone, 'menu-offline')

  await getSheetButton(phone, t('common.rename')).tap()
  await phone.page.getByRole('textbox').fill(`${LONG_TITLE} ${LONG_TITLE}`)
  await getSheetButton(phone, t('common.save')).tap()
  await captureAboveKeyboard(scene, phone, 'rename-too-long')
}

export async function captureMembers (scene) {
  const { harness, t, openPhone, captureScreen } = scene
  const { user, client, album } = await createLargeAlbum(harness.server)
  const phone = await openPhone(user)
  await openAlbum(phone, LONG_TITLE)
  await captureScreen(phone, 'long-text')

  await chooseMenuAction(phone, t, 'album.report')
  await captureText(scene, phone, { messageKey: 'album.reportMessage', name: 'report' })
  await captureAboveKeyboard(scene, phone, 'report-above-keyboard')
  await cancelSheet(phone, t)

  await getPageButton(phone, t('common.memberCount', { count: 7 })).tap()
  await captureText(scene, phone, { messageKey: 'album.membersDetail', name: 'members' })
  await getSheetButton(phone, t('album.removeMember', { name: LONG_NAME })).tap()
  await captureText(scene, phone, { messageKey: 'album.removeMessage', name: 'remove-member' })
  await cancelSheet(phone, t)
  await getSheetButton(phone, t('album.leaveAlbum')).tap()
  await captureText(scene, phone, { messageKey: 'album.leaveMessage', name: 'leave' })
  await failRequests(phone, '**/members/*', 'internal_error')
  await getSheetButton(phone, t('album.leaveAlbum')).tap()
  await captureText(scene, phone, { messageKey: 'errors.internal_error', name: 'leave-error' })
  await cancelSheet(phone, t)

  await phone.goOffline()
  await chooseMenuAction(phone, t, 'album.revokeLinks')
  await captureText(scene, phone, { messageKey: 'album.revokeMessage', name: 'revoke-offline' })

  await client.delete(`/albums/${album.id}`)
  await phone.goOnline()
  await phone.page.getByText(t('album.goneTitle')).waitFor()
  await captureScreen(phone, 'gone')

  await getPageButton(phone, t('library.openLibrary')).tap()
  await openAlbum(phone, 'Riffs')
  await captureScreen(phone, 'empty')
  await getPageButton(phone, t('album.newTrack')).tap()
  await getSheetButton(phone, t('library.create')).tap()
  await captureScreen(phone, 'new-track-error')
}
