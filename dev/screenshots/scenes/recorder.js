// The Recorder and the floating record button.
import { getLimitMs } from '@takesheet/common/plans.js'
import { SECOND_MS } from '@takesheet/common/time.js'

import { MARA } from '#dev/seed/test-logins.js'
import { createLocators } from '#test/helpers/e2e/locators.js'
import { createRecorderPage } from '#test/helpers/e2e/recorder.js'
import { createAlbum, createTake, createTestUser, createTrack } from '#test/helpers/server/index.js'

import { LONG_TITLE } from '../sample-data.js'
import { captureAboveKeyboard, captureSheet } from '../scene-steps.js'

async function openTrackRecorder ({ t, openPhone }, user, track) {
  const phone = await openPhone(user)
  const recorder = createRecorderPage(phone, t)
  await phone.openLink(`takesheet://tracks/${track.id}`)
  await recorder.getButton('track.recordTake').tap()
  await recorder.getButton('recorder.record').waitFor()
  return { phone, recorder }
}

export async function captureRecording (scene) {
  const { harness, t, captureScreen } = scene
  const track = await harness.server.database('tracks')
    .where({ title: 'Night Bus' }).orderBy('createdAt').first()
  const { phone, recorder } = await openTrackRecorder(scene, MARA, track)
  await recorder.clickSwitch.tap()
  await recorder.getCountInOption(2).tap()
  await captureScreen(phone, 'ready')

  await recorder.getButton('recorder.record').tap()
  await recorder.page.getByText(t('recorder.countInBar', { barNumber: 2, barCount: 2 })).waitFor()
  await captureScreen(phone, 'count-in')
  await recorder.waitForSeconds(6)
  await captureScreen(phone, 'recording')

  await recorder.stopRecording()
  await phone.tapAt(recorder.page.getByRole('slider'), { x: 0.3 })
  await captureScreen(phone, 'listen-back')
  await recorder.getButton('recorder.keep').tap()
  await captureScreen(phone, 'choose-track')
}

export async function captureNotices (scene) {
  const { harness, t, captureScreen } = scene
  const { user, client } = await createTestUser(harness.server)
  const album = await createAlbum(client, { title: LONG_TITLE })
  const track = await createTrack(client, { albumId: album.id, title: LONG_TITLE })
  await createTake(client, { trackId: track.id, durationMs: getLimitMs('free') - SECOND_MS })
  const { phone, recorder } = await openTrackRecorder(scene, user, track)
  await recorder.recordFor(2)
  await captureScreen(phone, 'over-quota')

  await phone.updateSettings({ isInCall: true })
  await recorder.getButton('recorder.keep').waitFor()
  await captureScreen(phone, 'interrupted')
  await recorder.getButton('recorder.keep').tap()
  await captureSheet(scene, phone, 'choose-track-long-title')

  await phone.restartApp()
  await recorder.getButton('recorder.later').waitFor()
  await captureScreen(phone, 'recovered')
  await recorder.getButton('common.discard').tap()
  await captureScreen(phone, 'discarded')

  await recorder.getButton('common.undo').tap()
  await phone.restartApp()
  await recorder.getButton('recorder.later').tap()
  await recorder.clickSwitch.tap()
  await recorder.page.getByText(t('recorder.playAloud')).tap()
  await phone.updateSettings({ isDiskFull: true })
  await recorder.getButton('recorder.record').tap()
  await captureScreen(phone, 'no-space')
}

export async function capturePermission ({ t, openPhone, captureScreen }) {
  const phone = await openPhone(MARA)
  const recordButton = phone.page.getByTestId('floating-record-button')
  await phone.dragElement(recordButton, { deltaX: -220 })
  await captureScreen(phone, 'button-on-left')

  await phone.updateSettings({ deniesMicrophone: true })
  await recordButton.tap()
  await phone.page.getByText(t('recorder.deniedTitle')).waitFor()
  await captureScreen(phone, 'microphone-denied')
}

export async function captureFirstTake (scene) {
  const { harness, t, openPhone, captureScreen } = scene
  const phone = await openPhone((await createTestUser(harness.server)).user)
  const { getButton, getField, getText } = createLocators(phone, t)
  const recorder = createRecorderPage(phone, t)
  await getText('library.emptyTitle').waitFor()
  await phone.goOffline()
  await recorder.openRecorder()
  await captureScreen(phone, 'first-ready')

  await recorder.recordFor(2)
  await recorder.stopRecording()
  await recorder.getButton('common.close').tap()
  await getText('recorder.leftUnkept').waitFor()
  await captureScreen(phone, 'first-unkept')

  await getButton('recorder.review').tap()
  await getButton('recorder.keep').tap()
  await captureScreen(phone, 'first-destination')
  await getField('chooseTrack.trackTitle').fill('Night Bus')
  await captureAboveKeyboard(scene, phone, 'first-destination-keyboard')

  await getButton('chooseTrack.saveAndRecord').tap()
  await recorder.getButton('recorder.record').waitFor()
  await captureScreen(phone, 'first-saved')

  await getButton('common.close').tap()
  await recorder.page.getByText(`${t('chooseTrack.album')} 1`).tap()
  await recorder.page.getByText('Night Bus').tap()
  await recorder.page.getByText(`${t('chooseTrack.take')} 1`).tap()
  await getText('player.practiceAfterUpload').waitFor()
  await phone.page.getByTestId('toast').waitFor({ state: 'hidden' })
  await captureScreen(phone, 'first-in-player')
}
