import { SAMPLE_RATE } from '@takesheet/common/takes.js'

import { assertDurationWithinLimit, CHANNEL_COUNT, SAMPLES_PER_MS } from './output-format.js'

export const WINDOWS_PER_SECOND = 100
/** The ffmpeg output that `measureAudio` reads. Floats keep levels above full scale. */
export const PCM_OUTPUT_ARGS = ['-flush_packets', '0', '-f', 'f32le', 'pipe:1']

const VALUE_BYTE_COUNT = Float32Array.BYTES_PER_ELEMENT
const FRAME_BYTE_COUNT = CHANNEL_COUNT * VALUE_BYTE_COUNT
const WINDOW_BYTE_COUNT = SAMPLE_RATE / WINDOWS_PER_SECOND * FRAME_BYTE_COUNT

function findPeak (bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  let peak = 0
  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += VALUE_BYTE_COUNT) {
    const amplitude = Math.abs(view.getFloat32(byteOffset, true))
    if (amplitude > peak) peak = amplitude
  }
  return peak
}

function getDurationMs (byteCount) {
  return Math.round(byteCount / FRAME_BYTE_COUNT / SAMPLES_PER_MS)
}

/**
 * Reads 48 kHz stereo PCM from an async iterable of Buffers and keeps only the peak amplitude of
 * each 10 ms window. Rejects as soon as the audio passes the duration limit.
 */
export async function measureAudio (pcmChunks) {
  const windowPeaks = []
  let byteCount = 0
  let pendingBytes = Buffer.alloc(0)

  for await (const chunk of pcmChunks) {
    byteCount += chunk.length
    assertDurationWithinLimit(getDurationMs(byteCount))
    pendingBytes = Buffer.concat([pendingBytes, chunk])
    while (pendingBytes.length >= WINDOW_BYTE_COUNT) {
      windowPeaks.push(findPeak(pendingBytes.subarray(0, WINDOW_BYTE_COUNT)))
      pendingBytes = pendingBytes.subarray(WINDOW_BYTE_COUNT)
    }
  }
  if (pendingBytes.length > 0) windowPeaks.push(findPeak(pendingBytes))

  return {
    windowPeaks,
    sampleCount: byteCount / FRAME_BYTE_COUNT,
    durationMs: getDurationMs(byteCount)
  }
}
