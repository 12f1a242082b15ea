import { useWindowDimensions } from 'react-native'
import {
  countColumns,
  getBalancedColumnCount,
  getGlyphWidth,
  MAX_FONT_SCALE,
  PAGE_MARGIN,
  TEXT_STYLES
} from '#styles/index.js'
import { Text } from './text.jsx'

const MAX_WIDTH = 310
// Less than a glyph, so that rounding cannot push a word to the next line.
const SPARE_COLUMN_COUNT = 0.9

/** Centres the string `children` in lines of similar length, so that no word is left alone. */
export function BalancedText ({ variant = 'body', children, ...textProps }) {
  const { width, fontScale } = useWindowDimensions()
  const textStyle = TEXT_STYLES[variant]
  const textScale = Math.min(fontScale, MAX_FONT_SCALE)
  const availableWidth = Math.min(MAX_WIDTH * textScale, width - 2 * PAGE_MARGIN)
  const maxColumnCount = countColumns(availableWidth, textStyle, textScale)
  const columnCount = getBalancedColumnCount(children, maxColumnCount)
  const maxWidth = (columnCount + SPARE_COLUMN_COUNT) * getGlyphWidth(textStyle, textScale)

  return (
    <Text variant={variant} align='center' style={{ alignSelf: 'center', maxWidth }} {...textProps}>
      {children}
    </Text>
  )
}
