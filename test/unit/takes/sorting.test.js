import assert from 'node:assert/strict'
import { test } from 'node:test'

import { sortTakes } from '#core/takes/sorting.js'

const TAKES = [
  { name: 'Take 10', durationMs: 1000 },
  { name: 'take 2', durationMs: 3000 },
  { name: 'Étude', durationMs: 1000 }
]

function listSortedNames (sortOrder) {
  return sortTakes(TAKES, sortOrder, 'en').map(take => take.name)
}

test('sorts names in natural order, ignoring case and accents', () => {
  assert.deepEqual(listSortedNames('name'), ['Étude', 'take 2', 'Take 10'])
})

test('sorts the longest first, and equal durations newest first', () => {
  assert.deepEqual(listSortedNames('duration'), ['take 2', 'Take 10', 'Étude'])
})
