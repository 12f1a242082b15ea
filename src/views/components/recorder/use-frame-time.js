import { useCallback } from 'react'
import { useFrameCallback, useSharedValue } from 'react-native-reanimated'

/** Returns a shared value of the epoch time in ms, which the UI thread sets on every frame. */
export function useFrameTime () {
  const nowMs = useSharedValue(Date.now())
  useFrameCallback(useCallback(() => {
    'worklet'
    nowMs.set(Date.now())
  }, [nowMs]))
  return nowMs
}
