import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY_MS, MINUTE_MS } from '@takesheet/common/time.js'

import { countDaysLeft } from '#core/trash/deleted-items.js'

const DELETED_AT = '2027-01-01T12:00:00.000Z'

for (const [situation, elapsedMs, expectedCount] of [
  ['a minute after the deletion', MINUTE_MS, 30],
  ["on a phone whose clock is behind the server's", -MINUTE_MS, 30],
  ['after 28 and a half days', 28.5 * DAY_MS, 2],
  ['while an expired item awaits erasure', 31 * DAY_MS, 1]
]) {
  test(`the count of days left is ${expectedCount} ${situation}`, () => {
    assert.equal(countDaysLeft(DELETED_AT, Date.parse(DELETED_AT) + elapsedMs), expectedCount)
  })
}
