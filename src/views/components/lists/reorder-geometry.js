// A layout is a cell's `{ x, y, width, height }`, measured from the list's first cell.

import { clampNumber } from '@takesheet/common/numbers.js'

const AUTO_SCROLL_EDGE_HEIGHT = 80
const MAX_AUTO_SCROLL_POINTS_PER_MS = 0.9
const NO_SHIFT = { x: 0, y: 0 }

export function moveItem (items, fromIndex, toIndex) {
  const movedItems = items.filter((_, index) => index !== fromIndex)
  movedItems.splice(toIndex, 0, items[fromIndex])
  return movedItems
}

function getDistance ({ x, y, width, height }, point) {
  return Math.hypot(
    point.x - clampNumber(point.x, x, x + width),
    point.y - clampNumber(point.y, y, y + height)
  )
}

/** Returns the index of the cell that contains `point`, or -1. */
export function findCellIndex (layouts, point) {
  return layouts.findIndex(layout => getDistance(layout, point) === 0)
}

export function findNearestCellIndex (layouts, point) {
  const distances = layouts.map(layout => getDistance(layout, point))
  return distances.indexOf(Math.min(...distances))
}

/** Returns how far the cell at `index` moves to leave a gap at `toIndex`. */
export function getCellShift ({ layouts, fromIndex, toIndex }, index, columnCount) {
  const isAffected = index !== fromIndex &&
    index >= Math.min(fromIndex, toIndex) &&
    index <= Math.max(fromIndex, toIndex)
  if (!isAffected) return NO_SHIFT

  const step = Math.sign(fromIndex - toIndex)
  // Rows may differ in height, and each moves by the height of the dragged one.
  if (columnCount === 1) return { x: 0, y: step * layouts[fromIndex].height }
  const target = layouts[index + step]
  return { x: target.x - layouts[index].x, y: target.y - layouts[index].y }
}

/** Returns points per millisecond, negative upward, rising as `pointerY` nears an edge. */
export function getAutoScrollVelocity (pointerY, visibleHeight) {
  const topDepth = clampNumber(1 - pointerY / AUTO_SCROLL_EDGE_HEIGHT, 0, 1)
  const bottomDepth = clampNumber(1 - (visibleHeight - pointerY) / AUTO_SCROLL_EDGE_HEIGHT, 0, 1)
  return (bottomDepth - topDepth) * MAX_AUTO_SCROLL_POINTS_PER_MS
}
