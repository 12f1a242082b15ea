import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector, useCompetingGestures, usePanGesture, useTapGesture
} from 'react-native-gesture-handler'
import { useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useDispatch, useSelector } from 'react-redux'

import { clampNumber } from '@takesheet/common/numbers.js'
import { SECOND_MS, formatDuration } from '@takesheet/common/time.js'

import {
  seekBy, seekTo, selectIsBuffering, selectIsPlaying, togglePlayback
} from '#core/player/index.js'
import { SPACING } from '#styles/index.js'
import { PlayButton, Waveform } from '#views/components/index.js'
import { getAdjustableProps } from '#views/components/player/adjustable-props.js'
import { SKIP_DISTANCE_MS } from '#views/components/player/transport-controls.jsx'
import { useIsCompact } from '#views/hooks/use-is-compact.js'
import { usePlaybackPosition, useWholeSecondsMs } from '#views/hooks/use-playback-progress.js'

import { LabelledTime } from './labelled-time.jsx'
import { QuotaNotice } from './quota-notice.jsx'

const BUTTON_SIZE = 64
const COMPACT_BUTTON_SIZE = 56
const MIN_WAVEFORM_HEIGHT = 64
const MAX_WAVEFORM_HEIGHT = 160
const COMPACT_WAVEFORM_HEIGHT = 80
const DRAG_DISTANCE = 8

/** Returns the gesture that seeks by tap or drag, and the shared position to show meanwhile. */
function useSeekGesture ({ id, durationMs }, width) {
  const dispatch = useDispatch()
  const playbackMs = usePlaybackPosition(id)
  const draggedMs = useSharedValue(null)
  const positionMs = useDerivedValue(() => draggedMs.get() ?? playbackMs.get())

  function getTimeMs (x) {
    'worklet'
    return clampNumber(x / width, 0, 1) * durationMs
  }

  function seekToX (x) {
    dispatch(seekTo(getTimeMs(x)))
    draggedMs.set(null)
  }

  const drag = usePanGesture({
    activeOffsetX: [-DRAG_DISTANCE, DRAG_DISTANCE],
    onUpdate: event => draggedMs.set(getTimeMs(event.x)),
    onDeactivate: event => scheduleOnRN(seekToX, event.x)
  })
  const tap = useTapGesture({
    maxDistance: DRAG_DISTANCE,
    onActivate: event => scheduleOnRN(seekToX, event.x)
  })
  return { gesture: useCompetingGestures(drag, tap), positionMs }
}

/** Plays the draft `record` before it is kept or discarded. */
export function ListenBack ({ record }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isPlaying = useSelector(selectIsPlaying)
  const isBuffering = useSelector(selectIsBuffering)
  const isCompact = useIsCompact()
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 })
  const { durationMs, peaks } = record

  const { gesture, positionMs } = useSeekGesture(record, width)
  const progress = useDerivedValue(() => durationMs > 0 ? positionMs.get() / durationMs : 0)
  const wholeSecondsMs = useWholeSecondsMs(positionMs)
  const times = { position: formatDuration(wholeSecondsMs), duration: formatDuration(durationMs) }
  const hasStarted = isPlaying || wholeSecondsMs > 0
  const sliderProps = getAdjustableProps({
    label: t('player.waveform'),
    value: wholeSecondsMs / SECOND_MS,
    maxValue: durationMs / SECOND_MS,
    valueText: t('player.position', times),
    onAdjust: direction => dispatch(seekBy(direction * SKIP_DISTANCE_MS)),
    onActivate: () => dispatch(togglePlayback())
  })

  return (
    <>
      <LabelledTime
        label={hasStarted ? t('recorder.listenBackTotal', times) : t('recorder.listenBack')}
        timeMs={hasStarted ? wholeSecondsMs : durationMs}
      />
      <View style={isCompact ? styles.row : styles.column}>
        <GestureDetector gesture={gesture}>
          <View
            {...sliderProps}
            collapsable={false}
            onLayout={event => setLayout(event.nativeEvent.layout)}
            style={isCompact ? styles.rowSlider : styles.columnSlider}
          >
            <Waveform peaks={peaks} height={height} progress={progress} style={styles.waveform} />
          </View>
        </GestureDetector>
        <PlayButton
          isPlaying={isPlaying}
          isBusy={isBuffering}
          size={isCompact ? COMPACT_BUTTON_SIZE : BUTTON_SIZE}
          onPress={() => dispatch(togglePlayback())}
          style={styles.playButton}
        />
      </View>
      <QuotaNotice durationMs={durationMs} />
    </>
  )
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: SPACING.xxl, paddingTop: SPACING.xs },
  row: { flexDirection: 'row-reverse', flexGrow: 1, alignItems: 'center', gap: SPACING.md },
  // The slider takes the height that the notices leave, and the waveform fills it.
  columnSlider: { flexGrow: 1, minHeight: MIN_WAVEFORM_HEIGHT, maxHeight: MAX_WAVEFORM_HEIGHT },
  rowSlider: { flex: 1, height: COMPACT_WAVEFORM_HEIGHT },
  waveform: { position: 'absolute', right: 0, left: 0 },
  playButton: { alignSelf: 'center' }
})
