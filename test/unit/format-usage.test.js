import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MINUTE_MS } from '@takesheet/common/time.js'

import { createI18n } from '#core/i18n.js'
import { formatUsage } from '#views/pages/settings/format-usage.js'

const t = createI18n().getFixedT('en')

const CASES = [
  { plan: 'free', usedMinutes: 29.9, expectedText: '29 of 30 min' },
  { plan: 'free', usedMinutes: 30.1, expectedText: '31 of 30 min' },
  { plan: 'pro', usedMinutes: 24, expectedText: '24 min of 15 h' },
  { plan: 'seat', usedMinutes: 200, expectedText: '3 of 15 h' }
]

for (const { plan, usedMinutes, expectedText } of CASES) {
  test(`formats ${usedMinutes} minutes on the ${plan} plan as "${expectedText}"`, () => {
    assert.equal(formatUsage(t, { plan, usedMs: usedMinutes * MINUTE_MS }), expectedText)
  })
}
