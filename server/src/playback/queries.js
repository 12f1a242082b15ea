import { buildUsageColumns } from '../quota/queries.js'

const MEMBER_TAKE_JOIN = `
  left join takes on takes.id = ? and takes.deletion_id is null and exists (
    select from memberships
    where memberships.album_id = takes.album_id and memberships.user_id = sessions.user_id
  )
`

/**
 * Reads everything that authorizes a range request in one prepared statement. `sessionColumn` is
 * 'id' or 'tokenHash'. Returns undefined for an unknown session, else `{ status, aacKey, plan,
 * usedMs }`, whose `status` is null unless the take is live and the user is a member.
 */
export async function findStreamAccess (database, { takeId, sessionColumn, sessionValue }) {
  const [access] = await database('sessions')
    .joinRaw(MEMBER_TAKE_JOIN, [takeId])
    .where(`sessions.${sessionColumn}`, sessionValue)
    .select('takes.status', 'takes.aacKey', buildUsageColumns(database, 'sessions.userId'))
    .options({ name: `stream-access-by-${sessionColumn}` })
  return access
}

/** `column` is 'finePeaks' or 'packetIndex'. */
export async function findAnalysis (database, takeId, column) {
  const analysis = await database('takeAnalyses').where({ takeId }).first(column)
  return analysis?.[column]
}
