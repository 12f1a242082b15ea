import assert from 'node:assert/strict'
import { test } from 'node:test'
import { countColumns, countWrappedLines, getBalancedColumnCount } from '#styles/text-metrics.js'
import { TEXT_STYLES } from '#styles/typography.js'

for (const [text, expectedLineCount] of [
  ['', 1],
  ['Spring EP', 1],
  ['Spring EP 2', 2],
  ['Sisselugemisega', 2],
  ['one\n\ntwo', 3]
]) {
  test(`wraps ${JSON.stringify(text)} into ${expectedLineCount} lines of 9 columns`, () => {
    assert.equal(countWrappedLines(text, 9), expectedLineCount)
  })
}

test('fewer columns fit at a larger font scale', () => {
  const columnCounts = [1, 2].map(fontScale => countColumns(180, TEXT_STYLES.body, fontScale))

  assert.deepEqual(columnCounts, [20, 10])
})

test('balancing narrows text to the longer of its even lines', () => {
  const columnCount = getBalancedColumnCount('Create an album or record a take', 27)

  assert.equal(columnCount, 'or record a take'.length)
})
