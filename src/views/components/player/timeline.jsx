import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { formatDuration } from '@takesheet/common/time.js'

import { openComposer } from '#core/composer/index.js'
import { seekBy, selectDurationMs, setDownbeat } from '#core/player/index.js'
import { PAGE_MARGIN, SIZES, SPACING, useStyles } from '#styles/index.js'
import { Text, Waveform } from '#views/components/index.js'
import { useLayoutWidth } from '#views/hooks/use-layout-width.js'
import { useWholeSecondsMs } from '#views/hooks/use-playback-progress.js'

import { getAdjustableProps } from './adjustable-props.js'
import { layOutBeats } from './beat-layout.js'
import { BAR_NUMBER_ROW_HEIGHT, BarNumbers, BeatLines } from './beat-markers.jsx'
import { Collapsible } from './collapsible.jsx'
import { CommentPins } from './comment-pins.jsx'
import { LoopRegion } from './loop-region.jsx'
import { OVERVIEW_HEIGHT, OverviewStrip } from './overview-strip.jsx'
import { SKIP_DISTANCE_MS } from './transport-controls.jsx'
import { useLoopDrag } from './use-loop-drag.js'
import { useVisiblePeaks } from './use-visible-peaks.js'
import { useWaveformGesture } from './use-waveform-gesture.js'
import { convertTimeToX, isInViewport } from './viewport.js'

const PLAYHEAD_WIDTH = 2

/** The waveform's touch target. Only this component renders each second, for screen readers. */
function PositionSlider ({ takeId, gesture, positionMs, durationMs, height }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const elapsedMs = useWholeSecondsMs(positionMs)
  const times = { position: formatDuration(elapsedMs), duration: formatDuration(durationMs) }
  const adjustableProps = getAdjustableProps({
    label: t('player.waveform'),
    hint: t('player.waveformHint'),
    value: elapsedMs,
    maxValue: durationMs,
    valueText: t('player.position', times),
    onAdjust: direction => dispatch(seekBy(direction * SKIP_DISTANCE_MS)),
    onActivate: () => dispatch(openComposer({ takeId }))
  })

  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} style={{ height }} />
    </GestureDetector>
  )
}

function Playhead ({ scale, positionMs }) {
  const styles = useStyles(createStyles)
  const positionStyle = useAnimatedStyle(() => ({
    opacity: isInViewport(scale, positionMs.get()) ? 1 : 0,
    transform: [{ translateX: convertTimeToX(scale, positionMs.get()) }]
  }))
  return <Animated.View style={[styles.playhead, positionStyle]} />
}

function TimeRange ({ viewport: { startMs, spanMs } }) {
  const styles = useStyles(createStyles)
  return (
    <View aria-hidden style={styles.timeRange}>
      {[startMs, startMs + spanMs].map((timeMs, index) => (
        <Text key={index} variant='detail' colour='textMuted' allowFontScaling={false}>
          {formatDuration(timeMs)}
        </Text>
      ))}
    </View>
  )
}

function GestureHint ({ canLoop }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <Text
      aria-hidden
      variant='detail'
      colour='textMuted'
      align='center'
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.hint}
    >
      {canLoop ? t('player.hint') : t('player.commentHint')}
    </Text>
  )
}

/** The pins, the waveform and the rows under it. `zoom` comes from `useViewport`. */
export function Timeline ({
  take, zoom, height, isCollapsed, positionMs, scrubPositionMs, activeCommentId, onPinPress
}) {
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const durationMs = useSelector(selectDurationMs)
  const [width, handleLayout] = useLayoutWidth()
  const { viewport, isZoomed, setViewport: onViewportChange, zoomToBeats, revealLoop } = zoom
  const scale = useMemo(() => ({ ...viewport, width }), [viewport, width])
  const canLoop = take.status === 'ready'

  const loopDrag = useLoopDrag(scale)
  const { grid } = loopDrag
  const beatLayout = useMemo(() => grid && layOutBeats(grid, scale), [grid, scale])
  const visiblePeaks = useVisiblePeaks(take, viewport)
  const progress = useDerivedValue(() => convertTimeToX({ ...scale, width: 1 }, positionMs.get()))
  const gesture = useWaveformGesture({
    takeId: take.id, scale, durationMs, canLoop, loopDrag, scrubPositionMs, onViewportChange
  })

  function handleBarTap (timeMs) {
    if (beatLayout.beats.length > 0) dispatch(setDownbeat(timeMs))
    else zoomToBeats(timeMs)
  }

  return (
    <View onLayout={handleLayout} style={styles.timeline}>
      <CommentPins {...{ take, scale, positionMs, activeCommentId, onPinPress }} />
      <View>
        <Waveform
          {...visiblePeaks}
          height={height - 2 * SPACING.sm}
          progress={progress}
          style={styles.waveform}
        />
        {beatLayout && <BeatLines beatLayout={beatLayout} width={width} height={height} />}
        <PositionSlider takeId={take.id} {...{ gesture, positionMs, durationMs, height }} />
        <Playhead scale={scale} positionMs={positionMs} />
        <LoopRegion {...{ scale, durationMs, loopDrag }} onStep={revealLoop} />
      </View>
      {beatLayout && <BarNumbers bars={beatLayout.bars} scale={scale} onTap={handleBarTap} />}
      <Collapsible isCollapsed={isCollapsed}>
        {!beatLayout && (
          <View style={styles.upperRow}>
            {isZoomed ? <TimeRange viewport={viewport} /> : <GestureHint canLoop={canLoop} />}
          </View>
        )}
        <View style={beatLayout ? styles.rowUnderBarNumbers : styles.lowerRow}>
          {!isZoomed && <TimeRange viewport={viewport} />}
          {isZoomed && (
            <OverviewStrip
              {...{ take, scale, durationMs, positionMs, onViewportChange }}
              style={!beatLayout && styles.overUpperRow}
            />
          )}
        </View>
      </Collapsible>
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  timeline: { marginHorizontal: PAGE_MARGIN },
  waveform: { position: 'absolute', top: SPACING.sm, right: 0, left: 0 },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -PLAYHEAD_WIDTH / 2,
    width: PLAYHEAD_WIDTH,
    backgroundColor: colours.textPrimary,
    pointerEvents: 'none'
  },
  upperRow: { justifyContent: 'center', height: BAR_NUMBER_ROW_HEIGHT },
  lowerRow: { height: OVERVIEW_HEIGHT },
  // The overview's touch target may cover the upper row's text, but not the tappable bar numbers.
  rowUnderBarNumbers: { height: SIZES.touchTarget },
  overUpperRow: { justifyContent: 'flex-end', marginTop: OVERVIEW_HEIGHT - SIZES.touchTarget },
  timeRange: { flexDirection: 'row', justifyContent: 'space-between' },
  hint: { fontSize: 12 }
})
