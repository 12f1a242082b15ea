// The Recently deleted page and its sheets.
import { DAY_MS } from '@takesheet/common/time.js'

import {
  backdateRows, createAlbum, createMember, createTake, createTrack, uploadTake
} from '#test/helpers/server/index.js'

import { LONG_TITLE } from '../sample-data.js'
import { createOwner, tapButton } from '../track-steps.js'

async function openRecentlyDeleted ({ t, openPhone }, user) {
  const phone = await openPhone(user)
  await tapButton(phone, t('settings.title'))
  await tapButton(phone, t('trash.title'))
  return phone
}

export async function captureRecentlyDeleted (scene) {
  const { harness, t, captureScreen } = scene
  const { user, client, album, track } = await createOwner(harness)
  const phone = await openRecentlyDeleted(scene, user)
  await phone.page.getByText(t('trash.emptyTitle')).waitFor()
  await captureScreen(phone, 'empty')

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
  await captureScreen(phone, 'list')

  await phone.goOffline()
  await tapButton(phone, t('track.takeActions', take))
  await captureScreen(phone, 'offline-menu')

  await tapButton(phone, t('trash.erase'))
  await phone.page.getByText(t('trash.eraseMessage')).waitFor()
  await captureScreen(phone, 'erase')
}

export async function captureFormerAlbum (scene) {
  const { harness, t, captureScreen } = scene
  const owner = await createOwner(harness)
  const { user, client } = await createMember(harness.server, owner)
  const take = await uploadTake(client, { trackId: owner.track.id, name: LONG_TITLE })
  await owner.client.delete(`/albums/${owner.album.id}`)
  const phone = await openRecentlyDeleted(scene, user)
  await tapButton(phone, t('track.takeActions', take))
  await captureScreen(phone, 'not-restorable')

  await tapButton(phone, t('trash.erase'))
  await phone.page.getByText(t('trash.eraseMessage')).waitFor()
  await captureScreen(phone, 'long-erase')
}

export async function captureFormerAlbumStorage ({ harness, t, openPhone, captureScreen }) {
  const owner = await createOwner(harness)
  const { user, client } = await createMember(harness.server, owner)
  const take = await createTake(client, { trackId: owner.track.id, durationMs: 222_000 })
  await client.delete(`/albums/${owner.album.id}/members/${user.id}`)
  const phone = await openPhone(user)
  await tapButton(phone, t('settings.title'))
  await tapButton(phone, t('settings.storage'))
  await phone.page.getByText(take.name).tap({ trial: true })
  await captureScreen(phone, 'former-album-storage')
}
