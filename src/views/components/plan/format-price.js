const PERIOD_PATTERN = /^P(\d+)([DWMY])$/
const UNIT_BY_DESIGNATOR = { D: 'day', W: 'week', M: 'month', Y: 'year' }

/** "€4.99 / month". `price` is the store's own text, and `period` an ISO 8601 duration. */
export function formatPrice (t, { price, period }) {
  const [, unitCount, designator] = period.match(PERIOD_PATTERN)
  return t(`plan.pricePer.${UNIT_BY_DESIGNATOR[designator]}`, { price, count: Number(unitCount) })
}
