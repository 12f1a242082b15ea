import { useEffect, useMemo } from 'react'
import { useSelector } from 'react-redux'

import { SECOND_MS } from '@takesheet/common/time.js'

import { selectIsOnline } from '#core/device/index.js'
import { fetchFinePeaks, selectDurationMs } from '#core/player/index.js'
import { selectTakeDetails } from '#core/take-data/index.js'
import { selectUploadRecord } from '#core/uploads/index.js'
import { getFullHeightPeak } from '#views/components/artwork/waveform-path.js'
import { useOperation } from '#views/hooks/use-operation.js'

import { slicePeaks } from './viewport.js'

/** Beyond this zoom, the take's 1,000 peaks leave fewer than two for each bar. */
const MAX_COARSE_ZOOM = 4
const FULL_HEIGHT_FINE_PEAK = 255
const NO_PEAKS = []

export function selectPeaks (state, take) {
  return selectTakeDetails(state, take.id)?.peaks ?? take.thumbnailPeaks ??
    selectUploadRecord(state, take.id)?.peaks ?? NO_PEAKS
}

/** Returns Waveform's `{ peaks, fullHeightPeak }`. The caller must remount for another take. */
export function useVisiblePeaks (take, viewport) {
  const coarsePeaks = useSelector(state => selectPeaks(state, take))
  const durationMs = useSelector(selectDurationMs)
  const isOnline = useSelector(selectIsOnline)
  const { result: finePeaks, runOperation: fetchPeaks } = useOperation(fetchFinePeaks)
  const needsFinePeaks = take.status === 'ready' && durationMs > MAX_COARSE_ZOOM * viewport.spanMs

  // After a failure the coarse peaks stay, and a reconnection tries again.
  useEffect(() => {
    if (needsFinePeaks && !finePeaks) fetchPeaks(take.id)
  }, [fetchPeaks, finePeaks, isOnline, needsFinePeaks, take.id])

  return useMemo(() => {
    if (needsFinePeaks && finePeaks) {
      const fineDurationMs = finePeaks.peaks.length / finePeaks.peaksPerSecond * SECOND_MS
      const peaks = slicePeaks(finePeaks.peaks, viewport, fineDurationMs)
      return { peaks, fullHeightPeak: FULL_HEIGHT_FINE_PEAK }
    }
    const peaks = slicePeaks(coarsePeaks, viewport, durationMs)
    return { peaks, fullHeightPeak: getFullHeightPeak(coarsePeaks) }
  }, [coarsePeaks, durationMs, finePeaks, needsFinePeaks, viewport])
}
