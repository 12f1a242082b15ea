import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { pickImportFiles } from '#core/imports/index.js'
import { selectHasSynced, selectSyncErrorCode } from '#core/library/index.js'
import { Button, EmptyState } from '#views/components/index.js'
import { PlaceholderScrollView } from '#views/components/library/placeholder-scroll-view.jsx'
import { SyncErrorState } from '#views/components/library/sync-error-state.jsx'

import { LibrarySkeleton } from './library-skeleton.jsx'

/** Shows why no album is listed: the library is loading, failed to load, or is empty. */
export function LibraryPlaceholder ({ onNewAlbum, onPasteLink }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const hasSynced = useSelector(selectHasSynced)
  const errorCode = useSelector(selectSyncErrorCode)

  if (!hasSynced && !errorCode) return <LibrarySkeleton />

  if (!hasSynced) {
    return (
      <PlaceholderScrollView>
        <SyncErrorState errorCode={errorCode} title={t('library.errorTitle')}>
          <Button icon='plus' label={t('library.newAlbum')} onPress={onNewAlbum} />
        </SyncErrorState>
      </PlaceholderScrollView>
    )
  }

  return (
    <PlaceholderScrollView>
      <EmptyState
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
      >
        <Button variant='accent' icon='plus' label={t('library.newAlbum')} onPress={onNewAlbum} />
        <Button
          icon='tray-arrow-down'
          label={t('library.importAudio')}
          onPress={() => dispatch(pickImportFiles({}))}
        />
        <Button icon='link-variant' label={t('library.pasteLink')} onPress={onPasteLink} />
      </EmptyState>
    </PlaceholderScrollView>
  )
}
