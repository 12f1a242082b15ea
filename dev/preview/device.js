import { createStore } from 'idb-keyval'

import { createEmitter } from '#services/emitter.js'

import { readDeviceSettings, writeDeviceSettings } from './device-settings.js'
import { requestDevServer } from './request-dev-server.js'

/** Returns one previewed phone: its switches, its storage and a log of what the app asked of it. */
export function createDevice (id) {
  const settingEvents = createEmitter()

  return {
    id,
    // The preview server relays this host to the API, unless the device is offline or stalled.
    serverUrl: `http://${id}.localhost:${location.port}`,
    log: {
      notifications: [],
      openedUrls: [],
      haptics: [],
      systemSnapshot: null,
      isKeptAwake: false,
      isUploadingInBackground: false
    },

    openStore: name => createStore(`takesheet:${id}:${name}`, name),
    getSettings: () => readDeviceSettings(id),
    subscribeToSettings: settingEvents.subscribe,

    /** Calls `listener(value)` whenever the setting `name` changes. */
    subscribeToSetting (name, listener) {
      return settingEvents.subscribe(({ settings, previousSettings }) => {
        if (settings[name] !== previousSettings[name]) listener(settings[name])
      })
    },

    /** Informs the preview server first, so that it relays requests before the app reconnects. */
    async updateSettings (changes) {
      const { isOffline, isStalled } = { ...readDeviceSettings(id), ...changes }
      await requestDevServer('PUT', `/devices/${id}/connection`, { isOffline, isStalled })
      const previousSettings = readDeviceSettings(id)
      const settings = { ...previousSettings, ...changes }
      writeDeviceSettings(id, settings)
      settingEvents.emit({ settings, previousSettings })
    }
  }
}
