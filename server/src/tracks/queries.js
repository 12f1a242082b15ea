import { countRows } from '../database/database.js'

export function findTrack (database, id) {
  return database('tracks').where({ id }).first()
}

export function listTracks (database, albumId) {
  return database('tracks').where({ albumId, deletionId: null }).orderBy(['sortIndex', 'createdAt'])
}

export function countTracks (database, albumId) {
  return countRows(database('tracks').where({ albumId, deletionId: null }))
}

/** Puts the track last in its album. Returns undefined when the id is in use. */
export async function insertTrack (database, fields) {
  const sortIndex = database('tracks')
    .where({ albumId: fields.albumId })
    .select(database.raw('coalesce(max(sort_index) + 1, 0)'))
  const [track] = await database('tracks')
    .insert({ ...fields, sortIndex }, '*')
    .onConflict('id')
    .ignore()
  return track
}

export async function updateTrack (database, id, changes) {
  const [track] = await database('tracks').where({ id }).update(changes, '*')
  return track
}

export function clearMainTake (database, takeId) {
  return database('tracks').where({ mainTakeId: takeId }).update({ mainTakeId: null })
}

export function updateTrackOrder (database, trackIds) {
  return database.raw(`
    update tracks set sort_index = ordered.position - 1
    from unnest(?::uuid[]) with ordinality as ordered (id, position)
    where tracks.id = ordered.id and tracks.sort_index <> ordered.position - 1
  `, [trackIds])
}
