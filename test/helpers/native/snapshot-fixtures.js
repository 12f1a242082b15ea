import { createI18n } from '#core/i18n.js'
import { buildSignedInSnapshot } from '#core/system-integration/build-snapshot.js'
import { indexById } from '#core/utils/entities.js'

export const USER_ID = 'mara'
export const PLAYED_AT = '2026-03-01T12:00:00.000Z'
export const i18n = createI18n()

function formatDay (dayNumber) {
  return new Date(Date.UTC(2026, 0, dayNumber)).toISOString()
}

/**
 * Returns an album as the store holds it. For each of `dayNumbers` it has the track `ID-DAY`,
 * created on that day with the ready take `ID-DAY-take`.
 */
export function buildAlbum (albumId, { dayNumbers = [1], takeFields } = {}) {
  const tracks = dayNumbers.map(dayNumber => ({
    id: `${albumId}-${dayNumber}`,
    albumId,
    title: `Track ${dayNumber}`,
    createdAt: formatDay(dayNumber)
  }))
  const takes = tracks.map(track => ({
    id: `${track.id}-take`,
    albumId,
    trackId: track.id,
    uploaderId: USER_ID,
    status: 'ready',
    lastCommentAt: null,
    createdAt: track.createdAt,
    ...takeFields
  }))
  return {
    id: albumId,
    title: `Album ${albumId}`,
    coverUrl: null,
    tracksById: indexById(tracks),
    takesById: indexById(takes)
  }
}

export function buildListeningEntry (albumId) {
  return { displayName: 'Javi Ortega', albumId, takeId: `${albumId}-1-take`, playedAt: PLAYED_AT }
}

export function buildSnapshot ({ albums = [], ...inputs }) {
  return buildSignedInSnapshot({
    userId: USER_ID,
    albumsById: indexById(albums),
    photoUrisByAlbumId: {},
    recentListening: [],
    launchToken: 'launch-token',
    t: i18n.getFixedT('en'),
    ...inputs
  })
}
