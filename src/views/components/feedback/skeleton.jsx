import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from 'react-native-reanimated'
import { OPACITY, PAGE_MARGIN, SIZES, SPACING, useTheme } from '#styles/index.js'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'

const PULSE_TIMING = { duration: 800 }
const INFINITE_REPEAT_COUNT = -1
const TITLE_WIDTHS = ['55%', '40%', '70%']

/** Shows its SkeletonBlock and SkeletonRows children, pulsing, 400 ms after it mounts. */
export function Skeleton ({ style, children }) {
  const { t } = useTranslation()
  const isVisible = useDelayedFlag(true)
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    if (!isVisible) return
    opacity.set(withRepeat(withTiming(OPACITY.pending, PULSE_TIMING), INFINITE_REPEAT_COUNT, true))
  }, [isVisible, opacity])

  if (!isVisible) return null
  return (
    <Animated.View
      accessible
      role='progressbar'
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  )
}

export function SkeletonBlock ({ width, height, style }) {
  const { colours } = useTheme()
  return <View style={[{ width, height, backgroundColor: colours.divider }, style]} />
}

/** Stands in for ListRows. `leadingSize` is the side of their cover or avatar. */
export function SkeletonRows ({ rowCount = 5, leadingSize = 0 }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      {leadingSize > 0 && <SkeletonBlock width={leadingSize} height={leadingSize} />}
      <View style={styles.text}>
        <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
        <SkeletonBlock width='30%' height={10} />
      </View>
    </View>
  ))
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.listRow,
    paddingVertical: SPACING.md,
    paddingHorizontal: PAGE_MARGIN
  },
  text: { flex: 1, gap: SPACING.sm }
})
