import { AccessibilityInfo } from 'react-native'

// React runs an effect before the UI thread has mounted its view, which would drop a focus event.
const MOUNT_DELAY_MS = 100
// A screen reader's user has to find a toast before acting on it.
const TIMEOUT_MULTIPLIER = 4
// By default, VoiceOver cuts an announcement off when the focus moves.
const ANNOUNCEMENT_OPTIONS = { queue: true, priority: 'high' }

/** VoiceOver or TalkBack. */
export function createScreenReader () {
  return {
    announceMessage (message) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, ANNOUNCEMENT_OPTIONS)
    },

    moveFocus (view) {
      setTimeout(() => {
        if (view.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus')
      }, MOUNT_DELAY_MS)
    },

    /** Also applies Android's "Time to take action" setting. */
    async getRecommendedTimeoutMs (timeoutMs) {
      const multiplier = await AccessibilityInfo.isScreenReaderEnabled() ? TIMEOUT_MULTIPLIER : 1
      return AccessibilityInfo.getRecommendedTimeoutMillis(timeoutMs * multiplier)
    }
  }
}
