import { MAX_TRACK_TITLE_LENGTH } from '@takesheet/common/limits.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteTrackWithUndo, updateTrack } from '#core/tracks/index.js'
import { ActionSheet, ColourPicker, IconButton, PromptSheet } from '#views/components/index.js'
import { useNavigation } from '#views/navigation/index.js'

export function TrackMenu ({ track }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { goBack } = useNavigation()
  const [sheetName, setSheetName] = useState(null)
  const closeSheet = () => setSheetName(null)

  function changeTrack (changes) {
    dispatch(updateTrack({ albumId: track.albumId, trackId: track.id, changes }))
  }

  function handleRename (title) {
    closeSheet()
    if (title !== track.title) changeTrack({ title })
  }

  function handleDelete () {
    goBack()
    dispatch(deleteTrackWithUndo(track.id))
  }

  const actions = [
    { icon: 'pencil-outline', label: t('common.rename'), onPress: () => setSheetName('rename') },
    { icon: 'trash-can-outline', label: t('common.delete'), isDanger: true, onPress: handleDelete }
  ]

  return (
    <>
      <IconButton
        icon='dots-horizontal'
        label={t('track.trackActions')}
        onPress={() => setSheetName('menu')}
      />
      <ActionSheet
        isVisible={sheetName === 'menu'}
        title={track.title}
        actions={actions}
        onClose={closeSheet}
      >
        <ColourPicker value={track.colour} onChange={colour => changeTrack({ colour })} />
      </ActionSheet>
      <PromptSheet
        isVisible={sheetName === 'rename'}
        title={t('common.rename')}
        label={t('chooseTrack.trackTitle')}
        initialValue={track.title}
        maxLength={MAX_TRACK_TITLE_LENGTH}
        onSubmit={handleRename}
        onClose={closeSheet}
      />
    </>
  )
}
