import { useCallback, useEffect } from 'react'
import { useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { snapToBeat } from '#audio/index.js'
import { selectBeatGrid, selectLoop, setLoop } from '#core/player/index.js'

import { convertXToTime } from './viewport.js'

const SNAP_DISTANCE = 8
const NO_BEATS = []

/** What the gestures that make and resize a loop share. `shownLoop` follows the finger. */
export function useLoopDrag (scale) {
  const dispatch = useDispatch()
  const loop = useSelector(selectLoop)
  const grid = useSelector(selectBeatGrid)
  // A long take has thousands of beats, so they are copied to the UI thread only on a change.
  const sharedGrid = useSharedValue(NO_BEATS)
  const storedLoop = useSharedValue(loop)
  const draggedLoop = useSharedValue(null)
  const shownLoop = useDerivedValue(() => draggedLoop.get() ?? storedLoop.get())

  useEffect(() => sharedGrid.set(grid ?? NO_BEATS), [grid, sharedGrid])
  useEffect(() => storedLoop.set(loop), [loop, storedLoop])

  const getSnappedTime = useCallback(x => {
    'worklet'
    const toleranceMs = SNAP_DISTANCE * scale.spanMs / scale.width
    return snapToBeat(sharedGrid.get(), convertXToTime(scale, x), toleranceMs)
  }, [scale, sharedGrid])

  const commitLoop = useCallback(nextLoop => {
    dispatch(setLoop(nextLoop))
    storedLoop.set(nextLoop)
    draggedLoop.set(null)
  }, [dispatch, draggedLoop, storedLoop])

  return { loop, grid, draggedLoop, shownLoop, getSnappedTime, commitLoop }
}
