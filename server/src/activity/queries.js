const MAX_LISTENING_ENTRY_COUNT = 20

/** `seenCommentAt` never moves backwards, whatever order a user's devices report in. */
export function upsertOpenedTake (database, { takeId, userId, seenCommentAt }) {
  const latestTime = 'greatest(opened_takes.seen_comment_at, excluded.seen_comment_at)'
  return database('openedTakes')
    .insert({ takeId, userId, seenCommentAt })
    .onConflict(['takeId', 'userId'])
    .merge({ seenCommentAt: database.raw(latestTime) })
}

export function upsertListeningEntry (database, { albumId, userId, takeId }) {
  return database('listeningEntries')
    .insert({ albumId, userId, takeId, playedAt: database.fn.now() })
    .onConflict(['albumId', 'userId'])
    .merge()
}

export function deleteListeningEntries (database, filter) {
  return database('listeningEntries').where(filter).delete()
}

/** Lists what the other members of the user's albums played last, newest first. */
export function listListeningEntries (database, userId) {
  return database('memberships')
    .join('listeningEntries as entries', 'entries.albumId', 'memberships.albumId')
    .join('takes', { 'takes.id': 'entries.takeId', 'takes.albumId': 'entries.albumId' })
    .join('users', 'users.id', 'entries.userId')
    .where({ 'memberships.userId': userId, 'takes.deletionId': null })
    .whereNot('entries.userId', userId)
    .orderBy('entries.playedAt', 'desc')
    .limit(MAX_LISTENING_ENTRY_COUNT)
    .select('entries.*', 'users.displayName', 'takes.trackId')
}
