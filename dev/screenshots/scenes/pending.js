import { buildAppLink } from '@takesheet/common/links.js'

import { buildWav } from '#test/helpers/audio-files/index.js'
import { addLocators } from '#test/helpers/e2e/locators.js'
import { createUserWithTrack } from '#test/helpers/server/index.js'

import { LONG_TITLE } from '../sample-data.js'
import { buildErrorResponse } from '../scene-steps.js'

// The first file needs two chunks.
const WAV_FILES = [
  { fileName: 'Basement jam.wav', bytes: buildWav({ durationMs: 8400 }) },
  { fileName: `${LONG_TITLE}.wav`, bytes: buildWav() }
]

async function openOfflinePhone ({ harness, t, openPhone }) {
  const owner = await createUserWithTrack(harness.server)
  const phone = addLocators(await openPhone(owner.user), t)
  await phone.focusedPage.getByText(owner.album.title).waitFor()
  await phone.goOffline()
  return { ...owner, phone }
}

async function importFiles (phone, track) {
  await phone.shareFiles(WAV_FILES)
  await phone.page.getByRole('radio', { name: track.title }).tap()
  await phone.getButton('chooseTrack.saveTo', { title: track.title }).tap()
  await phone.getPageButton('track.recordTake').waitFor()
  await phone.openLink(buildAppLink('library'))
}

export async function captureWaitingList (scene) {
  const { captureScreen } = scene
  const { phone, track } = await openOfflinePhone(scene)
  await importFiles(phone, track)
  await phone.getButton('library.newAlbum').tap()
  await phone.page.getByRole('dialog').getByRole('textbox').fill('Wedding set')
  await phone.getSheetButton('library.create').tap()
  await phone.openLink(buildAppLink('library'))
  await captureScreen(phone, 'offline-banner')

  await phone.getPageButton('offline.banner.offlineWithTakes', { count: 2 }).tap()
  await captureScreen(phone, 'offline')

  await phone.page.route(/\/(albums|source)$/, route => {
    const request = route.request()
    if (request.method() === 'POST') return route.fulfill(buildErrorResponse('internal_error'))
    const isLaterChunk = /^bytes [1-9]/.test(request.headers()['content-range'])
    if (!isLaterChunk) return route.continue()
  })
  await phone.goOnline()
  await phone.getText('track.progress.uploading', { percentage: 62 }).waitFor()
  await captureScreen(phone, 'failing')

  await phone.getButton('common.discard').tap()
  await captureScreen(phone, 'discard')
}

export async function captureLostDestination (scene) {
  const { captureScreen } = scene
  const { phone, client, album, track } = await openOfflinePhone(scene)
  await importFiles(phone, track)
  await client.delete(`/albums/${album.id}`)
  await phone.goOnline()
  await phone.getText('chooseTrack.goneDetail', { count: 2 }).waitFor()
  await phone.getSheetButton('common.notNow').tap()
  await phone.getPageButton('offline.banner.failingTakes', { count: 2 }).tap()
  await captureScreen(phone, 'needs-track')

  await phone.getButton('track.takeActions', { name: 'Basement jam' }).tap()
  await captureScreen(phone, 'take-menu')
}

export async function captureAllSent (scene) {
  const { phone } = await openOfflinePhone(scene)
  await phone.getPageButton('offline.banner.offline').tap()
  await scene.captureScreen(phone, 'all-sent')
}
