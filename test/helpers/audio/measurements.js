import assert from 'node:assert/strict'
import { convertFramesToMs, convertMsToFrames } from '#audio/frames.js'
import { SCHEDULING_LEAD_FRAME_COUNT } from '#audio/scheduler.js'

/** The time from a command to its first output frame. */
export const LEAD_MS = convertFramesToMs(SCHEDULING_LEAD_FRAME_COUNT)

const CLICK_ONSET_AMPLITUDE = 0.005
const CLICK_FRAME_COUNT = convertMsToFrames(40)
const CLICK_TOLERANCE_MS = 1
const SAMPLE_TOLERANCE = 1e-4

export function sliceMs (samples, startMs, endMs = convertFramesToMs(samples.length)) {
  return samples.subarray(convertMsToFrames(startMs), convertMsToFrames(endMs))
}

export function getPeak (samples) {
  assert.ok(samples.length > 0, 'samples is empty')
  let peak = 0
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]))
  }
  return peak
}

/** Returns the largest difference between two consecutive samples. */
export function getMaxStep (samples) {
  return getPeak(samples.subarray(1).map((sample, index) => sample - samples[index]))
}

export function getLongestSilenceMs (samples) {
  const silenceAmplitude = 0.01
  let longestFrameCount = 0
  let frameCount = 0
  for (const sample of samples) {
    frameCount = Math.abs(sample) < silenceAmplitude ? frameCount + 1 : 0
    longestFrameCount = Math.max(longestFrameCount, frameCount)
  }
  return convertFramesToMs(longestFrameCount)
}

/** Returns every index of `samples` at which `excerpt` begins. */
export function findExcerptIndexes (samples, excerpt) {
  const indexes = []
  for (let index = 0; index + excerpt.length <= samples.length; index++) {
    let offset = 0
    while (Math.abs(samples[index + offset] - excerpt[offset]) < SAMPLE_TOLERANCE) offset++
    if (offset === excerpt.length) indexes.push(index)
  }
  return indexes
}

/**
 * Renders `durationMs` of `phone` and returns `{ timeMs, peak }` for each click, in context time.
 * The channels of a test take have opposite signs, so their mean holds only the clicks.
 */
export async function renderClicks (phone, durationMs) {
  const maxSpanMs = 5000
  const clockStepMs = 100
  const clicks = []
  let clickEndFrame = 0
  for (let renderedMs = 0; renderedMs < durationMs; renderedMs += maxSpanMs) {
    const spanMs = Math.min(maxSpanMs, durationMs - renderedMs)
    const { left, right, startFrame } = await phone.renderOutput(spanMs, clockStepMs)
    for (let index = 0; index < left.length; index++) {
      const amplitude = Math.abs(left[index] + right[index]) / 2
      if (amplitude < CLICK_ONSET_AMPLITUDE) continue
      if (startFrame + index >= clickEndFrame) {
        clicks.push({ timeMs: convertFramesToMs(startFrame + index), peak: 0 })
        clickEndFrame = startFrame + index + CLICK_FRAME_COUNT
      }
      clicks.at(-1).peak = Math.max(clicks.at(-1).peak, amplitude)
    }
  }
  return clicks
}

/** `expectedTimesMs` count from the first output frame of a command at context time 0. */
export function assertClickTimes (clicks, expectedTimesMs) {
  const timesMs = clicks.map(click => click.timeMs - LEAD_MS)
  assert.equal(timesMs.length, expectedTimesMs.length, `clicks at ${timesMs.map(Math.round)} ms`)
  expectedTimesMs.forEach((expectedMs, index) => {
    assertNear(timesMs[index], expectedMs, CLICK_TOLERANCE_MS)
  })
}

export function assertNear (actual, expected, tolerance) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not ${expected} ± ${tolerance}`)
}

export function assertAtMost (actual, limit) {
  assert.ok(actual <= limit, `${actual} exceeds ${limit}`)
}

export function assertSameSamples (samples, expectedSamples) {
  assert.equal(samples.length, expectedSamples.length)
  const differences = samples.map((sample, index) => sample - expectedSamples[index])
  assertAtMost(getPeak(differences), SAMPLE_TOLERANCE)
}
