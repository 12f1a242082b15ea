import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { SECOND_MS, formatDuration } from '@takesheet/common/time.js'

import { selectAvailableQuotaMs } from '#core/recorder/index.js'
import { SPACING } from '#styles/index.js'
import { Icon, Text } from '#views/components/index.js'
import { useWholeSecondsMs } from '#views/hooks/use-playback-progress.js'

/**
 * Shows once a take of `durationMs` no longer fits the plan. Unlike a Banner it is not announced,
 * because the microphone would record the screen reader.
 */
export function QuotaNotice ({ durationMs }) {
  const { t } = useTranslation()
  const availableMs = useSelector(selectAvailableQuotaMs)
  if (durationMs <= availableMs) return null

  return (
    <View style={styles.notice}>
      <Icon name='cloud-alert-outline' size={22} colour='warningText' />
      <Text variant='detail' colour='warningText' style={styles.message}>
        {availableMs < SECOND_MS
          ? t('recorder.noQuotaLeft')
          : t('recorder.exceedsQuota', { duration: formatDuration(availableMs) })}
      </Text>
    </View>
  )
}

/** A QuotaNotice for the shared value `durationMs`. */
export function LiveQuotaNotice ({ durationMs }) {
  return <QuotaNotice durationMs={useWholeSecondsMs(durationMs)} />
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.lg },
  message: { flex: 1 }
})
