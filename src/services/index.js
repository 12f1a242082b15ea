import { Platform } from 'react-native'
import LinearGradient from 'react-native-linear-gradient'

import { getServerUrl } from '../config.js'
import { createAppState } from './app-state.js'
import { createAudioOutput } from './audio-output.js'
import { createAudioSession } from './audio-session.js'
import { createBillingService } from './billing.js'
import { createClipboard } from './clipboard.js'
import { createEmitter } from './emitter.js'
import { createFilePicker } from './file-picker.js'
import { createFileSystem } from './file-system.js'
import { createHaptics } from './haptics.js'
import { createKeyValueStorage } from './key-value-storage.js'
import { createKeychain } from './keychain.js'
import { createLinksService } from './links.js'
import { createLocale } from './locale.js'
import { createNetwork } from './network.js'
import { createPushService } from './push.js'
import { createRecorder } from './recorder.js'
import { createAudioRouteService, RoutePicker } from './route-picker.jsx'
import { createScreenReader } from './screen-reader.js'
import { createShareSheet } from './share-sheet.js'
import { createStreamPlayer } from './stream-player.jsx'
import { createSystemIntegrationService } from './system-integration.js'
// Without an extension, Metro selects the .ios or .android file.
import { createIdentityService } from './identity'
import { createIncomingSharesService } from './incoming-shares'
import { PlatformSignInButton } from './platform-sign-in-button'

/** Returns everything that App needs from the phone. */
export function createNativeServices () {
  const sessionEvents = createEmitter()
  const { streamPlayer, StreamPlayerHost } = createStreamPlayer(sessionEvents)

  return {
    serverUrl: getServerUrl(),
    platform: Platform.OS,
    appState: createAppState(),
    audioOutput: createAudioOutput(),
    audioRoute: createAudioRouteService(),
    audioSession: createAudioSession(sessionEvents),
    billing: createBillingService(),
    clipboard: createClipboard(),
    filePicker: createFilePicker(),
    fileSystem: createFileSystem(),
    haptics: createHaptics(),
    identity: createIdentityService(),
    incomingShares: createIncomingSharesService(),
    keyValueStorage: createKeyValueStorage(),
    keychain: createKeychain(),
    links: createLinksService(),
    locale: createLocale(),
    network: createNetwork(),
    push: createPushService(),
    recorder: createRecorder(),
    screenReader: createScreenReader(),
    shareSheet: createShareSheet(),
    streamPlayer,
    systemIntegration: createSystemIntegrationService(),
    components: { LinearGradient, PlatformSignInButton, RoutePicker, StreamPlayerHost }
  }
}
