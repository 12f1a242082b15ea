import assert from 'node:assert/strict'
import { test } from 'node:test'

import { mergeOrder } from '@takesheet/common/albums.js'
import { resolveLanguage } from '@takesheet/common/i18n.js'
import { hasQuotaFor } from '@takesheet/common/plans.js'
import { findMainTake } from '@takesheet/common/takes.js'
import { truncateText } from '@takesheet/common/text.js'
import { formatDuration } from '@takesheet/common/time.js'

const TAKES = [
  { id: 'oldest', status: 'ready', recordedAt: '2026-01-01T00:00:00.000Z' },
  { id: 'newestReady', status: 'ready', recordedAt: '2026-02-01T00:00:00.000Z' },
  { id: 'uploading', status: 'uploading', recordedAt: '2026-03-01T00:00:00.000Z' }
]

test('the main take is the newest ready one until a take is starred', () => {
  assert.equal(findMainTake({ mainTakeId: null }, TAKES).id, 'newestReady')
})

test('a starred take is the main take', () => {
  assert.equal(findMainTake({ mainTakeId: 'oldest' }, TAKES).id, 'oldest')
})

test('a merged order ignores unknown ids and appends unlisted ones', () => {
  assert.deepEqual(mergeOrder(['a', 'b', 'c'], ['c', 'deleted', 'a']), ['c', 'a', 'b'])
})

test('a take that reaches the limit exactly fits', () => {
  assert.equal(hasQuotaFor({ plan: 'free', usedMs: 1_790_000 }, 10_000), true)
})

test('a take that passes the limit by one millisecond does not fit', () => {
  assert.equal(hasQuotaFor({ plan: 'free', usedMs: 1_790_000 }, 10_001), false)
})

test('a duration shows hours only from one hour', () => {
  assert.deepEqual([3_599_999, 3_600_000].map(formatDuration), ['59:59', '1:00:00'])
})

test('truncating keeps an emoji whole', () => {
  assert.equal(truncateText('a🎸b', 2), 'a🎸')
})

test('the language is the first supported one', () => {
  assert.equal(resolveLanguage([null, 'fi-FI', 'et-EE', 'es']), 'et')
})
