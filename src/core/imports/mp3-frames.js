// MPEG audio Layer III frame headers, from ISO/IEC 11172-3 and 13818-3.

const SYNC_BYTE = 0xff
// The second byte holds three more sync bits, the version, the layer and a CRC flag.
const CRC_FLAG = 0b1
// One header occurs by chance in any compressed data; a chain of them does not.
const REQUIRED_FRAME_COUNT = 3
const BYTES_PER_KILOBIT = 125

const MPEG_1 = {
  sampleCount: 1152,
  sampleRates: [44_100, 48_000, 32_000],
  bitRatesKbps: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320]
}
const MPEG_2 = {
  sampleCount: 576,
  sampleRates: [22_050, 24_000, 16_000],
  bitRatesKbps: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160]
}
const MPEG_2_5 = { ...MPEG_2, sampleRates: [11_025, 12_000, 8000] }
const VERSION_BY_SECOND_BYTE = { 0xfb: MPEG_1, 0xf3: MPEG_2, 0xe3: MPEG_2_5 }

/** Returns the length of the frame at `byteOffset`, or 0 where no frame starts. */
function getFrameByteCount (bytes, byteOffset) {
  const version = VERSION_BY_SECOND_BYTE[bytes[byteOffset + 1] | CRC_FLAG]
  if (bytes[byteOffset] !== SYNC_BYTE || !version) return 0

  // From its high bits: bit rate index (4), sample rate index (2), padding (1), private (1).
  const thirdByte = bytes[byteOffset + 2]
  const bitRateKbps = version.bitRatesKbps[thirdByte >> 4]
  const sampleRate = version.sampleRates[(thirdByte >> 2) & 0b11]
  const paddingByteCount = (thirdByte >> 1) & 0b1
  if (!bitRateKbps || !sampleRate) return 0

  const bytesPerSecond = bitRateKbps * BYTES_PER_KILOBIT
  return Math.floor(version.sampleCount * bytesPerSecond / sampleRate) + paddingByteCount
}

function hasFrameChain (bytes, byteOffset, frameCount) {
  if (frameCount === 0) return true
  const frameByteCount = getFrameByteCount(bytes, byteOffset)
  return frameByteCount > 0 && hasFrameChain(bytes, byteOffset + frameByteCount, frameCount - 1)
}

/** The frames can start anywhere, because an mp3 may begin with padding or a partial frame. */
export function containsMp3Frames (bytes) {
  return bytes.some((byte, byteOffset) =>
    byte === SYNC_BYTE && hasFrameChain(bytes, byteOffset, REQUIRED_FRAME_COUNT)
  )
}
