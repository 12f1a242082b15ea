// An entry is `{ type, id, title, foldedTitle, albumWords }`. A track's `albumWords` are the folded
// words of its album's title, so that a query can name both.
import { foldText } from '@takesheet/common/text.js'

export function listFoldedWords (text) {
  return foldText(text).split(/\s+/).filter(Boolean)
}

/** The title must contain one of `words`, and each word that it lacks must start an album word. */
function isMatch ({ foldedTitle, albumWords }, words) {
  const missingWords = words.filter(word => !foldedTitle.includes(word))
  return missingWords.length < words.length &&
    missingWords.every(word => albumWords.some(albumWord => albumWord.startsWith(word)))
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
