import { StyleSheet, useWindowDimensions, View } from 'react-native'
import {
  countColumns,
  countWrappedLines,
  MAX_HEADING_FONT_SCALE,
  SPACING,
  TEXT_STYLES
} from '#styles/index.js'
import { useLayoutWidth } from '#views/hooks/use-layout-width.js'
import { ColourMark } from '../artwork/colour-mark.jsx'
import { MainHeading } from './main-heading.jsx'

const MAX_LINE_COUNT = 2
const MARK_SIZE = 14

function isTooLong (title, columnCount) {
  const hasBrokenWord = title.split(' ').some(word => word.length > columnCount)
  return hasBrokenWord || countWrappedLines(title, columnCount) > MAX_LINE_COUNT
}

/** An album's or track's title, the string `children`. It is set smaller past two lines. */
export function ItemHeading ({ markColour = 'none', align, children }) {
  const { fontScale } = useWindowDimensions()
  const [width, handleLayout] = useLayoutWidth()
  const headingScale = Math.min(fontScale, MAX_HEADING_FONT_SCALE)
  const markSize = MARK_SIZE * headingScale
  const textWidth = markColour === 'none' ? width : width - markSize - SPACING.md
  const columnCount = countColumns(textWidth, TEXT_STYLES.itemHeading, headingScale)

  return (
    <View onLayout={handleLayout} style={[styles.row, align === 'center' && styles.centred]}>
      <MainHeading
        variant={width > 0 && isTooLong(children, columnCount) ? 'title' : 'itemHeading'}
        align={align}
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.text}
      >
        {children}
      </MainHeading>
      <ColourMark isSpoken colour={markColour} size={markSize} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', alignSelf: 'stretch', gap: SPACING.md },
  centred: { justifyContent: 'center' },
  text: { flexShrink: 1 }
})
