import {
  NativeModules, Platform, Pressable, requireNativeComponent, StyleSheet
} from 'react-native'

const TOUCH_TARGET_SIZE = 44
const PRESSED_OPACITY = 0.6

// React Native looks the view manager up on first render, which happens only on iOS.
const RoutePickerView = requireNativeComponent('RoutePickerView')

/** Android only. On iOS, RoutePicker also lists the AirPlay receivers. */
export function createAudioRouteService () {
  const { AudioRoute } = NativeModules

  return { openCastSettings: () => AudioRoute.openCastSettings() }
}

/**
 * A button that chooses the audio output. On iOS it is the system's AirPlay button in `color`.
 * On Android it shows `children` and opens the output switcher.
 */
export function RoutePicker ({ color, label, children }) {
  if (Platform.OS === 'ios') {
    return <RoutePickerView tintColor={color} accessibilityLabel={label} style={styles.button} />
  }
  return (
    <Pressable
      accessibilityRole='button'
      accessibilityLabel={label}
      onPress={() => NativeModules.AudioRoute.openOutputSwitcher()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center'
  },
  pressed: { opacity: PRESSED_OPACITY }
})
