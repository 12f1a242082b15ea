import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { MOVE_TIMING, useStyles } from '#styles/index.js'
import { Touchable } from '#views/components/index.js'
import { useIsCompact } from '#views/hooks/use-is-compact.js'

const SIZE = 88
const COMPACT_SIZE = 72
const CIRCLE_SIZE_RATIO = 0.82
const SQUARE_SIZE_RATIO = 0.39

/** A circle that turns into a stop square. It stays mounted, so a double press counts once. */
export function RecordButton ({ label, isCapturing, onPress }) {
  const styles = useStyles(createStyles)
  const size = useIsCompact() ? COMPACT_SIZE : SIZE
  const symbolSize = Math.round(size * (isCapturing ? SQUARE_SIZE_RATIO : CIRCLE_SIZE_RATIO))

  const symbolStyle = useAnimatedStyle(() => ({
    width: withTiming(symbolSize, MOVE_TIMING),
    height: withTiming(symbolSize, MOVE_TIMING),
    borderRadius: withTiming(isCapturing ? 0 : symbolSize / 2, MOVE_TIMING)
  }))

  return (
    <Touchable
      aria-label={label}
      hasAutoFocus={!isCapturing}
      onPress={onPress}
      style={[styles.ring, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Animated.View style={[styles.symbol, symbolStyle]} />
    </Touchable>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.textPrimary
  },
  symbol: { backgroundColor: colours.accent, boxShadow: `0 0 20px ${colours.glow}` }
})
