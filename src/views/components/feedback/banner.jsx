import { StyleSheet, View } from 'react-native'
import { PAGE_MARGIN, SIZES, SPACING, useTheme } from '#styles/index.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { TextLink } from '../buttons/text-link.jsx'
import { Touchable } from '../buttons/touchable.jsx'
import { Icon } from '../text/icon.jsx'
import { Text } from '../text/text.jsx'

const TOKENS_BY_TONE = {
  warning: { text: 'warningText', fill: 'warningBackground' },
  danger: { text: 'danger', fill: 'accentBackground' },
  neutral: { text: 'textPrimary', fill: 'divider' }
}

/**
 * A full-width notice. `tone` is a key of TOKENS_BY_TONE. `onAction` belongs to the link
 * `actionLabel`, or without that label to the whole banner.
 */
export function Banner ({ message, icon, tone = 'warning', actionLabel, onAction, style }) {
  const { colours } = useTheme()
  const { text, fill } = TOKENS_BY_TONE[tone]
  const isPressable = Boolean(onAction) && !actionLabel
  useAnnouncement(message)

  const banner = (
    <View role='status' style={[styles.banner, { backgroundColor: colours[fill] }, style]}>
      {icon && <Icon name={icon} size={18} colour={text} />}
      <Text variant='detail' colour={text} style={styles.message}>{message}</Text>
      {Boolean(actionLabel) && (
        <TextLink label={actionLabel} variant='detailBold' colour={text} onPress={onAction} />
      )}
      {isPressable && <Icon name='chevron-right' size={18} colour={text} style={styles.chevron} />}
    </View>
  )
  if (!isPressable) return banner
  return <Touchable aria-label={message} onPress={onAction}>{banner}</Touchable>
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: PAGE_MARGIN
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  chevron: { marginHorizontal: -SPACING.xs }
})
