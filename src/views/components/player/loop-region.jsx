import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useDispatch } from 'react-redux'

import { clampNumber } from '@takesheet/common/numbers.js'

import { moveLoopEdge, snapToBeat } from '#audio/index.js'
import { setLoop } from '#core/player/index.js'
import { BORDER_WIDTH, SIZES, useStyles } from '#styles/index.js'

import { getAdjustableProps } from './adjustable-props.js'
import { formatPosition } from './format-position.js'
import { SKIP_DISTANCE_MS } from './transport-controls.jsx'
import { useThrottledCall } from './use-throttled-call.js'
import { convertTimeToX, isInViewport } from './viewport.js'

const GRIP_WIDTH = 14
const LINE_WIDTH = 2
// Leaves a full touch target where the bar numbers cover its lower end, as on a small phone.
const TARGET_HEIGHT = 56
// Most of a handle's target lies outside the loop, so both stay reachable on a short loop.
const LINE_OFFSET_BY_EDGE = { start: 30, end: SIZES.touchTarget - 30 }
const LABEL_KEY_BY_EDGE = { start: 'player.loopStart', end: 'player.loopEnd' }
const OFFSCREEN_X = -1000
const DRAG_DISTANCE = 2
/** The buffer player applies at most ten changes a second. */
const LOOP_UPDATE_INTERVAL_MS = 100
const ADJUST_STEP_MS = 500

function LoopHandle ({ edge, scale, durationMs, loopDrag, onStep }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const { loop, grid, draggedLoop, getSnappedTime, commitLoop } = loopDrag
  const edgeKey = `${edge}Ms`
  const lineOffset = LINE_OFFSET_BY_EDGE[edge]
  const fingerOffset = useSharedValue(0)
  const handleMove = useCallback(nextLoop => dispatch(setLoop(nextLoop)), [dispatch])
  const reportMove = useThrottledCall(handleMove, LOOP_UPDATE_INTERVAL_MS)

  const gesture = usePanGesture({
    activeOffsetX: [-DRAG_DISTANCE, DRAG_DISTANCE],
    onBegin: event => fingerOffset.set(event.absoluteX - convertTimeToX(scale, loop[edgeKey])),
    onUpdate: event => {
      const timeMs = getSnappedTime(event.absoluteX - fingerOffset.get())
      draggedLoop.set(moveLoopEdge({ loop, edge, timeMs, durationMs }))
      reportMove(draggedLoop.get())
    },
    onDeactivate: () => scheduleOnRN(commitLoop, draggedLoop.get() ?? loop)
  })

  function stepEdge (distanceMs) {
    const timeMs = snapToBeat(grid ?? [], loop[edgeKey] + distanceMs, ADJUST_STEP_MS / 2)
    commitLoop(moveLoopEdge({ loop, edge, timeMs, durationMs }))
    onStep()
  }

  const adjustableProps = getAdjustableProps({
    label: t(LABEL_KEY_BY_EDGE[edge]),
    value: loop[edgeKey],
    maxValue: durationMs,
    valueText: formatPosition(loop[edgeKey]),
    actions: [
      { label: t('player.skipBack'), onPress: () => stepEdge(-SKIP_DISTANCE_MS) },
      { label: t('player.skipForward'), onPress: () => stepEdge(SKIP_DISTANCE_MS) }
    ],
    onAdjust: direction => stepEdge(direction * ADJUST_STEP_MS)
  })

  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} style={styles.target}>
        <View style={[styles.grip, { marginLeft: lineOffset - GRIP_WIDTH / 2 }]}>
          <View style={styles.gripLines} />
        </View>
      </View>
    </GestureDetector>
  )
}

/** The line shows while a new loop is still being dragged out; the handle, once it exists. */
function LoopEdge (props) {
  const styles = useStyles(createStyles)
  const { edge, scale, loopDrag: { loop, shownLoop } } = props
  const edgeKey = `${edge}Ms`
  const lineOffset = LINE_OFFSET_BY_EDGE[edge]
  const positionStyle = useAnimatedStyle(() => {
    const timeMs = shownLoop.get()?.[edgeKey]
    const x = isInViewport(scale, timeMs) ? convertTimeToX(scale, timeMs) : OFFSCREEN_X
    return { transform: [{ translateX: x - lineOffset }] }
  })

  return (
    <Animated.View style={[styles.edge, positionStyle]}>
      <View style={[styles.line, { left: lineOffset - LINE_WIDTH / 2 }]} />
      {loop && <LoopHandle {...props} />}
    </Animated.View>
  )
}

/**
 * Shades the loop and shows its two handles. `loopDrag` comes from `useLoopDrag`. `onStep` follows
 * a screen reader's move of a handle, which loses the focus unless it stays on screen.
 */
export function LoopRegion (props) {
  const styles = useStyles(createStyles)
  const { scale, loopDrag: { shownLoop } } = props
  const shadeStyle = useAnimatedStyle(() => {
    const { startMs, endMs } = shownLoop.get() ?? { startMs: 0, endMs: 0 }
    const left = clampNumber(convertTimeToX(scale, startMs), 0, scale.width)
    const right = clampNumber(convertTimeToX(scale, endMs), 0, scale.width)
    return { left, width: right - left }
  })

  return (
    <>
      <Animated.View style={[styles.shade, shadeStyle]} />
      <LoopEdge edge='start' {...props} />
      <LoopEdge edge='end' {...props} />
    </>
  )
}

const FULL_HEIGHT = { position: 'absolute', top: 0, bottom: 0 }

const createStyles = ({ colours }) => StyleSheet.create({
  shade: {
    ...FULL_HEIGHT, opacity: 0.13, backgroundColor: colours.textPrimary, pointerEvents: 'none'
  },
  edge: {
    ...FULL_HEIGHT, justifyContent: 'center', width: SIZES.touchTarget, pointerEvents: 'box-none'
  },
  line: {
    ...FULL_HEIGHT, width: LINE_WIDTH, backgroundColor: colours.textPrimary, pointerEvents: 'none'
  },
  target: { justifyContent: 'center', height: TARGET_HEIGHT },
  grip: {
    alignItems: 'center',
    justifyContent: 'center',
    width: GRIP_WIDTH,
    height: 32,
    backgroundColor: colours.textPrimary
  },
  gripLines: {
    width: 5,
    height: 14,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderColor: colours.background
  }
})
