import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { SPACING } from '#styles/index.js'
import { Button, Text } from '#views/components/index.js'
import { useIsCompact } from '#views/hooks/use-is-compact.js'

/** Discard lies clear of where the stop button was, so a second press on Stop cannot reach it. */
export function ReviewButtons ({ onKeep, onDiscard }) {
  const { t } = useTranslation()
  const isCompact = useIsCompact()

  return (
    <>
      <Button
        variant='ghost'
        icon='trash-can-outline'
        label={t('common.discard')}
        onPress={onDiscard}
        style={[styles.discard, !isCompact && styles.spacedDiscard]}
      />
      <Button variant='accent' icon='check' label={t('recorder.keep')} onPress={onKeep} />
      <Text variant='detail' colour='textMuted' align='center'>{t('recorder.keepHint')}</Text>
    </>
  )
}

const styles = StyleSheet.create({
  discard: { alignSelf: 'center' },
  spacedDiscard: { marginBottom: SPACING.lg }
})
