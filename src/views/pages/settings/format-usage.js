import { getLimitMs, isOverQuota } from '@takesheet/common/plans.js'
import { HOUR_MS, MINUTE_MS } from '@takesheet/common/time.js'

/** "24 of 30 min", "24 min of 15 h" or "3 of 15 h". Rounding never hides being over the limit. */
export function formatUsage (t, user) {
  const limitMs = getLimitMs(user.plan)
  const roundUsage = isOverQuota(user) ? Math.ceil : Math.floor
  const usedMinutes = roundUsage(user.usedMs / MINUTE_MS)
  if (limitMs < HOUR_MS) {
    return t('settings.usage.minutes', { used: usedMinutes, limit: limitMs / MINUTE_MS })
  }

  const limit = limitMs / HOUR_MS
  if (user.usedMs < HOUR_MS) return t('settings.usage.minutesOfHours', { used: usedMinutes, limit })
  return t('settings.usage.hours', { used: roundUsage(user.usedMs / HOUR_MS), limit })
}
