import { useEffect } from 'react'
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { MOVE_TIMING } from '#styles/index.js'

/** Slides a page as its stack entry opens and closes. `offset` is its distance from rest. */
export function usePageTransition ({ entry: { key, status }, isModal, dispatch }) {
  const { width, height } = useSafeAreaFrame()
  const closedOffset = isModal ? height : width
  const offset = useSharedValue(status === 'opening' ? closedOffset : 0)

  useEffect(() => {
    if (status !== 'opening' && status !== 'closing') return
    const isOpening = status === 'opening'
    const action = { type: isOpening ? 'finishOpening' : 'finishClosing', key }
    offset.set(withTiming(isOpening ? 0 : closedOffset, MOVE_TIMING, isFinished => {
      if (isFinished) scheduleOnRN(dispatch, action)
    }))
  }, [closedOffset, dispatch, key, offset, status])

  const pageStyle = useAnimatedStyle(() => ({
    transform: [isModal ? { translateY: offset.get() } : { translateX: offset.get() }]
  }))
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / closedOffset }))

  return { offset, pageStyle, scrimStyle }
}
