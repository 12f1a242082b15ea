import { useCallback, useState } from 'react'
import { Keyboard } from 'react-native'
import { useSelector } from 'react-redux'

import { selectAlbums } from '#core/library/index.js'
import { selectSearchIndex } from '#core/search/index.js'
import { PasteLinkSheet } from '#views/components/links/paste-link-sheet.jsx'
import { StatusBanner } from '#views/components/sync/status-banner.jsx'
import { PageLayout } from '#views/layouts/index.js'
import { useBackInterceptor } from '#views/navigation/index.js'

import { AlbumList } from './album-list.jsx'
import { LibraryHeader } from './library-header.jsx'
import { LibraryPlaceholder } from './library-placeholder.jsx'
import { NewAlbumSheet, SortSheet } from './library-sheets.jsx'
import { LibraryToolbar } from './library-toolbar.jsx'
import { SearchResults } from './search-results.jsx'

export function LibraryPage () {
  const hasAlbums = useSelector(state => selectAlbums(state).length > 0)
  const [sheetName, setSheetName] = useState(null)
  // Null outside search.
  const [query, setQuery] = useState(null)
  const isSearching = query !== null
  // Built when the field gets the focus, so that the first keystroke only has to match.
  const searchIndex = useSelector(state => isSearching ? selectSearchIndex(state) : null)
  const closeSheet = () => setSheetName(null)
  const openNewAlbumSheet = () => setSheetName('newAlbum')
  const openPasteLinkSheet = useCallback(() => setSheetName('pasteLink'), [])

  function closeSearch () {
    Keyboard.dismiss()
    setQuery(null)
  }

  useBackInterceptor(isSearching ? closeSearch : null)

  function renderContent () {
    if (query?.trim()) return <SearchResults searchIndex={searchIndex} query={query} />
    if (hasAlbums) return <AlbumList onPasteLink={openPasteLinkSheet} />
    return <LibraryPlaceholder onNewAlbum={openNewAlbumSheet} onPasteLink={openPasteLinkSheet} />
  }

  return (
    <PageLayout>
      {!isSearching && <LibraryHeader hasAlbums={hasAlbums} onNewAlbum={openNewAlbumSheet} />}
      {(hasAlbums || isSearching) && (
        <LibraryToolbar
          query={query}
          onChangeQuery={setQuery}
          onCloseSearch={closeSearch}
          onSort={() => setSheetName('sort')}
        />
      )}
      <StatusBanner />
      {renderContent()}
      <NewAlbumSheet isVisible={sheetName === 'newAlbum'} onClose={closeSheet} />
      <SortSheet isVisible={sheetName === 'sort'} onClose={closeSheet} />
      <PasteLinkSheet isVisible={sheetName === 'pasteLink'} onClose={closeSheet} />
    </PageLayout>
  )
}
