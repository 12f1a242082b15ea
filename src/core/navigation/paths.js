export const LIBRARY_PATH = '/'
export const PLAYER_PATH = '/player'
export const RECORDER_PATH = '/recorder'
export const PENDING_PATH = '/pending'
export const SETTINGS_PATH = '/settings'
export const STORAGE_PATH = '/settings/storage'
export const FREE_SPACE_PATH = '/settings/storage/takes'
export const SEATS_PATH = '/settings/seats'
export const RECENTLY_DELETED_PATH = '/settings/recently-deleted'

export function getAlbumPath (albumId) {
  return `/albums/${albumId}`
}

export function getTrackPath (trackId) {
  return `/tracks/${trackId}`
}

export function getPersonPath (userId) {
  return `/people/${userId}`
}

export function getInvitePath (token) {
  return `/invites/${token}`
}

export function getSeatCodePath (code) {
  return `/seat-codes/${code}`
}

/** Returns the page stack from the library down to `track`. */
export function getTrackStack (track) {
  return [LIBRARY_PATH, getAlbumPath(track.albumId), getTrackPath(track.id)]
}
