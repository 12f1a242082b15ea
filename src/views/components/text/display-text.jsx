import { StyleSheet } from 'react-native'
import { FONTS, useStyles, useTheme } from '#styles/index.js'
import { Text } from './text.jsx'

const LINE_HEIGHT_RATIO = 1.1
const LETTER_SPACING_RATIO = -0.06

/** Numerals for time and tempo, sharpest where `size` is a multiple of 11. Accent glows on dark. */
export function DisplayText ({ size = 44, colour = 'accentText', style, ...textProps }) {
  const styles = useStyles(createStyles)
  const { isDark } = useTheme()
  const sizeStyle = {
    fontSize: size,
    lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
    letterSpacing: size * LETTER_SPACING_RATIO
  }

  return (
    <Text
      colour={colour}
      allowFontScaling={false}
      style={[styles.text, sizeStyle, isDark && colour === 'accentText' && styles.glow, style]}
      {...textProps}
    />
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  text: { fontFamily: FONTS.display },
  glow: {
    textShadowColor: colours.glow,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 12
  }
})
