// Steps of the scenes that start on a Track page.
import { buildAppLink } from '@takesheet/common/links.js'

import { createAlbum, createTestUser, createTrack } from '#test/helpers/server/index.js'

import { LONG_TITLE } from './sample-data.js'

/** Taps the topmost button whose name contains `name`. */
export function tapButton ({ page }, name) {
  return page.getByRole('button', { name }).last().tap()
}

/** Returns `{ user, client, album, track }` for a new user, whose track has `title`. */
export async function createOwner ({ server }, title = 'Slow Orbit') {
  const account = await createTestUser(server, { displayName: 'Mara' })
  const album = await createAlbum(account.client, { title: LONG_TITLE })
  const track = await createTrack(account.client, { albumId: album.id, title })
  return { ...account, album, track }
}

export async function openTrack ({ openPhone }, { user, album, track }) {
  const phone = await openPhone(user)
  await phone.page.getByText(album.title).waitFor()
  await phone.openLink(buildAppLink('tracks', track.id))
  await phone.page.getByRole('heading', { name: track.title }).last().waitFor()
  return phone
}
