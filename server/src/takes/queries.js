import { countRows } from '../database/database.js'

const MAX_OWN_TAKE_COUNT = 100

// Every column except the large ones, `beats` and `thumbnailPeaks`.
const TAKE_COLUMNS = [
  'id', 'albumId', 'trackId', 'uploaderId', 'name', 'colour', 'sourceType', 'recordedAt',
  'timeZone', 'durationMs', 'trimStartMs', 'tempoBpm', 'status', 'failureCode', 'progressedAt',
  'sourceKey', 'sourceExtension', 'sourceByteCount', 'receivedBytes', 'aacKey', 'aacByteCount',
  'beatsStatus', 'beatOffsetFix', 'beatRateMultiplier', 'deletionId', 'createdAt'
].map(column => `takes.${column}`)

const COMMENT_JOINS = `
  cross join lateral (
    select count(*) as open_comment_count from comments
    where take_id = takes.id and parent_id is null and not done and not is_deleted
  ) as open_comments
  left join lateral (
    select created_at as last_comment_at, author_id as last_comment_author_id from comments
    where take_id = takes.id and not is_deleted
    order by created_at desc limit 1
  ) as last_comment on true
`

/** Selects takes with the fields that the API adds to their columns. */
function selectTakeEntities (database) {
  return database('takes')
    .join('users', 'users.id', 'takes.uploaderId')
    .joinRaw(COMMENT_JOINS)
    .select(TAKE_COLUMNS)
    .select('takes.thumbnailPeaks', 'users.displayName as uploaderName')
    .select('openComments.*', 'lastComment.*')
}

export function findTake (database, id) {
  return database('takes').where({ id }).first(TAKE_COLUMNS)
}

export function lockTakeRow (transaction, id) {
  return findTake(transaction, id).forNoKeyUpdate()
}

export function findTakeEntity (database, id) {
  return selectTakeEntities(database).where('takes.id', id).first()
}

export function findTakeWithPeaks (database, id) {
  return selectTakeEntities(database)
    .leftJoin('takeAnalyses', 'takeAnalyses.takeId', 'takes.id')
    .where('takes.id', id)
    .first('takeAnalyses.peaks', 'takes.beats')
}

export function listSnapshotTakes (database, { albumId, userId }) {
  const openedTakes = database('openedTakes').where({ userId }).as('opened')
  return selectTakeEntities(database)
    .leftJoin(openedTakes, 'opened.takeId', 'takes.id')
    .where({ 'takes.albumId': albumId, 'takes.deletionId': null })
    .orderByRaw('takes.recorded_at desc, takes.created_at desc')
    .select('opened.seenCommentAt', database.raw('opened.take_id is not null as is_opened'))
}

export function listLongestOwnTakes (database, userId) {
  // The limit applies before the joins, so their cost does not grow with the user's take count.
  const takeIds = database('takes')
    .where({ uploaderId: userId, deletionId: null })
    .orderByRaw('duration_ms desc, id')
    .limit(MAX_OWN_TAKE_COUNT)
    .select('id')
  return selectTakeEntities(database)
    .join('tracks', 'tracks.id', 'takes.trackId')
    .join('albums', 'albums.id', 'takes.albumId')
    .whereIn('takes.id', takeIds)
    .orderByRaw('takes.duration_ms desc, takes.id')
    .select('albums.title as albumTitle', 'tracks.title as trackTitle')
}

export function countTakes (database, trackId) {
  return countRows(database('takes').where({ trackId, deletionId: null }))
}

/** Returns false when the id is in use. */
export async function insertTake (database, fields) {
  const rows = await database('takes').insert(fields, 'id').onConflict('id').ignore()
  return rows.length > 0
}

export function updateTake (database, id, changes) {
  return database('takes').where({ id }).update(changes)
}
