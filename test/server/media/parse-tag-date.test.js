import assert from 'node:assert/strict'
import { test } from 'node:test'

import { parseTagDate } from '#server/media/parse-tag-date.js'

// UTC-5 in winter and UTC-4 in summer.
const TIME_ZONE = 'America/New_York'

const PARSED_DATES = [
  ['a winter time in timeZone', '2024-01-15T20:31:09', '2024-01-16T01:31:09Z'],
  ['a summer time in timeZone', '2024-06-15T20:31:09', '2024-06-16T00:31:09Z'],
  ['a UTC time with a fraction', '2024-06-15T20:31:09.000000Z', '2024-06-15T20:31:09Z'],
  ['a negative offset', '2024-06-15T10:31:09-07:00', '2024-06-15T17:31:09Z'],
  ['an offset without a colon', '2024-06-15T10:31:09+0300', '2024-06-15T07:31:09Z'],
  ['an offset after a time without seconds', '2024-06-15T10:31-07:00', '2024-06-15T17:31:00Z'],
  ['colons in the date', '2024:06:15 10:31:09', '2024-06-15T14:31:09Z'],
  ['underscores and periods', '2024_06_15 10.31.09', '2024-06-15T14:31:09Z'],
  ['slashes and hyphens', '2024/06/15 10-31-09', '2024-06-15T14:31:09Z'],
  ['numbers without leading zeros', '2024-6-5 9:05:00', '2024-06-05T13:05:00Z'],
  ['a date and time without separators', '20240615T103109', '2024-06-15T14:31:09Z'],
  ['a date without a time as noon', '2024-06-15', '2024-06-15T16:00:00Z'],
  ['a date with an impossible time as noon', '2024-06-15 99:99:99', '2024-06-15T16:00:00Z'],
  ['a real date in 1970', '1970-08-30', '1970-08-30T16:00:00Z']
]

const IGNORED_DATES = [
  ['a year', '2024'],
  ['a year and a month', '2024-06'],
  ['an impossible day', '2024-02-30'],
  ['a date of zeros', '0000-00-00 00:00:00'],
  ['the MP4 epoch', '1904-01-01T00:00:00Z'],
  ['the Unix epoch', '1970-01-01T00:00:00Z'],
  ['a clock that started at the Unix epoch', '1970-01-01 00:12:40'],
  ['a date whose day and month are ambiguous', '03/04/2024']
]

for (const [description, text, expectedDate] of PARSED_DATES) {
  test(`parses ${description}`, () => {
    assert.deepEqual(parseTagDate(text, TIME_ZONE), new Date(expectedDate))
  })
}

for (const [description, text] of IGNORED_DATES) {
  test(`ignores ${description}`, () => {
    assert.equal(parseTagDate(text, TIME_ZONE), null)
  })
}
