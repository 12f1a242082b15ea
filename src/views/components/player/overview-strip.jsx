import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { useDerivedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useSelector } from 'react-redux'

import { formatDuration } from '@takesheet/common/time.js'

import { BORDER_WIDTH, SIZES, useStyles } from '#styles/index.js'
import { Waveform } from '#views/components/index.js'

import { getAdjustableProps } from './adjustable-props.js'
import { useThrottledCall } from './use-throttled-call.js'
import { selectPeaks } from './use-visible-peaks.js'
import { VIEWPORT_INTERVAL_MS } from './use-waveform-gesture.js'
import { alignViewport } from './viewport.js'

export const OVERVIEW_HEIGHT = 24
const WAVEFORM_HEIGHT = 14
const MIN_WINDOW_WIDTH = 6

/**
 * The whole take with the viewport marked on it. A tap or a drag moves the viewport. `style`
 * applies to the touch target, which is taller than the strip.
 */
export function OverviewStrip ({ take, scale, durationMs, positionMs, onViewportChange, style }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const peaks = useSelector(state => selectPeaks(state, take))
  const progress = useDerivedValue(() => positionMs.get() / durationMs)
  const { startMs, spanMs, width } = scale

  const centreViewport = useCallback(
    x => onViewportChange(alignViewport({ timeMs: x / width * durationMs, spanMs })),
    [durationMs, onViewportChange, spanMs, width]
  )
  const reportMove = useThrottledCall(centreViewport, VIEWPORT_INTERVAL_MS)
  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: event => reportMove(event.x),
    onUpdate: event => reportMove(event.x),
    onDeactivate: event => scheduleOnRN(centreViewport, event.x)
  })

  const adjustableProps = getAdjustableProps({
    label: t('player.overview'),
    value: startMs,
    maxValue: durationMs - spanMs,
    valueText: `${formatDuration(startMs)} – ${formatDuration(startMs + spanMs)}`,
    onAdjust: direction => onViewportChange({ startMs: startMs + direction * spanMs, spanMs })
  })
  const windowWidth = Math.max(spanMs / durationMs * width, MIN_WINDOW_WIDTH)
  const windowLeft = Math.min(startMs / durationMs * width, width - windowWidth)

  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} style={[styles.target, style]}>
        <View style={styles.strip}>
          <Waveform peaks={peaks} height={WAVEFORM_HEIGHT} progress={progress} />
          <View style={[styles.window, { left: windowLeft, width: windowWidth }]} />
        </View>
      </View>
    </GestureDetector>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  target: { justifyContent: 'center', height: SIZES.touchTarget },
  strip: { justifyContent: 'center', height: OVERVIEW_HEIGHT },
  window: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.textPrimary,
    backgroundColor: colours.pressed
  }
})
