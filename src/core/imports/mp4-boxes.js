// An MP4 file is a tree of boxes. Each starts with its 32-bit size and a four-character type.

const BOX_HEADER_BYTE_COUNT = 8
const LARGE_BOX_HEADER_BYTE_COUNT = 16
const TYPE_OFFSET = 4
/** This size means that a 64-bit size follows the type. */
const LARGE_SIZE_MARKER = 1
// Bounds the work on a fragmented file, whose moov box precedes its thousands of fragments.
const MAX_CHILD_COUNT = 32

const SAMPLE_DESCRIPTION_PATH = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd']
/** The version, flags and entry count that precede the entries of an stsd box. */
const SAMPLE_DESCRIPTION_HEADER_BYTE_COUNT = 8
// Chapter pictures are a video track too, so the codec decides and not the track's handler.
const VIDEO_CODECS = ['av01', 'avc1', 'avc3', 'dvh1', 'hev1', 'hvc1', 'mp4v', 's263', 'vp09']

function readBigEndian (bytes) {
  return bytes.reduce((value, byte) => value * 256 + byte, 0)
}

/** Returns `{ type, bodyOffset, endOffset }`, or null where no box with a known size starts. */
async function readBox (readBytes, byteOffset) {
  const header = await readBytes(byteOffset, LARGE_BOX_HEADER_BYTE_COUNT)
  const size = readBigEndian(header.subarray(0, TYPE_OFFSET))
  const isLarge = size === LARGE_SIZE_MARKER
  const byteCount = isLarge ? readBigEndian(header.subarray(BOX_HEADER_BYTE_COUNT)) : size
  if (byteCount < BOX_HEADER_BYTE_COUNT) return null

  return {
    type: String.fromCharCode(...header.subarray(TYPE_OFFSET, BOX_HEADER_BYTE_COUNT)),
    bodyOffset: byteOffset + (isLarge ? LARGE_BOX_HEADER_BYTE_COUNT : BOX_HEADER_BYTE_COUNT),
    endOffset: byteOffset + byteCount
  }
}

/** Returns the descendants of `parent` at a path of box types. */
async function findBoxes (readBytes, parent, [type, ...remainingPath]) {
  if (!type) return [parent]

  const matches = []
  let byteOffset = parent.bodyOffset
  for (let index = 0; index < MAX_CHILD_COUNT && byteOffset < parent.endOffset; index++) {
    const box = await readBox(readBytes, byteOffset)
    if (!box || box.endOffset > parent.endOffset) break
    if (box.type === type) matches.push(...await findBoxes(readBytes, box, remainingPath))
    byteOffset = box.endOffset
  }
  return matches
}

/** `readBytes` takes `(byteOffset, byteCount)`, and `fileByteCount` is the size of the file. */
export async function hasVideoTrack (readBytes, fileByteCount) {
  const file = { bodyOffset: 0, endOffset: fileByteCount }
  for (const { bodyOffset } of await findBoxes(readBytes, file, SAMPLE_DESCRIPTION_PATH)) {
    const entry = await readBox(readBytes, bodyOffset + SAMPLE_DESCRIPTION_HEADER_BYTE_COUNT)
    if (VIDEO_CODECS.includes(entry?.type)) return true
  }
  return false
}
