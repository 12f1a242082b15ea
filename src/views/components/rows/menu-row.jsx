import { StyleSheet, View } from 'react-native'
import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import { Touchable } from '../buttons/touchable.jsx'
import { Icon } from '../text/icon.jsx'
import { joinSpokenParts } from '../text/text-parts.js'
import { Text } from '../text/text.jsx'

/** An action or setting: `detail` goes under the label, `value` and `trailing` on the right. */
export function MenuRow ({
  label,
  detail,
  value,
  icon,
  iconColour,
  labelVariant = 'body',
  trailing,
  hasChevron = false,
  isDanger = false,
  style,
  ...touchableProps
}) {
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
        <Text variant={labelVariant} colour={colour}>{label}</Text>
        {Boolean(detail) && <Text variant='detail' colour='textMuted'>{detail}</Text>}
      </View>
      {Boolean(value) && (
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
