import { StyleSheet, View } from 'react-native'
import { SPACING } from '#styles/index.js'
import { Badge } from '../text/badge.jsx'
import { Text } from '../text/text.jsx'

/** A title with `marks`, which wrap below it with a badge. Other props go to Text. */
export function RowTitle ({ marks, badgeLabel, style, ...textProps }) {
  return (
    <View style={[styles.line, Boolean(badgeLabel) && styles.wrapping, style]}>
      <Text variant='bodyBold' style={styles.title} {...textProps} />
      {marks}
      {Boolean(badgeLabel) && <Badge label={badgeLabel} />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  title: { flexShrink: 1 }
})
