import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { foldText } from '@takesheet/common/text.js'

import { selectSortedAlbums } from '#core/albums/index.js'
import { selectUserId } from '#core/session/index.js'
import { indexById } from '#core/utils/entities.js'

import { listFoldedWords } from './matching.js'

function buildEntry (type, id, title) {
  return { type, id, title, foldedTitle: foldText(title), albumWords: [] }
}

// Memoized, so that an edit folds the titles of only its own album.
const buildTrackEntries = weakMapMemoize((tracksById, albumTitle) => {
  const albumWords = listFoldedWords(albumTitle)
  return Object.values(tracksById)
    .map(({ id, albumId, title }) => ({ ...buildEntry('track', id, title), albumId, albumWords }))
})

function buildPersonEntries (albums, userId) {
  const membersById = indexById(albums.flatMap(album => album.members))
  return Object.values(membersById)
    .filter(member => member.id !== userId && member.displayName)
    .map(member => ({ ...buildEntry('person', member.id, member.displayName), member }))
}

/** Returns the `{ name, entries }` groups that `searchLibrary` reads. See matching.js. */
export function buildSearchIndex (albums, userId) {
  const albumEntries = albums.map(album => buildEntry('album', album.id, album.title))
  const trackEntries = albums.flatMap(album => buildTrackEntries(album.tracksById, album.title))
  return [
    { name: 'albums', entries: albumEntries },
    { name: 'tracks', entries: trackEntries },
    { name: 'people', entries: buildPersonEntries(albums, userId) }
  ]
}

export const selectSearchIndex = createSelector(
  [selectSortedAlbums, selectUserId],
  buildSearchIndex
)
