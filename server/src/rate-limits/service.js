import { SECOND_MS } from '@takesheet/common/time.js'
import { ApiError } from '../http/api-error.js'
import { decrementAttemptCount, incrementAttemptCount } from './queries.js'

export function createRateLimitError (errorCode, { maxCount, remainingMs }) {
  const retryAfterSeconds = Math.ceil(remainingMs / SECOND_MS)
  const message = `the limit of ${maxCount} attempts is reached; retry in ${retryAfterSeconds} s`
  return new ApiError(errorCode, message, { limit: maxCount, retryAfterSeconds })
}

/**
 * Counts one attempt under `key`, and throws `errorCode` past `limit.maxCount` attempts in
 * `limit.windowMs`. Call it outside a transaction, because a rollback would undo the count.
 */
export async function consumeRateLimit (database, { key, limit, errorCode }) {
  const { attemptCount, remainingMs } = await incrementAttemptCount(database, key, limit.windowMs)
  if (attemptCount <= limit.maxCount) return
  await refundRateLimit(database, key)
  throw createRateLimitError(errorCode, { maxCount: limit.maxCount, remainingMs })
}

/** Reverts one `consumeRateLimit`, for an attempt that turned out not to count. */
export async function refundRateLimit (database, key) {
  await decrementAttemptCount(database, key)
}
