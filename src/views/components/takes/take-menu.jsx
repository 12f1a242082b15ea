import { formatDuration } from '@takesheet/common/time.js'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectTrack } from '#core/library/index.js'
import { selectUserId } from '#core/session/index.js'
import {
  deleteTakeWithUndo, exportTake, selectTakeProgress, splitTake, updateTake
} from '#core/takes/index.js'
import { setMainTake } from '#core/tracks/index.js'
import { retryUpload } from '#core/uploads/index.js'
import { createId } from '#core/utils/create-id.js'
import { ActionSheet, ColourPicker } from '#views/components/index.js'
import { joinDetails, preventLineBreaks } from '#views/components/text/text-parts.js'
import { useFormatters } from '#views/hooks/use-formatters.js'

import { showTrackToast } from './show-track-toast.js'

export function TakeMenu ({ take, extraActions, onOpenSheet, ...sheetProps }) {
  const { id: takeId, albumId, trackId, name } = take
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const dispatch = useDispatch()
  const isUploader = useSelector(selectUserId) === take.uploaderId
  const isStarred = useSelector(state => selectTrack(state, trackId)?.mainTakeId === takeId)
  const progressState = useSelector(state => selectTakeProgress(state, take).state)
  const isReady = progressState === 'ready'
  const hasOriginal = isUploader && progressState !== 'uploadingElsewhere'

  function handleSplit () {
    const newTrackId = createId()
    dispatch(splitTake({ takeId, trackId: newTrackId }))
    dispatch(showTrackToast('track.split', { name }, { albumId, trackId: newTrackId }))
  }

  function handleExport () {
    if (isReady && hasOriginal) onOpenSheet('export')
    else dispatch(exportTake({ take, format: isReady ? 'aac' : 'original' }))
  }

  const actions = [
    ...extraActions.map(action => ({ ...action, endsGroup: action === extraActions.at(-1) })),
    isUploader && progressState === 'failed' && {
      icon: 'refresh', label: t('common.retry'), onPress: () => dispatch(retryUpload(takeId))
    },
    !isStarred && take.status !== 'failed' && {
      icon: 'star-outline',
      label: t('track.setMain'),
      onPress: () => dispatch(setMainTake({ albumId, trackId, takeId }))
    },
    { icon: 'pencil-outline', label: t('common.rename'), onPress: () => onOpenSheet('rename') },
    { icon: 'swap-horizontal', label: t('track.move'), onPress: () => onOpenSheet('move') },
    { icon: 'call-split', label: t('track.splitTake'), onPress: handleSplit },
    (isReady || hasOriginal) && {
      icon: 'export-variant', label: t('track.export'), onPress: handleExport
    },
    {
      icon: 'trash-can-outline',
      label: t('track.deleteTake'),
      isDanger: true,
      onPress: () => dispatch(deleteTakeWithUndo({ albumId, takeId, title: name }))
    }
  ]
  const detail = joinDetails([
    take.uploaderName,
    preventLineBreaks(formatDate(take.recordedAt)),
    take.durationMs > 0 && formatDuration(take.durationMs)
  ])

  return (
    <ActionSheet title={name} detail={detail} actions={actions} {...sheetProps}>
      <ColourPicker
        value={take.colour}
        onChange={colour => dispatch(updateTake({ albumId, takeId, changes: { colour } }))}
      />
    </ActionSheet>
  )
}
