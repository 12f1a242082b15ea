import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import {
  deleteAlbumWithUndo, pickCover, removeCover, selectAlbumDownload, selectAlbumPermissions
} from '#core/albums/index.js'
import { selectIsOnline } from '#core/device/index.js'
import { cancelDownloads, downloadAlbum } from '#core/downloads/index.js'
import { pickImportFiles } from '#core/imports/index.js'
import { showToast } from '#core/toasts/index.js'
import { ActionSheet } from '#views/components/index.js'
import { useFormatters } from '#views/hooks/use-formatters.js'
import { useNavigation } from '#views/navigation/index.js'

/** Returns the menu's action for the state of the download, or null with nothing to download. */
function useDownloadAction (album) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatByteCount } = useFormatters()
  const isOnline = useSelector(selectIsOnline)
  const download = useSelector(state => selectAlbumDownload(state, album))

  if (download.takeCount === 0) return null
  if (download.isDownloaded) {
    return {
      icon: 'arrow-down-circle',
      iconColour: 'success',
      label: t('album.downloaded'),
      onPress: () => dispatch(showToast({ messageKey: 'album.downloadedMessage' }))
    }
  }
  if (download.isDownloading) {
    return {
      icon: 'stop-circle-outline',
      label: t('album.stopDownload'),
      onPress: () => dispatch(cancelDownloads(download.queuedTakeIds))
    }
  }
  return {
    icon: 'arrow-down-circle-outline',
    label: t('album.download'),
    detail: isOnline ? null : t('album.startsWhenOnline'),
    value: formatByteCount(download.missingByteCount),
    onPress: () => dispatch(downloadAlbum(album.id))
  }
}

export function AlbumMenu ({ album, isVisible, onOpenSheet, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { goBack } = useNavigation()
  const isOnline = useSelector(selectIsOnline)
  const { canDelete } = useSelector(state => selectAlbumPermissions(state, album))
  const downloadAction = useDownloadAction(album)
  const connectionDetail = isOnline ? null : t('album.needsConnection')
  const albumId = album.id

  function handleDelete () {
    goBack()
    dispatch(deleteAlbumWithUndo(albumId))
  }

  const actions = [
    { icon: 'pencil-outline', label: t('common.rename'), onPress: () => onOpenSheet('rename') },
    {
      icon: 'image-outline',
      label: t('album.chooseCover'),
      onPress: () => dispatch(pickCover(albumId))
    },
    album.coverUrl && {
      icon: 'image-off-outline',
      label: t('album.removeCover'),
      onPress: () => dispatch(removeCover({ albumId }))
    },
    {
      icon: 'tray-arrow-down',
      label: t('library.importAudio'),
      onPress: () => dispatch(pickImportFiles({ albumId }))
    },
    downloadAction,
    {
      icon: 'account-multiple-outline',
      label: t('album.members'),
      value: String(album.members.length),
      onPress: () => onOpenSheet('members')
    },
    {
      icon: 'link-variant-off',
      label: t('album.revokeLinks'),
      detail: connectionDetail,
      onPress: () => onOpenSheet('revokeLinks')
    },
    {
      icon: 'flag-outline',
      label: t('album.report'),
      detail: connectionDetail,
      onPress: () => onOpenSheet('report')
    },
    !canDelete && {
      icon: 'logout',
      label: t('album.leaveAlbum'),
      detail: connectionDetail,
      isDanger: true,
      onPress: () => onOpenSheet('leave')
    },
    canDelete && {
      icon: 'trash-can-outline',
      label: t('album.deleteAlbum'),
      detail: album.members.length > 1 ? t('album.deleteDetail') : null,
      isDanger: true,
      onPress: handleDelete
    }
  ]

  return (
    <ActionSheet isVisible={isVisible} title={album.title} actions={actions} onClose={onClose} />
  )
}
