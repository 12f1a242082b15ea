/** Leaves out 0, 1, I, L and O, which look alike. */
export const SEAT_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
export const SEAT_CODE_LENGTH = 8

/** Removes white space, hyphens and the dashes that phone keyboards substitute for them. */
export function normalizeSeatCode (text) {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase()
}

export function isSeatCode (normalizedCode) {
  return normalizedCode.length === SEAT_CODE_LENGTH &&
    [...normalizedCode].every(character => SEAT_CODE_ALPHABET.includes(character))
}

export function formatSeatCode (code) {
  return `${code.slice(0, SEAT_CODE_LENGTH / 2)} ${code.slice(SEAT_CODE_LENGTH / 2)}`
}
