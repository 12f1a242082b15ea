import { StyleSheet, View } from 'react-native'

import { formatDuration } from '@takesheet/common/time.js'

import { SPACING } from '#styles/index.js'
import { DisplayText, Icon, Text } from '#views/components/index.js'
import { formatTenths } from '#views/components/player/format-position.js'
import { joinSpokenParts } from '#views/components/text/text-parts.js'
import { useIsCompact } from '#views/hooks/use-is-compact.js'
import { useAutoFocus } from '#views/navigation/focus-scope.jsx'

const TIME_SIZE = 66
const COMPACT_TIME_SIZE = 55

/**
 * A label above a large time, which takes a screen reader's focus. With `isLive`, the time glows
 * and shows tenths of a second, and takes no focus, because the microphone would record the speech.
 */
export function LabelledTime ({ label, icon, labelColour = 'textMuted', timeMs, isLive = false }) {
  const viewRef = useAutoFocus(!isLive)
  const isCompact = useIsCompact()
  const size = isCompact ? COMPACT_TIME_SIZE : TIME_SIZE
  const timeText = formatDuration(timeMs)

  return (
    <View
      ref={viewRef}
      accessible
      role='timer'
      aria-label={joinSpokenParts([timeText, label])}
      style={isCompact ? styles.compactBlock : styles.block}
    >
      <View style={styles.labelRow}>
        {icon && <Icon name={icon} size={14} colour={labelColour} />}
        <Text variant='label' colour={labelColour} align='center' style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={styles.time}>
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
