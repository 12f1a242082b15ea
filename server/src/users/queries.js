export function findUser (database, id) {
  return database('users').where({ id }).first()
}

/** Returns the user with the normalized `email`, creating the account on its first sign-in. */
export async function upsertUserByEmail (database, email) {
  const [user] = await database('users').insert({ email }, '*').onConflict('email').merge()
  return user
}

/** Locks and returns the users. Lock order: seat pools, users, albums, takes; each by id. */
export function lockUsers (transaction, userIds) {
  return transaction('users').whereIn('id', userIds).orderBy('id').forNoKeyUpdate()
}

export function updateUser (database, id, changes) {
  return database('users').where({ id }).update(changes)
}

/** Returns the avatar's key if `viewerId` is that user or shares a live album with them. */
export async function findVisibleAvatarKey (database, { userId, viewerId }) {
  const sharedAlbums = database('memberships as own')
    .join('memberships as other', 'other.albumId', 'own.albumId')
    .join('albums', 'albums.id', 'own.albumId')
    .where({ 'own.userId': viewerId, 'other.userId': userId, 'albums.deletionId': null })
  const user = await database('users')
    .where({ id: userId })
    .where(query => query.where({ id: viewerId }).orWhereExists(sharedAlbums))
    .first('avatarKey')
  return user?.avatarKey
}
