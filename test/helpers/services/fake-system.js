import { randomUUID } from 'node:crypto'

import { createEmitter } from '#services/emitter.js'

import { requestPermission } from './fake-device.js'

/** Returns the services for the phone's storage, status and accounts, and their controls. */
export function createFakeSystem ({ device, platform }) {
  const networkEvents = createEmitter()
  const activityEvents = createEmitter()
  const pushMessages = createEmitter()
  device.pushToken ??= randomUUID().replaceAll('-', '')

  const services = {
    keyValueStorage: {
      readValue: async key => device.storedValues.get(key) ?? null,
      writeValue: async (key, text) => { device.storedValues.set(key, text) },
      removeValue: async key => { device.storedValues.delete(key) },
      listKeys: async () => [...device.storedValues.keys()]
    },

    keychain: {
      readSecret: async name => device.secrets.get(name) ?? null,
      writeSecret: async (name, text) => { device.secrets.set(name, text) },
      removeSecret: async name => { device.secrets.delete(name) }
    },

    network: {
      subscribeToStatus (listener) {
        Promise.resolve().then(() => listener(device.networkStatus))
        return networkEvents.subscribe(listener)
      }
    },

    appState: { subscribeToActivity: activityEvents.subscribe },

    locale: {
      getLanguageTags: () => device.languageTags,
      getTimeZone: () => device.timeZone,
      uses24HourClock: () => device.uses24HourClock
    },

    haptics: { triggerHaptic: type => { device.haptics.push(type) } },

    screenReader: {
      announceMessage: message => { device.announcements.push(message) },
      moveFocus: view => { device.focusedView = view },
      getRecommendedTimeoutMs: async timeoutMs => device.recommendedTimeoutMs ?? timeoutMs
    },

    push: {
      getPermissionStatus: async () => device.pushPermission,
      requestPermission: async () => requestPermission(device, 'pushPermission'),
      getDeviceToken: async () => ({ token: device.pushToken, platform, environment: 'sandbox' }),
      register: async token => { device.registeredPushToken = token },
      unregisterDevice: async () => { device.registeredPushToken = null },
      onMessage: pushMessages.subscribe
    },

    identity: {
      provider: platform === 'ios' ? 'apple' : 'google',

      async requestCredential (nonce) {
        if (!device.platformAccount) return null
        const { subject, email, displayName } = device.platformAccount
        return { identityToken: JSON.stringify({ subject, email, nonce }), displayName }
      }
    },

    systemIntegration: {
      publishSnapshot: async snapshot => { device.systemSnapshot = snapshot },
      setKeepAwake: async isAwake => { device.isKeptAwake = isAwake },
      beginBackgroundUpload: async () => { device.isUploadingInBackground = true },
      endBackgroundUpload: async () => { device.isUploadingInBackground = false }
    },

    audioRoute: {
      openCastSettings: async () => { device.openedSystemScreens.push('castSettings') }
    }
  }

  const controls = {
    setAppActive: activityEvents.emit,
    emitPushMessage: pushMessages.emit,

    /** Changes what the app is told. It blocks `downloadFile`, but not axios or Socket.IO. */
    setNetworkStatus (changes) {
      device.networkStatus = { ...device.networkStatus, ...changes }
      networkEvents.emit(device.networkStatus)
    }
  }

  return { services, controls }
}
