import { parseLink } from '@takesheet/common/links.js'
import { SEAT_CODE_LENGTH, findSeatCode, normalizeSeatCode } from '@takesheet/common/seat-codes.js'

/** `text` is a typed code, or a message with it or its link. Returns null at a wrong length. */
export function parseSeatCode (text) {
  const link = parseLink(text)
  const codeText = link?.type === 'seat' ? link.id : text
  const code = findSeatCode(codeText) ?? normalizeSeatCode(codeText)
  return code.length === SEAT_CODE_LENGTH ? code : null
}
