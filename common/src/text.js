import { MAX_EMAIL_LENGTH } from './limits.js'

// Excludes the characters with which an SMTP header could name a second recipient.
const EMAIL_PATTERN = /^[^\s@,;:<>()[\]\\"]+@[^\s@,;:<>()[\]\\".]+(\.[^\s@,;:<>()[\]\\".]+)+$/
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g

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

/** Orders two strings by code unit. That is chronological for ISO 8601 timestamps in UTC. */
export function compareStrings (first, second) {
  if (first === second) return 0
  return first < second ? -1 : 1
}

/** Removes case and accents, for matching what a user types. */
export function foldText (text) {
  return text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase()
}
