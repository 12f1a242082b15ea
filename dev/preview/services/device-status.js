export function isAppActive (device) {
  return !document.hidden && !device.getSettings().isLocked
}

export function createAppState (device) {
  return {
    subscribeToActivity (listener) {
      const reportActivity = () => listener(isAppActive(device))
      const unsubscribe = device.subscribeToSetting('isLocked', reportActivity)
      document.addEventListener('visibilitychange', reportActivity)
      return () => {
        unsubscribe()
        document.removeEventListener('visibilitychange', reportActivity)
      }
    }
  }
}

export function createNetwork (device) {
  return {
    subscribeToStatus (listener) {
      function reportStatus () {
        const { isOffline, isCellular } = device.getSettings()
        listener({ isConnected: !isOffline, isCellular })
      }

      queueMicrotask(reportStatus)
      const unsubscribers = ['isOffline', 'isCellular']
        .map(name => device.subscribeToSetting(name, reportStatus))
      return () => unsubscribers.forEach(unsubscribe => unsubscribe())
    }
  }
}

export function createLocale () {
  function getFormatOptions () {
    return new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions()
  }

  return {
    getLanguageTags: () => [...navigator.languages],
    getTimeZone: () => getFormatOptions().timeZone,
    uses24HourClock: () => !getFormatOptions().hour12
  }
}
