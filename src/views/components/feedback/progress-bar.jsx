import { StyleSheet, View } from 'react-native'
import { clampNumber } from '@takesheet/common/numbers.js'
import { SPACING, useTheme } from '#styles/index.js'

const METER_SEGMENT_COUNT = 30

function getPercentage (fraction) {
  return Math.round(100 * clampNumber(fraction, 0, 1))
}

function getRangeProps (label, fraction) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': getPercentage(fraction)
  }
}

/** A thin bar filled to `fraction`, from 0 to 1. `label` is only spoken. */
export function ProgressBar ({ fraction, label, colour = 'textPrimary', style }) {
  const { colours } = useTheme()
  return (
    <View
      {...getRangeProps(label, fraction)}
      style={[styles.bar, { backgroundColor: colours.divider }, style]}
    >
      <View style={{ width: `${getPercentage(fraction)}%`, backgroundColor: colours[colour] }} />
    </View>
  )
}

/** Storage use in segments. Any `fraction` above 0 fills at least one. `label` is only spoken. */
export function Meter ({ fraction, label, isDanger = false, style }) {
  const { colours } = useTheme()
  const filledCount = fraction > 0 ? Math.max(1, Math.round(fraction * METER_SEGMENT_COUNT)) : 0
  const filledStyle = { backgroundColor: isDanger ? colours.danger : colours.textPrimary }
  const emptyStyle = { backgroundColor: colours.divider }

  return (
    <View {...getRangeProps(label, fraction)} style={[styles.meter, style]}>
      {Array.from({ length: METER_SEGMENT_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < filledCount ? filledStyle : emptyStyle]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: SPACING.xs },
  meter: { flexDirection: 'row', gap: 3, height: 28 },
  segment: { flex: 1 }
})
