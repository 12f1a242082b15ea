import { memo, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { useTheme } from '#styles/index.js'
import { useLayoutWidth } from '#views/hooks/use-layout-width.js'
import { buildWaveformPath } from './waveform-path.js'

function Bars ({ path, width, height, colour }) {
  const { colours } = useTheme()
  return <Svg width={width} height={height}><Path d={path} fill={colours[colour]} /></Svg>
}

// The clip slides left while its content slides right, so a frame needs no layout or SVG redraw.
function PlayedBars ({ progress, ...barProps }) {
  const { width } = barProps
  const unplayedWidth = useDerivedValue(() => width * (1 - clamp(progress.get(), 0, 1)))
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -unplayedWidth.get() }] }))
  const barsStyle = useAnimatedStyle(() => ({ transform: [{ translateX: unplayedWidth.get() }] }))

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
      <Animated.View style={barsStyle}><Bars {...barProps} colour='accent' /></Animated.View>
    </Animated.View>
  )
}

/**
 * Draws `peaks` (null gives a flat line) across its own width, scaled to the highest of them or to
 * `fullHeightPeak`. The optional shared value `progress`, from 0 to 1, colours the played part.
 */
export const Waveform = memo(function Waveform ({
  peaks,
  height,
  fullHeightPeak,
  progress,
  colour = 'waveformUnplayed',
  style
}) {
  const [width, handleLayout] = useLayoutWidth()
  const path = useMemo(
    () => buildWaveformPath(peaks ?? [], { width, height, fullHeightPeak }),
    [peaks, width, height, fullHeightPeak]
  )

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.waveform, { height }, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Bars path={path} width={width} height={height} colour={colour} />
      </View>
      {progress && <PlayedBars path={path} width={width} height={height} progress={progress} />}
    </View>
  )
})

const styles = StyleSheet.create({
  waveform: { pointerEvents: 'none' },
  clip: { overflow: 'hidden' }
})
