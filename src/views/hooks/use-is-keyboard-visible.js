import { useSyncExternalStore } from 'react'
import { Keyboard } from 'react-native'

function subscribeToKeyboard (onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide']
    .map(eventName => Keyboard.addListener(eventName, onChange))
  return () => subscriptions.forEach(subscription => subscription.remove())
}

export function useIsKeyboardVisible () {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible())
}
