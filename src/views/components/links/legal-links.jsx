import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/index.js'
import { TextLink } from '#views/components/index.js'

import { useWebPage } from './use-web-page.js'

export function LegalLinks ({ style }) {
  const { t } = useTranslation()
  const openWebPage = useWebPage()

  return (
    <View style={[styles.row, style]}>
      <TextLink
        role='link'
        label={t('legal.privacy.title')}
        onPress={() => openWebPage('/privacy')}
      />
      <TextLink
        role='link'
        label={t('legal.terms.title')}
        onPress={() => openWebPage('/terms')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xl }
})
