import { createSelector } from '@reduxjs/toolkit'

import {
  selectConfirmedAlbums, selectIsFetchingList, selectIsListStale, selectLatestRevisions
} from './slice.js'

export const selectStaleAlbumIds = createSelector(
  [selectConfirmedAlbums, selectLatestRevisions],
  (albumsById, latestRevisions) => Object.keys(latestRevisions)
    .filter(albumId => albumsById[albumId]?.revision !== latestRevisions[albumId])
)

export function selectNeedsSync (state) {
  return selectIsListStale(state) || selectStaleAlbumIds(state).length > 0
}

/** True while no change on the server is known to be missing, so an absent entity is gone. */
export function selectIsLibraryCurrent (state) {
  return !selectNeedsSync(state) && !selectIsFetchingList(state)
}
