import { weakMapMemoize } from '@reduxjs/toolkit'
import { compareStrings } from '@takesheet/common/text.js'

import { compareBySortIndex } from './album-state.js'

export const ALBUM_SORT_ORDERS = ['manual', 'name', 'recent']

/** Orders names by the alphabet of `language`, with "Take 2" before "Take 10". */
export const getNameCollator = weakMapMemoize(
  language => new Intl.Collator(language, { numeric: true })
)

function getAlbumComparator (sortOrder, language) {
  if (sortOrder === 'name') {
    const collator = getNameCollator(language)
    return (first, second) => collator.compare(first.title, second.title)
  }
  if (sortOrder === 'recent') {
    return (first, second) => compareStrings(second.updatedAt, first.updatedAt)
  }
  return compareBySortIndex
}

/** `sortOrder` is one of ALBUM_SORT_ORDERS. The manual order breaks ties. */
export function sortAlbums (albums, sortOrder, language) {
  const compareAlbums = getAlbumComparator(sortOrder, language)
  return [...albums]
    .sort((first, second) => compareAlbums(first, second) || compareBySortIndex(first, second))
}
