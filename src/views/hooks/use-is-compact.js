import { useSafeAreaFrame } from 'react-native-safe-area-context'

const MIN_REGULAR_HEIGHT = 720

/** Returns whether the screen is too short for full-size controls and drawings. */
export function useIsCompact () {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT
}
