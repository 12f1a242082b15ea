// Locates AAC packets in a take's m4a file and frames them as ADTS, which a decoder accepts
// without the rest of the file.
import base64 from 'base64-js'
import { CHANNEL_COUNT } from '@takesheet/common/stream-format.js'

const ADTS_HEADER_BYTE_COUNT = 7
const ADTS_PROFILE_AAC_LC = 1
const ADTS_FREQUENCY_INDEX_48_KHZ = 3

/** Returns the file offset of every packet, followed by the offset at which the last one ends. */
export function getPacketOffsets ({ dataOffset, packetSizes }) {
  const sizeView = new DataView(base64.toByteArray(packetSizes).buffer)
  const packetCount = sizeView.byteLength / Uint16Array.BYTES_PER_ELEMENT
  const isLittleEndian = true
  const packetOffsets = new Uint32Array(packetCount + 1)
  packetOffsets[0] = dataOffset
  for (let index = 0; index < packetCount; index++) {
    const byteCount = sizeView.getUint16(index * Uint16Array.BYTES_PER_ELEMENT, isLittleEndian)
    packetOffsets[index + 1] = packetOffsets[index] + byteCount
  }
  return packetOffsets
}

function buildAdtsHeader (packetByteCount) {
  const frameLength = ADTS_HEADER_BYTE_COUNT + packetByteCount
  return [
    // Sync word, MPEG-4, no checksum.
    0xff,
    0xf1,
    (ADTS_PROFILE_AAC_LC << 6) | (ADTS_FREQUENCY_INDEX_48_KHZ << 2),
    // The channel configuration, then 13 bits of frameLength.
    (CHANNEL_COUNT << 6) | (frameLength >> 11),
    (frameLength >> 3) & 0xff,
    // After frameLength, 11 set bits mean a variable bit rate and 2 clear bits mean one packet.
    ((frameLength & 0x07) << 5) | 0x1f,
    0xfc
  ]
}

/**
 * Returns `packetBytes` with an ADTS header before each packet. `packetOffsets` holds the file
 * offsets of those packets and of their end.
 */
export function buildAdtsStream (packetBytes, packetOffsets) {
  const packetCount = packetOffsets.length - 1
  const adtsBytes = new Uint8Array(packetBytes.length + packetCount * ADTS_HEADER_BYTE_COUNT)
  for (let index = 0; index < packetCount; index++) {
    const readOffset = packetOffsets[index] - packetOffsets[0]
    const packet = packetBytes.subarray(readOffset, packetOffsets[index + 1] - packetOffsets[0])
    const writeOffset = readOffset + index * ADTS_HEADER_BYTE_COUNT
    adtsBytes.set(buildAdtsHeader(packet.length), writeOffset)
    adtsBytes.set(packet, writeOffset + ADTS_HEADER_BYTE_COUNT)
  }
  return adtsBytes
}
