// Locators for the Library and Album pages.

import { getFocusedPage } from './locators.js'

/** Returns the grid cell or list row of the album whose text contains `title`. */
export function getAlbumItem (phone, title) {
  return getFocusedPage(phone).getByTestId('album-item').filter({ hasText: title })
}

export function getTrackRow (phone, title) {
  return getFocusedPage(phone).getByTestId('track-row').filter({ hasText: title })
}

/** Opens an album from the Library, and returns once its page takes touches. */
export async function openAlbum (phone, title) {
  await getAlbumItem(phone, title).tap()
  await getFocusedPage(phone).getByTestId('track-list').tap({ trial: true })
}
