import { useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { selectPreference } from '#core/preferences/index.js'

const MIN_GRID_COLUMN_COUNT = 2
const PREFERRED_COLUMN_WIDTH = 190

/** Returns the number of albums side by side, which is 1 in the list view. */
export function useColumnCount () {
  const { width } = useWindowDimensions()
  const viewMode = useSelector(state => selectPreference(state, 'viewMode'))
  if (viewMode === 'list') return 1
  return Math.max(MIN_GRID_COLUMN_COUNT, Math.floor(width / PREFERRED_COLUMN_WIDTH))
}
