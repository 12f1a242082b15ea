import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsLibraryCurrent, selectSyncErrorCode } from '#core/library/index.js'
import { LIBRARY_PATH } from '#core/navigation/index.js'
import { PAGE_MARGIN, SIZES, SPACING } from '#styles/index.js'
import {
  Button, EmptyState, Skeleton, SkeletonBlock, SkeletonRows
} from '#views/components/index.js'
import { PlaceholderScrollView } from '#views/components/library/placeholder-scroll-view.jsx'
import { SyncErrorState } from '#views/components/library/sync-error-state.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useNavigation } from '#views/navigation/index.js'

import { useCoverSize } from './use-cover-size.js'

function AlbumSkeleton () {
  const coverSize = useCoverSize()
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.overview}>
        <SkeletonBlock width={coverSize} height={coverSize} />
        <View style={styles.text}>
          <SkeletonBlock width='75%' height={SPACING.xl} />
          <SkeletonBlock width='60%' height={10} />
          <SkeletonBlock width='30%' height={10} />
        </View>
      </View>
      <SkeletonBlock height={SIZES.control} style={styles.buttons} />
      <SkeletonRows />
    </Skeleton>
  )
}

/** Stands in for an album that is not in the library. With `wasLoaded`, it was there before. */
export function MissingAlbum ({ wasLoaded }) {
  const { t } = useTranslation()
  const { resetStack } = useNavigation()
  const isLibraryCurrent = useSelector(selectIsLibraryCurrent)
  const errorCode = useSelector(selectSyncErrorCode)
  const isRemoved = wasLoaded || isLibraryCurrent
  useAnnouncement(isRemoved && t('album.goneTitle'))
  if (!isRemoved && !errorCode) return <AlbumSkeleton />

  const libraryButton = (
    <Button
      variant={isRemoved ? 'solid' : 'outline'}
      label={t('library.openLibrary')}
      onPress={() => resetStack([LIBRARY_PATH])}
    />
  )

  return (
    <PlaceholderScrollView>
      {isRemoved && (
        <EmptyState icon='album' title={t('album.goneTitle')} message={t('album.goneMessage')}>
          {libraryButton}
        </EmptyState>
      )}
      {!isRemoved && (
        <SyncErrorState errorCode={errorCode} title={t('album.errorTitle')}>
          {libraryButton}
        </SyncErrorState>
      )}
    </PlaceholderScrollView>
  )
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: SPACING.sm },
  overview: { flexDirection: 'row', gap: SPACING.lg, paddingHorizontal: PAGE_MARGIN },
  text: { flex: 1, justifyContent: 'flex-end', gap: SPACING.md },
  buttons: { margin: PAGE_MARGIN }
})
