import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { createInstance } from 'i18next'
import { I18N_OPTIONS } from '@takesheet/common/i18n.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@takesheet/common/time.js'
import { buildLocaleTag, createFormatters } from '#views/hooks/formatters.js'

const NOW_MS = new Date('2027-01-08T21:00').getTime()

const i18n = createInstance()
await i18n.init(I18N_OPTIONS)
mock.timers.enable({ apis: ['Date'], now: NOW_MS })

function getFormatters (localeTag = 'en-GB', uses24HourClock = true) {
  return createFormatters({ t: i18n.getFixedT(localeTag), localeTag, uses24HourClock })
}

for (const [localTime, expectedPattern] of [
  ['2027-01-08T00:05', /^Today, 00:05$/],
  ['2027-01-07T23:59', /^Yesterday, 23:59$/],
  ['2027-01-05T20:14', /^Tue,? 5 Jan, 20:14$/],
  ['2026-12-29T19:52', /^29 Dec 2026, 19:52$/]
]) {
  test(`formats the local time ${localTime} as ${expectedPattern.source}`, () => {
    assert.match(getFormatters().formatDateTime(localTime), expectedPattern)
  })
}

test('follows the region and the 12-hour setting of the phone', () => {
  const text = getFormatters('en-US', false).formatDateTime('2026-12-29T19:52')

  assert.match(text, /^Dec 29, 2026, 7:52\sPM$/)
})

for (const [ageMs, expectedText] of [
  [-MINUTE_MS, 'now'],
  [12 * MINUTE_MS, '12 min'],
  [2.9 * HOUR_MS, '2 h'],
  [3 * DAY_MS, '3 d'],
  [10 * DAY_MS, '29 Dec 2026']
]) {
  test(`formats an age of ${ageMs} ms as ${expectedText}`, () => {
    assert.equal(getFormatters().formatAge(NOW_MS - ageMs), expectedText)
  })
}

for (const [localeTag, names, expectedText] of [
  ['en', [], ''],
  ['en', ['Mara'], 'Mara'],
  ['en', ['Mara', 'Javi', 'Kim'], 'Mara, Javi and Kim'],
  ['en', ['Mara', 'Javi', 'Liis', 'Kim', 'Noor'], 'Mara, Javi, Liis and 2 others'],
  ['es', ['Mara', 'Javi'], 'Mara y Javi'],
  ['es', ['Mara', 'Inés'], 'Mara e Inés'],
  ['et', ['Mara', 'Indrek'], 'Mara ja Indrek']
]) {
  test(`lists ${names.length} names in ${localeTag} as "${expectedText}"`, () => {
    assert.equal(getFormatters(localeTag).formatNameList(names), expectedText)
  })
}

for (const [localeTag, byteCount, expectedText] of [
  ['en', 0, '0 kB'],
  ['en', 212_300_000, '212 MB'],
  ['et', 1_440_000_000, '1,4 GB']
]) {
  test(`formats ${byteCount} bytes in ${localeTag} as ${expectedText}`, () => {
    assert.equal(getFormatters(localeTag).formatByteCount(byteCount), expectedText)
  })
}

test('combines the language of the app with the region of the phone', () => {
  assert.equal(buildLocaleTag('es', ['zh-Hant-TW', 'en-GB']), 'es-TW')
})

test('uses the language alone when the phone names no region', () => {
  assert.equal(buildLocaleTag('et', ['sr-Latn']), 'et')
})
