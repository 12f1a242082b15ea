// Direct database writes, for states that would take the API days or thousands of requests.
import { randomUUID } from 'node:crypto'
import { buildTake } from './requests.js'

/** Moves the time in `column` back by `ageMs`, for the rows of a knex `query`. */
export function backdateRows (query, column, ageMs) {
  return query.update({ [column]: query.client.raw("?? - ? * interval '1 ms'", [column, ageMs]) })
}

/** Inserts `rowCount` rows with the same `columns`, and returns their ids. */
export async function insertRows (database, tableName, rowCount, columns) {
  const ids = Array.from({ length: rowCount }, () => randomUUID())
  await database.batchInsert(tableName, ids.map(id => ({ ...columns, id })))
  return ids
}

/** Inserts takes of `user` into `track`, past the quota and limit checks. */
export function insertTakes (database, { user, track }, rowCount, columns) {
  return insertRows(database, 'takes', rowCount, buildTake({
    albumId: track.albumId, trackId: track.id, uploaderId: user.id, ...columns
  }))
}
