import { useSafeAreaFrame } from 'react-native-safe-area-context'

const MIN_REGULAR_HEIGHT = 720

/** Returns whether the screen is too short for the Recorder's full-size controls. */
export function useIsCompact () {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT
}
