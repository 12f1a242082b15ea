// Links, notification taps, widgets, shortcuts, search results and voice commands all reach the app
// as URLs in one native queue, which holds them until JavaScript is ready.
import { Linking, NativeModules } from 'react-native'

import { subscribeToNativeEvent } from './native-events.js'

export function createLinksService () {
  const { LaunchQueue } = NativeModules

  function subscribeToLinks (listener) {
    async function deliverQueuedUrls () {
      for (const url of await LaunchQueue.drainUrls()) listener(url)
    }

    const unsubscribe = subscribeToNativeEvent(LaunchQueue, 'launchUrlQueued', deliverQueuedUrls)
    deliverQueuedUrls()
    return unsubscribe
  }

  return {
    subscribeToLinks,
    /** Returns the random, per-install token that only our own widgets and shortcuts know. */
    getLaunchToken: () => LaunchQueue.getLaunchToken(),
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings()
  }
}
