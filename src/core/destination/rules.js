// Rules for choosing the album and the track that a take goes to.
import {
  MAX_ALBUMS_PER_USER, MAX_TAKES_PER_TRACK, MAX_TRACKS_PER_ALBUM
} from '@takesheet/common/limits.js'
import { compareStrings } from '@takesheet/common/text.js'

// A longer number is a year or a date, not a position in a series.
const SERIES_NUMBER_PATTERN = /^\d{1,3}$/

/** Returns `label` and a number above both the count of `names` and their highest such number. */
export function buildNextName (label, names) {
  const prefix = `${label} `
  const numbers = names
    .filter(name => name.startsWith(prefix))
    .map(name => name.slice(prefix.length))
    .filter(suffix => SERIES_NUMBER_PATTERN.test(suffix))
    .map(Number)
  return `${prefix}${Math.max(names.length, ...numbers) + 1}`
}

/** Returns the album of `trackId`, else `albumId`, else the last active one, else undefined. */
export function findSuggestedAlbum (albums, { albumId, trackId }) {
  return albums.find(album => album.tracksById[trackId]) ??
    albums.find(album => album.id === albumId) ??
    [...albums].sort((first, second) => compareStrings(second.updatedAt, first.updatedAt))[0]
}

/** Returns the members of `targetAlbum` who are not members of `sourceAlbum`. */
export function listMembersGainingAccess (sourceAlbum, targetAlbum) {
  const sourceMemberIds = new Set(sourceAlbum.members.map(member => member.id))
  return targetAlbum.members.filter(member => !sourceMemberIds.has(member.id))
}

/**
 * Returns the code of the limit that adding `takeCount` takes would exceed, or null. A summary is
 * undefined for an album or a track that would be created.
 */
export function findExceededLimit ({ albumCount, albumSummary, trackSummary, takeCount }) {
  if (!albumSummary && albumCount >= MAX_ALBUMS_PER_USER) return 'too_many_albums'
  if (!trackSummary && albumSummary?.trackCount >= MAX_TRACKS_PER_ALBUM) return 'too_many_tracks'
  if ((trackSummary?.takeCount ?? 0) + takeCount > MAX_TAKES_PER_TRACK) return 'too_many_takes'
  return null
}
