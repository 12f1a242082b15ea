import { NativeEventEmitter } from 'react-native'

/** Listens to `eventName` of one of our native modules, and returns the unsubscribe function. */
export function subscribeToNativeEvent (nativeModule, eventName, listener) {
  const subscription = new NativeEventEmitter(nativeModule).addListener(eventName, listener)
  return () => subscription.remove()
}
