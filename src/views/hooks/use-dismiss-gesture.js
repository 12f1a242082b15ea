import { usePanGesture } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'

const ACTIVATION_DISTANCE = 12
const CROSS_AXIS_RANGE = [-20, 20]
/** A release counts as if the finger had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.2

const CONFIG_BY_DIRECTION = {
  right: { activeOffsetX: ACTIVATION_DISTANCE, failOffsetY: CROSS_AXIS_RANGE },
  down: { activeOffsetY: ACTIVATION_DISTANCE, failOffsetX: CROSS_AXIS_RANGE }
}

/**
 * Returns a pan that writes its distance in `direction` ('right' or 'down') to the shared value
 * `offset`. On release it calls `onRelease(isDismissed)`. Other options go to `usePanGesture`.
 */
export function useDismissGesture ({
  direction,
  offset,
  dismissDistance,
  onStart,
  onRelease,
  ...panConfig
}) {
  const isHorizontal = direction === 'right'

  function handleActivate () {
    'worklet'
    if (onStart) scheduleOnRN(onStart)
  }

  function handleUpdate (event) {
    'worklet'
    offset.set(Math.max(0, isHorizontal ? event.translationX : event.translationY))
  }

  function handleDeactivate (event) {
    'worklet'
    const velocity = isHorizontal ? event.velocityX : event.velocityY
    const projectedOffset = offset.get() + velocity * PROJECTION_SECONDS
    scheduleOnRN(onRelease, !event.canceled && projectedOffset > dismissDistance)
  }

  return usePanGesture({
    ...CONFIG_BY_DIRECTION[direction],
    ...panConfig,
    onActivate: handleActivate,
    onUpdate: handleUpdate,
    onDeactivate: handleDeactivate
  })
}
