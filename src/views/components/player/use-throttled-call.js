import { useCallback } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

/** Returns a worklet that runs `callback` on the JS thread, at most once in `intervalMs`. */
export function useThrottledCall (callback, intervalMs) {
  const lastCallMs = useSharedValue(0)
  return useCallback(value => {
    'worklet'
    const nowMs = Date.now()
    if (nowMs - lastCallMs.get() < intervalMs) return
    lastCallMs.set(nowMs)
    scheduleOnRN(callback, value)
  }, [callback, intervalMs, lastCallMs])
}
