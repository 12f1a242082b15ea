import { memo } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import Animated, {
  useAnimatedProps, useAnimatedStyle, useDerivedValue
} from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { formatDuration } from '@takesheet/common/time.js'

import { selectDurationMs } from '#core/player/index.js'
import { getGlyphWidth, useStyles } from '#styles/index.js'
import { GLOW_RADIUS, getDisplayFont, getGlowStyle } from '#views/components/text/display-text.jsx'

import { formatTenths } from './format-position.js'

// A TextInput is the one component whose text the UI thread can change.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput)

/** How far the baseline lies below the middle of a line, as a fraction of the font size. */
const BASELINE_RATIO = 4 / 11

function AnimatedDigits ({ text, style }) {
  const styles = useStyles(createStyles)
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }))
  return (
    <AnimatedTextInput
      readOnly
      tabIndex={-1}
      allowFontScaling={false}
      animatedProps={animatedProps}
      style={[styles.digits, style]}
    />
  )
}

/** Shows the shared value `positionMs` without rendering. The waveform speaks the position. */
export const TimeReadout = memo(function TimeReadout ({ positionMs, size }) {
  const styles = useStyles(createStyles)
  const durationMs = useSelector(selectDurationMs)
  const secondsFont = getDisplayFont(size)
  const tenthsFont = getDisplayFont(size / 2)
  const glyphWidth = getGlyphWidth(secondsFont)
  // The two half-size glyphs of the tenths are as wide as one more.
  const width = (formatDuration(durationMs).length + 1) * glyphWidth
  // An input clips its content, so its box includes the glow.
  const boxStyle = { width: width + 2 * GLOW_RADIUS, height: size + 2 * GLOW_RADIUS }

  const secondsText = useDerivedValue(() => formatDuration(positionMs.get()))
  const tenthsText = useDerivedValue(() => formatTenths(positionMs.get()))
  const tenthsStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: secondsText.get().length * glyphWidth },
      { translateY: size / 2 * BASELINE_RATIO }
    ]
  }))

  return (
    <View aria-hidden testID='time-readout' style={[styles.readout, { width, height: size }]}>
      <AnimatedDigits text={secondsText} style={[secondsFont, boxStyle]} />
      <Animated.View style={tenthsStyle}>
        <AnimatedDigits text={tenthsText} style={[tenthsFont, boxStyle]} />
      </Animated.View>
    </View>
  )
})

const createStyles = ({ colours }) => StyleSheet.create({
  readout: { pointerEvents: 'none' },
  digits: {
    position: 'absolute',
    top: -GLOW_RADIUS,
    left: -GLOW_RADIUS,
    paddingVertical: 0,
    paddingLeft: GLOW_RADIUS,
    color: colours.accentText,
    ...getGlowStyle(colours)
  }
})
