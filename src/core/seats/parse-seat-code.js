import { parseLink } from '@takesheet/common/links.js'
import { SEAT_CODE_LENGTH, normalizeSeatCode } from '@takesheet/common/seat-codes.js'

/** `text` is a typed code or a message with its link. Returns null at a wrong length. */
export function parseSeatCode (text) {
  const link = parseLink(text)
  const code = normalizeSeatCode(link?.type === 'seat' ? link.id : text)
  return code.length === SEAT_CODE_LENGTH ? code : null
}
