export function lockSession (transaction, id) {
  return transaction('sessions').where({ id }).forNoKeyUpdate().first('id')
}

/** A session has one token, and a token belongs to the session that registered it last. */
export async function replacePushToken (transaction, pushToken) {
  await transaction('pushTokens').where({ sessionId: pushToken.sessionId }).delete()
  await transaction('pushTokens').insert(pushToken).onConflict('token').merge()
}

export function deletePushToken (database, token) {
  return database('pushTokens').where({ token }).delete()
}

/** Returns a query for the devices of the album's other members who have `preferenceName` on. */
export function selectRecipientDevices (database, { albumId, authorId, preferenceName }) {
  return database('pushTokens')
    .join('users', 'users.id', 'pushTokens.userId')
    .join('memberships', 'memberships.userId', 'users.id')
    .where({ albumId, [preferenceName]: true })
    .whereNot('users.id', authorId)
    .select('sessionId', 'token', 'platform', 'environment', {
      userLocale: 'users.locale',
      deviceLocale: 'pushTokens.locale'
    })
}

function selectLiveTakes (database) {
  return database('takes')
    .join('tracks', 'tracks.id', 'takes.trackId')
    .join('albums', 'albums.id', 'takes.albumId')
    .whereNull('takes.deletionId')
    .select('takes.albumId', { trackTitle: 'tracks.title', albumTitle: 'albums.title' })
}

/** Returns undefined once the comment, its take or its author's account is deleted. */
export function findCommentDetails (database, commentId) {
  return selectLiveTakes(database)
    .join('comments', 'comments.takeId', 'takes.id')
    .join('users', 'users.id', 'comments.authorId')
    .where({ 'comments.id': commentId, isDeleted: false })
    .first('comments.*', { authorName: 'displayName' })
}

/** Returns those of the takes that are not deleted, oldest first. */
export function listTakeDetails (database, takeIds) {
  return selectLiveTakes(database)
    .join('users', 'users.id', 'takes.uploaderId')
    .whereIn('takes.id', takeIds)
    .orderBy('takes.createdAt')
    .select('takes.id', 'takes.name', { authorId: 'uploaderId', authorName: 'displayName' })
}

export function insertPendingImport (database, takeId) {
  return database('pendingImportNotifications').insert({ takeId }).onConflict().ignore()
}

/** Returns a query for the live imports that share the album and the uploader of `takeId`. */
function selectSiblingImports (database, takeId) {
  const take = database('takes').where({ id: takeId }).select('albumId', 'uploaderId')
  return database('takes')
    .whereIn(['albumId', 'uploaderId'], take)
    .where({ sourceType: 'import', deletionId: null })
}

/** Returns `[{ id, ageMs }]`, where `ageMs` is the time since the take became ready. */
export function listPendingImports (database, takeId) {
  return selectSiblingImports(database, takeId)
    .join('pendingImportNotifications', 'takeId', 'takes.id')
    .select('id', database.raw('extract(epoch from now() - ready_at) * 1000 as age_ms'))
}

export async function hasUnfinishedImports (database, takeId) {
  const take = await selectSiblingImports(database, takeId)
    .whereIn('status', ['uploading', 'processing'])
    .first('id')
  return Boolean(take)
}

/** Returns the deleted ids, so only one of two concurrent calls receives each. */
export async function deletePendingImports (database, takeIds) {
  const rows = await database('pendingImportNotifications')
    .whereIn('takeId', takeIds)
    .delete(['takeId'])
  return rows.map(row => row.takeId)
}
