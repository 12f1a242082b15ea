export function listMembers (database, albumId) {
  return database('memberships')
    .join('users', 'users.id', 'memberships.userId')
    .where({ albumId })
    .orderBy(['joinedAt', 'users.id'])
    .select('users.id', 'displayName', 'avatarKey', 'joinedAt')
}

export async function listMemberIds (database, albumId) {
  const memberships = await database('memberships').where({ albumId }).select('userId')
  return memberships.map(membership => membership.userId)
}

/** Puts the album first in the user's order. */
export function insertMembership (database, { albumId, userId }) {
  const sortIndex = database('memberships')
    .where({ userId })
    .select(database.raw('coalesce(min(sort_index) - 1, 0)'))
  return database('memberships').insert({ albumId, userId, sortIndex })
}

export function deleteMembership (database, { albumId, userId }) {
  return database('memberships').where({ albumId, userId }).delete()
}

export async function listMemberAlbumIds (database, userId) {
  const memberships = await database('memberships').where({ userId }).select('albumId')
  return memberships.map(membership => membership.albumId)
}
