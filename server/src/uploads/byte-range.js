import contentRange from 'content-range'
import { MAX_TAKE_BYTE_COUNT } from '@takesheet/common/limits.js'
import { assertWithinLimit, createFieldError } from '../http/api-error.js'

function parseContentRange (header) {
  const { unit, start, end, size } = contentRange.parse(header) ?? {}
  const hasPositions = [start, end, size].every(Number.isSafeInteger)
  if (unit !== 'bytes' || !hasPositions || start > end || end >= size) {
    throw createFieldError('content-range', 'must be "bytes FIRST-LAST/TOTAL", in ascending order')
  }
  return { byteOffset: start, byteCount: end - start + 1, sourceByteCount: size }
}

export function buildWholeFileRange (byteCount) {
  return { byteOffset: 0, byteCount, sourceByteCount: byteCount }
}

/**
 * Returns the body's `{ byteOffset, byteCount, sourceByteCount }`, or undefined for a whole file
 * of undeclared length.
 */
export function parseByteRange ({ 'content-range': rangeHeader, 'content-length': lengthHeader }) {
  if (rangeHeader === undefined && lengthHeader === undefined) return undefined
  const range = rangeHeader === undefined
    ? buildWholeFileRange(Number(lengthHeader))
    : parseContentRange(rangeHeader)
  assertWithinLimit('take_too_large', range.sourceByteCount, MAX_TAKE_BYTE_COUNT)
  return range
}
