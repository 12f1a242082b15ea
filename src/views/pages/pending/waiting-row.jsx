import { StyleSheet, View } from 'react-native'

import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import { IconTile } from '#views/components/artwork/icon-tile.jsx'
import { Divider, ProgressBar, Text } from '#views/components/index.js'

/** A take or an edit with its `statusText`, and a bar for `fraction`. `children` go below it. */
export function WaitingRow ({ icon, title, detail, statusText, fraction, action, children }) {
  return (
    <View testID='waiting-row'>
      <View style={styles.row}>
        <View accessible style={styles.summary}>
          <IconTile icon={icon} size={SIZES.control} />
          <View style={styles.text}>
            <Text variant='bodyBold' numberOfLines={2}>{title}</Text>
            {Boolean(detail) && (
              <Text variant='detail' colour='textMuted' numberOfLines={1}>{detail}</Text>
            )}
            <Text variant='detail' colour='textMuted'>{statusText}</Text>
            {fraction !== undefined && (
              <View aria-hidden style={styles.progressBar}>
                <ProgressBar fraction={fraction} />
              </View>
            )}
          </View>
        </View>
        {action}
      </View>
      {children}
      <Divider />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: PAGE_MARGIN,
    paddingRight: SPACING.xs
  },
  text: { flex: 1 },
  progressBar: { marginTop: SPACING.xs }
})
