import { formatDuration } from '@takesheet/common/time.js'
import { StyleSheet, View } from 'react-native'

import { SIZES, SPACING } from '#styles/index.js'
import { Icon, ProgressBar, Text, Waveform } from '#views/components/index.js'
import { usePlaybackProgress } from '#views/hooks/use-playback-progress.js'

const WAVEFORM_HEIGHT = 30

function CurrentWaveform ({ takeId, ...waveformProps }) {
  return <Waveform progress={usePlaybackProgress(takeId)} {...waveformProps} />
}

function StatusLabel ({ icon, label }) {
  return (
    <View style={styles.status}>
      <Icon name={icon} size={16} colour='textMuted' />
      <Text variant='detail' colour='textMuted' style={styles.fill}>{label}</Text>
    </View>
  )
}

function TimelineContent ({ take, status, isCurrent }) {
  if (status.isLabelInTimeline) return <StatusLabel icon={status.icon} label={status.label} />
  if (status.state === 'uploading') {
    return <ProgressBar fraction={status.fraction} label={status.label} style={styles.fill} />
  }
  if (status.state === 'processing') {
    return <ProgressBar fraction={1} colour='border' label={status.label} style={styles.fill} />
  }

  const waveformProps = { peaks: take.thumbnailPeaks, height: WAVEFORM_HEIGHT, style: styles.fill }
  if (isCurrent) return <CurrentWaveform takeId={take.id} {...waveformProps} />
  return <Waveform {...waveformProps} />
}

/** A take's waveform or status, and its duration, after a gap for the play button. */
export function TakeTimeline ({ take, status, isCurrent }) {
  return (
    <View aria-hidden style={styles.timeline}>
      <TimelineContent take={take} status={status} isCurrent={isCurrent} />
      {take.durationMs > 0 && (
        <Text variant='detail' colour='textMuted'>{formatDuration(take.durationMs)}</Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  timeline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.smallControl,
    marginLeft: SIZES.smallControl + SPACING.md
  },
  fill: { flex: 1 },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 }
})
