import { fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'

/** Presses Android's back button, or makes VoiceOver's escape gesture. */
export function requestSystemBack () {
  if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress')
  else fireEvent(screen.getByTestId('focused-page'), 'accessibilityEscape')
}
