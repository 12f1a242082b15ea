import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import { BEAT_RATE_MULTIPLIERS, MAX_BEAT_OFFSET_FIX } from '@takesheet/common/takes.js'
import {
  changeBeatRate, findNearestBeat, getLocalTempo, getTappedBeatOffsetFix, listBeatsInRange,
  shiftHalfBeat, snapToBeat
} from '#audio/index.js'
import { buildTestGrid, listSteadyBeats } from '#test/helpers/audio/beats.js'

// 120 BPM until 7,500 ms, a pause, then 100 BPM from 20,000 ms.
const TWO_SONG_BEATS = [
  ...listSteadyBeats({ beatCount: 16 }),
  ...listSteadyBeats({ beatCount: 16, intervalMs: 600, startMs: 20_000 })
]
const grid = buildTestGrid(TWO_SONG_BEATS)

function listTimes (beats) {
  return beats.map(beat => beat.timeMs)
}

describe('buildBeatGrid', () => {
  test('keeps the detected beats without a correction', () => {
    assert.deepEqual(listTimes(grid), TWO_SONG_BEATS)
  })

  test('is empty when no beat was found', () => {
    assert.deepEqual(buildTestGrid([], { beatRateMultiplier: 0.5 }), [])
  })

  test('numbers the bars from the first downbeat', () => {
    const beats = buildTestGrid(listSteadyBeats({ beatCount: 7 }), { beatOffsetFix: 4 })

    assert.deepEqual(beats.map(beat => beat.barNumber), [0, 0, 1, 1, 1, 1, 2])
  })

  test('moves each beat half its own interval for an odd beatOffsetFix', () => {
    assert.deepEqual(listTimes(buildTestGrid([0, 500, 1040], { beatOffsetFix: 1 })), [250, 770])
  })

  test('keeps every second beat in half time', () => {
    const beats = buildTestGrid(listSteadyBeats({ beatCount: 5 }), { beatRateMultiplier: 0.5 })

    assert.deepEqual(listTimes(beats), [0, 1000, 2000])
  })

  test('adds a beat in each interval in double time, except in a pause', () => {
    const beats = buildTestGrid([0, 500, 1500, 2000], { beatRateMultiplier: 2 })

    assert.deepEqual(listTimes(beats), [0, 250, 500, 1500, 1750, 2000])
  })

  test('adds no beat between isolated beats', () => {
    const beats = buildTestGrid([0, 9000, 18_000], { beatRateMultiplier: 2 })

    assert.deepEqual(listTimes(beats), [0, 9000, 18_000])
  })
})

describe('a correction', () => {
  const anyCorrection = fc.record({
    beatOffsetFix: fc.integer({ min: 0, max: MAX_BEAT_OFFSET_FIX }),
    beatRateMultiplier: fc.constantFrom(...BEAT_RATE_MULTIPLIERS)
  })

  test('never puts a beat inside a pause', () => {
    fc.assert(fc.property(anyCorrection, correction => {
      const beats = buildTestGrid(TWO_SONG_BEATS, correction)

      assert.deepEqual(listBeatsInRange(beats, 7501, 20_000), [])
    }), { seed: 1 })
  })

  test('from a tap makes the tapped marker a downbeat', () => {
    fc.assert(fc.property(anyCorrection, fc.nat(30_000), (correction, tapMs) => {
      const beats = buildTestGrid(TWO_SONG_BEATS, correction)
      const markerMs = findNearestBeat(beats, tapMs).timeMs

      const beatOffsetFix = getTappedBeatOffsetFix(beats, tapMs)

      const correctedBeats = buildTestGrid(TWO_SONG_BEATS, { ...correction, beatOffsetFix })
      assert.equal(correctedBeats.find(beat => beat.timeMs === markerMs).isDownbeat, true)
    }), { seed: 1 })
  })

  test('wraps to 0 after the last half-beat shift', () => {
    const correction = shiftHalfBeat({ beatOffsetFix: MAX_BEAT_OFFSET_FIX, beatRateMultiplier: 2 })

    assert.deepEqual(correction, { beatOffsetFix: 0, beatRateMultiplier: 2 })
  })

  for (const multiplier of [0.5, 2]) {
    test(`keeps the first downbeat when the rate changes to ${multiplier}`, () => {
      const correction = changeBeatRate({ beatOffsetFix: 6, beatRateMultiplier: 1 }, multiplier)

      const beats = buildTestGrid(TWO_SONG_BEATS, correction)
      assert.equal(beats.find(beat => beat.timeMs === 1500).isDownbeat, true)
    })
  }
})

describe('lookups', () => {
  test('listBeatsInRange includes the start and excludes the end', () => {
    assert.deepEqual(listTimes(listBeatsInRange(grid, 500, 2000)), [500, 1000, 1500])
  })

  test('findNearestBeat searches before, between and after the beats', () => {
    const beats = [-100, 740, 760, 99_000].map(timeMs => findNearestBeat(grid, timeMs))

    assert.deepEqual(listTimes(beats), [0, 500, 1000, 29_000])
  })

  test('snapToBeat snaps only within toleranceMs', () => {
    assert.deepEqual([1060, 1061].map(timeMs => snapToBeat(grid, timeMs, 60)), [1000, 1061])
  })

  test('snapToBeat leaves the time unchanged for an empty grid', () => {
    assert.equal(snapToBeat([], 1234, 60), 1234)
  })

  test('getLocalTempo does not average across a pause', () => {
    assert.deepEqual([7500, 20_000].map(timeMs => getLocalTempo(grid, timeMs)), [120, 100])
  })

  test('getLocalTempo is null inside a pause', () => {
    assert.equal(getLocalTempo(grid, 12_000), null)
  })

  test('getLocalTempo is null for an empty grid', () => {
    assert.equal(getLocalTempo([], 0), null)
  })
})
