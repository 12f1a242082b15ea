import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectPreference, setPreferences } from '#core/preferences/index.js'
import { countColumns, PAGE_MARGIN, SPACING, TEXT_STYLES } from '#styles/index.js'
import { IconButton, SearchField, TextLink } from '#views/components/index.js'

// The page margin, the field's icon and padding, and the two buttons.
const NON_TEXT_WIDTH = 168

function ViewModeButton () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isGrid = useSelector(state => selectPreference(state, 'viewMode') === 'grid')

  return (
    <IconButton
      isRepeatable
      icon={isGrid ? 'format-list-bulleted' : 'view-grid-outline'}
      label={isGrid ? t('library.showList') : t('library.showGrid')}
      onPress={() => dispatch(setPreferences({ viewMode: isGrid ? 'list' : 'grid' }))}
    />
  )
}

/** The search field with the sort and view buttons, or with Cancel while `query` is not null. */
export function LibraryToolbar ({ query, onChangeQuery, onCloseSearch, onSort }) {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const isSearching = query !== null
  const columnCount = countColumns(width - NON_TEXT_WIDTH, TEXT_STYLES.paragraph, fontScale)
  const placeholder = t('library.searchPlaceholder')

  return (
    <View style={styles.toolbar}>
      <SearchField
        value={query ?? ''}
        placeholder={placeholder.length <= columnCount ? placeholder : t('common.search')}
        onFocus={() => onChangeQuery(query ?? '')}
        onChangeText={onChangeQuery}
        style={styles.field}
      />
      {isSearching && (
        <TextLink
          label={t('common.cancel')}
          variant='detailBold'
          isUnderlined={false}
          onPress={onCloseSearch}
          style={styles.cancel}
        />
      )}
      {!isSearching && (
        <>
          <IconButton icon='sort-variant' label={t('library.sortAlbums')} onPress={onSort} />
          <ViewModeButton />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: SPACING.sm,
    paddingLeft: PAGE_MARGIN,
    paddingRight: 6
  },
  field: { flex: 1, marginRight: 6 },
  cancel: { paddingLeft: 6, paddingRight: 10 }
})
