import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BalancedText } from '#views/components/index.js'
import { LegalLinks } from '#views/components/links/legal-links.jsx'
import { useServices } from '#views/hooks/use-services.js'

/** Both stores require these beside every offer of a subscription. */
export function RenewalTerms () {
  const { t } = useTranslation()
  const { platform } = useServices()

  return (
    <View>
      <BalancedText variant='detail' colour='textMuted'>{t(`plan.terms.${platform}`)}</BalancedText>
      <LegalLinks />
    </View>
  )
}
