import { useCallback } from 'react'
import {
  useCompetingGestures, useExclusiveGestures, usePanGesture, usePinchGesture, useTapGesture
} from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useDispatch } from 'react-redux'

import { createDraggedLoop } from '#audio/index.js'
import { openComposer } from '#core/composer/index.js'
import { finishScrub, scrubTo, seekTo, setLoopAt, startScrub } from '#core/player/index.js'
import { LONG_PRESS_DURATION_MS } from '#styles/index.js'
import { useServices } from '#views/hooks/use-services.js'

import { useThrottledCall } from './use-throttled-call.js'
import { alignViewport, convertXToTime } from './viewport.js'

const DOUBLE_TAP_DELAY_MS = 250
const MAX_DOUBLE_TAP_DISTANCE = 32
const DRAG_DISTANCE = 8
/** Half the interval between two grains of the scrubber. */
const SCRUB_INTERVAL_MS = 30
/** Each change of the viewport redraws the waveform. */
export const VIEWPORT_INTERVAL_MS = 32

function useTapGestures ({ takeId, scale }) {
  const dispatch = useDispatch()
  const handleTap = x => dispatch(seekTo(convertXToTime(scale, x)))
  const handleDoubleTap = x => dispatch(openComposer({ takeId, atMs: convertXToTime(scale, x) }))

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: event => scheduleOnRN(handleDoubleTap, event.x)
  })
  const singleTap = useTapGesture({
    maxDistance: DRAG_DISTANCE,
    onActivate: event => scheduleOnRN(handleTap, event.x)
  })
  return useExclusiveGestures(doubleTap, singleTap)
}

function useScrubGesture ({ scale, scrubPositionMs }) {
  const dispatch = useDispatch()
  const handleMove = useCallback(positionMs => dispatch(scrubTo(positionMs)), [dispatch])
  const reportMove = useThrottledCall(handleMove, SCRUB_INTERVAL_MS)
  const handleStart = () => dispatch(startScrub())

  function handleEnd (positionMs) {
    dispatch(finishScrub(positionMs))
    scrubPositionMs.set(null)
  }

  return usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-DRAG_DISTANCE, DRAG_DISTANCE],
    onActivate: () => scheduleOnRN(handleStart),
    onUpdate: event => {
      scrubPositionMs.set(convertXToTime(scale, event.x))
      reportMove(scrubPositionMs.get())
    },
    onDeactivate: event => {
      scheduleOnRN(handleEnd, scrubPositionMs.get() ?? convertXToTime(scale, event.x))
    }
  })
}

function useLoopGesture ({ scale, durationMs, canLoop, loopDrag }) {
  const dispatch = useDispatch()
  const { haptics } = useServices()
  const { draggedLoop, getSnappedTime, commitLoop } = loopDrag
  const anchorX = useSharedValue(0)
  const handleHold = () => haptics.triggerHaptic('impact')

  /** A hold without a drag would make the shortest loop, so it makes the default one instead. */
  function handleHoldWithoutDrag (x) {
    dispatch(setLoopAt(convertXToTime(scale, x)))
    draggedLoop.set(null)
  }

  function dragLoopTo (x) {
    'worklet'
    const anchorMs = getSnappedTime(anchorX.get())
    draggedLoop.set(createDraggedLoop({ anchorMs, dragMs: getSnappedTime(x), durationMs }))
  }

  return usePanGesture({
    enabled: canLoop,
    maxPointers: 1,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: event => {
      anchorX.set(event.x)
      dragLoopTo(event.x)
      scheduleOnRN(handleHold)
    },
    onUpdate: event => dragLoopTo(event.x),
    onDeactivate: event => {
      const hasDragged = Math.abs(event.x - anchorX.get()) >= DRAG_DISTANCE / 2
      if (event.canceled) draggedLoop.set(null)
      else if (hasDragged) scheduleOnRN(commitLoop, draggedLoop.get())
      else scheduleOnRN(handleHoldWithoutDrag, event.x)
    }
  })
}

function useZoomGesture ({ scale, onViewportChange }) {
  // The time between the fingers when the pinch began stays between them.
  const pinchStart = useSharedValue({ timeMs: 0, spanMs: 0 })
  const alignment = useSharedValue(null)
  const handleChange = useCallback(
    nextAlignment => onViewportChange(alignViewport(nextAlignment)),
    [onViewportChange]
  )
  const reportChange = useThrottledCall(handleChange, VIEWPORT_INTERVAL_MS)

  return usePinchGesture({
    onActivate: event => {
      pinchStart.set({ timeMs: convertXToTime(scale, event.focalX), spanMs: scale.spanMs })
      alignment.set(null)
    },
    onUpdate: event => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (event.numberOfPointers < 2) return
      const { timeMs, spanMs } = pinchStart.get()
      alignment.set({ timeMs, fraction: event.focalX / scale.width, spanMs: spanMs / event.scale })
      reportChange(alignment.get())
    },
    onDeactivate: () => {
      if (alignment.get()) scheduleOnRN(handleChange, alignment.get())
    }
  })
}

/** Tap seeks, double-tap comments, drag scrubs, hold and drag loops, and pinch zooms. */
export function useWaveformGesture (options) {
  return useCompetingGestures(
    useZoomGesture(options),
    useLoopGesture(options),
    useScrubGesture(options),
    useTapGestures(options)
  )
}
