// Reads metadata chunks from WAV, RF64 and AIFF files. Neither ffprobe nor music-metadata reads
// iXML, and ffprobe merges the dates of the other chunks into one tag.
import { open } from 'node:fs/promises'

const ID_BYTE_COUNT = 4
const CHUNK_HEADER_BYTE_COUNT = 8
const FILE_HEADER_BYTE_COUNT = 12
const MAX_METADATA_BYTE_COUNT = 16 * 1024 ** 2
const MAX_CHUNK_COUNT = 1000
const CHUNK_ID_PATTERN = /^[ -~]{4}$/
// RF64 stores the size of its data chunk in the ds64 chunk, after the 64-bit size of the file.
const DS64_DATA_SIZE_RANGE = [8, 16]

async function readBytes (file, byteOffset, byteCount) {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(byteCount), 0, byteCount, byteOffset)
  return buffer.subarray(0, bytesRead)
}

/** Returns null at the end of the file, and in the samples of a WAV whose data size is zero. */
async function readChunkHeader (file, byteOffset, isBigEndian) {
  const header = await readBytes(file, byteOffset, CHUNK_HEADER_BYTE_COUNT)
  const id = header.toString('latin1', 0, ID_BYTE_COUNT)
  if (header.length < CHUNK_HEADER_BYTE_COUNT || !CHUNK_ID_PATTERN.test(id)) return null
  return {
    id: id.trim().toLowerCase(),
    bodyOffset: byteOffset + CHUNK_HEADER_BYTE_COUNT,
    byteCount: isBigEndian ? header.readUInt32BE(ID_BYTE_COUNT) : header.readUInt32LE(ID_BYTE_COUNT)
  }
}

function getBodyByteCount (chunk, ds64Body) {
  const [startOffset, endOffset] = DS64_DATA_SIZE_RANGE
  const isRf64Data = chunk.id === 'data' && ds64Body?.length >= endOffset
  return isRf64Data ? Number(ds64Body.readBigUInt64LE(startOffset)) : chunk.byteCount
}

async function collectChunks (file, chunkIds) {
  const { size: fileByteCount } = await file.stat()
  const isBigEndian = String(await readBytes(file, 0, ID_BYTE_COUNT)) === 'FORM'
  const bodiesById = {}
  let byteOffset = FILE_HEADER_BYTE_COUNT

  for (let chunkIndex = 0; chunkIndex < MAX_CHUNK_COUNT; chunkIndex++) {
    const chunk = await readChunkHeader(file, byteOffset, isBigEndian)
    if (!chunk) break
    if (chunk.id === 'list') {
      // A list holds its type and then ordinary chunks, so the walk continues inside it.
      byteOffset = chunk.bodyOffset + ID_BYTE_COUNT
      continue
    }
    if (chunkIds.includes(chunk.id) && chunk.byteCount <= MAX_METADATA_BYTE_COUNT) {
      bodiesById[chunk.id] ??= await readBytes(file, chunk.bodyOffset, chunk.byteCount)
    }
    const bodyByteCount = getBodyByteCount(chunk, bodiesById.ds64)
    const paddingByteCount = bodyByteCount % 2
    byteOffset = chunk.bodyOffset + bodyByteCount + paddingByteCount
    if (byteOffset >= fileByteCount) break
  }
  return bodiesById
}

/** Returns the body of the first chunk for each of the lower-case `chunkIds`, keyed by id. */
export async function readIffChunks (path, chunkIds) {
  const file = await open(path)
  try {
    return await collectChunks(file, [...chunkIds, 'ds64'])
  } finally {
    await file.close()
  }
}
