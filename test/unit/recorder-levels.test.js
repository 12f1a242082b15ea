import assert from 'node:assert/strict'
import { test } from 'node:test'

import { HOUR_MS } from '@takesheet/common/time.js'

import { createTrimEstimator } from '#audio/index.js'
import { createLevelHistory } from '#core/recorder/level-history.js'
import { createTakeMeter } from '#core/recorder/take-meter.js'
import {
  EMPTY_BARS, addBarLevel, buildLivePath, getFlashOpacity
} from '#views/components/recorder/live-levels.js'

const REPORT_INTERVAL_MS = 60

function recordLevels (durationMs, getLevelDb) {
  const history = createLevelHistory()
  for (let positionMs = 0; positionMs <= durationMs; positionMs += REPORT_INTERVAL_MS) {
    history.addLevel({ positionMs, levelDb: getLevelDb(positionMs) })
  }
  return history
}

test('a thumbnail has 100 amplitudes, also for a take with fewer reports', () => {
  assert.deepEqual(recordLevels(300, () => -20).getThumbnailPeaks(0), Array(100).fill(0.1))
})

test('a thumbnail excludes the lead-in', () => {
  const history = recordLevels(9000, positionMs => positionMs <= 3000 ? 0 : -20)

  assert.equal(Math.max(...history.getThumbnailPeaks(3000)), 0.1)
})

test('a thumbnail limits levels above full scale to 1', () => {
  assert.equal(Math.max(...recordLevels(1000, () => 3).getThumbnailPeaks(0)), 1)
})

test('the thumbnail of a four-hour take shows a change of level at its position', () => {
  const history = recordLevels(4 * HOUR_MS, positionMs => positionMs < HOUR_MS ? 0 : -20)

  const peaks = history.getThumbnailPeaks(0)

  assert.deepEqual([peaks[0], peaks[23], peaks[26], peaks[99]], [1, 1, 0.1, 0.1])
})

test('the lead-in ignores reports after the downbeat, whose clock has drifted', () => {
  const context = { currentTime: 10.5 }
  const meter = createTakeMeter(7000)
  meter.setTrimEstimator(createTrimEstimator({
    audioOutput: { getContext: () => context }, downbeatSeconds: 14.2, positionUncertaintyMs: 0
  }))
  meter.addReport({ positionMs: 500, levelDb: 0 })
  context.currentTime = 15
  meter.addReport({ positionMs: 5000, levelDb: 0 })

  context.currentTime = 3610
  meter.addReport({ positionMs: 3_600_200, levelDb: 0 })

  assert.equal(meter.getTrimStartMs(), 4200)
})

test('a live bar shows the loudest of its reports', () => {
  const reports = [
    { positionMs: 10, levelDb: 0 },
    { positionMs: 60, levelDb: -20 },
    { positionMs: 110, levelDb: -20 }
  ]

  assert.deepEqual(reports.reduce(addBarLevel, EMPTY_BARS), { lastIndex: 1, amplitudes: [1, 0.1] })
})

test('the live bars stay bounded after a long gap between reports', () => {
  const bars = addBarLevel(EMPTY_BARS, { positionMs: HOUR_MS, levelDb: 0 })

  assert.ok(bars.amplitudes.length <= 200)
})

test('the live path ends with the newest bar at the right edge', () => {
  const path = buildLivePath([0, 0, 1], { width: 10, height: 100 })

  assert.equal(path, 'M0 49h3v2h-3zM5 0h3v100h-3z')
})

test('the flash has faded out by the next click', () => {
  assert.ok(getFlashOpacity(0, 120) > 0.1)
  assert.equal(getFlashOpacity(1, 120), 0)
})

test('the flash at 300 BPM is under half as strong as at 120 BPM', () => {
  assert.ok(getFlashOpacity(0, 300) < getFlashOpacity(0, 120) / 2)
})
