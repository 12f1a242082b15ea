import { MAX_TAKE_DURATION_MS } from '@takesheet/common/limits.js'
import { CHANNEL_COUNT, SAMPLE_RATE } from '@takesheet/common/stream-format.js'

import { assertDurationWithinLimit, FRAMES_PER_MS } from './output-format.js'
import { streamFfmpegOutput } from './run-ffmpeg.js'

export const WINDOWS_PER_SECOND = 100
/** The ffmpeg output that `measureAudio` reads. Floats keep levels above full scale. */
export const PCM_OUTPUT_ARGS = ['-flush_packets', '0', '-f', 'f32le', 'pipe:1']

const FRAME_BYTE_COUNT = CHANNEL_COUNT * Float32Array.BYTES_PER_ELEMENT
const FRAMES_PER_WINDOW = SAMPLE_RATE / WINDOWS_PER_SECOND
// One more, because a duration is rounded before it is compared with the limit.
const MAX_WINDOW_COUNT = MAX_TAKE_DURATION_MS * FRAMES_PER_MS / FRAMES_PER_WINDOW + 1

/** Returns the peak amplitude of interleaved `samples` and the RMS level of the louder channel. */
function measureWindow (samples) {
  let peak = 0
  let leftEnergy = 0
  let rightEnergy = 0
  for (let index = 0; index < samples.length; index += 2) {
    const left = Math.abs(samples[index])
    const right = Math.abs(samples[index + 1])
    if (left > peak) peak = left
    if (right > peak) peak = right
    leftEnergy += left * left
    rightEnergy += right * right
  }
  return { peak, level: Math.sqrt(Math.max(leftEnergy, rightEnergy) / FRAMES_PER_WINDOW) }
}

function getDurationMs (byteCount) {
  return Math.round(byteCount / FRAME_BYTE_COUNT / FRAMES_PER_MS)
}

/**
 * Reads 48 kHz stereo PCM from an async iterable of Buffers and keeps only the peak and the RMS
 * level of each 10 ms window. Rejects as soon as the audio passes the duration limit.
 */
export async function measureAudio (pcmChunks) {
  const windowPeaks = new Float32Array(MAX_WINDOW_COUNT)
  const windowLevels = new Float32Array(MAX_WINDOW_COUNT)
  const windowSamples = new Float32Array(FRAMES_PER_WINDOW * CHANNEL_COUNT)
  const windowBytes = Buffer.from(windowSamples.buffer)
  let byteCount = 0
  let windowCount = 0

  const getWindowOffset = () => byteCount % windowBytes.length

  function completeWindow () {
    const { peak, level } = measureWindow(windowSamples)
    windowPeaks[windowCount] = peak
    windowLevels[windowCount] = level
    windowCount += 1
  }

  for await (const chunk of pcmChunks) {
    assertDurationWithinLimit(getDurationMs(byteCount + chunk.length))
    const chunkOffset = byteCount
    while (byteCount < chunkOffset + chunk.length) {
      byteCount += chunk.copy(windowBytes, getWindowOffset(), byteCount - chunkOffset)
      if (getWindowOffset() === 0) completeWindow()
    }
  }
  if (getWindowOffset() > 0) {
    windowBytes.fill(0, getWindowOffset())
    completeWindow()
  }

  return {
    windowPeaks: windowPeaks.subarray(0, windowCount),
    windowLevels: windowLevels.subarray(0, windowCount),
    sampleCount: byteCount / FRAME_BYTE_COUNT,
    durationMs: getDurationMs(byteCount)
  }
}

export function measureOutputFile (m4aPath, { signal }) {
  return measureAudio(streamFfmpegOutput(['-i', m4aPath, ...PCM_OUTPUT_ARGS], { signal }))
}
