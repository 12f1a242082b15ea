// The packet index lets the app fetch and decode any part of a take without parsing the m4a.
// Packet n starts at sample `firstPacketPts + n * 1024`, directly after packet n - 1 in the file.
import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { createInterface } from 'node:readline'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'

import { sumNumbers } from '@takesheet/common/numbers.js'
import { FRAMES_PER_PACKET } from '@takesheet/common/stream-format.js'

import { streamFfmpegOutput } from './run-ffmpeg.js'

// A framecrc line starts with the stream index, dts, pts, duration and size of one packet.
const PACKET_LINE_PATTERN = /^0, +-?\d+, +(?<pts>-?\d+), +\d+, +(?<size>\d+),/
const BOX_HEADER_BYTE_COUNT = 8

/** ffprobe lists the same, but flushes after every packet, which takes several times as long. */
async function listPackets (m4aPath, signal) {
  const output = streamFfmpegOutput([
    // The edit list ends on a whole millisecond, which can hide a last packet with few samples.
    '-advanced_editlist', '0', '-copyts', '-i', m4aPath,
    '-c', 'copy', '-flush_packets', '0', '-f', 'framecrc', 'pipe:1'
  ], { signal })
  const packetSizes = []
  let firstPacketPts
  let hasTimeGap = false

  for await (const line of createInterface({ input: Readable.from(output) })) {
    const fields = line.match(PACKET_LINE_PATTERN)?.groups
    if (!fields) continue
    const pts = Number(fields.pts)
    firstPacketPts ??= pts
    hasTimeGap ||= pts !== firstPacketPts + packetSizes.length * FRAMES_PER_PACKET
    packetSizes.push(Number(fields.size))
  }
  return { firstPacketPts, packetSizes, hasTimeGap }
}

/** Checks that the body of an mdat box starts at `dataOffset` and has `dataByteCount` bytes. */
async function hasMdatHeader (m4aPath, dataOffset, dataByteCount) {
  if (dataOffset < BOX_HEADER_BYTE_COUNT) return false
  const byteRange = { start: dataOffset - BOX_HEADER_BYTE_COUNT, end: dataOffset - 1 }
  const header = await buffer(createReadStream(m4aPath, byteRange))
  return header.includes('mdat') && header.readUInt32BE() === BOX_HEADER_BYTE_COUNT + dataByteCount
}

/**
 * `isContiguous` means that the packets have no gap in time and exactly fill the box that ends the
 * file. That also detects a short file: ffmpeg can exit with 0 after the disk has filled up.
 */
export async function readPacketLayout (m4aPath, { signal } = {}) {
  const { firstPacketPts, packetSizes, hasTimeGap } = await listPackets(m4aPath, signal)
  const dataByteCount = sumNumbers(packetSizes)
  const dataOffset = (await stat(m4aPath)).size - dataByteCount
  const isContiguous = !hasTimeGap && await hasMdatHeader(m4aPath, dataOffset, dataByteCount)
  return { dataOffset, firstPacketPts, packetSizes, isContiguous }
}

/** Returns the index as the API publishes it, with the sizes as base64 of little-endian uint16. */
export function buildPacketIndex ({ dataOffset, firstPacketPts, packetSizes }, sampleCount) {
  const sizeBytes = Buffer.alloc(packetSizes.length * Uint16Array.BYTES_PER_ELEMENT)
  packetSizes.forEach((packetSize, index) => {
    sizeBytes.writeUInt16LE(packetSize, index * Uint16Array.BYTES_PER_ELEMENT)
  })
  return { dataOffset, firstPacketPts, sampleCount, packetSizes: sizeBytes.toString('base64') }
}
