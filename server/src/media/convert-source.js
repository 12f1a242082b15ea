import { copyAudio } from './copy-audio.js'
import { encodeAudio } from './encode-audio.js'
import { MediaError } from './media-error.js'
import { assertDurationWithinLimit } from './output-format.js'
import { buildPacketIndex } from './packet-index.js'
import { buildWaveforms } from './peaks.js'
import { probeSource } from './probe-source.js'
import { readRecordingDate } from './recording-date.js'

// ffmpeg has one exit code for damaged audio and for a full disk, so only its log tells them apart.
const INVALID_DATA_MESSAGE = 'Invalid data found when processing input'

async function writeOutput (conversion) {
  try {
    return await copyAudio(conversion) ?? await encodeAudio(conversion)
  } catch (error) {
    if (!error.stderr?.includes(INVALID_DATA_MESSAGE)) throw error
    throw new MediaError('unsupported_file', 'source audio is not decodable', { cause: error })
  }
}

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
  assertDurationWithinLimit(source.declaredDurationMs - trimStartMs)

  const conversion = { source, outputPath, trimStartMs, signal }
  const { measurement, packetLayout } = await writeOutput(conversion)

  return {
    durationMs: measurement.durationMs,
    ...buildWaveforms(measurement.windowPeaks),
    packetIndex: buildPacketIndex(packetLayout, measurement.sampleCount),
    recordedAt: sourceType === 'import' ? await readRecordingDate(source, timeZone) : null,
    sourceExtension: source.extension
  }
}
