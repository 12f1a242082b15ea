import { StyleSheet, View } from 'react-native'
import { SPACING } from '#styles/index.js'
import { Badge } from '../text/badge.jsx'
import { Text } from '../text/text.jsx'

/** A title and its `marks`. The badge wraps before the title does. Other props go to Text. */
export function RowTitle ({ marks, badgeLabel, ...textProps }) {
  return (
    <View style={[styles.line, styles.wrapping]}>
      <View style={[styles.line, styles.shrinking]}>
        <Text variant='bodyBold' style={styles.shrinking} {...textProps} />
        {marks}
      </View>
      {Boolean(badgeLabel) && <Badge label={badgeLabel} />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  shrinking: { flexShrink: 1 }
})
