import { MAX_ALBUM_TITLE_LENGTH, MAX_ALBUMS_PER_USER } from '@takesheet/common/limits.js'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { addAlbum, selectAlbumSortOrder } from '#core/albums/index.js'
import { selectAlbums } from '#core/library/index.js'
import { ALBUM_SORT_ORDERS } from '#core/library/sorting.js'
import { getAlbumPath } from '#core/navigation/index.js'
import { setPreferences } from '#core/preferences/index.js'
import { createId } from '#core/utils/create-id.js'
import { ChoiceSheet, PromptSheet } from '#views/components/index.js'
import { useNavigation } from '#views/navigation/index.js'

/** Creates an album and opens it. */
export function NewAlbumSheet ({ isVisible, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { pushPage } = useNavigation()
  const isAtLimit = useSelector(state => selectAlbums(state).length >= MAX_ALBUMS_PER_USER)

  function handleSubmit (title) {
    if (isAtLimit) return
    const albumId = createId()
    onClose()
    dispatch(addAlbum({ albumId, title }))
    pushPage(getAlbumPath(albumId))
  }

  return (
    <PromptSheet
      isVisible={isVisible}
      title={t('library.newAlbum')}
      label={t('chooseTrack.albumTitle')}
      maxLength={MAX_ALBUM_TITLE_LENGTH}
      submitLabel={t('library.create')}
      error={isAtLimit ? t('errors.too_many_albums') : null}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  )
}

export function SortSheet ({ isVisible, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const sortOrder = useSelector(selectAlbumSortOrder)
  const options = ALBUM_SORT_ORDERS.map(value => ({
    value,
    label: t(`library.sortOrders.${value}`),
    detail: t(`library.sortDetails.${value}`)
  }))

  return (
    <ChoiceSheet
      isVisible={isVisible}
      title={t('library.sortAlbums')}
      options={options}
      value={sortOrder}
      onChange={albumSortOrder => dispatch(setPreferences({ albumSortOrder }))}
      onClose={onClose}
    />
  )
}
