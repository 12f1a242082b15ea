import { StyleSheet, View } from 'react-native'

import { formatDuration } from '@takesheet/common/time.js'

import { SPACING } from '#styles/index.js'
import { DisplayText, Icon, Text } from '#views/components/index.js'
import { formatTenths } from '#views/components/player/format-position.js'
import { useIsCompact } from '#views/hooks/use-is-compact.js'

const TIME_SIZE = 66
const COMPACT_TIME_SIZE = 55

/** A label above a large time. With `isLive`, the time glows and shows tenths of a second. */
export function LabelledTime ({ label, icon, labelColour = 'textMuted', timeMs, isLive = false }) {
  const isCompact = useIsCompact()
  const size = isCompact ? COMPACT_TIME_SIZE : TIME_SIZE
  const timeText = formatDuration(timeMs)

  return (
    <View style={isCompact ? styles.compactBlock : styles.block}>
      <View style={styles.labelRow}>
        {icon && <Icon name={icon} size={14} colour={labelColour} />}
        <Text variant='label' colour={labelColour} align='center' style={styles.label}>
          {label}
        </Text>
      </View>
      <View accessible role='timer' aria-label={timeText} style={styles.time}>
        <DisplayText size={size} colour={isLive ? 'accentText' : 'textPrimary'}>
          {timeText}
        </DisplayText>
        {isLive && <DisplayText size={size / 2}>{formatTenths(timeMs)}</DisplayText>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xs, paddingTop: 40, paddingBottom: 36 },
  compactBlock: { paddingVertical: SPACING.md },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs
  },
  label: { flexShrink: 1 },
  time: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' }
})
