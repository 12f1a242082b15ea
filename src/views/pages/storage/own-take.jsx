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

export const OwnTakeRow = memo(function OwnTakeRow ({ take, onOpenMenu, onDelete }) {
  const { t } = useTranslation()
  const location = useTakeLocation(take)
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
      aria-label={joinSpokenParts([take.name, location, duration])}
      title={take.name}
      detail={location}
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
  const location = useTakeLocation(take)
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
        detail={isInLibrary ? location : t('plan.inFormerAlbum', { location })}
        actions={actions}
        onClose={closeSheet}
      />
      <ExportSheet isVisible={sheetName === 'export'} take={take} onClose={closeSheet} />
    </>
  )
}
