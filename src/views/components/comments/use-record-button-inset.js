import { useSelector } from 'react-redux'

import { selectPreference } from '#core/preferences/index.js'
import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'

const INSET = PAGE_MARGIN + SIZES.recordButton + SPACING.sm
const STYLE_BY_SIDE = { left: { paddingLeft: INSET }, right: { paddingRight: INSET } }

/** Returns the style that keeps a full-width view's content beside the floating record button. */
export function useRecordButtonInset () {
  return STYLE_BY_SIDE[useSelector(state => selectPreference(state, 'recordButtonSide'))]
}
