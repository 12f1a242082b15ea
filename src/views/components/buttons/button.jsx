import { ActivityIndicator, StyleSheet, View } from 'react-native'
import {
  BORDER_WIDTH,
  getGlyphWidth,
  getHitSlop,
  SIZES,
  SPACING,
  TEXT_STYLES,
  useTheme
} from '#styles/index.js'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'
import { Icon } from '../text/icon.jsx'
import { Text } from '../text/text.jsx'
import { Touchable } from './touchable.jsx'

const ICON_SIZE = 20
const HORIZONTAL_PADDING = 10

const TOKENS_BY_VARIANT = {
  accent: { text: 'textOnAccent', fill: 'accent', border: 'accent' },
  solid: { text: 'background', fill: 'textPrimary', border: 'textPrimary' },
  danger: { text: 'background', fill: 'danger', border: 'danger' },
  outline: { text: 'textPrimary', border: 'border' },
  ghost: { text: 'textMuted' }
}
const SELECTED_TOKENS = { text: 'accentText', fill: 'accentBackground', border: 'accent' }
// The label of a faded filled button would be unreadable.
const DISABLED_FILL_TOKENS = { text: 'textMuted', fill: 'divider', border: 'divider' }

function getTokens ({ variant, isSelected, isDisabled }) {
  const tokens = isSelected ? SELECTED_TOKENS : TOKENS_BY_VARIANT[variant]
  return isDisabled && tokens.fill ? DISABLED_FILL_TOKENS : tokens
}

/** Returns the width that a Button with these props needs to show its label on one line. */
export function getButtonWidth ({ label = '', icon, isSmall }, fontScale) {
  const textStyle = isSmall ? TEXT_STYLES.smallButton : TEXT_STYLES.button
  const labelWidth = label.length * getGlyphWidth(textStyle, fontScale)
  const iconWidth = icon ? ICON_SIZE + SPACING.sm : 0
  return labelWidth + iconWidth + 2 * (HORIZONTAL_PADDING + BORDER_WIDTH)
}

/**
 * `variant` is a key of TOKENS_BY_VARIANT. A boolean `isSelected` makes it a toggle. While
 * `isBusy` it ignores presses, and shows a spinner after 400 ms. Other props go to Touchable.
 */
export function Button ({
  label,
  icon,
  variant = 'outline',
  isSmall = false,
  isSelected,
  isDisabled,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colours } = useTheme()
  const hasSpinner = useDelayedFlag(isBusy)
  const tokens = getTokens({ variant, isSelected, isDisabled })
  const colourStyle = {
    backgroundColor: colours[tokens.fill],
    borderColor: colours[tokens.border] ?? 'transparent'
  }
  const toggleProps = isSelected !== undefined &&
    { role: 'switch', 'aria-checked': isSelected, isRepeatable: true }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      disabledStyle={tokens.fill && styles.opaque}
      feedback={tokens.fill ? 'fade' : 'highlight'}
      hitSlop={isSmall ? getHitSlop(SIZES.smallControl) : 0}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, isSmall && styles.small, colourStyle, style]}
      {...toggleProps}
      {...touchableProps}
    >
      <View style={[styles.content, hasSpinner && styles.invisible]}>
        {icon && <Icon name={icon} size={ICON_SIZE} colour={tokens.text} />}
        <Text
          variant={isSmall ? 'smallButton' : 'button'}
          colour={tokens.text}
          align='center'
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {hasSpinner && (
        <ActivityIndicator
          aria-hidden
          testID='button-spinner'
          color={colours[tokens.text]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: SIZES.control,
    paddingVertical: SPACING.xs,
    paddingHorizontal: HORIZONTAL_PADDING,
    borderWidth: BORDER_WIDTH
  },
  small: { minHeight: SIZES.smallControl },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm
  },
  opaque: { opacity: 1 },
  invisible: { opacity: 0 },
  label: { flexShrink: 1 }
})
