import contentRange from 'content-range'
import { MAX_TAKE_BYTE_COUNT } from '@takesheet/common/limits.js'
import { assertWithinLimit, createFieldError } from '../http/api-error.js'

/** Returns `{ byteOffset, byteCount, sourceByteCount }` for a Content-Range header. */
export function parseByteRange (header) {
  const { unit, start, end, size } = contentRange.parse(header) ?? {}
  const hasPositions = [start, end, size].every(Number.isSafeInteger)
  if (unit !== 'bytes' || !hasPositions || start > end || end >= size) {
    throw createFieldError('content-range', 'must be "bytes FIRST-LAST/TOTAL", in ascending order')
  }
  assertWithinLimit('take_too_large', size, MAX_TAKE_BYTE_COUNT)
  return { byteOffset: start, byteCount: end - start + 1, sourceByteCount: size }
}

export function buildWholeFileRange (byteCount) {
  return { byteOffset: 0, byteCount, sourceByteCount: byteCount }
}
