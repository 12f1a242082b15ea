// The library as the user sees it: confirmed albums, with unsent takes and pending edits applied.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import {
  applyMutationToAlbum, getMutationAlbumIds, selectMutations
} from '#core/queue/index.js'
import { selectUserId } from '#core/session/index.js'
import { buildLocalTake, selectUnsentRecords } from '#core/uploads/index.js'
import { addEntity } from '#core/utils/entities.js'

import { findTake, findTrack } from './album-state.js'
import { selectConfirmedAlbums } from './slice.js'
import { summarizeAlbum } from './summaries.js'

// Each step is memoized, so an edit recomputes one step of one album and the rest keep identity.
const applyMutationMemoized = weakMapMemoize(
  (mutation, album) => applyMutationToAlbum(album, mutation)
)
const addLocalTake = weakMapMemoize((record, album) => ({
  ...album, takesById: addEntity(album.takesById, buildLocalTake(record))
}))

function applyMutations (albumsById, mutations) {
  for (const mutation of mutations) {
    for (const albumId of getMutationAlbumIds(mutation)) {
      const album = applyMutationMemoized(mutation, albumsById[albumId])
      if (album) albumsById[albumId] = album
      else delete albumsById[albumId]
    }
  }
}

const selectLocalOnlyRecords = createSelector(
  [selectConfirmedAlbums, selectUnsentRecords],
  (albumsById, records) => records.filter(record => !findTake(albumsById, record.id))
)

export const selectAlbumsById = createSelector(
  [selectConfirmedAlbums, selectLocalOnlyRecords, selectMutations],
  (confirmedAlbumsById, records, mutations) => {
    const albumsById = { ...confirmedAlbumsById }
    // An unsent take needs its album, and the other edits can refer to that take.
    applyMutations(albumsById, mutations.filter(({ type }) => type === 'createAlbum'))
    for (const record of records) {
      const album = albumsById[record.albumId]
      if (album) albumsById[album.id] = addLocalTake(record, album)
    }
    applyMutations(albumsById, mutations.filter(({ type }) => type !== 'createAlbum'))
    return albumsById
  }
)

export const selectAlbums = createSelector([selectAlbumsById], Object.values)

export function selectAlbum (state, albumId) {
  return selectAlbumsById(state)[albumId]
}

export function selectMember (state, albumId, userId) {
  return selectAlbum(state, albumId)?.members.find(({ id }) => id === userId)
}

export const selectTrack = createSelector([selectAlbumsById, (state, id) => id], findTrack)

export const selectTake = createSelector([selectAlbumsById, (state, id) => id], findTake)

/** See `summarizeAlbum`. Undefined where the album does not exist. */
export function selectAlbumSummary (state, albumId) {
  const album = selectAlbum(state, albumId)
  return album && summarizeAlbum(album.tracksById, album.takesById, selectUserId(state))
}

/** See `summarizeTrack`. Undefined where the track does not exist. */
export function selectTrackSummary (state, trackId) {
  const track = selectTrack(state, trackId)
  return track && selectAlbumSummary(state, track.albumId).trackSummariesById[trackId]
}
