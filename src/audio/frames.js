// A frame is one sample of every channel. A take frame counts from the start of the take, and a
// context frame counts on the AudioContext's clock.
import { CHANNEL_COUNT, SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { SECOND_MS } from '@takesheet/common/time.js'

export const CROSSFADE_FRAME_COUNT = convertMsToFrames(10)

export function convertMsToFrames (timeMs) {
  return Math.round(timeMs * SAMPLE_RATE / SECOND_MS)
}

export function convertFramesToMs (frameCount) {
  return frameCount * SECOND_MS / SAMPLE_RATE
}

/** Returns a writable Float32Array for each channel of `audioBuffer`. */
export function getChannels (audioBuffer) {
  return Array.from(
    { length: audioBuffer.numberOfChannels },
    (_, channelIndex) => audioBuffer.getChannelData(channelIndex)
  )
}

export function createChannels (frameCount) {
  return Array.from({ length: CHANNEL_COUNT }, () => new Float32Array(frameCount))
}

/** Returns views of `channels` that share their memory. */
export function sliceChannels (channels, startIndex, endIndex) {
  return channels.map(samples => samples.subarray(startIndex, endIndex))
}

/**
 * Copies the frames that two blocks have in common. A block is `{ channels, startFrame }`, where
 * `startFrame` is the take frame of its first sample.
 */
export function copyOverlap (source, target) {
  const sourceIndex = Math.max(target.startFrame - source.startFrame, 0)
  const targetIndex = Math.max(source.startFrame - target.startFrame, 0)
  const frameCount = Math.min(
    source.channels[0].length - sourceIndex,
    target.channels[0].length - targetIndex
  )
  if (frameCount <= 0) return
  sliceChannels(source.channels, sourceIndex, sourceIndex + frameCount)
    .forEach((samples, channelIndex) => target.channels[channelIndex].set(samples, targetIndex))
}
