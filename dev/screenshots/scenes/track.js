import { buildAppLink } from '@takesheet/common/links.js'
import { MAX_TRACKS_PER_ALBUM } from '@takesheet/common/limits.js'
import { DAY_MS, MINUTE_MS } from '@takesheet/common/time.js'

import { MARA } from '#dev/seed/test-logins.js'
import { buildWav } from '#test/helpers/audio-files/index.js'
import {
  backdateRows, createAlbum, createMember, createTake, createTestUser, createTrack, insertRows,
  insertTakes, uploadTake
} from '#test/helpers/server/index.js'

import { LONG_NAME, LONG_TITLE } from '../sample-data.js'

const WAV_FILES = ['Rehearsal 12 May.wav', 'ZOOM0042.WAV', 'Bridge idea.wav']
  .map(fileName => ({ fileName, bytes: buildWav() }))

function tapButton ({ page }, name) {
  return page.getByRole('button', { name }).last().tap()
}

async function openTrack ({ openPhone }, { user, track }) {
  const phone = await openPhone(user)
  await phone.openLink(buildAppLink('tracks', track.id))
  await phone.page.getByRole('heading', { name: track.title }).waitFor()
  return phone
}

async function openSeededTrack (context) {
  const track = await context.harness.server.database('tracks')
    .where({ title: 'Night Bus', colour: 'orange' })
    .orderBy('createdAt')
    .first()
  return openTrack(context, { user: MARA, track })
}

async function createOwner ({ server }, title = 'Slow Orbit') {
  const account = await createTestUser(server, { displayName: 'Mara' })
  const album = await createAlbum(account.client, { title: LONG_TITLE })
  const track = await createTrack(account.client, { albumId: album.id, title })
  return { ...account, album, track }
}

export async function captureTakes (context) {
  const { t, captureScreen } = context
  const phone = await openSeededTrack(context)
  await tapButton(phone, t('track.playTake', { name: 'Take 4' }))
  await phone.page.getByRole('button', { name: t('track.downloaded') }).waitFor()
  await captureScreen(phone, 'takes')

  await phone.goOffline()
  await phone.dragElement(phone.page.getByRole('button', { name: /^Take 4,/ }), { deltaX: -140 })
  await captureScreen(phone, 'offline-swipe')

  await tapButton(phone, t('track.sortTakes'))
  await captureScreen(phone, 'sort')
}

export async function captureTrackMenu (context) {
  const { t, captureScreen } = context
  const phone = await openSeededTrack(context)
  await tapButton(phone, t('track.trackActions'))
  await captureScreen(phone, 'menu')

  await tapButton(phone, t('common.rename'))
  await phone.page.getByRole('textbox').waitFor()
  await captureScreen(phone, 'rename')
}

export async function captureTakeActions (context) {
  const { t, captureScreen } = context
  const phone = await openSeededTrack(context)
  await tapButton(phone, t('track.takeActions', { name: 'Kitchen demo' }))
  await captureScreen(phone, 'take-menu')

  await tapButton(phone, t('track.move'))
  await tapButton(phone, t('chooseTrack.changeAlbum'))
  await captureScreen(phone, 'choose-album')

  await phone.page.getByRole('radio', { name: 'Tuesday rehearsals' }).tap()
  await captureScreen(phone, 'move')
}

