import { useWindowDimensions, View } from 'react-native'
import { getGlyphWidth, MAX_HEADING_FONT_SCALE, SPACING, TEXT_STYLES } from '#styles/index.js'
import { useLayoutWidth } from '#views/hooks/use-layout-width.js'
import { MainHeading } from './main-heading.jsx'

const { fontSize, lineHeight, letterSpacing } = TEXT_STYLES.pageHeading

/** Shows the string `children` on one line, shrunk to fit. In a row, give it `flex: 1`. */
export function PageHeading ({ style, children }) {
  const { fontScale } = useWindowDimensions()
  const [width, handleLayout] = useLayoutWidth()
  // The margin absorbs the rounding of glyph positions to pixels.
  const fittingScale = width > SPACING.xs
    ? (width - SPACING.xs) / (children.length * getGlyphWidth(TEXT_STYLES.pageHeading))
    : Infinity
  const scale = Math.min(fontScale, MAX_HEADING_FONT_SCALE, fittingScale)
  const scaledStyle = {
    fontSize: Math.floor(fontSize * scale),
    lineHeight: lineHeight * Math.max(1, scale),
    letterSpacing: letterSpacing * scale
  }

  return (
    <View onLayout={handleLayout} style={style}>
      <MainHeading
        variant='pageHeading'
        numberOfLines={1}
        allowFontScaling={false}
        style={scaledStyle}
      >
        {children}
      </MainHeading>
    </View>
  )
}
