import { LIMIT_SECONDS_BY_PLAN, hasQuotaFor } from '@takesheet/common/plans.js'
import { ApiError } from '../http/api-error.js'
import { getPlan } from '../plans/queries.js'
import { selectUsedMs } from './queries.js'

/** Returns `{ plan, usedMs }`. Lock the user first when the result decides a write. */
export async function getUsage (database, userId) {
  const { usedMs } = await selectUsedMs(database, userId).first()
  return { plan: await getPlan(database, userId), usedMs }
}

/** Throws 402 unless `durationMs` more fits. With 0, it refuses only a user over the limit. */
export function assertQuota ({ plan, usedMs }, durationMs = 0) {
  if (hasQuotaFor({ plan, usedMs }, durationMs)) return
  const limitSeconds = LIMIT_SECONDS_BY_PLAN[plan]
  const message = `usedMs ${usedMs} plus durationMs ${durationMs} exceeds ${limitSeconds} s`
  throw new ApiError('quota_exceeded', message, { usedMs, limitSeconds })
}
