import { useEffect } from 'react'
import { usePanGesture } from 'react-native-gesture-handler'
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { MOVE_DURATION_MS, MOVE_TIMING, PAGE_MARGIN, SIZES } from '#styles/index.js'

const ACTIVATION_DISTANCE = 10
/** A release counts as if the finger had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.15

/** Lets the record button follow a finger, then settle at the nearer side, 'left' or 'right'. */
export function useSideDrag (side, onSideChange) {
  const frame = useSafeAreaFrame()
  const maxX = frame.width - 2 * PAGE_MARGIN - SIZES.recordButton
  const restingX = side === 'left' ? 0 : maxX
  const x = useSharedValue(restingX)
  const y = useSharedValue(0)
  const releaseTimeMs = useSharedValue(0)

  useEffect(() => {
    x.set(withTiming(restingX, MOVE_TIMING))
  }, [restingX, x])

  const gesture = usePanGesture({
    minDistance: ACTIVATION_DISTANCE,
    onUpdate: event => {
      x.set(restingX + event.translationX)
      y.set(event.translationY)
    },
    onDeactivate: event => {
      const isLeft = x.get() + event.velocityX * PROJECTION_SECONDS < maxX / 2
      releaseTimeMs.set(Date.now())
      scheduleOnRN(onSideChange, isLeft ? 'left' : 'right')
      x.set(withTiming(isLeft ? 0 : maxX, MOVE_TIMING))
      y.set(withTiming(0, MOVE_TIMING))
    }
  })
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }]
  }))

  const isAnimating = () => Date.now() - releaseTimeMs.get() < MOVE_DURATION_MS

  return { gesture, dragStyle, isAnimating }
}
