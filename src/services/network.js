import NetInfo from '@react-native-community/netinfo'

export function createNetwork () {
  // By default, netinfo probes a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    subscribeToStatus (listener) {
      return NetInfo.addEventListener(({ isConnected, type }) => {
        // `isConnected` is null while unknown, and a request is then worth trying.
        listener({ isConnected: isConnected !== false, isCellular: type === 'cellular' })
      })
    }
  }
}
