import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY_MS, HOUR_MS } from '@takesheet/common/time.js'
import { getNextCheckAt } from '#server/billing/check-schedule.js'

function getDelayMs ({ isActive, remainingMs }) {
  const checkedAt = new Date('2027-01-01T00:00:00Z')
  const expiresAt = new Date(checkedAt.getTime() + remainingMs)
  const nextCheckAt = getNextCheckAt({ isActive, expiresAt, checkedAt })
  return nextCheckAt && nextCheckAt - checkedAt
}

test('checks an active subscription daily', () => {
  assert.equal(getDelayMs({ isActive: true, remainingMs: 20 * DAY_MS }), DAY_MS)
})

test('checks a subscription at its expiry', () => {
  assert.equal(getDelayMs({ isActive: true, remainingMs: 3 * HOUR_MS }), 3 * HOUR_MS)
})

test('checks hourly during a grace period', () => {
  assert.equal(getDelayMs({ isActive: true, remainingMs: -DAY_MS }), HOUR_MS)
})

test('checks an ended subscription daily while the store can resume it', () => {
  assert.equal(getDelayMs({ isActive: false, remainingMs: -90 * DAY_MS }), DAY_MS)
})

test('stops checking 100 days after the expiry', () => {
  assert.equal(getDelayMs({ isActive: false, remainingMs: -101 * DAY_MS }), null)
})
