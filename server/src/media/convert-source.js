import { copyAudio } from './copy-audio.js'
import { encodeAudio } from './encode-audio.js'
import { assertDurationWithinLimit } from './output-format.js'
import { buildPacketIndex } from './packet-index.js'
import { buildWaveforms } from './peaks.js'
import { probeSource } from './probe-source.js'
import { readRecordingDate } from './recording-date.js'

/**
 * Writes the m4a that is streamed to `outputPath` and returns what was measured on the way.
 * `recordedAt` is the date in an import's metadata, or null; `timeZone` applies to a local time.
 *
 * Rejects with a MediaError when the file is at fault; any other error is transient. The caller
 * removes `outputPath` after a rejection.
 */
export async function convertSource (options) {
  const { sourcePath, outputPath, sourceType, timeZone, signal } = options
  const trimStartMs = options.trimStartMs ?? 0
  const source = await probeSource({ sourcePath, sourceType, signal })
  assertDurationWithinLimit(source.estimatedDurationMs - trimStartMs)

  const conversion = { source, outputPath, trimStartMs, signal }
  const { measurement, packetLayout } = await copyAudio(conversion) ?? await encodeAudio(conversion)

  return {
    durationMs: measurement.durationMs,
    ...buildWaveforms(measurement.windowPeaks),
    packetIndex: buildPacketIndex(packetLayout, measurement.sampleCount),
    recordedAt: sourceType === 'import' ? await readRecordingDate(source, timeZone) : null,
    sourceExtension: source.extension
  }
}
