import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { BORDER_WIDTH, MOVE_TIMING, useStyles } from '#styles/index.js'
import { Icon } from '../text/icon.jsx'

const THUMB_SIZE = 20
const THUMB_MARGIN = 2

/** Draws the square switch. SwitchRow adds the label, the role and the touch target. */
export function Switch ({ isOn }) {
  const styles = useStyles(createStyles)
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_SIZE : 0, MOVE_TIMING) }]
  }))

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, positionStyle]}>
        {isOn && <Icon name='check' size={16} colour='textOnPaper' />}
      </Animated.View>
    </View>
  )
}

const createStyles = ({ colours }) => StyleSheet.create({
  track: {
    width: 2 * (THUMB_SIZE + THUMB_MARGIN + BORDER_WIDTH),
    padding: THUMB_MARGIN,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.border,
    backgroundColor: colours.surfaceSunken
  },
  trackOn: { borderColor: colours.accent, backgroundColor: colours.accent },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colours.waveformUnplayed
  },
  thumbOn: { backgroundColor: colours.paper }
})
