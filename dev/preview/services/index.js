import { del, get, keys, set } from 'idb-keyval'

import { createAudioOutput, createAudioSession } from './audio-session.js'
import { createBilling } from './billing.js'
import { createRoutePicker, LinearGradient, PlatformSignInButton } from './components.jsx'
import { createAppState, createLocale, createNetwork } from './device-status.js'
import { createFileImport } from './file-import.js'
import { createFileStore } from './file-store.js'
import { createFileSystem } from './file-system.js'
import { createLinks } from './links.js'
import { createPush } from './push.js'
import { createRecorder } from './recorder.js'
import { createShareSheet } from './share-sheet.js'
import { createStreamPlayer } from './stream-player.jsx'

function createKeyValueStorage (store) {
  return {
    readValue: async key => await get(key, store) ?? null,
    writeValue: (key, text) => set(key, text, store),
    removeValue: key => del(key, store),
    listKeys: () => keys(store)
  }
}

function createKeychain (store) {
  return {
    readSecret: async name => await get(name, store) ?? null,
    writeSecret: (name, text) => set(name, text, store),
    removeSecret: name => del(name, store)
  }
}

function createIdentity (device, systemUi) {
  const email = `${device.id}@platform-account.example`

  return {
    provider: 'apple',

    async requestCredential (nonce) {
      const isConfirmed = await systemUi.showSheet({
        title: 'Platform sign-in',
        text: 'This phone’s simulated account. Nothing is sent to Apple.',
        itemName: email,
        actionLabel: 'Continue'
      })
      if (!isConfirmed) return null
      const identityToken = JSON.stringify({ subject: device.id, email, nonce })
      return { identityToken, displayName: 'Robin' }
    }
  }
}

function createSystemIntegration ({ log }) {
  return {
    publishSnapshot: async snapshot => { log.systemSnapshot = snapshot },
    setKeepAwake: async isAwake => { log.isKeptAwake = isAwake },
    beginBackgroundUpload: async () => { log.isUploadingInBackground = true },
    endBackgroundUpload: async () => { log.isUploadingInBackground = false }
  }
}

/**
 * Returns the browser stand-ins for the phone's `services`, the `controls` with which the panel
 * and the browser tests act on that phone, and `stopServices`.
 */
export function createPreviewServices ({ device, systemUi, captureProcessorUrl }) {
  const { audioOutput, suspendAudioOutput } = createAudioOutput()
  const fileStore = createFileStore(device)
  const fileImport = createFileImport(device, fileStore)
  const { links, openLink } = createLinks(device, systemUi)
  const { streamPlayer, StreamPlayerHost } = createStreamPlayer()
  const { billing, approvePendingPurchases } = createBilling(device, systemUi)

  async function showAudioOutputs () {
    await systemUi.showSheet({ title: 'Audio output', itemName: 'This computer' })
  }

  const services = {
    ...fileImport.services,
    serverUrl: device.serverUrl,
    platform: 'ios',
    appState: createAppState(device),
    audioOutput,
    audioRoute: { openCastSettings: showAudioOutputs },
    audioSession: createAudioSession(device),
    billing,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text)
    },
    fileSystem: createFileSystem(device, fileStore),
    haptics: { triggerHaptic: type => { device.log.haptics.push(type) } },
    identity: createIdentity(device, systemUi),
    keyValueStorage: createKeyValueStorage(device.openStore('values')),
    keychain: createKeychain(device.openStore('keychain')),
    links,
    locale: createLocale(),
    network: createNetwork(device),
    push: createPush(device, systemUi, openLink),
    recorder: createRecorder(fileStore, captureProcessorUrl),
    // A browser's screen reader follows the `status` and `alert` roles and the keyboard focus.
    screenReader: {
      announceMessage: () => {},
      moveFocus: () => {},
      getRecommendedTimeoutMs: async timeoutMs => timeoutMs
    },
    shareSheet: createShareSheet(systemUi, fileStore),
    streamPlayer,
    systemIntegration: createSystemIntegration(device),
    components: {
      LinearGradient,
      PlatformSignInButton,
      RoutePicker: createRoutePicker(showAudioOutputs),
      StreamPlayerHost
    }
  }

  const controls = {
    ...fileImport.controls,
    openLink,
    approvePendingPurchases,
    restartApp: () => location.reload(),
    updateSettings: device.updateSettings,
    listFilePaths: fileStore.listPaths,
    getLog: () => device.log
  }

  /** Releases the microphone, the audio output and the phone's connections. */
  async function stopServices () {
    await services.recorder.stopRecording()
    await suspendAudioOutput()
    await device.updateSettings({ isOffline: true })
  }

  return { services, controls, stopServices }
}
