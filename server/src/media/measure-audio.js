import { SAMPLE_RATE } from '@takesheet/common/takes.js'

import { assertDurationWithinLimit, CHANNEL_COUNT, SAMPLES_PER_MS } from './output-format.js'
import { streamFfmpegOutput } from './run-ffmpeg.js'

export const WINDOWS_PER_SECOND = 100
/** The ffmpeg output that `measureAudio` reads. Floats keep levels above full scale. */
export const PCM_OUTPUT_ARGS = ['-flush_packets', '0', '-f', 'f32le', 'pipe:1']

const VALUE_BYTE_COUNT = Float32Array.BYTES_PER_ELEMENT
const FRAME_BYTE_COUNT = CHANNEL_COUNT * VALUE_BYTE_COUNT
const FRAMES_PER_WINDOW = SAMPLE_RATE / WINDOWS_PER_SECOND
const WINDOW_BYTE_COUNT = FRAMES_PER_WINDOW * FRAME_BYTE_COUNT

/** Returns the peak amplitude and the RMS level of the louder channel. */
function measureWindow (bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  let peak = 0
  let leftEnergy = 0
  let rightEnergy = 0
  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += FRAME_BYTE_COUNT) {
    const left = Math.abs(view.getFloat32(byteOffset, true))
    const right = Math.abs(view.getFloat32(byteOffset + VALUE_BYTE_COUNT, true))
    if (left > peak) peak = left
    if (right > peak) peak = right
    leftEnergy += left * left
    rightEnergy += right * right
  }
  return { peak, level: Math.sqrt(Math.max(leftEnergy, rightEnergy) / FRAMES_PER_WINDOW) }
}

function getDurationMs (byteCount) {
  return Math.round(byteCount / FRAME_BYTE_COUNT / SAMPLES_PER_MS)
}

/**
 * Reads 48 kHz stereo PCM from an async iterable of Buffers and keeps only the peak and the RMS
 * level of each 10 ms window. Rejects as soon as the audio passes the duration limit.
 */
export async function measureAudio (pcmChunks) {
  const windowPeaks = []
  const windowLevels = []
  let byteCount = 0
  let pendingBytes = Buffer.alloc(0)

  function consumeWindow () {
    const { peak, level } = measureWindow(pendingBytes.subarray(0, WINDOW_BYTE_COUNT))
    windowPeaks.push(peak)
    windowLevels.push(level)
    pendingBytes = pendingBytes.subarray(WINDOW_BYTE_COUNT)
  }

  for await (const chunk of pcmChunks) {
    byteCount += chunk.length
    assertDurationWithinLimit(getDurationMs(byteCount))
    pendingBytes = Buffer.concat([pendingBytes, chunk])
    while (pendingBytes.length >= WINDOW_BYTE_COUNT) consumeWindow()
  }
  if (pendingBytes.length > 0) consumeWindow()

  return {
    windowPeaks,
    windowLevels,
    sampleCount: byteCount / FRAME_BYTE_COUNT,
    durationMs: getDurationMs(byteCount)
  }
}

export function measureOutputFile (m4aPath, { signal }) {
  return measureAudio(streamFfmpegOutput(['-i', m4aPath, ...PCM_OUTPUT_ARGS], { signal }))
}
