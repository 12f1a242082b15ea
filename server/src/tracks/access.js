import { lockMemberAlbum } from '../albums/access.js'
import { createNotFoundError } from '../http/api-error.js'
import { findTrack } from './queries.js'

/** Locks the track's album and returns `{ track, album }`, or throws 404. */
export async function lockMemberTrack (transaction, { trackId, userId, allowsDeleted }) {
  const albumId = (await findTrack(transaction, trackId))?.albumId
  if (!albumId) throw createNotFoundError()
  const album = await lockMemberAlbum(transaction, { albumId, userId, allowsDeleted })

  const track = await findTrack(transaction, trackId)
  if (!track || (track.deletionId && !allowsDeleted)) throw createNotFoundError()
  return { track, album }
}

/** Returns the `{ trackId, userId }` of a request to `/tracks/:id`. */
export function getTrackAccess (request) {
  return { trackId: request.params.id, userId: request.userId }
}
