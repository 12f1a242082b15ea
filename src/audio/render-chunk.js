// Fills one buffer of a timeline. Hermes has no JIT, so audio is copied with TypedArray.set and
// only the fades visit single samples.
import { copyOverlap, createChannels, CROSSFADE_FRAME_COUNT, sliceChannels } from './frames.js'
import { listSegments } from './timeline.js'

/**
 * Returns a block that continues the take past its end: its last frames, reversed and fading.
 * A take that is cut mid-note then ends without a step, and a loop has audio to crossfade from.
 */
function renderTakeExtension (takeAudio) {
  const channels = createChannels(CROSSFADE_FRAME_COUNT)
  takeAudio.copyFrames(channels, takeAudio.frameCount - CROSSFADE_FRAME_COUNT)
  for (const samples of channels) {
    samples.reverse()
    for (let index = 0; index < CROSSFADE_FRAME_COUNT; index++) {
      samples[index] *= 1 - index / CROSSFADE_FRAME_COUNT
    }
  }
  return { channels, startFrame: takeAudio.frameCount }
}

function copyExtendedFrames (takeAudio, channels, startFrame) {
  takeAudio.copyFrames(channels, startFrame)
  if (startFrame + channels[0].length > takeAudio.frameCount) {
    copyOverlap(renderTakeExtension(takeAudio), { channels, startFrame })
  }
}

/**
 * Returns the take frames after the loop's end that fade out during `segment`, or null. They
 * overlap the start of the next cycle, so the crossfade does not shorten the period.
 */
function getTailRange (segment, loop) {
  if (!segment.isRepeat) return null
  const periodFrameCount = loop.endFrame - loop.startFrame
  const fadeEndFrame = loop.endFrame + CROSSFADE_FRAME_COUNT
  const startFrame = segment.startFrame + periodFrameCount
  const endFrame = Math.min(segment.endFrame + periodFrameCount, fadeEndFrame)
  return startFrame < endFrame ? { startFrame, endFrame } : null
}

function mixLoopTail (channels, { takeAudio, tailRange, loop }) {
  const frameCount = tailRange.endFrame - tailRange.startFrame
  const fadeOffset = tailRange.startFrame - loop.endFrame
  const tailChannels = createChannels(frameCount)
  copyExtendedFrames(takeAudio, tailChannels, tailRange.startFrame)
  channels.forEach((samples, channelIndex) => {
    const tailSamples = tailChannels[channelIndex]
    for (let index = 0; index < frameCount; index++) {
      const gain = (fadeOffset + index) / CROSSFADE_FRAME_COUNT
      samples[index] = samples[index] * gain + tailSamples[index] * (1 - gain)
    }
  })
}

/** Returns the ranges of take frames that `renderChunk` reads for these context frames. */
export function listRequiredRanges ({ takeAudio, timeline, contextFrame, frameCount }) {
  const segments = listSegments(timeline, contextFrame, frameCount)
  const tailRanges = segments.map(segment => getTailRange(segment, timeline.loop)).filter(Boolean)
  const ranges = [...segments, ...tailRanges]
  const takeEndFrame = takeAudio.frameCount
  if (ranges.some(range => range.endFrame > takeEndFrame)) {
    ranges.push({ startFrame: takeEndFrame - CROSSFADE_FRAME_COUNT, endFrame: takeEndFrame })
  }
  return ranges
}

/** Fills the silent `channels` with what `timeline` plays from `contextFrame`. */
export function renderChunk (channels, { takeAudio, timeline, contextFrame }) {
  const { loop } = timeline
  for (const segment of listSegments(timeline, contextFrame, channels[0].length)) {
    const startIndex = segment.contextFrame - contextFrame
    const endIndex = startIndex + segment.endFrame - segment.startFrame
    const segmentChannels = sliceChannels(channels, startIndex, endIndex)
    copyExtendedFrames(takeAudio, segmentChannels, segment.startFrame)

    const tailRange = getTailRange(segment, loop)
    if (tailRange) mixLoopTail(segmentChannels, { takeAudio, tailRange, loop })
  }
}
