import { NativeModules } from 'react-native'

import { subscribeToNativeEvent } from './native-events.js'

/** Creates the PushService, over APNs on iOS and FCM on Android. */
export function createPushService () {
  const { Push } = NativeModules

  return {
    /** Resolves with 'granted', 'denied' or 'undetermined'. */
    getPermissionStatus: () => Push.getPermissionStatus(),
    requestPermission: () => Push.requestPermission(),
    /**
     * Resolves with `{ token, platform, environment }`. Offline, it stays pending on iOS and
     * rejects on Android. It also rejects in a build without push credentials.
     */
    getDeviceToken: () => Push.getDeviceToken(),
    /** Starts delivery for the `token` string that `getDeviceToken` returned. */
    register: token => Push.registerToken(token),
    unregisterDevice: () => Push.unregisterDevice(),
    /** Receives `{ title, body, url }` in the foreground, where the system shows no banner. */
    onMessage: listener => subscribeToNativeEvent(Push, 'pushMessageReceived', listener)
  }
}
