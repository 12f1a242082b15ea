// Albums, comments and users have the shapes of the app's store, so the app's mutations edit them.
// What only a server knows is in tables beside them.
import { applyMutationToAlbum, getMutationAlbumIds } from '#core/queue/definitions.js'

export function createState () {
  return {
    usersById: {},
    // Each member is `{ id, joinedAt, sortIndex }`.
    albumsById: {},
    commentsById: {},
    // An album, track or take id → `{ deletedBy, deletedAt }`. Rows deleted together share one.
    deletionsById: new Map(),
    // An album or user id → its cover or avatar as JPEG bytes.
    imagesById: new Map(),
    // `{ chunks, isComplete }`
    sourcesByTakeId: new Map(),
    // The key is `USER_ID/TAKE_ID`. Only an opened take has an entry.
    seenCommentTimesByKey: new Map(),
    listeningEntries: [],
    invitesByToken: new Map(),
    sessionsByToken: new Map(),
    purchaserIdsByReceipt: new Map(),
    poolsByTeacherId: new Map(),
    emails: []
  }
}

export function getTimestamp () {
  return new Date().toISOString()
}

/** Applies one of the app's mutations, given as its action creator, to the albums that it names. */
export function applyEdit ({ albumsById }, { definition }, payload) {
  const mutation = { type: definition.type, payload: { createdAt: getTimestamp(), ...payload } }
  for (const albumId of getMutationAlbumIds(mutation)) {
    albumsById[albumId] = applyMutationToAlbum(albumsById[albumId], mutation)
  }
}

export function changeAlbum ({ albumsById }, albumId, changes) {
  albumsById[albumId] = { ...albumsById[albumId], ...changes }
}

/** `row` is an album, a track or a take. */
export function getRowAlbum ({ albumsById }, row) {
  return albumsById[row.albumId ?? row.id]
}

export function listLiveRows ({ deletionsById }, rowsById) {
  return Object.values(rowsById).filter(row => !deletionsById.has(row.id))
}

/** Includes deleted takes, and takes in albums that the user has left. */
export function listOwnTakes ({ albumsById }, userId) {
  return Object.values(albumsById)
    .flatMap(album => Object.values(album.takesById))
    .filter(take => take.uploaderId === userId)
}

/** Includes deleted comments. The order is that of creation. */
export function listComments ({ commentsById }, takeId) {
  return Object.values(commentsById).filter(comment => comment.takeId === takeId)
}
