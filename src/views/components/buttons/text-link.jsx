import { StyleSheet } from 'react-native'
import { SIZES, SPACING } from '#styles/index.js'
import { Icon } from '../text/icon.jsx'
import { Text } from '../text/text.jsx'
import { Touchable } from './touchable.jsx'

const ICON_SIZE = 16

/** A text-only action with a 44 pt target. It is underlined unless an icon marks it. */
export function TextLink ({
  label,
  icon,
  trailingIcon,
  variant = 'detail',
  colour = 'textMuted',
  isUnderlined = !icon && !trailingIcon,
  style,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={[styles.link, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={ICON_SIZE} colour={colour} />}
      <Text
        variant={variant}
        colour={colour}
        style={[styles.label, isUnderlined && styles.underlined]}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZE} colour={colour} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget
  },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' }
})
