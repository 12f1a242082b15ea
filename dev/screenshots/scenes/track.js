// The Track page, its sheets, and takes in progress.
import { MAX_TRACKS_PER_ALBUM } from '@takesheet/common/limits.js'
import { MINUTE_MS } from '@takesheet/common/time.js'

import { MARA } from '#dev/seed/test-logins.js'
import { buildWav } from '#test/helpers/audio-files/index.js'
import { getTrackRow, openAlbum } from '#test/helpers/e2e/library.js'
import {
  createAlbum, createComment, createMember, createTake, insertRows, insertTakes, uploadTake
} from '#test/helpers/server/index.js'

import { LONG_NAME, LONG_TITLE } from '../sample-data.js'
import { createOwner, openTrack, tapButton } from '../track-steps.js'

async function openSeededTrack ({ openPhone }) {
  const phone = await openPhone(MARA)
  await openAlbum(phone, 'Spring EP')
  await getTrackRow(phone, 'Night Bus').tap()
  return phone
}

export async function captureTakes (scene) {
  const { t, captureScreen } = scene
  const phone = await openSeededTrack(scene)
  await tapButton(phone, t('track.playTake', { name: 'Take 4' }))
  await phone.page.getByRole('button', { name: t('track.downloaded') }).waitFor()
  await captureScreen(phone, 'takes')

  await phone.goOffline()
  await phone.dragElement(phone.page.getByRole('button', { name: /^Take 4,/ }), { deltaX: -140 })
  await captureScreen(phone, 'offline-swipe')

  await tapButton(phone, t('track.sortTakes'))
  await captureScreen(phone, 'sort')
}

export async function captureTrackMenu (scene) {
  const { t, captureScreen } = scene
  const phone = await openSeededTrack(scene)
  await tapButton(phone, t('track.trackActions'))
  await captureScreen(phone, 'menu')

  await tapButton(phone, t('common.rename'))
  await phone.page.getByRole('textbox').waitFor()
  await captureScreen(phone, 'rename')

  await tapButton(phone, t('common.cancel'))
  await phone.page.getByRole('button', { name: /^Take 4,/ }).hover()
  await phone.page.mouse.down()
  await captureScreen(phone, 'pressed')
}

export async function captureTakeActions (scene) {
  const { t, captureScreen } = scene
  const phone = await openSeededTrack(scene)
  await tapButton(phone, t('track.takeActions', { name: 'Kitchen demo' }))
  await captureScreen(phone, 'take-menu')

  await tapButton(phone, t('track.move'))
  await tapButton(phone, t('chooseTrack.changeAlbum'))
  await captureScreen(phone, 'choose-album')

  await phone.page.getByRole('radio', { name: 'Tuesday rehearsals' }).tap()
  await captureScreen(phone, 'move')
}

export async function captureLongTake (scene) {
  const { harness, t, captureScreen } = scene
  const owner = await createOwner(harness)
  const { client } = await createMember(harness.server, owner, { displayName: LONG_NAME })
  const take = await uploadTake(client, { trackId: owner.track.id, name: LONG_TITLE })
  await client.patch(`/takes/${take.id}`, { colour: 'green' })
  await createComment(client, { takeId: take.id })
  const phone = await openTrack(scene, owner)
  await captureScreen(phone, 'long-take')

  await tapButton(phone, t('track.takeActions', take))
  await captureScreen(phone, 'long-take-menu')

  await tapButton(phone, t('track.move'))
  await phone.page.getByRole('radio', { name: t('album.newTrack') }).tap()
  await captureScreen(phone, 'long-take-move')

  await phone.page.keyboard.press('Escape')
  await tapButton(phone, t('track.takeActions', take))
  await tapButton(phone, t('track.deleteTake'))
  await phone.page.getByText(t('common.undo')).waitFor()
  await captureScreen(phone, 'long-take-deleted')
}

export async function captureAccessWarning (scene) {
  const { harness, t, captureScreen } = scene
  const { client, ...owner } = await createOwner(harness)
  await uploadTake(client, { trackId: owner.track.id })
  const album = await createAlbum(client, { title: 'Songbook' })
  await createMember(harness.server, { client, album }, { displayName: LONG_NAME })
  const trackColumns = { albumId: album.id, title: 'Étude', sortIndex: 0 }
  await insertRows(harness.server.database, 'tracks', MAX_TRACKS_PER_ALBUM - 1, trackColumns)
  const phone = await openTrack(scene, owner)

  await tapButton(phone, t('track.takeActions', { name: 'Take 1' }))
  await tapButton(phone, t('track.export'))
  await phone.page.getByText(t('track.exportAac')).waitFor()
  await captureScreen(phone, 'export')

  await phone.tapAt(phone.page.getByRole('button', { name: t('common.dismiss') }), { y: 0.1 })
  await tapButton(phone, t('track.takeActions', { name: 'Take 1' }))
  await tapButton(phone, t('track.move'))
  await tapButton(phone, t('chooseTrack.changeAlbum'))
  await phone.page.getByRole('radio', { name: album.title }).tap()
  await captureScreen(phone, 'move-gains-access')
}

export async function captureProgressStates (scene) {
  const { harness: { server }, captureScreen } = scene
  const owner = await createOwner(scene.harness, LONG_TITLE)
  const member = await createMember(server, owner, { displayName: 'Javi' })
  await createTake(member.client, { trackId: owner.track.id, durationMs: 3 * MINUTE_MS })
  for (const columns of [
    { name: LONG_TITLE, status: 'processing', durationMs: MINUTE_MS },
    { name: 'Take 3', status: 'failed', failureCode: 'conversion_failed', durationMs: MINUTE_MS },
    { name: 'Full set', status: 'failed', failureCode: 'quota_exceeded' },
    { name: 'IMG_0412', status: 'failed', failureCode: 'unsupported_file', sourceType: 'import' }
  ]) await insertTakes(server.database, owner, 1, columns)

  const phone = await openTrack(scene, owner)
  await captureScreen(phone, 'failed')
  await phone.page.getByText('Take 3').evaluate(element => element.scrollIntoView())
  await captureScreen(phone, 'in-progress')
}

export async function captureUploads (scene) {
  const { harness, t, captureScreen } = scene
  const { client, ...owner } = await createOwner(harness)
  const phone = await openTrack(scene, owner)
  await captureScreen(phone, 'empty')

  const longFile = { fileName: 'Run-through.wav', bytes: buildWav({ durationMs: 8500 }) }
  // Only the first chunk passes, which holds the upload partway.
  await phone.page.route('**/source', route => {
    if (route.request().headers()['content-range'].startsWith('bytes 0-')) return route.continue()
  })

  const importButton = phone.page.getByRole('button', { name: t('track.import') }).last()
  await phone.pickFiles(importButton, [longFile, { fileName: 'ZOOM0042.WAV', bytes: buildWav() }])
  await tapButton(phone, t('chooseTrack.saveTo', owner.track))
  await phone.page.getByText(t('track.progress.uploading', { percentage: 61 })).last().waitFor()
  await captureScreen(phone, 'uploading')

  await client.delete(`/tracks/${owner.track.id}`)
  await phone.page.getByText(t('track.goneTitle')).waitFor()
  await captureScreen(phone, 'gone')

  await phone.restartApp()
  await phone.page.getByText(t('chooseTrack.goneDetail', { count: 2 })).waitFor()
  await captureScreen(phone, 'destination-gone')
}
