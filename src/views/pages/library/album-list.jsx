import { memo, useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { reorderAlbums, selectSortedAlbums } from '#core/albums/index.js'
import { setPreferences } from '#core/preferences/index.js'
import { SPACING } from '#styles/index.js'
import { ReorderableList, TextLink } from '#views/components/index.js'
import { AlbumRow } from '#views/components/library/album-row.jsx'
import { useIdItems } from '#views/components/library/use-id-items.js'
import { usePullToRefresh } from '#views/components/library/use-pull-to-refresh.js'

import { AlbumCell } from './album-cell.jsx'
import { useColumnCount } from './use-column-count.js'

function renderCell ({ item, moveActions }) {
  return <AlbumCell albumId={item.id} moveActions={moveActions} />
}

function renderRow ({ item, moveActions }) {
  return <AlbumRow albumId={item.id} moveActions={moveActions} />
}

export const AlbumList = memo(function AlbumList ({ onPasteLink }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const columnCount = useColumnCount()
  const items = useIdItems(useSelector(selectSortedAlbums))
  const refreshProps = usePullToRefresh()

  const handleReorder = useCallback(albumIds => {
    dispatch(reorderAlbums({ albumIds }))
    dispatch(setPreferences({ albumSortOrder: 'manual' }))
  }, [dispatch])

  const footer = (
    <TextLink
      icon='link-variant'
      label={t('library.pasteLink')}
      onPress={onPasteLink}
      style={styles.footer}
    />
  )

  return (
    <ReorderableList
      // Rows and cells differ in size, so neither can be recycled as the other.
      key={columnCount}
      testID='album-list'
      hasRecordButton
      data={items}
      columnCount={columnCount}
      renderItem={columnCount > 1 ? renderCell : renderRow}
      ListFooterComponent={footer}
      onReorder={handleReorder}
      {...refreshProps}
    />
  )
})

const styles = StyleSheet.create({
  footer: { alignSelf: 'center', gap: SPACING.sm, marginTop: SPACING.md }
})
