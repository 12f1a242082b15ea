import { countRows } from '../database/database.js'

function selectComments (database) {
  return database('comments')
    .leftJoin('users', 'users.id', 'comments.authorId')
    .select('comments.*', 'users.displayName as authorName')
}

export function findComment (database, id) {
  return selectComments(database).where('comments.id', id).first()
}

/** Lists live comments, and the deleted parents of live replies, in time order. */
export function listComments (database, takeId) {
  const parentIds = database('comments').where({ takeId, isDeleted: false }).select('parentId')
  return selectComments(database)
    .where({ takeId })
    .where(query => query.where({ isDeleted: false }).orWhereIn('comments.id', parentIds))
    .orderBy(['atMs', 'comments.createdAt'])
}

export function countComments (database, takeId) {
  return countRows(database('comments').where({ takeId, isDeleted: false }))
}

/** Returns false when the id is in use. */
export async function insertComment (database, fields) {
  const rows = await database('comments').insert(fields, 'id').onConflict('id').ignore()
  return rows.length > 0
}

export function updateComment (database, id, changes) {
  return database('comments').where({ id }).update(changes)
}

/** Returns the number of comments that moved. */
export function clampCommentTimes (database, takeId, durationMs) {
  return database('comments')
    .where({ takeId })
    .where('atMs', '>', durationMs)
    .update({ atMs: durationMs })
}
