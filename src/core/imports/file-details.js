import { MAX_TAKE_NAME_LENGTH } from '@takesheet/common/limits.js'
import { truncateText } from '@takesheet/common/text.js'

// Only audio extensions are removed, so that "Verse 1.2" keeps its ending.
const EXTENSION_PATTERN = /\.(m4[abr]|mp[34]|3gpp?|aac|wave?|bwf|rf64|aif[fc]?)$/i
const WHITESPACE_AND_CONTROL_PATTERN = /[\s\p{Cc}]+/gu
// File systems report an unknown date as their epoch. The latest one is FAT's, 1 January 1980.
const MIN_FILE_DATE_MS = Date.parse('1980-01-03T00:00:00Z')

/** Decodes a name that came from a URI. A name such as "100% live" is not one. */
function decodeFileName (fileName) {
  if (fileName.includes(' ')) return fileName
  try {
    return decodeURIComponent(fileName)
  } catch {
    return fileName
  }
}

/** Returns a valid take name, or null if `fileName` holds none. */
export function buildTakeName (fileName) {
  const name = decodeFileName(fileName)
    .normalize('NFC')
    .replace(WHITESPACE_AND_CONTROL_PATTERN, ' ')
    .trim()
    .replace(EXTENSION_PATTERN, '')
  return truncateText(name, MAX_TAKE_NAME_LENGTH).trim() || null
}

/** Returns the take's date for a file without one in its metadata: `createdAt`, or else now. */
export function getFallbackDate (createdAt, nowMs) {
  const createdAtMs = Date.parse(createdAt)
  const isPlausible = createdAtMs >= MIN_FILE_DATE_MS && createdAtMs <= nowMs
  return new Date(isPlausible ? createdAtMs : nowMs).toISOString()
}
