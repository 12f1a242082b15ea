// The switches of one previewed phone. The panel and the phone's frame share them by localStorage.

const DEFAULT_SETTINGS = {
  isOffline: false,
  isStalled: false,
  isCellular: false,
  hasHeadphones: false,
  isInCall: false,
  isLocked: false,
  isDiskFull: false,
  hasLargeText: false,
  deniesMicrophone: false,
  deniesNotifications: false,
  purchaseOutcome: 'purchased',
  hasRequestedNotifications: false,
  isPushRegistered: false
}

function getStorageKey (deviceId) {
  return `takesheet:${deviceId}:settings`
}

export function readDeviceSettings (deviceId) {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(getStorageKey(deviceId))) }
}

export function writeDeviceSettings (deviceId, settings) {
  localStorage.setItem(getStorageKey(deviceId), JSON.stringify(settings))
}
