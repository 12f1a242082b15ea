// A target is `{ album }`, `{ album, track }` or `{ album, take }`: the row that is deleted or
// restored, with its album.

/** Returns `[tableName, filter]` for the target's row and its descendants. */
function listSubtreeFilters ({ album, track, take }) {
  if (take) return [['takes', { id: take.id }]]
  if (track) return [['tracks', { id: track.id }], ['takes', { trackId: track.id }]]
  const albumId = album.id
  return [['albums', { id: albumId }], ['tracks', { albumId }], ['takes', { albumId }]]
}

export function getDeletionId ({ album, track, take }) {
  return (take ?? track ?? album).deletionId
}

export function findDeletion (database, id) {
  return database('deletions').where({ id }).first()
}

/** Stamps one new deletion on the target and its live descendants. */
export async function assignDeletion (transaction, target, userId) {
  const [{ id: deletionId }] = await transaction('deletions')
    .insert({ albumId: target.album.id, deletedBy: userId }, 'id')
  for (const [tableName, filter] of listSubtreeFilters(target)) {
    await transaction(tableName).where({ ...filter, deletionId: null }).update({ deletionId })
  }
}

/**
 * Gives a take that was deleted with its track a deletion of its own. That one is dated just before
 * the track's, because a take must be erased before its track.
 */
export async function separateDeletion (transaction, take, userId) {
  const { deletedAt } = await findDeletion(transaction, take.deletionId)
  const [{ id: deletionId }] = await transaction('deletions')
    .insert({ albumId: take.albumId, deletedBy: userId, deletedAt: new Date(deletedAt - 1) }, 'id')
  await transaction('takes').where({ id: take.id }).update({ deletionId })
}

/** Clears the target, the descendants that were deleted with it, and its ancestors. */
export async function clearDeletion (transaction, target) {
  const deletionId = getDeletionId(target)
  for (const [tableName, filter] of listSubtreeFilters(target)) {
    await transaction(tableName).where({ ...filter, deletionId }).update({ deletionId: null })
  }
  const { album, take } = target
  if (take) await transaction('tracks').where({ id: take.trackId }).update({ deletionId: null })
  await transaction('albums').where({ id: album.id }).update({ deletionId: null })
}

/**
 * Returns `[{ uploaderId, durationMs }]`: the quota that deleting a live target frees, or that
 * restoring a deleted one needs.
 */
export function listUsageByUploader (database, target) {
  const [, filter] = listSubtreeFilters(target).at(-1)
  return database('takes')
    .where({ ...filter, deletionId: getDeletionId(target) })
    .whereNot({ status: 'failed' })
    .groupBy('uploaderId')
    .select('uploaderId')
    .sum({ durationMs: 'durationMs' })
}

/** Returns the deleted rows' keys. */
export function deleteTakeRows (database, filter) {
  return database('takes').where(filter).delete(['sourceKey', 'aacKey'])
}

/** Deletes an album that holds no takes, with everything that refers to it. */
export async function deleteAlbumRows (database, albumId) {
  await database('tracks').where({ albumId }).delete()
  await database('albums').where({ id: albumId }).delete()
}

/** Deletes a deletion that no take carries, with its tracks. */
export async function deleteDeletionRows (database, deletionId) {
  await database('tracks').where({ deletionId }).delete()
  await database('deletions').where({ id: deletionId }).delete()
}

export async function hasTakes (database, albumId) {
  return Boolean(await database('takes').where({ albumId }).first('id'))
}

/** Lets a repeated erase succeed, and keeps a repeated create from bringing the take back. */
export function insertErasedTake (database, { id, uploaderId }) {
  return database('erasedTakes').insert({ id, uploaderId }).onConflict('id').merge()
}

export async function isErasedTake (database, { takeId, userId }) {
  return Boolean(await database('erasedTakes').where({ id: takeId, uploaderId: userId }).first())
}

/** Returns the ids of the albums that hold the user's membership, takes or comments. */
export async function listAlbumIdsWithUser (database, userId) {
  const { rows } = await database.raw(`
    select album_id from memberships where user_id = :userId
    union select album_id from takes where uploader_id = :userId
    union select album_id from comments join takes on takes.id = take_id where author_id = :userId
  `, { userId })
  return rows.map(row => row.albumId)
}
