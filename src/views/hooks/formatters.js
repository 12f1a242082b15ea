import { formatNameList } from '@takesheet/common/names.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@takesheet/common/time.js'

const DAYS_PER_WEEK = 7
const REGION_PATTERN = /[-_]([A-Z]{2}|\d{3})(?:[-_]|$)/

const BYTE_UNITS = [
  { key: 'common.gigabytes', unitByteCount: 1e9, maximumFractionDigits: 1 },
  { key: 'common.megabytes', unitByteCount: 1e6, maximumFractionDigits: 0 },
  { key: 'common.kilobytes', unitByteCount: 1e3, maximumFractionDigits: 0 }
]

const intlFormatterCache = new Map()

// Constructing an Intl formatter is slow on Hermes, and lists format a date in every row.
function getIntlFormatter (type, localeTag, options) {
  // A formatter keeps the time zone in which it was constructed.
  const key = JSON.stringify([type, localeTag, options, new Date().getTimezoneOffset()])
  if (!intlFormatterCache.has(key)) intlFormatterCache.set(key, new Intl[type](localeTag, options))
  return intlFormatterCache.get(key)
}

function countCalendarDaysSince (timestamp) {
  const elapsedMs = new Date().setHours(0, 0, 0, 0) - new Date(timestamp).setHours(0, 0, 0, 0)
  // A day with a daylight saving change has 23 or 25 hours.
  return Math.round(elapsedMs / DAY_MS)
}

/** Returns the BCP 47 tag of the app's `language` in the region of the phone's first tag. */
export function buildLocaleTag (language, phoneLanguageTags) {
  const region = phoneLanguageTags[0]?.match(REGION_PATTERN)?.[1]
  return region ? `${language}-${region}` : language
}

/** Every `timestamp` is an ISO 8601 string, epoch milliseconds or a Date. */
export function createFormatters ({ t, localeTag, uses24HourClock }) {
  function formatTimestamp (timestamp, options) {
    return getIntlFormatter('DateTimeFormat', localeTag, options).format(new Date(timestamp))
  }

  /** "20:41" or "8:41 pm" */
  function formatTime (timestamp) {
    const hourOptions = uses24HourClock
      ? { hour: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', hourCycle: 'h12' }
    return formatTimestamp(timestamp, { ...hourOptions, minute: '2-digit' })
  }

  /** "29 Dec 2026" */
  function formatDate (timestamp) {
    return formatTimestamp(timestamp, { day: 'numeric', month: 'short', year: 'numeric' })
  }

  /** "Today", "Yesterday", "Tue 5 Jan" in the current year, or else "29 Dec 2026" */
  function formatDay (timestamp) {
    const dayCount = countCalendarDaysSince(timestamp)
    if (dayCount === 0) return t('common.today')
    if (dayCount === 1) return t('common.yesterday')
    if (new Date(timestamp).getFullYear() !== new Date().getFullYear()) return formatDate(timestamp)
    return formatTimestamp(timestamp, { weekday: 'short', day: 'numeric', month: 'short' })
  }

  /** "Today, 20:41", "Tue 5 Jan, 20:14" or "29 Dec 2026, 19:52" */
  function formatDateTime (timestamp) {
    return `${formatDay(timestamp)}, ${formatTime(timestamp)}`
  }

  /** "38 min", "21 h" or "3 d": the largest whole unit, rounded down */
  function formatTimeSpan (durationMs) {
    if (durationMs >= DAY_MS) return t('common.days', { value: Math.floor(durationMs / DAY_MS) })
    if (durationMs >= HOUR_MS) return t('common.hours', { value: Math.floor(durationMs / HOUR_MS) })
    return t('common.minutes', { value: Math.floor(durationMs / MINUTE_MS) })
  }

  /** "now", "12 min", "2 h", "3 d", or the date after a week */
  function formatAge (timestamp) {
    const ageMs = Date.now() - new Date(timestamp).getTime()
    if (ageMs < MINUTE_MS) return t('common.now')
    return ageMs < DAYS_PER_WEEK * DAY_MS ? formatTimeSpan(ageMs) : formatDate(timestamp)
  }

  /** "212 MB" or "1.4 GB", in decimal units as the phone's own settings show them */
  function formatByteCount (byteCount) {
    const { key, unitByteCount, maximumFractionDigits } =
      BYTE_UNITS.find(unit => byteCount >= unit.unitByteCount) ?? BYTE_UNITS.at(-1)
    const numberFormatter = getIntlFormatter('NumberFormat', localeTag, { maximumFractionDigits })
    return t(key, { value: numberFormatter.format(byteCount / unitByteCount) })
  }

  return {
    formatAge,
    formatByteCount,
    formatDate,
    formatDateTime,
    formatDay,
    formatNameList: (names, maxNameCount) => formatNameList(t, names, maxNameCount)
  }
}
