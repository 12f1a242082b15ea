import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedProps, useAnimatedStyle, useReducedMotion
} from 'react-native-reanimated'
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg'

import { PAGE_MARGIN, SPACING, useStyles, useTheme } from '#styles/index.js'

import { BAR_DURATION_MS, BAR_PITCH, buildLivePath, getFlashOpacity } from './live-levels.js'

const AnimatedPath = Animated.createAnimatedComponent(Path)

const PLAYHEAD_POSITION_RATIO = 0.77
const LINE_WIDTH = 2

function ScrollingBars ({ bars, positionMs, width, height }) {
  const { colours } = useTheme()
  const pathProps = useAnimatedProps(() => ({
    d: buildLivePath(bars.get().amplitudes, { width, height })
  }))
  // The path changes only with a report. Between reports, a transform moves it.
  const scrollStyle = useAnimatedStyle(() => {
    const unplayedBarCount = bars.get().lastIndex + 1 - positionMs.get() / BAR_DURATION_MS
    return { transform: [{ translateX: unplayedBarCount * BAR_PITCH }] }
  })

  return (
    <Animated.View style={scrollStyle}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id='live-bars' gradientUnits='userSpaceOnUse' x1={0} x2={width}>
            <Stop offset={0} stopColor={colours.accent} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colours.accent} />
          </LinearGradient>
        </Defs>
        <AnimatedPath animatedProps={pathProps} fill='url(#live-bars)' />
      </Svg>
    </Animated.View>
  )
}

function ClickFlash ({ beatState, tempoBpm }) {
  const styles = useStyles(createStyles)
  const flashStyle = useAnimatedStyle(() => {
    const beat = beatState.get()
    return { opacity: beat ? getFlashOpacity(beat.phase, tempoBpm) : 0 }
  })
  return <Animated.View testID='click-flash' style={[styles.flash, flashStyle]} />
}

/** Scrolls the shared `bars` past a playhead. With a shared `beatState`, it flashes on the beat. */
export const LiveWaveform = memo(function LiveWaveform ({ bars, positionMs, beatState, tempoBpm }) {
  const styles = useStyles(createStyles)
  const { colours } = useTheme()
  const isMotionReduced = useReducedMotion()
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 })
  const playheadX = Math.round(width * PLAYHEAD_POSITION_RATIO)

  return (
    <View
      aria-hidden
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={styles.waveform}
    >
      {beatState && !isMotionReduced && <ClickFlash beatState={beatState} tempoBpm={tempoBpm} />}
      {width > 0 && (
        <View style={styles.row}>
          <View style={styles.clip}>
            <ScrollingBars
              bars={bars}
              positionMs={positionMs}
              width={playheadX}
              height={height - 2 * SPACING.sm}
            />
          </View>
          <View style={styles.playhead} />
          <Svg width={width - playheadX - LINE_WIDTH} height={LINE_WIDTH}>
            <Line
              x1={SPACING.xs}
              x2={width}
              y1={LINE_WIDTH / 2}
              y2={LINE_WIDTH / 2}
              stroke={colours.border}
              strokeWidth={LINE_WIDTH}
              strokeDasharray={[BAR_PITCH - LINE_WIDTH, LINE_WIDTH]}
            />
          </Svg>
        </View>
      )}
    </View>
  )
})

const createStyles = ({ colours }) => StyleSheet.create({
  waveform: { flexGrow: 1, minHeight: 72, marginHorizontal: -PAGE_MARGIN },
  flash: { position: 'absolute', inset: 0, backgroundColor: colours.accent },
  row: { position: 'absolute', inset: 0, flexDirection: 'row', alignItems: 'center' },
  clip: { overflow: 'hidden' },
  playhead: { alignSelf: 'stretch', width: LINE_WIDTH, backgroundColor: colours.textPrimary }
})
