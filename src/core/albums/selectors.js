import { createSelector } from '@reduxjs/toolkit'
import { canDeleteAlbum, canRemoveMembers } from '@takesheet/common/albums.js'
import { sumNumbers } from '@takesheet/common/numbers.js'

import { selectCachedByteCounts, selectDownloadReasons } from '#core/downloads/index.js'
import { listReadyTakes, selectAlbums } from '#core/library/index.js'
import { sortAlbums } from '#core/library/sorting.js'
import { selectPreference } from '#core/preferences/index.js'
import { selectLanguage } from '#core/profile/index.js'
import { selectUserId } from '#core/session/index.js'

export function selectAlbumSortOrder (state) {
  return selectPreference(state, 'albumSortOrder')
}

export const selectSortedAlbums = createSelector(
  [selectAlbums, selectAlbumSortOrder, selectLanguage],
  sortAlbums
)

export const selectAlbumsOfMember = createSelector(
  [selectSortedAlbums, (state, userId) => userId],
  (albums, userId) => albums.filter(album => album.members.some(({ id }) => id === userId))
)

export const selectAlbumPermissions = createSelector(
  [(state, album) => album, selectUserId],
  ({ createdBy, members }, userId) => {
    const membership = { createdBy, memberIds: members.map(member => member.id), userId }
    return {
      canDelete: canDeleteAlbum(membership),
      canRemoveMembers: canRemoveMembers(membership),
      // The only member deletes the album instead.
      canLeave: members.length > 1
    }
  }
)

/** The state of "Download album". Only `ready` takes count, since others have no AAC copy. */
export const selectAlbumDownload = createSelector(
  [(state, album) => album.takesById, selectCachedByteCounts, selectDownloadReasons],
  (takesById, cachedByteCounts, downloadReasons) => {
    const takes = listReadyTakes(takesById)
    const missingTakes = takes.filter(take => !(take.id in cachedByteCounts))
    const queuedTakes = missingTakes.filter(take => downloadReasons[take.id] === 'album')
    return {
      takeCount: takes.length,
      cachedCount: takes.length - missingTakes.length,
      missingByteCount: sumNumbers(missingTakes.map(take => take.aacByteCount)),
      queuedTakeIds: queuedTakes.map(take => take.id),
      isDownloading: queuedTakes.length > 0,
      isDownloaded: takes.length > 0 && missingTakes.length === 0
    }
  }
)
