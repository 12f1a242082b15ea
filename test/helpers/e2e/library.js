// Locators for the Library and Album pages.

export function getFocusedPage (phone) {
  return phone.page.getByTestId('focused-page')
}

/** Returns the grid cell or list row of the album whose text contains `title`. */
export function getAlbumItem (phone, title) {
  return getFocusedPage(phone).getByTestId('album-item').filter({ hasText: title })
}

export function getTrackRow (phone, title) {
  return getFocusedPage(phone).getByTestId('track-row').filter({ hasText: title })
}

export function getPageButton (phone, name) {
  return getFocusedPage(phone).getByRole('button', { name, exact: true })
}

/** Also matches a menu row, whose name is `label`, a comma and its detail. */
export function getSheetButton (phone, label) {
  const sheet = phone.page.getByRole('dialog')
  return sheet.getByRole('button', { name: label, exact: true })
    .or(sheet.getByRole('button', { name: `${label},` }))
}

/** Opens an album from the Library, and returns once its page takes touches. */
export async function openAlbum (phone, title) {
  await getAlbumItem(phone, title).tap()
  await getFocusedPage(phone).getByTestId('track-list').tap({ trial: true })
}
