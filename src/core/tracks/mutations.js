import { mergeOrder } from '@takesheet/common/albums.js'

import { compareBySortIndex } from '#core/library/album-state.js'
import { defineMutation } from '#core/queue/define-mutation.js'
import {
  addEntity, filterEntities, removeEntity, replaceEntities, updateEntity
} from '#core/utils/entities.js'

/** Payload: `{ albumId, trackId, title }`. */
export const createTrack = defineMutation({
  type: 'createTrack',
  createsDestination: true,
  buildRequest: ({ albumId, trackId, title }) => ({
    method: 'POST', path: '/tracks', body: { id: trackId, albumId, title }
  }),
  applyMutation (album, { albumId, trackId, title, createdAt }) {
    const sortIndexes = Object.values(album.tracksById).map(track => track.sortIndex)
    const sortIndex = Math.max(-1, ...sortIndexes) + 1
    const track = {
      id: trackId, albumId, title, colour: 'none', mainTakeId: null, sortIndex, createdAt
    }
    return { ...album, tracksById: addEntity(album.tracksById, track) }
  }
})

/** Payload: `{ albumId, trackId, changes: { title?, colour? } }`. */
export const updateTrack = defineMutation({
  type: 'updateTrack',
  buildRequest: ({ trackId, changes }) => ({
    method: 'PATCH', path: `/tracks/${trackId}`, body: changes
  }),
  applyMutation: (album, { trackId, changes }) => ({
    ...album, tracksById: updateEntity(album.tracksById, trackId, changes)
  })
})

/** Payload: `{ albumId, trackId, takeId }`. */
export const setMainTake = defineMutation({
  type: 'setMainTake',
  buildRequest: ({ trackId, takeId }) => ({
    method: 'PATCH', path: `/tracks/${trackId}`, body: { mainTakeId: takeId }
  }),
  applyMutation (album, { trackId, takeId }) {
    if (album.takesById[takeId]?.trackId !== trackId) return album
    return { ...album, tracksById: updateEntity(album.tracksById, trackId, { mainTakeId: takeId }) }
  }
})

/** Payload: `{ albumId, trackIds }`. */
export const reorderTracks = defineMutation({
  type: 'reorderTracks',
  buildRequest: ({ albumId, trackIds }) => ({
    method: 'PUT', path: `/albums/${albumId}/track-order`, body: { trackIds }
  }),
  applyMutation (album, { trackIds }) {
    const { tracksById } = album
    const currentIds = Object.values(tracksById).sort(compareBySortIndex).map(track => track.id)
    const tracks = mergeOrder(currentIds, trackIds)
      .map((trackId, sortIndex) => ({ ...tracksById[trackId], sortIndex }))
    return { ...album, tracksById: replaceEntities(tracksById, tracks) }
  }
})

/** Payload: `{ albumId, trackId, title }`. Views dispatch `deleteTrackWithUndo`. */
export const deleteTrack = defineMutation({
  type: 'deleteTrack',
  ignoresNotFound: true,
  buildRequest: ({ trackId }) => ({ method: 'DELETE', path: `/tracks/${trackId}` }),
  applyMutation: (album, { trackId }) => ({
    ...album,
    tracksById: removeEntity(album.tracksById, trackId),
    takesById: filterEntities(album.takesById, take => take.trackId !== trackId)
  })
})

/** Payload: `{ albumId, trackId, title, track?, takes? }`. */
export const restoreTrack = defineMutation({
  type: 'restoreTrack',
  createsDestination: true,
  buildRequest: ({ trackId }) => ({ method: 'POST', path: `/tracks/${trackId}/restore`, body: {} }),
  applyMutation (album, { track, takes }) {
    if (!track) return album
    return {
      ...album,
      tracksById: addEntity(album.tracksById, track),
      takesById: takes.reduce(addEntity, album.takesById)
    }
  }
})
