// An album in the store is the API's album with its `members`, `tracksById` and `takesById`.
import { compareStrings } from '@takesheet/common/text.js'

import { removeEntity, replaceEntities, reuseIfEqual, updateEntity } from '#core/utils/entities.js'

/** The revision of an album that no snapshot has confirmed. */
export const UNSYNCED_REVISION = -1

export function isValidAlbum (album) {
  return Boolean(album.id && album.members && album.tracksById && album.takesById)
}

export function compareBySortIndex (first, second) {
  return first.sortIndex - second.sortIndex || compareStrings(first.createdAt, second.createdAt)
}

export function findTake (albumsById, takeId) {
  return Object.values(albumsById).find(album => album.takesById[takeId])?.takesById[takeId]
}

export function findTrack (albumsById, trackId) {
  return Object.values(albumsById).find(album => album.tracksById[trackId])?.tracksById[trackId]
}

export function listReadyTakes (takesById) {
  return Object.values(takesById).filter(take => take.status === 'ready')
}

export function changeTake (album, takeId, changes) {
  return { ...album, takesById: updateEntity(album.takesById, takeId, changes) }
}

/** Also removes the take's star. */
export function removeTake (album, takeId) {
  const track = album.tracksById[album.takesById[takeId]?.trackId]
  const tracksById = track?.mainTakeId === takeId
    ? updateEntity(album.tracksById, track.id, { mainTakeId: null })
    : album.tracksById
  return { ...album, tracksById, takesById: removeEntity(album.takesById, takeId) }
}

/** Opening a take changes no revision, so a current snapshot can lack the latest marks. */
export function mergeOpenedState (storedTake, take) {
  const seenTimes = [storedTake?.seenCommentAt, take.seenCommentAt].filter(Boolean).sort()
  return {
    ...take,
    isOpened: Boolean(take.isOpened || storedTake?.isOpened),
    seenCommentAt: seenTimes.at(-1) ?? null
  }
}

/** Builds the album from a response of `GET /albums/:id`, reusing each unchanged entity. */
export function mergeSnapshot (storedAlbum, { album, members, tracks, takes }) {
  const markedTakes = takes.map(take => mergeOpenedState(storedAlbum?.takesById[take.id], take))
  return {
    ...album,
    members: reuseIfEqual(storedAlbum?.members, members),
    tracksById: replaceEntities(storedAlbum?.tracksById, tracks),
    takesById: replaceEntities(storedAlbum?.takesById, markedTakes)
  }
}
