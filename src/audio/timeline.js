// A timeline maps context frames to take frames: `{ contextFrame, takeFrame, loop }` plays
// `takeFrame` at `contextFrame`, and repeats `loop` (a range of take frames) unless that is null.
import { convertMsToFrames } from './frames.js'
import { MIN_LOOP_DURATION_MS } from './loop-rules.js'

const MIN_LOOP_FRAME_COUNT = convertMsToFrames(MIN_LOOP_DURATION_MS)
// A take's durationMs is rounded, so a loop that ends this close to the take's end includes it.
const END_TOLERANCE_FRAME_COUNT = convertMsToFrames(1)

/** Converts `{ startMs, endMs }` to take frames. Silence pads a take under the minimum length. */
export function convertLoopToFrames ({ startMs, endMs }, takeFrameCount) {
  const isAtTakeEnd = convertMsToFrames(endMs) > takeFrameCount - END_TOLERANCE_FRAME_COUNT
  const endFrame = isAtTakeEnd ? takeFrameCount : convertMsToFrames(endMs)
  const startFrame = convertMsToFrames(startMs)
  return { startFrame, endFrame: Math.max(endFrame, startFrame + MIN_LOOP_FRAME_COUNT) }
}

/** Returns a timeline, which begins at the start of `loop` when `takeFrame` is outside it. */
export function createTimeline ({ contextFrame, takeFrame, loop }) {
  const isOutsideLoop = loop && (takeFrame < loop.startFrame || takeFrame >= loop.endFrame)
  return { contextFrame, takeFrame: isOutsideLoop ? loop.startFrame : takeFrame, loop }
}

function getUnwrappedFrame (timeline, contextFrame) {
  return timeline.takeFrame + contextFrame - timeline.contextFrame
}

function hasWrapped (timeline, contextFrame) {
  const { loop } = timeline
  return loop !== null && getUnwrappedFrame(timeline, contextFrame) >= loop.endFrame
}

export function getTakeFrame (timeline, contextFrame) {
  const unwrappedFrame = getUnwrappedFrame(timeline, contextFrame)
  if (!hasWrapped(timeline, contextFrame)) return unwrappedFrame
  const { startFrame, endFrame } = timeline.loop
  return startFrame + (unwrappedFrame - startFrame) % (endFrame - startFrame)
}

/**
 * Splits `frameCount` frames from `firstContextFrame` at the loop joins. Each segment is a range
 * of take frames with the `contextFrame` of its start, and `isRepeat` after the first join.
 */
export function listSegments (timeline, firstContextFrame, frameCount) {
  const endContextFrame = firstContextFrame + frameCount
  const loopEndFrame = timeline.loop?.endFrame ?? Infinity
  const segments = []
  let contextFrame = firstContextFrame
  while (contextFrame < endContextFrame) {
    const startFrame = getTakeFrame(timeline, contextFrame)
    const endFrame = Math.min(startFrame + endContextFrame - contextFrame, loopEndFrame)
    const isRepeat = hasWrapped(timeline, contextFrame)
    segments.push({ contextFrame, startFrame, endFrame, isRepeat })
    contextFrame += endFrame - startFrame
  }
  return segments
}
