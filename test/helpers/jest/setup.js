// Replaces everything that needs native code. Unless a test says otherwise, each mock behaves
// like a new phone with a connection.
import { NativeModules } from 'react-native'

/** Returns an object with one async mock for each entry of `resultByMethodName`. */
function mockAsyncMethods (resultByMethodName) {
  return Object.fromEntries(Object.entries(resultByMethodName).map(([methodName, result]) => {
    return [methodName, jest.fn(async () => result)]
  }))
}

function mockAddListener () {
  return jest.fn(() => ({ remove: jest.fn() }))
}

function mockEmittingModule (resultByMethodName) {
  return mockAsyncMethods({ ...resultByMethodName, addListener: null, removeListeners: null })
}

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 4

// react-native-modal calls InteractionManager, which React Native 0.86 deprecates.
const printWarning = console.warn
console.warn = (...values) => {
  if (!/^InteractionManager has been deprecated/.test(values[0])) printWarning(...values)
}

Object.assign(NativeModules, {
  SourceCode: { getConstants: jest.fn(() => ({ scriptURL: 'http://localhost:8081/' })) },
  LaunchQueue: mockEmittingModule({ drainUrls: [], getLaunchToken: 'launch-token' }),
  Push: mockEmittingModule({
    getPermissionStatus: 'undetermined',
    requestPermission: 'granted',
    getDeviceToken: { token: 'device-token', platform: 'ios', environment: 'sandbox' },
    registerToken: null,
    unregisterDevice: null
  }),
  Billing: mockEmittingModule({
    getProducts: [],
    purchaseProduct: { status: 'cancelled' },
    restorePurchases: [],
    listUnfinishedPurchases: [],
    finishPurchase: null,
    openSubscriptionManagement: null
  }),
  SystemIntegration: mockAsyncMethods({
    publishSnapshot: null,
    setKeepAwake: null,
    beginBackgroundUpload: null,
    endBackgroundUpload: null
  }),
  AudioRoute: mockAsyncMethods({ openOutputSwitcher: null, openCastSettings: null }),
  GoogleSignIn: mockAsyncMethods({ requestCredential: null }),
  SharedContent: mockAsyncMethods({ describeContent: { fileName: 'shared.wav' } })
})

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./mock-modal.js').MockModal
}))

jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default
})

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./mock-file-system.js'))

jest.mock('react-native-video', () => jest.requireActual('./mock-video.js').MockVideo)

jest.mock('react-native-linear-gradient', () => ({ children }) => children)

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(),
  AudioManager: {
    ...mockAsyncMethods({
      checkRecordingPermissions: 'Undetermined',
      requestRecordingPermissions: 'Granted',
      getDevicesInfo: { currentOutputs: [], availableOutputs: [] },
      setAudioSessionActivity: undefined
    }),
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: mockAddListener()
  },
  PlaybackNotificationManager: {
    ...mockAsyncMethods({ show: undefined, hide: undefined, enableControl: undefined }),
    addEventListener: mockAddListener()
  },
  RecordingNotificationManager: {
    ...mockAsyncMethods({ show: undefined, hide: undefined }),
    addEventListener: mockAddListener()
  }
}))

// react-native-nitro-sound itself runs, over this one native object.
jest.mock('react-native-nitro-modules', () => {
  const sound = {
    ...mockAsyncMethods({ startRecorder: '', stopRecorder: '' }),
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn()
  }
  return { NitroModules: { createHybridObject: () => sound } }
})

jest.mock('@react-native-async-storage/async-storage', () => {
  return jest.requireActual('@react-native-async-storage/async-storage/jest')
})

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ...mockAsyncMethods({
    getGenericPassword: false,
    setGenericPassword: { storage: 'keychain' },
    resetGenericPassword: true
  })
}))

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(listener => {
    Promise.resolve({ isConnected: true, type: 'wifi' }).then(listener)
    return jest.fn()
  })
}))

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { audio: 'audio/*' },
  ...mockAsyncMethods({ pick: [], releaseSecureAccess: null })
}))

jest.mock('react-native-image-picker', () => {
  return mockAsyncMethods({ launchImageLibrary: { didCancel: true } })
})

jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
  getTimeZone: () => 'UTC',
  uses24HourClock: () => true
}))

jest.mock('@react-native-clipboard/clipboard', () => {
  return mockAsyncMethods({ getString: '', setString: undefined })
})

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))

jest.mock('react-native-share', () => mockAsyncMethods({ open: { success: true } }))

jest.mock('react-native-share-menu', () => ({
  getInitialShare: jest.fn(listener => listener(null)),
  addNewShareListener: mockAddListener()
}))
