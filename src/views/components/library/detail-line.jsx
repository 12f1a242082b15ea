import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { getGlyphWidth, MAX_FONT_SCALE, TEXT_STYLES } from '#styles/index.js'
import { Text } from '#views/components/index.js'

const SEPARATOR = '\u00a0·\u00a0'

/**
 * Shows the truthy strings of `parts` between dots, and wraps only between two parts. Every part
 * starts with a separator, and the one at the start of each line is clipped.
 */
export function DetailLine ({ parts, style }) {
  const { fontScale } = useWindowDimensions()
  const glyphWidth = getGlyphWidth(TEXT_STYLES.detail, Math.min(fontScale, MAX_FONT_SCALE))
  const shownParts = parts.filter(Boolean)

  return (
    <View style={[styles.clip, style]}>
      <View style={[styles.parts, { marginLeft: -SEPARATOR.length * glyphWidth }]}>
        {shownParts.map((part, index) => (
          <Text key={index} variant='detail' colour='textMuted' numberOfLines={1}>
            {SEPARATOR}{part}
          </Text>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  parts: { flexDirection: 'row', flexWrap: 'wrap' }
})
