const USAGE_COLUMNS = `
  get_user_plan(:userId:) as plan,
  (
    select coalesce(sum(counted.duration_ms), 0) from takes as counted
    where counted.uploader_id = :userId:
      and counted.deletion_id is null and counted.status <> 'failed'
  ) as used_ms
`

/** Returns the columns `plan` and `usedMs` of the user in `userIdColumn`, for a `select`. */
export function buildUsageColumns (database, userIdColumn) {
  return database.raw(USAGE_COLUMNS, { userId: userIdColumn })
}

/** Returns `{ plan, usedMs }`. Lock the user first when the result decides a write. */
export function getUsage (database, userId) {
  return database('users').where({ id: userId }).first(buildUsageColumns(database, 'users.id'))
}

/** Sums the declared sizes of the user's unfinished, failed and deleted sources. */
export async function sumUncountedSourceBytes (database, userId) {
  const { byteCount } = await database('takes')
    .where({ uploaderId: userId })
    .whereRaw("(deletion_id is not null or status <> 'ready')")
    .first(database.raw('coalesce(sum(source_byte_count), 0) as byte_count'))
  return byteCount
}
