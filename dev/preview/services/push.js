import { createEmitter } from '#services/emitter.js'

import { isAppActive } from './device-status.js'

/** Returns a 64-digit hexadecimal token, the format of APNs, that is stable for `deviceId`. */
async function deriveDeviceToken (deviceId) {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(deviceId))
  return [...new Uint8Array(digest)].map(byte => byte.toString(16).padStart(2, '0')).join('')
}

/** A PushService that receives what the dev server's fake push sender sends. */
export function createPush (device, systemUi, openLink) {
  const foregroundMessages = createEmitter()
  let eventSource = null

  async function getPermissionStatus () {
    const { deniesNotifications, hasRequestedNotifications } = device.getSettings()
    if (deniesNotifications) return 'denied'
    return hasRequestedNotifications ? 'granted' : 'undetermined'
  }

  function receiveMessage (message) {
    const { title, body, url } = message
    device.log.notifications.push(message)
    if (isAppActive(device)) {
      foregroundMessages.emit({ title, body, url })
      return
    }
    systemUi.showNotification({
      id: message.collapseId ?? crypto.randomUUID(),
      title,
      body,
      onOpen: async () => {
        await device.updateSettings({ isLocked: false })
        openLink(url)
      }
    })
  }

  async function updateConnection () {
    const token = await deriveDeviceToken(device.id)
    const { isPushRegistered, deniesNotifications, isOffline, isStalled } = device.getSettings()
    if (!isPushRegistered || deniesNotifications || isOffline || isStalled) {
      eventSource?.close()
      eventSource = null
    } else if (!eventSource) {
      eventSource = new EventSource(`/dev/push-messages/${token}`)
      eventSource.addEventListener('message', event => receiveMessage(JSON.parse(event.data)))
    }
  }

  device.subscribeToSettings(updateConnection)

  return {
    getPermissionStatus,
    register: () => device.updateSettings({ isPushRegistered: true }),
    unregisterDevice: () => device.updateSettings({ isPushRegistered: false }),
    onMessage: foregroundMessages.subscribe,

    async requestPermission () {
      await device.updateSettings({ hasRequestedNotifications: true })
      return getPermissionStatus()
    },

    async getDeviceToken () {
      return { token: await deriveDeviceToken(device.id), platform: 'ios', environment: 'sandbox' }
    }
  }
}
