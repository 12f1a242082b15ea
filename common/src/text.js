import { MAX_EMAIL_LENGTH } from './limits.js'

// Excludes the characters with which an SMTP header could name a second recipient.
const EMAIL_PATTERN = /^[^\s@,;:<>()[\]\\"]+@[^\s@,;:<>()[\]\\".]+(\.[^\s@,;:<>()[\]\\".]+)+$/
const APOSTROPHE_PATTERN = /['‘’ʼ`´]/g
// Combining accents, and the variation selector that some keyboards append to an emoji.
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]|\ufe0f/g
// Characters that Unicode normalization leaves unchanged.
const FOLDED_LETTERS = {
  ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ς: 'σ', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th'
}
const FOLDED_PUNCTUATION = { '“': '"', '”': '"', '„': '"', '«': '"', '»': '"', '–': '-', '—': '-' }
const FOLDED_CHARACTERS = { ...FOLDED_LETTERS, ...FOLDED_PUNCTUATION }
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g')

const RESERVED_FILE_NAME_CHARACTER_PATTERN = /[\p{Cc}/\\:*?"<>|]/gu

export function normalizeEmail (email) {
  return email.trim().toLowerCase()
}

export function isValidEmail (normalizedEmail) {
  return normalizedEmail.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizedEmail)
}

/** Returns the first `maxLength` code points of `text`, so that no surrogate pair is split. */
export function truncateText (text, maxLength) {
  return [...text].slice(0, maxLength).join('')
}

/** Like `truncateText`, and appends an ellipsis to text that it shortens. */
export function buildExcerpt (text, maxLength) {
  const excerpt = truncateText(text, maxLength)
  return excerpt === text ? text : `${excerpt}…`
}

/** Replaces the characters that a file system of any platform refuses in a name. */
export function sanitizeFileName (fileName) {
  return fileName.replace(RESERVED_FILE_NAME_CHARACTER_PATTERN, '_')
}

/** Orders two strings by code unit. That is chronological for ISO 8601 timestamps in UTC. */
export function compareStrings (first, second) {
  if (first === second) return 0
  return first < second ? -1 : 1
}

/** Removes case, accents and apostrophes, for matching what a user types. */
export function foldText (text) {
  return text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(FOLDED_CHARACTER_PATTERN, character => FOLDED_CHARACTERS[character])
}
