// Albums as the store holds them, for tests that need no server.
import { indexById } from '#core/utils/entities.js'

const TIMESTAMP = '2026-01-05T20:14:00.000Z'

export const MARA = { id: 'mara', displayName: 'Mara', plan: 'free', usedMs: 0 }
export const JAVI = { id: 'javi', displayName: 'Javi Peña' }

/** Returns an album of MARA. A track's id is the album's id and its index, such as `ep-0`. */
export function buildStoredAlbum ({ id = 'ep', trackTitles = [], takes = [], ...fields } = {}) {
  const tracks = trackTitles.map((title, sortIndex) => (
    { id: `${id}-${sortIndex}`, albumId: id, title, colour: 'none', sortIndex }
  ))
  return {
    id,
    title: 'Spring EP',
    coverUrl: null,
    createdBy: MARA.id,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    revision: 1,
    sortIndex: 0,
    members: [MARA],
    tracksById: indexById(tracks),
    takesById: indexById(takes),
    ...fields
  }
}

/** Returns a `ready` take of MARA in the first track of the default album. */
export function buildStoredTake (fields) {
  return {
    id: 'take-1',
    albumId: 'ep',
    trackId: 'ep-0',
    uploaderId: MARA.id,
    name: 'Take 1',
    status: 'ready',
    durationMs: 60_000,
    aacByteCount: 1_500_000,
    openCommentCount: 0,
    lastCommentAt: null,
    recordedAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    ...fields
  }
}
