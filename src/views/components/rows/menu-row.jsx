import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import { Touchable } from '../buttons/touchable.jsx'
import { Icon } from '../text/icon.jsx'
import { joinSpokenParts } from '../text/text-parts.js'
import { Text } from '../text/text.jsx'

// In points at the default text size. In less, a label and a value would both wrap.
const MIN_WINDOW_WIDTH_FOR_COLUMNS = 290
const MAX_SHORT_VALUE_LENGTH = 4

/**
 * An action or setting: `detail` goes under the label, `value` and `trailing` on the right. With
 * large text on a narrow screen, a long `value` goes under the label too.
 */
export function MenuRow ({
  label,
  detail,
  value,
  icon,
  iconColour,
  labelVariant = 'body',
  labelLineCount,
  trailing,
  hasChevron = false,
  isDanger = false,
  style,
  ...touchableProps
}) {
  const { width, fontScale } = useWindowDimensions()
  const isStacked = width / fontScale < MIN_WINDOW_WIDTH_FOR_COLUMNS &&
    value?.length > MAX_SHORT_VALUE_LENGTH
  const colour = isDanger ? 'danger' : 'textPrimary'

  return (
    <Touchable
      // Without a label, iOS would add the icons' glyphs to the spoken text.
      aria-label={joinSpokenParts([label, detail, value])}
      feedback='highlight'
      style={[styles.row, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={22} colour={iconColour ?? colour} />}
      <View style={styles.text}>
        <Text variant={labelVariant} colour={colour} numberOfLines={labelLineCount}>{label}</Text>
        {Boolean(detail) && <Text variant='detail' colour='textMuted'>{detail}</Text>}
        {Boolean(value) && isStacked && <Text variant='detail' colour='textMuted'>{value}</Text>}
      </View>
      {Boolean(value) && !isStacked && (
        <Text variant='detail' colour='textMuted' align='right' style={styles.value}>{value}</Text>
      )}
      {trailing}
      {hasChevron && (
        <Icon name='chevron-right' size={18} colour='textMuted' style={styles.chevron} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.menuRow,
    paddingVertical: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN
  },
  text: { flex: 1 },
  value: { maxWidth: '42%' },
  chevron: { marginLeft: -SPACING.xs }
})
