const CAPACITY_BYTE_COUNT = 64 * 1024 ** 3

/** Returns the state of a phone that outlives the app's process. Tests may read and assign it. */
export function createFakeDevice () {
  return {
    files: new Map(),
    capacityByteCount: CAPACITY_BYTE_COUNT,
    pathsExcludedFromBackup: new Set(),
    storedValues: new Map(),
    secrets: new Map(),

    networkStatus: { isConnected: true, isCellular: false },
    languageTags: ['en-GB'],
    timeZone: 'UTC',
    uses24HourClock: true,
    clipboardText: '',
    hasHeadphones: false,
    recommendedTimeoutMs: null,
    launchToken: 'fake-launch-token',

    // A permission that is 'undetermined' becomes its `*Response` when the app requests it.
    microphonePermission: 'undetermined',
    microphonePermissionResponse: 'granted',
    pushPermission: 'undetermined',
    pushPermissionResponse: 'granted',

    // What the user does next. A file is `{ fileName, bytes, createdAt? }`; null `bytes` stand for
    // a file that cannot be copied.
    recordingBytes: Buffer.from('fake recording'),
    pickedAudioFiles: [],
    pickedImageBytes: null,
    platformAccount: { subject: 'fake-subject', email: 'platform@example.com', displayName: 'Pat' },

    // Waiting for the app.
    queuedLinks: [],
    incomingFiles: [],

    // What the app has done.
    sharedLinks: [],
    sharedFiles: [],
    openedUrls: [],
    openedSystemScreens: [],
    haptics: [],
    announcements: [],
    focusedView: null,
    registeredPushToken: null,
    systemSnapshot: null,
    isKeptAwake: false,
    isUploadingInBackground: false
  }
}

/** Asks the user only while `device[permissionName]` is undetermined, as a phone does. */
export function requestPermission (device, permissionName) {
  if (device[permissionName] === 'undetermined') {
    device[permissionName] = device[`${permissionName}Response`]
  }
  return device[permissionName]
}
