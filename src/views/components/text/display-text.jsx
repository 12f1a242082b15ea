import { StyleSheet, View } from 'react-native'
import { FONTS, useStyles, useTheme } from '#styles/index.js'
import { Text } from './text.jsx'

const LINE_HEIGHT_RATIO = 1.1
const LETTER_SPACING_RATIO = -0.06
export const GLOW_RADIUS = 12

export function getDisplayFont (fontSize) {
  return { fontFamily: FONTS.display, fontSize, letterSpacing: fontSize * LETTER_SPACING_RATIO }
}

export function getGlowStyle (colours) {
  return {
    textShadowColor: colours.glow,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: GLOW_RADIUS
  }
}

/** Numerals for time and tempo, sharpest where `size` is a multiple of 11. Accent glows on dark. */
export function DisplayText ({ size = 44, colour = 'accentText', style, ...textProps }) {
  const styles = useStyles(createStyles)
  const hasGlow = useTheme().isDark && colour === 'accentText'
  const fontStyle = { ...getDisplayFont(size), lineHeight: Math.round(size * LINE_HEIGHT_RATIO) }

  return (
    <View style={hasGlow && styles.glowFrame}>
      <Text
        colour={colour}
        allowFontScaling={false}
        style={[fontStyle, hasGlow && styles.glow, style]}
        {...textProps}
      />
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  // A phone clips a text shadow to its view, so the view extends around the glyphs.
  glowFrame: { margin: -GLOW_RADIUS },
  glow: { ...getGlowStyle(colours), padding: GLOW_RADIUS }
})
