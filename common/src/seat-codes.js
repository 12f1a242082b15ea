/** Leaves out 0, 1, I, L and O, which look alike. */
export const SEAT_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
export const SEAT_CODE_LENGTH = 8

// Ordinary words such as "next week" fit the alphabet. Inside a message, a code therefore has to
// be in capitals, as the app shows it, or be one word with a digit.
const EMBEDDED_CODE_PATTERN = /\b[A-Z\d]{4}[\s-]?[A-Z\d]{4}\b|\b(?=[\w-]{0,8}\d)\w{4}-?\w{4}\b/g

/** Removes white space, hyphens and the dashes that phone keyboards substitute for them. */
export function normalizeSeatCode (text) {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase()
}

export function isSeatCode (normalizedCode) {
  return normalizedCode.length === SEAT_CODE_LENGTH &&
    [...normalizedCode].every(character => SEAT_CODE_ALPHABET.includes(character))
}

/** Returns the normalized seat code that `text` is or contains, or null. */
export function findSeatCode (text) {
  const candidates = [text, ...text.match(EMBEDDED_CODE_PATTERN) ?? []]
  return candidates.map(normalizeSeatCode).find(isSeatCode) ?? null
}

export function formatSeatCode (code) {
  return `${code.slice(0, SEAT_CODE_LENGTH / 2)} ${code.slice(SEAT_CODE_LENGTH / 2)}`
}
