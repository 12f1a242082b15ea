import { View } from 'react-native'
import { BORDER_WIDTH, useTheme } from '#styles/index.js'

/** A horizontal hairline: 'divider' between rows, or 'border' between sections. */
export function Divider ({ colour = 'divider', style }) {
  const { colours } = useTheme()
  return <View style={[{ height: BORDER_WIDTH, backgroundColor: colours[colour] }, style]} />
}

/** Marks where content scrolls under a footer. It takes no height, so it changes no layout. */
export function OverflowDivider () {
  return <Divider colour='border' style={{ marginTop: -BORDER_WIDTH }} />
}

/** Lies over the top edge of the scroll view that follows it, and also takes no height. */
export function ScrollEdgeDivider () {
  return <Divider style={{ zIndex: 1, marginBottom: -BORDER_WIDTH }} />
}
