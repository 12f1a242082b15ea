import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'
import { useTheme } from '#styles/index.js'

/** A Material Design icon in the role token `colour`. Screen readers skip it. */
export function Icon ({ name, size = 24, colour = 'textPrimary', style }) {
  const { colours } = useTheme()

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colours[colour]}
      style={style}
    />
  )
}
