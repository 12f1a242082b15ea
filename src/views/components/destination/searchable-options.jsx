import { foldText } from '@takesheet/common/text.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { Divider, SearchField, Text } from '#views/components/index.js'

const MIN_SEARCHABLE_COUNT = 9
// A sheet's content is not virtualized, so further options are reached by search.
const MAX_ROW_COUNT = 40

/** Lists `options`, each with a `title`, under a search field once there are many. */
export function SearchableOptions ({ options, selectedId, searchLabel, renderOption }) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const foldedQuery = foldText(query.trim())
  const matches = foldedQuery
    ? options.filter(option => foldText(option.title).includes(foldedQuery))
    : options
  const rows = matches.filter((option, index) => index < MAX_ROW_COUNT || option.id === selectedId)
  const hiddenCount = matches.length - rows.length

  return (
    <>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <>
          <Divider />
          <SearchField
            label={searchLabel}
            placeholder={searchLabel}
            value={query}
            onChangeText={setQuery}
            style={styles.inset}
          />
        </>
      )}
      {rows.map(renderOption)}
      {hiddenCount > 0 && <Note>{t('chooseTrack.moreOptions', { count: hiddenCount })}</Note>}
      {foldedQuery !== '' && rows.length === 0 && <Note>{t('chooseTrack.noMatches')}</Note>}
    </>
  )
}

function Note ({ children }) {
  return <Text variant='detail' colour='textMuted' style={styles.inset}>{children}</Text>
}

const styles = StyleSheet.create({
  inset: { paddingVertical: SPACING.sm, paddingHorizontal: PAGE_MARGIN }
})
