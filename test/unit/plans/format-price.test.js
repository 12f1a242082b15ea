import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getTranslator } from '#server/i18n.js'
import { formatPrice } from '#views/components/plan/format-price.js'

const EXPECTED_TEXT_BY_PERIOD = {
  P1M: '€4.99 / month', P3M: '€4.99 / 3 months', P1Y: '€4.99 / year', P7D: '€4.99 / 7 days'
}

for (const [period, expectedText] of Object.entries(EXPECTED_TEXT_BY_PERIOD)) {
  test(`formats the period ${period} as ${expectedText}`, () => {
    assert.equal(formatPrice(getTranslator('en'), { price: '€4.99', period }), expectedText)
  })
}
