/** Returns a subquery for the milliseconds that count against `userId`, a value or a column. */
export function selectUsedMs (database, userId) {
  return database('takes as countedTakes')
    .where('countedTakes.uploaderId', userId)
    // A literal, so that a prepared statement can use the partial index with this predicate.
    .whereRaw("counted_takes.deletion_id is null and counted_takes.status <> 'failed'")
    .select(database.raw('coalesce(sum(counted_takes.duration_ms), 0) as used_ms'))
}

/** Sums the declared sizes of the user's unfinished, failed and deleted sources. */
export async function sumUncountedSourceBytes (database, userId) {
  const { byteCount } = await database('takes')
    .where({ uploaderId: userId })
    .whereRaw("(deletion_id is not null or status <> 'ready')")
    .first(database.raw('coalesce(sum(source_byte_count), 0) as byte_count'))
  return byteCount
}
