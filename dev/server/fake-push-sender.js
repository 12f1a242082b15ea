/** Passes every push message to `onMessage({ token, message })` in place of APNs and FCM. */
export function createFakePushSender ({ onMessage }) {
  return {
    supportsPlatform: () => true,

    async sendMessage ({ token }, message) {
      await onMessage({ token, message })
      return { status: 'sent' }
    },

    closeConnections () {}
  }
}
