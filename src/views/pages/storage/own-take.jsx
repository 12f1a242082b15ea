import { formatDuration } from '@takesheet/common/time.js'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectTrack } from '#core/library/index.js'
import { getTrackPath, pushPage } from '#core/navigation/index.js'
import { ActionSheet, IconButton, ListRow, Text } from '#views/components/index.js'
import { useTakeLocation } from '#views/components/sync/use-take-location.js'
import { ExportSheet } from '#views/components/takes/export-sheet.jsx'
import { joinSpokenParts } from '#views/components/text/text-parts.js'
import { useFormatters } from '#views/hooks/use-formatters.js'

/** A former album's titles are private, so the recording date distinguishes its takes. */
function useTakeDetail (take) {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  return useTakeLocation(take) || t('plan.inFormerAlbum', { date: formatDateTime(take.recordedAt) })
}

export const OwnTakeRow = memo(function OwnTakeRow ({ take, onOpenMenu, onDelete }) {
  const { t } = useTranslation()
  const detail = useTakeDetail(take)
  const duration = formatDuration(take.durationMs)
  const deleteButton = (
    <IconButton
      icon='trash-can-outline'
      colour='textMuted'
      label={t('plan.deleteTake', { name: take.name })}
      onPress={() => onDelete(take)}
    />
  )

  return (
    <ListRow
      aria-label={joinSpokenParts([take.name, detail, duration])}
      title={take.name}
      detail={detail}
      trailing={<Text>{duration}</Text>}
      trailingAction={deleteButton}
      onPress={() => onOpenMenu(take)}
    />
  )
})

/** `sheetName` is `menu`, `export`, or null while both are closed. */
export function OwnTakeSheets ({ take, sheetName, onChangeSheet, onDelete }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const detail = useTakeDetail(take)
  const isInLibrary = useSelector(state => Boolean(selectTrack(state, take.trackId)))
  const closeSheet = () => onChangeSheet(null)
  const actions = [
    isInLibrary && {
      icon: 'music-note-outline',
      label: t('plan.openTrack'),
      onPress: () => dispatch(pushPage(getTrackPath(take.trackId)))
    },
    take.status === 'ready' && {
      icon: 'export-variant', label: t('track.export'), onPress: () => onChangeSheet('export')
    },
    {
      icon: 'trash-can-outline',
      label: t('track.deleteTake'),
      detail: t('plan.deleteDetail', { duration: formatDuration(take.durationMs) }),
      isDanger: true,
      onPress: () => onDelete(take)
    }
  ]

  return (
    <>
      <ActionSheet
        isVisible={sheetName === 'menu'}
        title={take.name}
        detail={detail}
        actions={actions}
        onClose={closeSheet}
      />
      <ExportSheet isVisible={sheetName === 'export'} take={take} onClose={closeSheet} />
    </>
  )
}
