// react-native-web has no text size setting: it reports a fontScale of 1 and ignores the props
// that limit scaling. This applies a phone's rules to its two text components.
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native'

const FONT_SCALE = 1.3

function scaleTextStyle ({ style, allowFontScaling = true, maxFontSizeMultiplier = Infinity }) {
  if (!allowFontScaling) return style
  const scale = Math.min(FONT_SCALE, maxFontSizeMultiplier)
  const { fontSize, lineHeight } = StyleSheet.flatten(style)
  return [
    style,
    fontSize && { fontSize: fontSize * scale },
    // A phone rounds layouts to pixels. Rows of fractional height would cover their dividers.
    lineHeight && { lineHeight: Math.round(lineHeight * scale) }
  ]
}

export function applyLargeText () {
  const setFontScale = () => { Dimensions.get('window').fontScale = FONT_SCALE }
  setFontScale()
  Dimensions.addEventListener('change', setFontScale)

  for (const Component of [Text, TextInput]) {
    const { render } = Component
    Component.render = (props, ref) => render({ ...props, style: scaleTextStyle(props) }, ref)
  }
}
