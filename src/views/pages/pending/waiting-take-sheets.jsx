import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectTrack } from '#core/library/index.js'
import {
  deleteTakeWithUndo, exportTake, moveTakeToTrack, selectTakeProgress
} from '#core/takes/index.js'
import { retryUpload, setUploadPromptDismissed } from '#core/uploads/index.js'
import { ChooseTrackSheet } from '#views/components/destination/choose-track-sheet.jsx'
import { ActionSheet } from '#views/components/index.js'
import { shortenTitle } from '#views/components/text/text-parts.js'
import { useFormatters } from '#views/hooks/use-formatters.js'

const RETRYABLE_STATES = ['waiting', 'waitingForSpace', 'failed']

/** `sheetName` is `menu`, `move`, or null while both are closed. */
export function WaitingTakeSheets ({ take, sheetName, onChangeSheet }) {
  const { id: takeId, albumId, name } = take
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const dispatch = useDispatch()
  const progressState = useSelector(state => selectTakeProgress(state, take).state)
  const hasTrack = useSelector(state => Boolean(selectTrack(state, take.trackId)))
  const needsDestination = progressState === 'needsDestination'
  const closeSheet = () => onChangeSheet(null)

  function chooseTrack () {
    if (!needsDestination) return onChangeSheet('move')
    dispatch(setUploadPromptDismissed({ id: takeId, isPromptDismissed: false }))
  }

  function handleMove ({ trackId }) {
    closeSheet()
    dispatch(moveTakeToTrack({ takeId, trackId }))
  }

  const actions = [
    RETRYABLE_STATES.includes(progressState) && {
      icon: 'refresh', label: t('common.retry'), onPress: () => dispatch(retryUpload(takeId))
    },
    (hasTrack || needsDestination) && {
      icon: 'swap-horizontal', label: t('track.chooseTrack'), onPress: chooseTrack
    },
    {
      icon: 'export-variant',
      label: t('track.export'),
      onPress: () => dispatch(exportTake({ take, format: 'original' }))
    },
    {
      icon: 'trash-can-outline',
      label: t('track.deleteTake'),
      isDanger: true,
      onPress: () => dispatch(deleteTakeWithUndo({ albumId, takeId, title: name }))
    }
  ]

  return (
    <>
      <ActionSheet
        isVisible={sheetName === 'menu'}
        title={name}
        detail={formatDateTime(take.recordedAt)}
        actions={actions}
        onClose={closeSheet}
      />
      {hasTrack && (
        <ChooseTrackSheet
          isVisible={sheetName === 'move'}
          formKey={takeId}
          title={t('track.moveTitle', { name: shortenTitle(name) })}
          movedTake={take}
          onSubmit={handleMove}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
