import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'

import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@takesheet/common/limits.js'

import { SPACING, useTheme } from '#styles/index.js'
import { useLayoutWidth } from '#views/hooks/use-layout-width.js'

/** The drag distance that changes the tempo by 1 BPM. */
export const POINTS_PER_BPM = 4

const HEIGHT = 20
const MINOR_TICK_HEIGHT = 8
const MINOR_TICK_STEP_BPM = 2
const MAJOR_TICK_STEP_BPM = 10
const NEEDLE_WIDTH = 2

/** The ticks follow the finger, so they move to the right as the tempo rises. */
function buildTickPath (tempoBpm, width) {
  let path = ''
  for (let tickBpm = MIN_TEMPO_BPM; tickBpm <= MAX_TEMPO_BPM; tickBpm += MINOR_TICK_STEP_BPM) {
    const x = width / 2 + (tempoBpm - tickBpm) * POINTS_PER_BPM
    const height = tickBpm % MAJOR_TICK_STEP_BPM === 0 ? HEIGHT : MINOR_TICK_HEIGHT
    if (x >= 0 && x <= width) path += `M${x} ${(HEIGHT - height) / 2}v${height}`
  }
  return path
}

export function TempoRuler ({ tempoBpm }) {
  const { colours } = useTheme()
  const [width, handleLayout] = useLayoutWidth()

  return (
    <View onLayout={handleLayout} style={styles.ruler}>
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id='tempo-ticks' gradientUnits='userSpaceOnUse' x1={0} x2={width}>
            <Stop offset={0} stopColor={colours.waveformUnplayed} stopOpacity={0.1} />
            <Stop offset={0.5} stopColor={colours.waveformUnplayed} />
            <Stop offset={1} stopColor={colours.waveformUnplayed} stopOpacity={0.1} />
          </LinearGradient>
        </Defs>
        <Path d={buildTickPath(tempoBpm, width)} stroke='url(#tempo-ticks)' />
        <Rect
          x={(width - NEEDLE_WIDTH) / 2}
          width={NEEDLE_WIDTH}
          height={HEIGHT}
          fill={colours.accent}
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  ruler: { alignSelf: 'stretch', height: HEIGHT, marginTop: SPACING.md, marginBottom: SPACING.sm }
})
