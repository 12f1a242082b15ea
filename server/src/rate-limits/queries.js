// Fixed-window counters in PostgreSQL, so that a limit holds across processes. Keys contain email
// and IP addresses, so only their hashes are stored.
import { hashToken } from '../auth/tokens.js'
import { buildTimeFromNow } from '../database/database.js'

/** Counts one attempt and returns `{ attemptCount, remainingMs }` for the current window. */
export async function incrementAttemptCount (database, key, windowMs) {
  const { rows } = await database.raw(`
    insert into rate_limits as stored (key_hash, attempt_count, expires_at) values (?, 1, ?)
    on conflict (key_hash) do update set
      attempt_count = case when stored.expires_at > now() then stored.attempt_count + 1 else 1 end,
      expires_at =
        case when stored.expires_at > now() then stored.expires_at else excluded.expires_at end
    returning attempt_count, extract(epoch from expires_at - now()) * 1000 as remaining_ms
  `, [hashToken(key), buildTimeFromNow(database, windowMs)])
  return rows[0]
}

export function decrementAttemptCount (database, key) {
  return database('rateLimits')
    .where({ keyHash: hashToken(key) })
    .where('attemptCount', '>', 0)
    .decrement('attemptCount')
}
