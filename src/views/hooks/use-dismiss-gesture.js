import { usePanGesture } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'

const ACTIVATION_DISTANCE = 12
const CROSS_AXIS_RANGE = [-20, 20]
/** A release counts as if the finger had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.2

/**
 * Returns a pan that writes its distance in `direction` ('right' or 'down') to the shared value
 * `offset`. On release it calls `onRelease(isDismissed)`.
 */
export function useDismissGesture ({
  direction,
  offset,
  dismissDistance,
  isEnabled = true,
  hitSlop = 0,
  onStart,
  onRelease
}) {
  const isHorizontal = direction === 'right'

  return usePanGesture({
    enabled: isEnabled,
    hitSlop,
    activeOffsetX: isHorizontal ? ACTIVATION_DISTANCE : undefined,
    activeOffsetY: isHorizontal ? undefined : ACTIVATION_DISTANCE,
    failOffsetX: isHorizontal ? undefined : CROSS_AXIS_RANGE,
    failOffsetY: isHorizontal ? CROSS_AXIS_RANGE : undefined,
    onActivate: () => {
      if (onStart) scheduleOnRN(onStart)
    },
    onUpdate: event => {
      offset.set(Math.max(0, isHorizontal ? event.translationX : event.translationY))
    },
    onDeactivate: event => {
      const velocity = isHorizontal ? event.velocityX : event.velocityY
      const projectedOffset = offset.get() + velocity * PROJECTION_SECONDS
      scheduleOnRN(onRelease, !event.canceled && projectedOffset > dismissDistance)
    }
  })
}
