import { getFirstName } from '@takesheet/common/names.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@takesheet/common/time.js'

const MINUTE_STEP_SIZE = 5
const WEEK_MS = 7 * DAY_MS

/** Returns a step every `stepSize` units, up to but excluding `endMs`. */
function listSteps ({ messageKey, unitMs, stepSize = 1, endMs }) {
  const steps = []
  for (let value = stepSize; value * unitMs < endMs; value += stepSize) {
    steps.push({ messageKey, value, elapsedMs: value * unitMs })
  }
  return steps
}

const ELAPSED_TIME_STEPS = [
  { messageKey: 'system.justNow', elapsedMs: 0 },
  ...listSteps({
    messageKey: 'system.minutesAgo', unitMs: MINUTE_MS, stepSize: MINUTE_STEP_SIZE, endMs: HOUR_MS
  }),
  ...listSteps({ messageKey: 'system.hoursAgo', unitMs: HOUR_MS, endMs: DAY_MS }),
  ...listSteps({ messageKey: 'system.daysAgo', unitMs: DAY_MS, endMs: WEEK_MS }),
  { messageKey: 'system.longAgo', elapsedMs: WEEK_MS }
]

/** Returns each text such as "Javi · 10 min ago", with the time from which a widget shows it. */
export function buildListeningDetails ({ displayName, playedAt }, t) {
  // A full name would push the time out of the widget's single line.
  const firstName = displayName && getFirstName(displayName)
  return ELAPSED_TIME_STEPS.map(({ messageKey, value, elapsedMs }) => ({
    startsAtMs: Date.parse(playedAt) + elapsedMs,
    text: [firstName, t(messageKey, { value })].filter(Boolean).join(' · ')
  }))
}
