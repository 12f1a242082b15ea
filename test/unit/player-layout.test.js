import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildBeatGrid } from '#audio/index.js'
import { getPlayheadPosition } from '#core/player/playhead.js'
import { layOutBeats } from '#views/components/player/beat-layout.js'
import { formatPosition } from '#views/components/player/format-position.js'
import {
  findActiveComment, findTappedComment, groupPins, layOutCaption
} from '#views/components/player/pin-groups.js'
import {
  MIN_SPAN_MS, alignViewport, clampViewport, convertTimeToX, convertXToTime, slicePeaks
} from '#views/components/player/viewport.js'

const SCALE = { startMs: 10_000, spanMs: 30_000, width: 300 }

function buildComments (...timesMs) {
  return timesMs.map(atMs => ({ atMs }))
}

function buildGrid () {
  const beats = Array.from({ length: 600 }, (_, index) => index * 500)
  return buildBeatGrid({ beats, beatOffsetFix: 0, beatRateMultiplier: 1 })
}

test('a held playhead does not advance', () => {
  assert.equal(getPlayheadPosition({ positionMs: 700, timestampMs: null }, 5000), 700)
})

test('a playhead advances through a take of unknown duration', () => {
  const playhead = { positionMs: 700, timestampMs: 5000, loop: null, durationMs: 0 }

  assert.equal(getPlayheadPosition(playhead, 5300), 1000)
})

test('a position is formatted to the tenth below', () => {
  assert.equal(formatPosition(83_499), '1:23.4')
})

test('a finger past the edge of the waveform stays at that edge', () => {
  assert.deepEqual([-20, 320].map(x => convertXToTime(SCALE, x)), [10_000, 40_000])
})

test('zooming past the limit keeps the time under the fingers', () => {
  const viewport = alignViewport({ timeMs: 20_000, fraction: 0.25, spanMs: 10 })

  assert.equal(viewport.spanMs, MIN_SPAN_MS)
  assert.equal(convertTimeToX({ ...viewport, width: 400 }, 20_000), 100)
})

test('a viewport stops at the end of the take', () => {
  assert.equal(clampViewport({ startMs: 58_000, spanMs: 5000 }, 60_000).startMs, 55_000)
})

test('a take shorter than the zoom limit fills the viewport', () => {
  assert.deepEqual(clampViewport({ startMs: 300, spanMs: 5000 }, 800), { startMs: 0, spanMs: 800 })
})

test('a viewport shows its share of the peaks', () => {
  assert.deepEqual(slicePeaks([1, 2, 3, 4, 5], SCALE, 50_000), [2, 3, 4])
})

test('overlapping pins merge', () => {
  const groups = groupPins(buildComments(20_000, 21_000, 30_000), SCALE)

  assert.deepEqual(groups.map(group => group.comments.length), [2, 1])
})

test('comments outside the viewport have no pin', () => {
  assert.deepEqual(groupPins(buildComments(9000, 41_000), SCALE), [])
})

test('pins at both ends stay inside the row', () => {
  const groups = groupPins(buildComments(10_000, 40_000), SCALE)

  assert.deepEqual(groups.map(group => group.left), [0, 278])
})

test('a caption moves to the left of a pin near the right edge', () => {
  assert.deepEqual(layOutCaption({ left: 260 }, 90, 300), { left: 170, width: 90 })
})

test('a comment is active for four seconds after the playhead passes it', () => {
  const comments = buildComments(20_000)

  const activeComments = [19_000, 23_900, 24_000].map(timeMs => findActiveComment(comments, timeMs))

  assert.deepEqual(activeComments, [undefined, comments[0], undefined])
})

test('taps on a merged pin cycle through its comments', () => {
  const comments = buildComments(20_000, 21_000)

  const tapped = [undefined, ...comments].map(active => findTappedComment({ comments }, active))

  assert.deepEqual(tapped, [comments[0], comments[1], comments[0]])
})

test('a close view marks every beat and numbers every bar', () => {
  const { beats, bars } = layOutBeats(buildGrid(), { startMs: 0, spanMs: 6000, width: 360 })

  assert.equal(beats.length, 12)
  assert.deepEqual(bars.map(bar => [bar.barNumber, bar.x]), [[1, 0], [2, 120], [3, 240]])
})

test('a wide view marks only the bars whose numbers fit', () => {
  const { beats, bars } = layOutBeats(buildGrid(), { startMs: 0, spanMs: 300_000, width: 360 })

  assert.deepEqual(beats, [])
  assert.deepEqual(bars.slice(0, 3).map(bar => bar.barNumber), [1, 17, 33])
})
