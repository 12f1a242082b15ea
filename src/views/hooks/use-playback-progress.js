import { useCallback, useEffect, useState } from 'react'
import {
  useAnimatedReaction, useDerivedValue, useFrameCallback, useSharedValue
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useStore } from 'react-redux'

import { SECOND_MS } from '@takesheet/common/time.js'

import { getPlayheadPosition, selectPlayhead } from '#core/player/index.js'

/** Copies the store's playhead to the UI thread, and advances it there on every frame. */
function usePlayhead (takeId) {
  const store = useStore()
  const playhead = useSharedValue(selectPlayhead(store.getState(), takeId))
  const frameCount = useSharedValue(0)
  const { setActive } = useFrameCallback(useCallback(() => {
    'worklet'
    frameCount.set(frameCount.get() + 1)
  }, [frameCount]), false)

  useEffect(() => {
    let copiedPlayhead = null

    function copyPlayhead () {
      const nextPlayhead = selectPlayhead(store.getState(), takeId)
      if (nextPlayhead === copiedPlayhead) return
      copiedPlayhead = nextPlayhead
      playhead.set(nextPlayhead)
      setActive(nextPlayhead.timestampMs !== null)
    }

    copyPlayhead()
    return store.subscribe(copyPlayhead)
  }, [playhead, setActive, store, takeId])

  const positionMs = useDerivedValue(() => {
    // Reading frameCount subscribes this worklet to it.
    frameCount.get()
    return getPlayheadPosition(playhead.get(), Date.now())
  })
  return { playhead, positionMs }
}

/** Returns a shared value of the position in ms, which is 0 unless `takeId` is loaded. */
export function usePlaybackPosition (takeId) {
  return usePlayhead(takeId).positionMs
}

/** Like `usePlaybackPosition`, as a fraction of the duration from 0 to 1. */
export function usePlaybackProgress (takeId) {
  const { playhead, positionMs } = usePlayhead(takeId)
  return useDerivedValue(() => {
    const { durationMs } = playhead.get()
    return durationMs > 0 ? Math.min(positionMs.get() / durationMs, 1) : 0
  })
}

/** Calls `onStep` with the shared value `positionMs`, now and whenever it enters another step. */
export function usePositionSteps (positionMs, stepMs, onStep) {
  useEffect(() => {
    onStep(positionMs.get())
  }, [onStep, positionMs])

  useAnimatedReaction(() => Math.floor(positionMs.get() / stepMs), (step, previousStep) => {
    if (step !== previousStep) scheduleOnRN(onStep, positionMs.get())
  })
}

/** Returns the shared value `positionMs` rounded down to a second. It renders once a second. */
export function useWholeSecondsMs (positionMs) {
  const [lastPositionMs, setLastPositionMs] = useState(0)
  usePositionSteps(positionMs, SECOND_MS, setLastPositionMs)
  return Math.floor(lastPositionMs / SECOND_MS) * SECOND_MS
}
