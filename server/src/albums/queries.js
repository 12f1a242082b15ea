const COUNT_JOINS = `
  cross join lateral (
    select count(*) as track_count from tracks
    where tracks.album_id = albums.id and tracks.deletion_id is null
  ) as track_totals
  cross join lateral (
    select count(*) as take_count, coalesce(sum(duration_ms), 0) as duration_ms from takes
    where takes.album_id = albums.id and takes.deletion_id is null
  ) as take_totals
`

/** A knex modifier that adds the totals of live tracks and takes to a query on `albums`. */
export function addAlbumCounts (query) {
  query.joinRaw(COUNT_JOINS).select('trackCount', 'takeCount', 'durationMs')
}

function selectMemberAlbums (database, userId) {
  return database('albums')
    .join('memberships', 'memberships.albumId', 'albums.id')
    .where('memberships.userId', userId)
}

function selectLibrary (database, userId) {
  return selectMemberAlbums(database, userId)
    .whereNull('albums.deletionId')
    .orderBy(['memberships.sortIndex', 'albums.id'])
}

export function listAlbums (database, userId) {
  return selectLibrary(database, userId)
    .select('albums.*', 'memberships.sortIndex')
    .modify(addAlbumCounts)
}

/** Returns the ids of the user's live albums, in the user's order. */
export function listAlbumIds (database, userId) {
  return selectLibrary(database, userId).pluck('albums.id')
}

export function findAlbum (database, id) {
  return database('albums').where({ id }).first()
}

/** Returns the album, live or deleted, with the member's `sortIndex`. */
export function findMemberAlbum (database, { albumId, userId }) {
  return selectMemberAlbums(database, userId)
    .where('albums.id', albumId)
    .first('albums.*', 'memberships.sortIndex')
}

/** Locks and returns the albums. Lock order: seat pools, users, albums, takes; each by id. */
export function lockAlbums (transaction, albumIds) {
  return transaction('albums').whereIn('id', albumIds).orderBy('id').forNoKeyUpdate()
}

/** Returns undefined when the id is in use. */
export async function insertAlbum (database, fields) {
  const [album] = await database('albums').insert(fields, '*').onConflict('id').ignore()
  return album
}

export function updateAlbum (database, id, changes) {
  return database('albums').where({ id }).update(changes)
}

/** Returns `[{ id, revision, memberIds }]`. */
export function incrementRevisions (database, albumIds, { isActivity }) {
  const memberIds = 'array(select user_id from memberships where album_id = albums.id) member_ids'
  return database('albums')
    .whereIn('id', albumIds)
    .update({
      revision: database.raw('revision + 1'),
      updatedAt: database.raw(isActivity ? 'clock_timestamp()' : 'updated_at')
    })
    .returning(['id', 'revision', database.raw(memberIds)])
}

export function updateAlbumOrder (database, { userId, albumIds }) {
  return database.raw(`
    update memberships set sort_index = ordered.position - 1
    from unnest(?::uuid[]) with ordinality as ordered (album_id, position)
    where memberships.album_id = ordered.album_id and memberships.user_id = ?
  `, [albumIds, userId])
}
