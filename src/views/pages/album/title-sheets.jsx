import {
  MAX_ALBUM_TITLE_LENGTH, MAX_TRACK_TITLE_LENGTH, MAX_TRACKS_PER_ALBUM
} from '@takesheet/common/limits.js'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { renameAlbum } from '#core/albums/index.js'
import { createTrack } from '#core/tracks/index.js'
import { createId } from '#core/utils/create-id.js'
import { PromptSheet } from '#views/components/index.js'
import { showTrackToast } from '#views/components/takes/show-track-toast.js'

export function NewTrackSheet ({ album, isVisible, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isAtLimit = Object.keys(album.tracksById).length >= MAX_TRACKS_PER_ALBUM

  function handleSubmit (title) {
    if (isAtLimit) return
    const ids = { albumId: album.id, trackId: createId() }
    onClose()
    dispatch(createTrack({ ...ids, title }))
    // The track goes last, which can be off the screen.
    dispatch(showTrackToast('album.trackAdded', { title }, ids))
  }

  return (
    <PromptSheet
      isVisible={isVisible}
      title={t('album.newTrack')}
      label={t('chooseTrack.trackTitle')}
      maxLength={MAX_TRACK_TITLE_LENGTH}
      submitLabel={t('library.create')}
      error={isAtLimit ? t('errors.too_many_tracks') : null}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  )
}

export function RenameAlbumSheet ({ album, isVisible, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  function handleSubmit (title) {
    onClose()
    if (title !== album.title) dispatch(renameAlbum({ albumId: album.id, title }))
  }

  return (
    <PromptSheet
      isVisible={isVisible}
      title={t('album.renameAlbum')}
      label={t('chooseTrack.albumTitle')}
      initialValue={album.title}
      maxLength={MAX_ALBUM_TITLE_LENGTH}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  )
}
