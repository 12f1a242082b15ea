// The packet index lets the app fetch and decode any part of a take without parsing the m4a.
// Packet n starts at sample `firstPacketPts + n * 1024`, directly after packet n - 1 in the file.
import { stat } from 'node:fs/promises'
import { createInterface } from 'node:readline'
import { Readable } from 'node:stream'

import { SAMPLES_PER_PACKET } from './output-format.js'
import { streamFfprobeOutput } from './run-ffmpeg.js'

const PACKET_LINE_PATTERN = /pts=(-?\d+)\|size=(\d+)\|pos=(\d+)/

/** `isContiguous` is false unless the packets run to the end of the file without any gap. */
export async function readPacketLayout (m4aPath, { signal } = {}) {
  const output = streamFfprobeOutput([
    '-f', 'mov', '-i', m4aPath, '-show_entries', 'packet=pts,size,pos', '-of', 'compact'
  ], { signal })
  const packetSizes = []
  let firstPacket
  let expectedPacket
  let isContiguous = true

  for await (const line of createInterface({ input: Readable.from(output) })) {
    const match = line.match(PACKET_LINE_PATTERN)
    if (!match) continue
    const [pts, byteCount, byteOffset] = match.slice(1).map(Number)
    firstPacket ??= { pts, byteOffset }
    expectedPacket ??= firstPacket
    isContiguous &&= pts === expectedPacket.pts && byteOffset === expectedPacket.byteOffset
    expectedPacket = { pts: pts + SAMPLES_PER_PACKET, byteOffset: byteOffset + byteCount }
    packetSizes.push(byteCount)
  }

  // ffmpeg exits with 0 when the disk fills up while it finishes the file.
  const isComplete = expectedPacket?.byteOffset === (await stat(m4aPath)).size
  return {
    dataOffset: firstPacket?.byteOffset,
    firstPacketPts: firstPacket?.pts,
    packetSizes,
    isContiguous: isContiguous && isComplete
  }
}

/** Returns the index as the API publishes it, with the sizes as base64 of little-endian uint16. */
export function buildPacketIndex ({ dataOffset, firstPacketPts, packetSizes }, sampleCount) {
  const sizeBytes = Buffer.alloc(packetSizes.length * Uint16Array.BYTES_PER_ELEMENT)
  packetSizes.forEach((packetSize, index) => {
    sizeBytes.writeUInt16LE(packetSize, index * Uint16Array.BYTES_PER_ELEMENT)
  })
  return { dataOffset, firstPacketPts, sampleCount, packetSizes: sizeBytes.toString('base64') }
}
