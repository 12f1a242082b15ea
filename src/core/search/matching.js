// An entry is `{ type, id, title, foldedTitle, foldedText }`. `foldedText` is the title, followed
// for a track by its album's title, so that a query can name both.
import { foldText } from '@takesheet/common/text.js'

/** Returns the folded words of `query`. */
export function parseQuery (query) {
  return foldText(query).split(/\s+/).filter(Boolean)
}

function isMatch ({ foldedTitle, foldedText }, words) {
  return words.every(word => foldedText.includes(word)) &&
    words.some(word => foldedTitle.includes(word))
}

/** Returns the matches: titles that start with the query, then those with a word that does. */
function findMatches (entries, words) {
  const phrase = words.join(' ')
  const phraseAfterSpace = ` ${phrase}`
  const titleStartMatches = []
  const wordStartMatches = []
  const otherMatches = []
  for (const entry of entries) {
    if (entry.foldedTitle.startsWith(phrase)) titleStartMatches.push(entry)
    else if (entry.foldedTitle.includes(phraseAfterSpace)) wordStartMatches.push(entry)
    else if (isMatch(entry, words)) otherMatches.push(entry)
  }
  return titleStartMatches.concat(wordStartMatches, otherMatches)
}

/** Returns the groups of `searchIndex` that have a match for all `words`, with those entries. */
export function searchLibrary (searchIndex, words) {
  if (words.length === 0) return []
  return searchIndex
    .map(group => ({ ...group, entries: findMatches(group.entries, words) }))
    .filter(group => group.entries.length > 0)
}
