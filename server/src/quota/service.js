import { LIMIT_SECONDS_BY_PLAN, hasQuotaFor } from '@takesheet/common/plans.js'
import { ApiError } from '../http/api-error.js'

export function createQuotaError ({ plan, usedMs }, message, details) {
  const limitSeconds = LIMIT_SECONDS_BY_PLAN[plan]
  return new ApiError('quota_exceeded', message, { usedMs, limitSeconds, ...details })
}

/** Throws 402 unless `durationMs` more fits. With 0, it refuses only a user over the limit. */
export function assertQuota (usage, durationMs = 0) {
  if (hasQuotaFor(usage, durationMs)) return
  const message = `usedMs ${usage.usedMs} plus durationMs ${durationMs} exceeds plan ${usage.plan}`
  throw createQuotaError(usage, message)
}
