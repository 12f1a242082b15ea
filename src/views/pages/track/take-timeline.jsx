import { formatDuration } from '@takesheet/common/time.js'
import { StyleSheet, View } from 'react-native'

import { OPACITY, SIZES, SPACING } from '#styles/index.js'
import { ProgressBar, Text, Waveform } from '#views/components/index.js'
import { usePlaybackProgress } from '#views/hooks/use-playback-progress.js'

const WAVEFORM_HEIGHT = 30
const UNKNOWN_DURATION = '–:––'

function CurrentWaveform ({ takeId, ...waveformProps }) {
  return <Waveform progress={usePlaybackProgress(takeId)} {...waveformProps} />
}

function TimelineGraphic ({ take, status, isCurrent }) {
  if (status.state === 'uploading' || status.state === 'processing') {
    return <ProgressBar fraction={status.fraction ?? 1} label={status.label} style={styles.fill} />
  }

  const waveformProps = {
    peaks: take.thumbnailPeaks,
    height: WAVEFORM_HEIGHT,
    style: [styles.fill, Boolean(status.label) && styles.dimmed]
  }
  if (isCurrent) return <CurrentWaveform takeId={take.id} {...waveformProps} />
  return <Waveform {...waveformProps} />
}

/** A take's waveform or upload progress, and its duration, after a gap for the play button. */
export function TakeTimeline ({ take, status, isCurrent }) {
  return (
    <View aria-hidden style={styles.timeline}>
      <TimelineGraphic take={take} status={status} isCurrent={isCurrent} />
      <Text variant='detail' colour='textMuted'>
        {take.durationMs > 0 ? formatDuration(take.durationMs) : UNKNOWN_DURATION}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  timeline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: SIZES.smallControl,
    marginLeft: SIZES.smallControl + SPACING.md
  },
  fill: { flex: 1 },
  dimmed: { opacity: OPACITY.pending }
})
