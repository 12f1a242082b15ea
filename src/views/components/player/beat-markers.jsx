import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler'
import Svg, { Path } from 'react-native-svg'
import { scheduleOnRN } from 'react-native-worklets'

import {
  BORDER_WIDTH, SIZES, SPACING, TEXT_STYLES, getGlyphWidth, useTheme
} from '#styles/index.js'
import { Text } from '#views/components/index.js'

import { convertXToTime } from './viewport.js'

export const BAR_NUMBER_ROW_HEIGHT = 24
const BAR_LINE_OVERHANG = 16
const MAX_TAP_DISTANCE = 10

function buildLinePath (beats, height) {
  return beats.map(({ x }) => `M${x} 0h${BORDER_WIDTH}v${height}h${-BORDER_WIDTH}z`).join('')
}

/** Draws `beatLayout`, from `layOutBeats`, over a waveform of `height`. */
export const BeatLines = memo(function BeatLines ({ beatLayout: { beats, bars }, width, height }) {
  const { colours } = useTheme()
  const barLineHeight = height + BAR_LINE_OVERHANG
  return (
    <View aria-hidden style={styles.lines}>
      <Svg width={width} height={barLineHeight}>
        <Path d={buildLinePath(beats, height)} fill={colours.textPrimary} fillOpacity={0.16} />
        <Path d={buildLinePath(bars, barLineHeight)} fill={colours.textPrimary} fillOpacity={0.4} />
      </Svg>
    </View>
  )
})

/** The row under the waveform. Screen readers correct the grid from the click settings instead. */
export function BarNumbers ({ bars, scale, onTap }) {
  const gesture = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => scheduleOnRN(onTap, convertXToTime(scale, event.x))
  })
  const canFitNumber = ({ x, barNumber }) =>
    x + SPACING.xs + String(barNumber).length * getGlyphWidth(TEXT_STYLES.label) <= scale.width

  return (
    <View aria-hidden style={styles.row}>
      <GestureDetector gesture={gesture}>
        <View testID='bar-numbers' collapsable={false} style={styles.target}>
          {bars.filter(canFitNumber).map(({ barNumber, x }) => (
            <Text
              key={barNumber}
              variant='label'
              colour='textMuted'
              allowFontScaling={false}
              style={[styles.number, { left: x + SPACING.xs }]}
            >
              {barNumber}
            </Text>
          ))}
        </View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  lines: { position: 'absolute', top: 0, pointerEvents: 'none' },
  // The touch target extends upward, over the lower ends of the markers.
  row: { marginTop: BAR_NUMBER_ROW_HEIGHT - SIZES.touchTarget },
  target: { height: SIZES.touchTarget },
  number: { position: 'absolute', bottom: SPACING.xs, letterSpacing: 0 }
})
