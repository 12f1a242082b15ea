import { BIT_RATE, FRAMES_PER_PACKET, SAMPLE_RATE } from '@takesheet/common/stream-format.js'
import { hasCoderOverload } from './coder-overload.js'
import { measureAudio, PCM_OUTPUT_ARGS } from './measure-audio.js'
import { MediaError } from './media-error.js'
import { buildM4aOutputArgs, FRAMES_PER_MS } from './output-format.js'
import { readPacketLayout } from './packet-index.js'
import { findMaxPeak } from './peaks.js'
import { streamFfmpegOutput } from './run-ffmpeg.js'

/** -1 dBFS, which leaves headroom for the encoder's overshoot. */
const ATTENUATED_PEAK = 10 ** (-1 / 20)

/** Silences NaN and infinite samples, which the encoder refuses. Too slow for every file. */
const REPAIR_FILTER = "aeval='if(isnan(val(ch))+isinf(val(ch)),0,val(ch))':channel_layout=same"

const ENCODER_ARGS = [
  '-c:a', 'aac', '-b:a', BIT_RATE,
  // Without noise substitution and intensity stereo, a decoded window equals a full decode.
  '-aac_pns', '0', '-aac_is', '0',
  // At this bit rate, noise shaping costs a tenth of the time and reduces no pre-echo.
  '-aac_tns', '0',
  // Closes any gap in the source's timestamps. Packet 0 holds the encoder's priming samples.
  '-bsf:a', `setts=ts=(N-1)*${FRAMES_PER_PACKET}`
]

/**
 * Mono goes to both sides at full level. Otherwise the first two channels are left and right, and
 * every other one goes to both. `<` normalizes the gains. ffmpeg's `-ac 2` would drop channels.
 */
function buildPanFilter (channelCount) {
  const channels = Array.from({ length: channelCount }, (_, index) => `c${index}`)
  const [left, right = left, ...centre] = channels
  return `pan=stereo|c0<${[left, ...centre].join('+')}|c1<${[right, ...centre].join('+')}`
}

function buildMixFilter (source, trimStartMs, inputFilters = []) {
  return [
    `[0:${source.streamIndex}]aformat=sample_fmts=fltp`,
    ...inputFilters,
    buildPanFilter(source.channelCount),
    `aresample=${SAMPLE_RATE}`,
    `atrim=start_sample=${Math.round(trimStartMs * FRAMES_PER_MS)}`
  ].join(',')
}

/** ffmpeg has one exit code for damaged audio and for a full disk; its log tells them apart. */
function isDecodingFailure ({ exitCode, stderr }) {
  return exitCode > 0 && stderr.includes('Invalid data found') && !stderr.includes('No space left')
}

/** Runs ffmpeg on `source`. The last output in `args` is measured. */
async function measureSource (source, args, signal) {
  try {
    const allArgs = [...source.inputArgs, ...args, ...PCM_OUTPUT_ARGS]
    return await measureAudio(streamFfmpegOutput(allArgs, { signal }))
  } catch (error) {
    if (!isDecodingFailure(error)) throw error
    throw new MediaError('unsupported_file', 'source audio is not decodable', { cause: error })
  }
}

/** Adds the gain that keeps the output of `mixFilter`, with its `windowPeaks`, from clipping. */
function appendSafeGain (mixFilter, { windowPeaks }) {
  const maxPeak = findMaxPeak(windowPeaks)
  return maxPeak > 1 ? `${mixFilter},volume=${ATTENUATED_PEAK / maxPeak}` : mixFilter
}

/** Only float PCM is measured first, because it can exceed full scale or hold NaN and infinity. */
async function buildEncoderFilter ({ source, trimStartMs, signal }) {
  const mixFilter = buildMixFilter(source, trimStartMs)
  if (!source.codec.startsWith('pcm_f')) return mixFilter

  const measureFilter = filter => measureSource(source, ['-filter_complex', filter], signal)
  const measurement = await measureFilter(mixFilter)
  if (measurement.windowLevels.every(Number.isFinite)) return appendSafeGain(mixFilter, measurement)

  const repairingFilter = buildMixFilter(source, trimStartMs, [REPAIR_FILTER])
  return appendSafeGain(repairingFilter, await measureFilter(repairingFilter))
}

/** Encodes the output of `filter` and measures it in the same ffmpeg run. */
function runEncoder ({ source, filter, outputPath, signal }, coder) {
  return measureSource(source, [
    '-filter_complex', `${filter},asplit[aac][pcm]`,
    '-map', '[aac]', ...ENCODER_ARGS, '-aac_coder', coder, ...buildM4aOutputArgs(outputPath),
    '-map', '[pcm]'
  ], signal)
}

/** Returns `{ measurement, packetLayout }`. */
export async function encodeAudio ({ source, outputPath, trimStartMs, signal }) {
  const filter = await buildEncoderFilter({ source, trimStartMs, signal })
  const encoding = { source, filter, outputPath, signal }

  const measurement = await runEncoder(encoding, 'fast')
  if (measurement.durationMs === 0) {
    throw new MediaError('unsupported_file', `source has no audio after trimStartMs ${trimStartMs}`)
  }
  if (await hasCoderOverload(outputPath, measurement, { signal })) {
    await runEncoder(encoding, 'twoloop')
  }

  const packetLayout = await readPacketLayout(outputPath, { signal })
  if (!packetLayout.isContiguous) throw new Error(`packets of ${outputPath} are not contiguous`)
  return { measurement, packetLayout }
}
