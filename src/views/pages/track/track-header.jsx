import { formatDuration } from '@takesheet/common/time.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { pickImportFiles } from '#core/imports/index.js'
import { openRecorder } from '#core/recorder/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import {
  Button, ButtonRow, ItemHeading, SectionHeader, Text, TextLink
} from '#views/components/index.js'
import { joinDetails } from '#views/components/text/text-parts.js'

export function TrackHeader ({ summary: { track, takeCount, durationMs }, sortOrder, onSort }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const destination = { albumId: track.albumId, trackId: track.id }
  const sortLabel = t(`track.sortOrders.${sortOrder}`)
  const totals = [
    t('common.takeCount', { count: takeCount }),
    durationMs > 0 && formatDuration(durationMs)
  ]

  return (
    <View>
      <View style={styles.content}>
        <ItemHeading markColour={track.colour}>{track.title}</ItemHeading>
        <Text variant='detail' colour='textMuted'>{joinDetails(totals)}</Text>
        <ButtonRow style={styles.buttons}>
          <Button
            variant='accent'
            icon='microphone'
            label={t('track.recordTake')}
            onPress={() => dispatch(openRecorder(destination))}
          />
          <Button
            icon='tray-arrow-down'
            label={t('track.import')}
            onPress={() => dispatch(pickImportFiles(destination))}
          />
        </ButtonRow>
      </View>
      <SectionHeader title={t('track.takes')}>
        {takeCount > 1 && (
          <TextLink
            label={sortLabel}
            aria-label={`${t('track.sortTakes')}: ${sortLabel}`}
            trailingIcon='chevron-down'
            onPress={onSort}
          />
        )}
      </SectionHeader>
    </View>
  )
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingHorizontal: PAGE_MARGIN
  },
  buttons: { marginTop: SPACING.md }
})
