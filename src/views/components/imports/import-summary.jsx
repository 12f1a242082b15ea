import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { Fieldset, Text } from '#views/components/index.js'

/** Names the files of a batch, each of which becomes a take. */
export function ImportSummary ({ drafts }) {
  const { t } = useTranslation()
  const legend = t('common.newTakeCount', { count: drafts.length })

  return (
    <Fieldset isPadded legend={legend} style={styles.summary}>
      <Text variant='detail' numberOfLines={3}>
        {drafts.map(draft => draft.name ?? t('imports.unnamedFile')).join(' · ')}
      </Text>
    </Fieldset>
  )
}

const styles = StyleSheet.create({
  summary: { paddingBottom: SPACING.md, paddingHorizontal: PAGE_MARGIN }
})
