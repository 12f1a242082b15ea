import { IANAZone } from 'luxon'
import { createFieldError } from '../http/api-error.js'

// A phone whose zone comes from the mobile network can report GMT+02:00 or GMT+0200.
const GMT_OFFSET_PATTERN = /^GMT([+-](?:0\d|1[0-4])):?([0-5]\d)$/

/** Returns a name that Luxon accepts for the phone's `timeZone`, or throws 400. */
export function parseTimeZone (timeZone) {
  if (GMT_OFFSET_PATTERN.test(timeZone)) return timeZone.replace(GMT_OFFSET_PATTERN, 'UTC$1:$2')
  if (IANAZone.isValidZone(timeZone)) return timeZone
  throw createFieldError('timeZone', 'must be an IANA time zone or a GMT offset')
}
