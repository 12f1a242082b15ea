// A source that is already in the output format is remuxed, which is many times faster than
// encoding and avoids a second lossy generation.
import { sumNumbers } from '@takesheet/common/numbers.js'
import {
  BIT_RATE, CHANNEL_COUNT, FRAMES_PER_PACKET, SAMPLE_RATE
} from '@takesheet/common/stream-format.js'

import { measureOutputFile } from './measure-audio.js'
import { buildM4aOutputArgs, FRAMES_PER_MS } from './output-format.js'
import { readPacketLayout } from './packet-index.js'
import { runFfmpeg } from './run-ffmpeg.js'

const BIT_RATE_TOLERANCE = 10_000
const BITS_PER_BYTE = 8
const MICROSECONDS_PER_SECOND = 1_000_000

function hasOutputCodec ({ codec, profile, sampleRate, channelCount }) {
  return codec === 'aac' && profile === 'LC' &&
    sampleRate === SAMPLE_RATE && channelCount === CHANNEL_COUNT
}

/** Measures the packets, because ADTS declares no bit rate. */
function hasOutputBitRate ({ packetSizes }) {
  const durationSeconds = packetSizes.length * FRAMES_PER_PACKET / SAMPLE_RATE
  const bitRate = sumNumbers(packetSizes) * BITS_PER_BYTE / durationSeconds
  return Math.abs(bitRate - BIT_RATE) <= BIT_RATE_TOLERANCE
}

/** ffmpeg skips a packet that it cannot decode, and a phone's decoder may stop at it. */
function hasUndecodablePacket ({ firstPacketPts, packetSizes }, { sampleCount }) {
  const expectedSampleCount = firstPacketPts + packetSizes.length * FRAMES_PER_PACKET
  return Math.abs(expectedSampleCount - sampleCount) >= FRAMES_PER_PACKET
}

/** Rounds `trimStartMs` down to a packet boundary, so that the first note is whole. */
function buildTrimArgs (trimStartMs) {
  const packetCount = Math.floor(trimStartMs * FRAMES_PER_MS / FRAMES_PER_PACKET)
  // `-ss 0` would drop an m4a's priming packets, whose timestamps are negative.
  if (packetCount === 0) return []
  const startSeconds = packetCount * FRAMES_PER_PACKET / SAMPLE_RATE
  return ['-ss', `${Math.floor(startSeconds * MICROSECONDS_PER_SECOND)}us`]
}

async function remuxPackets ({ source, outputPath, trimStartMs, signal }) {
  await runFfmpeg([
    // Drops the partial packet at the end of an interrupted recording.
    '-fflags', '+discardcorrupt', ...source.inputArgs,
    '-map', `0:${source.streamIndex}`, '-c:a', 'copy', ...buildTrimArgs(trimStartMs),
    ...buildM4aOutputArgs(outputPath)
  ], { signal })
  const [packetLayout, measurement] = await Promise.all([
    readPacketLayout(outputPath, { signal }), measureOutputFile(outputPath, { signal })
  ])
  if (!packetLayout.isContiguous || !hasOutputBitRate(packetLayout)) return null
  return hasUndecodablePacket(packetLayout, measurement) ? null : { measurement, packetLayout }
}

/** Returns `{ measurement, packetLayout }`, or null when the source has to be encoded instead. */
export async function copyAudio (conversion) {
  if (!hasOutputCodec(conversion.source)) return null
  try {
    return await remuxPackets(conversion)
  } catch (error) {
    // A malformed packet stops a copy, but a decoder skips it. Other causes fail the encode too.
    if (error.exitCode > 0) return null
    throw error
  }
}
