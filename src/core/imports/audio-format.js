// Recognizes the accepted formats by content, since names and MIME types are often wrong. This
// only saves an upload: the server's decoding decides whether the file is valid.
import { containsMp3Frames } from './mp3-frames.js'

const WINDOW_BYTE_COUNT = 65_536
// Bounds the work on a file that holds nothing but tags or padding.
const MAX_WINDOW_COUNT = 16

const SIGNATURE_BYTE_COUNT = 12
const SIGNATURES = [
  { format: 'm4a', pattern: /^.{4}ftyp/s },
  { format: 'wav', pattern: /^(RIFF|RIFX|RF64|BW64).{4}WAVE/s },
  { format: 'aiff', pattern: /^FORM.{4}AIF[FC]/s }
]

const ID3_HEADER_BYTE_COUNT = 10
const ID3_SIZE_OFFSET = 6
const ID3_SIZE_BITS_PER_BYTE = 7

function readSignature (bytes) {
  return String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT))
}

/** Returns the length of the ID3v2 tag at the start of `bytes`, or 0. */
function getId3ByteCount (bytes) {
  if (!readSignature(bytes).startsWith('ID3')) return 0
  const bodyByteCount = bytes
    .subarray(ID3_SIZE_OFFSET, ID3_HEADER_BYTE_COUNT)
    .reduce((size, byte) => (size << ID3_SIZE_BITS_PER_BYTE) + byte, 0)
  return ID3_HEADER_BYTE_COUNT + bodyByteCount
}

function countLeadingZeroBytes (bytes) {
  const index = bytes.findIndex(byte => byte !== 0)
  return index === -1 ? bytes.length : index
}

function findFormat (bytes) {
  const signature = readSignature(bytes)
  const match = SIGNATURES.find(({ pattern }) => pattern.test(signature))
  if (match) return match.format
  return containsMp3Frames(bytes) ? 'mp3' : null
}

/** Returns `m4a`, `mp3`, `wav`, `aiff` or null. `readBytes` takes `(byteOffset, byteCount)`. */
export async function detectAudioFormat (readBytes) {
  let byteOffset = 0
  for (let windowIndex = 0; windowIndex < MAX_WINDOW_COUNT; windowIndex++) {
    const bytes = await readBytes(byteOffset, WINDOW_BYTE_COUNT)
    const tagByteCount = getId3ByteCount(bytes)
    const format = tagByteCount === 0 && findFormat(bytes)
    if (format) return format

    const skippedByteCount = tagByteCount || countLeadingZeroBytes(bytes)
    if (skippedByteCount === 0) return null
    byteOffset += skippedByteCount
  }
  return null
}
