// Other tests import these constants, so only this file fails when a promised value changes.
import assert from 'node:assert/strict'
import { test } from 'node:test'

import * as limits from '@takesheet/common/limits.js'
import { LIMIT_SECONDS_BY_PLAN, SEAT_COUNT_BY_PRODUCT_ID } from '@takesheet/common/plans.js'
import { SEAT_CODE_ALPHABET } from '@takesheet/common/seat-codes.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@takesheet/common/time.js'

const GIBIBYTE = 2 ** 30
const EXPECTED_LIMITS = {
  MAX_ALBUM_TITLE_LENGTH: 80,
  MAX_TRACK_TITLE_LENGTH: 120,
  MAX_COMMENT_LENGTH: 2000,
  MAX_TAKE_DURATION_MS: 4 * HOUR_MS,
  MAX_TAKE_BYTE_COUNT: 2 * GIBIBYTE,
  MAX_UNCOUNTED_SOURCE_BYTE_COUNT: 20 * GIBIBYTE,
  MAX_IMAGE_BYTE_COUNT: 20_000_000,
  MAX_ALBUMS_PER_USER: 1000,
  MAX_TRACKS_PER_ALBUM: 1000,
  MAX_TAKES_PER_TRACK: 1000,
  SIGN_IN_EMAIL_RATE_LIMIT: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  WRONG_SEAT_CODE_RATE_LIMIT: { maxCount: 10, windowMs: HOUR_MS },
  SIGN_IN_CODE_LIFETIME_MS: 15 * MINUTE_MS,
  INVITE_LIFETIME_MS: 24 * HOUR_MS,
  IDLE_UPLOAD_LIFETIME_MS: 7 * DAY_MS,
  DELETION_RETENTION_MS: 30 * DAY_MS
}

test('the limits and lifetimes have their documented values', () => {
  const entries = Object.keys(EXPECTED_LIMITS).map(name => [name, limits[name]])

  assert.deepEqual(Object.fromEntries(entries), EXPECTED_LIMITS)
})

test('the free plan stores 30 minutes, and each paid plan 15 hours', () => {
  assert.deepEqual(LIMIT_SECONDS_BY_PLAN, { free: 1800, pro: 54_000, seat: 54_000 })
})

test('seats are sold as 3, 10 or 30', () => {
  assert.deepEqual(Object.values(SEAT_COUNT_BY_PRODUCT_ID), [3, 10, 30])
})

test('a seat code has no look-alike characters', () => {
  assert.doesNotMatch(SEAT_CODE_ALPHABET, /[0O1IL]/)
})
