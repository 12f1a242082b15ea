import { DELETION_RETENTION_MS } from '@takesheet/common/limits.js'
import { DAY_MS } from '@takesheet/common/time.js'
import { buildTimeFromNow } from '../database/database.js'

const IDLE_SESSION_LIFETIME_MS = 365 * DAY_MS

const EXPIRING_TABLES = [
  { tableName: 'signInCodes', column: 'expiresAt', retentionMs: 0 },
  { tableName: 'signInNonces', column: 'expiresAt', retentionMs: 0 },
  { tableName: 'rateLimits', column: 'expiresAt', retentionMs: 0 },
  // An expired invite is kept, so that its link says "expired" and not "invalid".
  { tableName: 'invites', column: 'expiresAt', retentionMs: 90 * DAY_MS },
  { tableName: 'sessions', column: 'lastUsedAt', retentionMs: IDLE_SESSION_LIFETIME_MS },
  { tableName: 'accountDeletions', column: 'deletedAt', retentionMs: IDLE_SESSION_LIFETIME_MS },
  { tableName: 'erasedTakes', column: 'erasedAt', retentionMs: DELETION_RETENTION_MS }
]

export async function deleteExpiredRows (database) {
  for (const { tableName, column, retentionMs } of EXPIRING_TABLES) {
    await database(tableName).where(column, '<', buildTimeFromNow(database, -retentionMs)).delete()
  }
}

/** Oldest first: a take that was deleted before its track must also be erased before it. */
export function listExpiredDeletions (database) {
  return database('deletions')
    .where('deletedAt', '<', buildTimeFromNow(database, -DELETION_RETENTION_MS))
    .orderBy('deletedAt')
}

/** Returns `[{ id, progressedAt }]` for takes that have made no progress for `timeoutMs`. */
export function listStalledTakes (database, status, timeoutMs) {
  return database('takes')
    .where({ status })
    .where('progressedAt', '<', buildTimeFromNow(database, -timeoutMs))
    .select('id', 'progressedAt')
}
