import { SECOND_MS } from './time.js'

export const LIMIT_SECONDS_BY_PLAN = { free: 1800, pro: 54_000, seat: 54_000 }

export const PRO_PRODUCT_ID = 'app.takesheet.pro'
export const SEAT_COUNT_BY_PRODUCT_ID = {
  'app.takesheet.seats3': 3,
  'app.takesheet.seats10': 10,
  'app.takesheet.seats30': 30
}
export const PRODUCT_IDS = [PRO_PRODUCT_ID, ...Object.keys(SEAT_COUNT_BY_PRODUCT_ID)]

export function getLimitMs (plan) {
  return LIMIT_SECONDS_BY_PLAN[plan] * SECOND_MS
}

/** Returns a negative value for a user who is over the limit. */
export function getRemainingMs ({ plan, usedMs }) {
  return getLimitMs(plan) - usedMs
}

export function hasQuotaFor (usage, durationMs) {
  return durationMs <= getRemainingMs(usage)
}

export function isOverQuota (usage) {
  return getRemainingMs(usage) < 0
}
