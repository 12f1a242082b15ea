import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteTrackWithUndo, updateTrack } from '#core/tracks/index.js'
import { ActionSheet, ColourPicker, IconButton } from '#views/components/index.js'
import { RenameTrackSheet } from '#views/components/library/rename-track-sheet.jsx'
import { useNavigation } from '#views/navigation/index.js'

export function TrackMenu ({ track }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { goBack } = useNavigation()
  const [sheetName, setSheetName] = useState(null)
  const closeSheet = () => setSheetName(null)

  function handleColourChange (colour) {
    dispatch(updateTrack({ albumId: track.albumId, trackId: track.id, changes: { colour } }))
  }

  function handleDelete () {
    goBack()
    dispatch(deleteTrackWithUndo(track.id))
  }

  const actions = [
    { icon: 'pencil-outline', label: t('common.rename'), onPress: () => setSheetName('rename') },
    {
      icon: 'trash-can-outline',
      label: t('track.deleteTrack'),
      isDanger: true,
      onPress: handleDelete
    }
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
        <ColourPicker value={track.colour} onChange={handleColourChange} />
      </ActionSheet>
      <RenameTrackSheet track={track} isVisible={sheetName === 'rename'} onClose={closeSheet} />
    </>
  )
}
