import { useEffect, useState } from 'react'
import { useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { clampNumber } from '@takesheet/common/numbers.js'

import { selectIsAppActive } from '#core/device/index.js'
import { useServices } from '#views/hooks/use-services.js'

import { EMPTY_BARS, addBarLevel, isClippingLevel } from './live-levels.js'

const CLIPPING_HOLD_DURATION_MS = 2000
/** Above the jitter of the reports, which would make the waveform stutter. */
const MAX_DRIFT_MS = 60
/** The position stands still once a report is this late. */
const MAX_EXTRAPOLATION_MS = 250

/**
 * Follows the recorder's progress reports, which are too frequent for the store. Returns the shared
 * values `bars` and `positionMs`, which advances with the shared `nowMs`, and `isClipping`.
 */
export function useLiveInput (nowMs) {
  const { recorder } = useServices()
  const isActive = useSelector(selectIsAppActive)
  const [isClipping, setIsClipping] = useState(false)
  const bars = useSharedValue(EMPTY_BARS)
  const progress = useSharedValue({ reportedMs: 0, startTimeMs: Infinity })

  useEffect(() => {
    if (!isActive) return
    let currentBars = EMPTY_BARS
    let startTimeMs = Infinity
    let clippingEndMs = 0

    return recorder.subscribeToProgress(report => {
      const reportedStartMs = Date.now() - report.positionMs
      if (Math.abs(reportedStartMs - startTimeMs) > MAX_DRIFT_MS) startTimeMs = reportedStartMs
      if (isClippingLevel(report.levelDb)) {
        clippingEndMs = report.positionMs + CLIPPING_HOLD_DURATION_MS
      }
      currentBars = addBarLevel(currentBars, report)
      bars.set(currentBars)
      progress.set({ reportedMs: report.positionMs, startTimeMs })
      setIsClipping(report.positionMs < clippingEndMs)
    })
  }, [bars, isActive, progress, recorder])

  const positionMs = useDerivedValue(() => {
    const { reportedMs, startTimeMs } = progress.get()
    return clampNumber(nowMs.get() - startTimeMs, 0, reportedMs + MAX_EXTRAPOLATION_MS)
  })
  return { bars, positionMs, isClipping }
}
