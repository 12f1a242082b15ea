import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'
import { useTheme } from '#styles/index.js'

/** A Material Design icon in the role token `colour`. It is decorative unless it has a `label`. */
export function Icon ({ name, size = 24, colour = 'textPrimary', label, style }) {
  const { colours } = useTheme()
  const accessibilityProps = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true }

  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colours[colour]}
      style={style}
      {...accessibilityProps}
    />
  )
}
