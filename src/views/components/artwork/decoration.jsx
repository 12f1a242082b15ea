import { StyleSheet, View } from 'react-native'

/**
 * Draws pictures over a sibling button, which receives their touches. An avatar's initial is not
 * part of the button's text, which has to match its spoken label for voice control (WCAG 2.5.3).
 */
export function Decoration ({ style, children }) {
  return <View aria-hidden style={[styles.decoration, style]}>{children}</View>
}

const styles = StyleSheet.create({
  decoration: { position: 'absolute', pointerEvents: 'none' }
})
