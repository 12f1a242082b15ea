import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import {
  advancePosition, countLoopBars, createDefaultLoop, createDraggedLoop, createFullLoop,
  MIN_LOOP_DURATION_MS, moveLoopEdge
} from '#audio/index.js'
import { buildTestGrid, listSteadyBeats } from '#test/helpers/audio/beats.js'

const durationMs = 60_000
// Two seconds a bar, until 20,000 ms.
const grid = buildTestGrid(listSteadyBeats({ beatCount: 41 }))
const loop = { startMs: 2000, endMs: 6000 }

describe('dragging', () => {
  test('backwards gives an ordered loop in whole milliseconds', () => {
    assert.deepEqual(createDraggedLoop({ anchorMs: 6000.2, dragMs: 1999.7, durationMs }), loop)
  })

  test('less than 250 ms extends the loop in the direction of the drag', () => {
    const draggedLoop = createDraggedLoop({ anchorMs: 1000, dragMs: 990, durationMs })

    assert.deepEqual(draggedLoop, { startMs: 750, endMs: 1000 })
  })

  test('the start handle stops 250 ms before the end', () => {
    const movedLoop = moveLoopEdge({ loop, edge: 'start', timeMs: 9000, durationMs })

    assert.deepEqual(movedLoop, { startMs: 5750, endMs: 6000 })
  })

  test('the end handle stops 250 ms after the start', () => {
    const movedLoop = moveLoopEdge({ loop, edge: 'end', timeMs: 0, durationMs })

    assert.deepEqual(movedLoop, { startMs: 2000, endMs: 2250 })
  })

  test('always gives a loop of at least 250 ms inside the take', () => {
    const anyTimeMs = fc.double({ min: -1000, max: durationMs + 1000, noNaN: true })
    const anyGesture = fc.record({
      anchorMs: anyTimeMs,
      dragMs: anyTimeMs,
      edge: fc.constantFrom('start', 'end'),
      timeMs: anyTimeMs
    })

    fc.assert(fc.property(anyGesture, ({ anchorMs, dragMs, edge, timeMs }) => {
      const draggedLoop = createDraggedLoop({ anchorMs, dragMs, durationMs })

      const { startMs, endMs } = moveLoopEdge({ loop: draggedLoop, edge, timeMs, durationMs })

      assert.ok(startMs >= 0 && endMs <= durationMs && endMs - startMs >= MIN_LOOP_DURATION_MS)
    }), { seed: 1 })
  })
})

describe('the default loop', () => {
  test('is four bars from the bar at the playhead', () => {
    const defaultLoop = createDefaultLoop({ positionMs: 3900, durationMs, grid })

    assert.deepEqual(defaultLoop, { startMs: 2000, endMs: 10_000 })
  })

  test('is the remaining whole bars near the last beat', () => {
    const defaultLoop = createDefaultLoop({ positionMs: 16_500, durationMs, grid })

    assert.deepEqual(defaultLoop, { startMs: 16_000, endMs: 20_000 })
  })

  test('is eight seconds from the playhead where there is no beat', () => {
    const defaultLoop = createDefaultLoop({ positionMs: 30_000, durationMs, grid })

    assert.deepEqual(defaultLoop, { startMs: 30_000, endMs: 38_000 })
  })

  test('is the last eight seconds near the end of the take', () => {
    const defaultLoop = createDefaultLoop({ positionMs: 59_900, durationMs, grid: null })

    assert.deepEqual(defaultLoop, { startMs: 52_000, endMs: 60_000 })
  })

  test('is the whole of a shorter take', () => {
    const loop = createDefaultLoop({ positionMs: 50, durationMs: 100 })

    assert.deepEqual(loop, { startMs: 0, endMs: 100 })
  })
})

test('moving an edge turns a full loop into a region', () => {
  const loop = createFullLoop(durationMs)

  const movedLoop = moveLoopEdge({ loop, edge: 'start', timeMs: 1000, durationMs })

  assert.deepEqual([loop.isFull, movedLoop.isFull], [true, undefined])
})

test('countLoopBars counts only whole bars from beat to beat', () => {
  const barCounts = [6000, 6200, 6500].map(endMs => countLoopBars(grid, { ...loop, endMs }))

  assert.deepEqual(barCounts, [2, null, null])
})

test('advancePosition wraps at the end of the loop', () => {
  assert.equal(advancePosition({ positionMs: 5900, elapsedMs: 300, loop, durationMs }), 2200)
})

test('advancePosition stops at the end of the take', () => {
  const positionMs = advancePosition({ positionMs: 59_900, elapsedMs: 300, loop: null, durationMs })

  assert.equal(positionMs, durationMs)
})
