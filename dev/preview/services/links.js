import { createEmitter } from '#services/emitter.js'

/** On a phone, this is random and known only to the app's own widgets and shortcuts. */
export const LAUNCH_TOKEN = 'preview-launch-token'

/** Returns the `links` service, and `openLink(url)`, which queues a link for the app. */
export function createLinks (device, systemUi) {
  const queuedUrls = []
  const queueEvents = createEmitter()

  function openLink (url) {
    queuedUrls.push(url)
    queueEvents.emit()
  }

  const links = {
    getLaunchToken: async () => LAUNCH_TOKEN,

    subscribeToLinks (listener) {
      queueMicrotask(queueEvents.emit)
      return queueEvents.subscribe(() => {
        for (const url of queuedUrls.splice(0)) listener(url)
      })
    },

    async openUrl (url) {
      device.log.openedUrls.push(url)
      window.open(url, '_blank', 'noopener')
    },

    async openSystemSettings () {
      systemUi.showSheet({
        title: 'Settings',
        text: 'Let Takesheet use the microphone and send notifications.',
        actionLabel: 'Allow',
        onAction: async () => {
          await device.updateSettings({ deniesMicrophone: false, deniesNotifications: false })
          // The app goes to the background and returns, as it does for the real Settings.
          await device.updateSettings({ isLocked: true })
          await device.updateSettings({ isLocked: false })
        }
      })
    }
  }

  return { links, openLink }
}
