import { getNameCollator } from '#core/library/sorting.js'

export const TAKE_SORT_ORDERS = ['newest', 'name', 'duration']

/** `takes` are newest first, which also breaks ties in the other orders. */
export function sortTakes (takes, sortOrder, language) {
  if (sortOrder === 'newest') return takes
  if (sortOrder === 'duration') {
    return [...takes].sort((first, second) => second.durationMs - first.durationMs)
  }
  const collator = getNameCollator(language)
  return [...takes].sort((first, second) => collator.compare(first.name, second.name))
}
