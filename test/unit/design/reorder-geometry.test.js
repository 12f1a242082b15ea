import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  findCellIndex,
  findNearestCellIndex,
  getAutoScrollVelocity,
  getCellShift,
  moveItem
} from '#views/components/lists/reorder-geometry.js'

const GRID_LAYOUTS = [
  { x: 0, y: 0, width: 100, height: 150 },
  { x: 100, y: 0, width: 100, height: 150 },
  { x: 0, y: 150, width: 100, height: 150 }
]

test('moves an item to the target index', () => {
  assert.deepEqual(moveItem(['a', 'b', 'c', 'd'], 0, 2), ['b', 'c', 'a', 'd'])
})

test('finds no cell under the empty end of a grid row', () => {
  assert.equal(findCellIndex(GRID_LAYOUTS, { x: 150, y: 200 }), -1)
})

test('targets the last cell when dragged past the end', () => {
  assert.equal(findNearestCellIndex(GRID_LAYOUTS, { x: 150, y: 900 }), 2)
})

test('a displaced grid cell wraps to the next row', () => {
  const drag = { layouts: GRID_LAYOUTS, fromIndex: 2, toIndex: 0 }

  assert.deepEqual(getCellShift(drag, 1, 2), { x: -100, y: 150 })
})

test('a cell outside the dragged range does not shift', () => {
  const drag = { layouts: GRID_LAYOUTS, fromIndex: 0, toIndex: 1 }

  assert.deepEqual(getCellShift(drag, 2, 2), { x: 0, y: 0 })
})

test('a list row shifts by the height of the dragged row', () => {
  const layouts = [{ x: 0, y: 0, height: 60 }, { x: 0, y: 60, height: 80 }]

  assert.deepEqual(getCellShift({ layouts, fromIndex: 1, toIndex: 0 }, 0, 1), { x: 0, y: 80 })
})

test('scrolls toward an edge only while the pointer is near it', () => {
  const directions = [10, 300, 590].map(pointerY => Math.sign(getAutoScrollVelocity(pointerY, 600)))

  assert.deepEqual(directions, [-1, 0, 1])
})