export async function captureAccessWarning (context) {
  const { harness, t, captureScreen } = context
  const { client, ...owner } = await createOwner(harness)
  await uploadTake(client, { trackId: owner.track.id })
  const album = await createAlbum(client, { title: 'Songbook' })
  await createMember(harness.server, { client, album }, { displayName: LONG_NAME })
  const trackColumns = { albumId: album.id, title: 'Étude', sortIndex: 0 }
  await insertRows(harness.server.database, 'tracks', MAX_TRACKS_PER_ALBUM - 1, trackColumns)
  const phone = await openTrack(context, owner)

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

export async function captureProgressStates (context) {
  const { harness: { server }, captureScreen } = context
  const owner = await createOwner(context.harness, LONG_TITLE)
  const member = await createMember(server, owner, { displayName: 'Javi' })
  await createTake(member.client, { trackId: owner.track.id, durationMs: 3 * MINUTE_MS })
  for (const columns of [
    { name: LONG_TITLE, status: 'processing', durationMs: MINUTE_MS },
    { name: 'Take 3', status: 'failed', failureCode: 'conversion_failed', durationMs: MINUTE_MS },
    { name: 'Full set', status: 'failed', failureCode: 'quota_exceeded' },
    { name: 'IMG_0412', status: 'failed', failureCode: 'unsupported_file', sourceType: 'import' }
  ]) await insertTakes(server.database, owner, 1, columns)

  const phone = await openTrack(context, owner)
  await captureScreen(phone, 'failed')
  await phone.page.getByText('Take 3').evaluate(element => element.scrollIntoView())
  await captureScreen(phone, 'in-progress')
}

export async function captureImport (context) {
  const { harness, t, captureScreen } = context
  const owner = await createOwner(harness)
  const phone = await openTrack(context, owner)
  await captureScreen(phone, 'empty')

  await phone.shareFiles([...WAV_FILES, { fileName: 'Set list.pdf', bytes: Buffer.from('%PDF') }])
  await phone.page.getByText('Set list.pdf').waitFor()
  await captureScreen(phone, 'import-unsupported')

  await tapButton(phone, t('imports.continue', { count: WAV_FILES.length }))
  await phone.page.getByRole('radio', { name: owner.track.title }).tap()
  await captureScreen(phone, 'import-batch')

  await phone.tapAt(phone.page.getByRole('button', { name: t('common.dismiss') }), { y: 0.01 })
  await phone.page.getByText(t('common.discard'), { exact: true }).waitFor()
  await captureScreen(phone, 'import-discard')
}

export async function captureUploads (context) {
  const { harness, t, captureScreen } = context
  const { client, ...owner } = await createOwner(harness)
  const phone = await openTrack(context, owner)
  const longFile = { fileName: 'Run-through.wav', bytes: buildWav({ durationMs: 8500 }) }
  // Only the first chunk passes, which holds the upload partway.
  await phone.page.route('**/source', route => {
    if (route.request().headers()['content-range'].startsWith('bytes 0-')) return route.continue()
  })

  const importButton = phone.page.getByRole('button', { name: t('track.import') }).last()
  await phone.pickFiles(importButton, [longFile, WAV_FILES[1]])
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

export async function captureFirstImport ({ harness, t, openPhone, captureScreen }) {
  const { user } = await createTestUser(harness.server)
  const phone = await openPhone(user)
  await phone.shareFiles(WAV_FILES.slice(0, 1))
  await phone.page.getByRole('heading', { name: t('chooseTrack.title') }).waitFor()
  await captureScreen(phone, 'import-empty-library')
}

export async function captureRecentlyDeleted ({ harness, t, openPhone, captureScreen }) {
  const { user, client, album, track } = await createOwner(harness)
  const phone = await openPhone(user)
  await tapButton(phone, t('settings.title'))
  await tapButton(phone, t('trash.title'))
  await phone.page.getByText(t('trash.emptyTitle')).waitFor()
  await captureScreen(phone, 'deleted-empty')

  const demos = await createAlbum(client)
  const intro = await createTrack(client, { albumId: demos.id })
  const outro = await createTrack(client, { albumId: demos.id, title: 'Outro idea' })
  const take = await uploadTake(client, { trackId: intro.id, durationMs: 8000 })
  await createTake(client, { trackId: track.id })
  await client.delete(`/albums/${album.id}`)
  const deletions = harness.server.database('deletions').where({ deletedBy: user.id })
  await backdateRows(deletions, 'deleted_at', 28 * DAY_MS)
  await client.delete(`/tracks/${outro.id}`)
  await client.delete(`/takes/${take.id}`)
  await phone.page.getByText(take.name).waitFor()
  await captureScreen(phone, 'deleted')

  await phone.goOffline()
  await tapButton(phone, t('track.takeActions', take))
  await captureScreen(phone, 'deleted-offline-menu')

  await tapButton(phone, t('trash.erase'))
  await phone.page.getByText(t('trash.eraseMessage')).waitFor()
  await captureScreen(phone, 'deleted-erase')
}
