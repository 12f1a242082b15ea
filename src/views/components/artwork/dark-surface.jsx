import { StyleSheet, View } from 'react-native'
import { DARK_COLOURS, DARK_SURFACE_GRADIENT } from '@takesheet/common/palette.js'
import { ThemeProvider } from '#styles/index.js'
import { useServices } from '#views/hooks/use-services.js'

/** The near-black gradient behind live sound. Its children always get the dark theme. */
export function DarkSurface ({ style, children, ...viewProps }) {
  const { LinearGradient } = useServices().components

  return (
    <View style={[styles.surface, style]} {...viewProps}>
      <LinearGradient
        colors={DARK_SURFACE_GRADIENT.colours}
        locations={DARK_SURFACE_GRADIENT.locations}
        style={StyleSheet.absoluteFill}
      />
      <ThemeProvider scheme='dark'>{children}</ThemeProvider>
    </View>
  )
}

const styles = StyleSheet.create({
  surface: { backgroundColor: DARK_COLOURS.background }
})
