import { truncateText } from '@takesheet/common/text.js'
import { useEffect, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { listFoldedWords, searchLibrary } from '#core/search/index.js'
import { SPACING } from '#styles/index.js'
import { EmptyState, List, SectionHeader } from '#views/components/index.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

import { AlbumResult, PersonResult, TrackResult } from './search-rows.jsx'

const MAX_QUOTED_QUERY_LENGTH = 40
const ROW_COMPONENTS_BY_TYPE = { album: AlbumResult, track: TrackResult, person: PersonResult }

function getItemType (item) {
  return item.type
}

function buildItems (groups) {
  return groups.flatMap(({ name, entries }) => [{ type: 'header', id: name }, ...entries])
}

function NoResults ({ query }) {
  const { t } = useTranslation()
  const quotedQuery = truncateText(query.trim(), MAX_QUOTED_QUERY_LENGTH)
  useAnnouncement(t('library.noResultsTitle'))

  return (
    <EmptyState
      isCompact
      icon='magnify'
      title={t('library.noResultsTitle')}
      message={t('library.noResultsMessage', { query: quotedQuery })}
      style={styles.noResults}
    />
  )
}

export function SearchResults ({ searchIndex, query }) {
  const { t } = useTranslation()
  const listRef = useRef(null)
  const words = useMemo(() => listFoldedWords(query), [query])
  const items = useMemo(() => buildItems(searchLibrary(searchIndex, words)), [searchIndex, words])

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [query])

  function renderItem ({ item }) {
    if (item.type === 'header') return <SectionHeader title={t(`library.groups.${item.id}`)} />
    const Row = ROW_COMPONENTS_BY_TYPE[item.type]
    return <Row entry={item} words={words} />
  }

  return (
    <List
      ref={listRef}
      testID='search-results'
      hasRecordButton
      data={items}
      getItemType={getItemType}
      renderItem={renderItem}
      ListEmptyComponent={<NoResults query={query} />}
    />
  )
}

const styles = StyleSheet.create({
  noResults: { marginTop: SPACING.xl }
})
