import { Text as NativeText } from 'react-native'
import { MAX_FONT_SCALE, TEXT_STYLES, useTheme } from '#styles/index.js'

/** `variant` is a key of TEXT_STYLES, `colour` a role token and `align` a `textAlign` value. */
export function Text ({ variant = 'body', colour = 'textPrimary', align, style, ...textProps }) {
  const { colours } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colours[colour], textAlign: align }, style]}
      {...textProps}
    />
  )
}
