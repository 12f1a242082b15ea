import { StyleSheet, View } from 'react-native'
import { BORDER_WIDTH, PAGE_MARGIN, SIZES, SPACING, useStyles } from '#styles/index.js'
import { Text } from '../text/text.jsx'

/** Heads a list. On the right it shows the string `detail`, or a control given as `children`. */
export function SectionHeader ({ title, detail, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.header}>
      <Text role='heading' variant='label' colour='textMuted' style={styles.text}>{title}</Text>
      {Boolean(detail) && (
        <Text variant='detail' colour='textMuted' align='right' style={styles.detail}>
          {detail}
        </Text>
      )}
      {children}
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: PAGE_MARGIN,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colours.border
  },
  text: { flexShrink: 1 },
  detail: { flex: 1 }
})
