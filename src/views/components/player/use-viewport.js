import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useSelector, useStore } from 'react-redux'

import { DEFAULT_TEMPO_BPM, getBeatIntervalMs, getLocalTempo } from '#audio/index.js'
import { selectBeatGrid, selectDurationMs, selectLoop, selectLoopMode } from '#core/player/index.js'

import { alignViewport, clampViewport, isInViewport } from './viewport.js'

const WHOLE_TAKE = { startMs: 0, spanMs: Infinity }
/** Six bars: markers are far enough apart to tap, and a four-bar loop still fits. */
const TAPPABLE_BEAT_COUNT = 24
const LOOP_MARGIN_RATIO = 1.25
/** Where the playhead reappears after it has left the viewport. */
const REVEAL_FRACTION = 0.1
/** A larger step between two frames is a seek, not playback. */
const MIN_SEEK_DISTANCE_MS = 500

/** Holds the waveform's viewport, which follows the playhead, a new loop and the click. */
export function useViewport (positionMs) {
  const store = useStore()
  const durationMs = useSelector(selectDurationMs)
  const hasBeats = useSelector(state => selectBeatGrid(state) !== null)
  const hasLoop = useSelector(selectLoopMode) === 'region'
  const [requestedViewport, setViewport] = useState(WHOLE_TAKE)
  const viewport = useMemo(
    () => clampViewport(requestedViewport, durationMs),
    [requestedViewport, durationMs]
  )
  const { spanMs } = viewport
  const isZoomed = spanMs < durationMs
  // A view of this whole take must not become a zoomed view of a longer one.
  if (!isZoomed && requestedViewport !== WHOLE_TAKE) setViewport(WHOLE_TAKE)

  const zoomToBeats = useCallback(timeMs => {
    const tempoBpm = getLocalTempo(selectBeatGrid(store.getState()), timeMs) ?? DEFAULT_TEMPO_BPM
    const beatSpanMs = TAPPABLE_BEAT_COUNT * getBeatIntervalMs(tempoBpm)
    setViewport(current =>
      current.spanMs > beatSpanMs ? alignViewport({ timeMs, spanMs: beatSpanMs }) : current
    )
  }, [store])

  const zoomAtPlayhead = useCallback(magnification => {
    const timeMs = positionMs.get()
    setViewport(current => {
      const zoomedSpanMs = clampViewport(current, durationMs).spanMs / magnification
      // Rounding must not leave the view a fraction of a millisecond short of the whole take.
      return alignViewport({ timeMs, spanMs: Math.ceil(zoomedSpanMs) })
    })
  }, [durationMs, positionMs])

  function revealLoop () {
    const { startMs, endMs } = selectLoop(store.getState())
    setViewport(current => {
      const shown = clampViewport(current, durationMs)
      if (isInViewport(shown, startMs) && isInViewport(shown, endMs)) return current
      const loopSpanMs = Math.max(shown.spanMs, (endMs - startMs) * LOOP_MARGIN_RATIO)
      return alignViewport({ timeMs: (startMs + endMs) / 2, spanMs: loopSpanMs })
    })
  }

  const revealNewLoop = useEffectEvent(revealLoop)

  useEffect(() => {
    if (hasBeats) zoomToBeats(positionMs.get())
  }, [hasBeats, positionMs, zoomToBeats])

  useEffect(() => {
    if (hasLoop) revealNewLoop()
  }, [hasBeats, hasLoop])

  const revealPosition = useCallback(timeMs => {
    setViewport(alignViewport({ timeMs, fraction: REVEAL_FRACTION, spanMs }))
  }, [spanMs])

  useAnimatedReaction(() => positionMs.get(), (currentMs, previousMs) => {
    if (!isZoomed || previousMs === null || isInViewport(viewport, currentMs)) return
    // The view stays where the user has panned it, away from the playhead, until the next seek.
    const isSeek = Math.abs(currentMs - previousMs) > MIN_SEEK_DISTANCE_MS
    if (isSeek || isInViewport(viewport, previousMs)) scheduleOnRN(revealPosition, currentMs)
  })

  return { viewport, isZoomed, setViewport, zoomAtPlayhead, zoomToBeats, revealLoop }
}
