import { buildExcerpt } from '@takesheet/common/text.js'

const MAX_QUOTED_TITLE_LENGTH = 30

/** Joins the truthy strings of `parts` for display: "5 takes · 3:42". */
export function joinDetails (parts) {
  return parts.filter(Boolean).join(' · ')
}

/** Joins the truthy strings of `parts` for a screen reader, which pauses at each comma. */
export function joinSpokenParts (parts) {
  return parts.filter(Boolean).join(', ')
}

/** Joins the titles that are known: "Spring EP / Night Bus". */
export function formatLocation (albumTitle, trackTitle) {
  return [albumTitle, trackTitle].filter(Boolean).join(' / ')
}

/** Shortens a title inside a sentence, so that the end of the sentence stays in view. */
export function shortenTitle (title) {
  return title && buildExcerpt(title, MAX_QUOTED_TITLE_LENGTH)
}

export function preventLineBreaks (text) {
  return text.replaceAll(' ', '\u00a0')
}
