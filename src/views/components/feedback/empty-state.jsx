import { StyleSheet, View } from 'react-native'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { useIsCompact } from '#views/hooks/use-is-compact.js'
import { IconTile } from '../artwork/icon-tile.jsx'
import { RecordSleeve } from '../artwork/record-sleeve.jsx'
import { BalancedText } from '../text/balanced-text.jsx'

/**
 * Centres a drawing, `title`, `message` and buttons (`children`) in the free space of a scrolling
 * parent. The drawing is `icon` on a tile, or else the record sleeve. It is small with
 * `isCompact` and on a short screen.
 */
export function EmptyState ({ icon, title, message, isCompact = false, style, children }) {
  const isSmall = useIsCompact() || isCompact
  const drawingHeight = isSmall ? 72 : 128

  return (
    <View style={[styles.container, style]}>
      {icon
        ? <IconTile icon={icon} size={drawingHeight} />
        : <RecordSleeve height={drawingHeight} />}
      <View style={styles.text}>
        <BalancedText role='heading' variant={isSmall ? 'bodyBold' : 'title'}>
          {title}
        </BalancedText>
        {Boolean(message) && (
          <BalancedText variant='paragraph' colour='textMuted'>{message}</BalancedText>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
    paddingHorizontal: PAGE_MARGIN
  },
  text: { gap: SPACING.md, width: '100%' },
  actions: { gap: SPACING.sm, width: '100%', maxWidth: 264 }
})
