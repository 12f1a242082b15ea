import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { useIsCompact } from '#views/hooks/use-is-compact.js'
import { IconTile } from '../artwork/icon-tile.jsx'
import { RecordSleeve } from '../artwork/record-sleeve.jsx'
import { BalancedText } from '../text/balanced-text.jsx'

const DRAWING_HEIGHT = 128
const SMALL_DRAWING_HEIGHT = 72
const ACTIONS_WIDTH = 264

/**
 * Centres a drawing, `title`, `message` and buttons (`children`) in the free space of a scrolling
 * parent. The drawing is `icon` on a tile, or else the record sleeve. It is small with
 * `isCompact` and on a short screen.
 */
export function EmptyState ({ icon, title, message, isCompact = false, style, children }) {
  const { width, fontScale } = useWindowDimensions()
  const isShortScreen = useIsCompact()
  const isSmall = isShortScreen || isCompact
  const drawingHeight = isSmall ? SMALL_DRAWING_HEIGHT : DRAWING_HEIGHT
  // The sleeve is only decorative, and must not push the buttons off a short screen.
  const isCrowded = isShortScreen && children && (isCompact || fontScale > 1)
  // The same width in a parent with page margins and in one without.
  const widthStyle = { width: width - 2 * PAGE_MARGIN }

  return (
    <View style={[styles.container, isShortScreen && styles.short, widthStyle, style]}>
      {icon && <IconTile icon={icon} size={drawingHeight} />}
      {!icon && !isCrowded && <RecordSleeve height={drawingHeight} />}
      <View style={styles.text}>
        <BalancedText role='heading' variant={isSmall ? 'bodyBold' : 'title'}>
          {title}
        </BalancedText>
        {Boolean(message) && (
          <BalancedText variant='paragraph' colour='textMuted'>{message}</BalancedText>
        )}
      </View>
      {children && (
        <View style={[styles.actions, { width: ACTIONS_WIDTH * fontScale }]}>{children}</View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xxl
  },
  short: { gap: SPACING.lg, paddingVertical: SPACING.lg },
  text: { gap: SPACING.md, width: '100%' },
  actions: { gap: SPACING.sm, maxWidth: '100%' }
})
