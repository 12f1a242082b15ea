import { MAX_TRACK_TITLE_LENGTH } from '@takesheet/common/limits.js'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { updateTrack } from '#core/tracks/index.js'
import { PromptSheet } from '#views/components/index.js'

/** `track` may be undefined while the sheet is hidden. */
export function RenameTrackSheet ({ track, isVisible, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  function handleSubmit (title) {
    onClose()
    if (title === track.title) return
    dispatch(updateTrack({ albumId: track.albumId, trackId: track.id, changes: { title } }))
  }

  return (
    <PromptSheet
      isVisible={isVisible}
      title={t('album.renameTrack')}
      label={t('chooseTrack.trackTitle')}
      initialValue={track?.title}
      maxLength={MAX_TRACK_TITLE_LENGTH}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  )
}
