import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsLibraryCurrent, selectSyncErrorCode } from '#core/library/index.js'
import { getAlbumPath, LIBRARY_PATH } from '#core/navigation/index.js'
import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import {
  Button, EmptyState, Skeleton, SkeletonBlock, SkeletonRows
} from '#views/components/index.js'
import { SyncErrorState } from '#views/components/library/sync-error-state.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useNavigation } from '#views/navigation/index.js'

/** Stands in for a track that is not in the library. Without `albumId`, its album is gone too. */
export function MissingTrack ({ wasLoaded, albumId }) {
  const { t } = useTranslation()
  const { resetStack } = useNavigation()
  const isRemoved = useSelector(selectIsLibraryCurrent) || wasLoaded
  const errorCode = useSelector(selectSyncErrorCode)
  useAnnouncement(isRemoved && t('track.goneTitle'))

  if (!isRemoved && errorCode) {
    return <SyncErrorState errorCode={errorCode} title={t('track.errorTitle')} />
  }
  if (!isRemoved) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width='55%' height={SPACING.xxl} style={styles.block} />
        <SkeletonBlock height={SIZES.control} style={styles.block} />
        <SkeletonRows leadingSize={SIZES.smallControl} />
      </Skeleton>
    )
  }

  const parentPaths = albumId ? [LIBRARY_PATH, getAlbumPath(albumId)] : [LIBRARY_PATH]
  return (
    <EmptyState
      icon='music-note-off-outline'
      title={t('track.goneTitle')}
      message={albumId ? t('track.deletedMessage') : t('track.lostMessage')}
    >
      <Button
        variant='solid'
        label={albumId ? t('track.openAlbum') : t('library.openLibrary')}
        onPress={() => resetStack(parentPaths)}
      />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: -PAGE_MARGIN, paddingTop: SPACING.sm },
  block: { marginHorizontal: PAGE_MARGIN, marginBottom: SPACING.xl }
})
