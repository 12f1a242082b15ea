import { access, constants } from 'node:fs/promises'
import { json } from 'node:stream/consumers'

import { MAX_TAKE_DURATION_MS } from '@takesheet/common/limits.js'
import { SECOND_MS } from '@takesheet/common/time.js'

import { MediaError } from './media-error.js'
import { streamFfprobeOutput } from './run-ffmpeg.js'

const IMPORT_DEMUXERS = ['mov', 'mp3', 'wav', 'aiff']
const DEMUXERS_BY_SOURCE_TYPE = {
  import: IMPORT_DEMUXERS,
  recording: [...IMPORT_DEMUXERS, 'aac', 'caf']
}
// An mp3 frame has half as many samples at the sample rates below those of MPEG-1.
const MPEG1 = { minSampleRate: 32_000, samplesPerFrame: 1152 }
// The limit of ffmpeg's pan filter.
const MAX_CHANNEL_COUNT = 64
const INVALID_INPUT_EXIT_CODE = 1

const PROBE_ENTRIES = [
  'format=format_name,duration',
  'format_tags=date,creation_time',
  'stream=index,codec_type,codec_name,profile,sample_fmt,sample_rate,channels,nb_read_packets',
  'stream_disposition=attached_pic'
].join(':')

/** Without the demuxer list, a playlist could make ffmpeg read another user's file. */
function buildInputArgs (sourcePath, sourceType) {
  return [
    '-protocol_whitelist', 'file',
    '-format_whitelist', DEMUXERS_BY_SOURCE_TYPE[sourceType].join(','),
    '-i', sourcePath
  ]
}

async function readProbeEntries (inputArgs, signal) {
  const args = [...inputArgs, '-show_entries', PROBE_ENTRIES, '-of', 'json']
  try {
    return await json(streamFfprobeOutput(args, { signal }))
  } catch (error) {
    if (error.exitCode !== INVALID_INPUT_EXIT_CODE) throw error
    throw new MediaError('unsupported_file', 'source is in no accepted format', { cause: error })
  }
}

function selectAudioStream (streams) {
  if (streams.some(stream => stream.codec_type === 'video' && !stream.disposition.attached_pic)) {
    throw new MediaError('unsupported_file', 'source has a video stream')
  }
  // ffprobe reports a sample format only for audio that it has a decoder for.
  const stream = streams.find(stream => stream.sample_fmt && stream.channels > 0)
  if (!stream) throw new MediaError('unsupported_file', 'source has no decodable audio stream')
  if (stream.channels > MAX_CHANNEL_COUNT) {
    const message = `channelCount ${stream.channels} exceeds ${MAX_CHANNEL_COUNT}`
    throw new MediaError('unsupported_file', message)
  }
  return stream
}

/**
 * ffprobe estimates the duration of mp3 and ADTS from the first frames' bit rate, which can be
 * several times too long. An mp3 that seems to pass the limit has its frames counted instead.
 */
async function estimateDurationMs (format, inputArgs, signal) {
  if (format.format_name === 'aac' || !format.duration) return 0
  const durationMs = Math.round(format.duration * SECOND_MS)
  if (format.format_name !== 'mp3' || durationMs <= MAX_TAKE_DURATION_MS) return durationMs

  const { streams } = await readProbeEntries(['-count_packets', ...inputArgs], signal)
  const { nb_read_packets: frameCount, sample_rate: sampleRate } = selectAudioStream(streams)
  const samplesPerFrame = MPEG1.samplesPerFrame / (sampleRate < MPEG1.minSampleRate ? 2 : 1)
  return Math.round(frameCount * samplesPerFrame / sampleRate * SECOND_MS)
}

/**
 * Describes a source by its content, whatever its file name. `inputArgs` are the ffmpeg arguments
 * that open it. `estimatedDurationMs` serves only to refuse a long file early; 0 means unknown.
 */
export async function probeSource ({ sourcePath, sourceType, signal }) {
  // ffprobe has one exit code for an unreadable path and for invalid content.
  await access(sourcePath, constants.R_OK)
  const inputArgs = buildInputArgs(sourcePath, sourceType)
  const { format, streams } = await readProbeEntries(inputArgs, signal)
  const stream = selectAudioStream(streams)
  const [demuxer] = format.format_name.split(',')

  return {
    path: sourcePath,
    inputArgs,
    extension: demuxer === 'mov' ? 'm4a' : demuxer,
    estimatedDurationMs: await estimateDurationMs(format, inputArgs, signal),
    tags: format.tags ?? {},
    streamIndex: stream.index,
    codec: stream.codec_name,
    profile: stream.profile,
    sampleRate: Number(stream.sample_rate),
    channelCount: stream.channels
  }
}
