import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { BEATS_PER_BAR } from '@takesheet/common/takes.js'

import { useStyles } from '#styles/index.js'

const BEAT_NUMBERS = Array.from({ length: BEATS_PER_BAR }, (_, index) => index + 1)

function BeatSegment ({ beatNumber, beatState }) {
  const styles = useStyles(createStyles)
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: beatState.get()?.beatNumber === beatNumber ? 1 : 0
  }))

  return (
    <View style={styles.segment}>
      <Animated.View testID='beat-highlight' style={[styles.highlight, highlightStyle]} />
    </View>
  )
}

/** Highlights the current beat of the shared value `beatState`. */
export const BeatBar = memo(function BeatBar ({ beatState }) {
  const styles = useStyles(createStyles)
  return (
    <View aria-hidden style={styles.bar}>
      {BEAT_NUMBERS.map(beatNumber => (
        <BeatSegment key={beatNumber} beatNumber={beatNumber} beatState={beatState} />
      ))}
    </View>
  )
})

const createStyles = ({ colours }) => StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 12, backgroundColor: colours.divider },
  highlight: { flex: 1, backgroundColor: colours.accent, boxShadow: `0 0 12px ${colours.glow}` }
})
