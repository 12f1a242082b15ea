import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { manageSubscriptions } from '#core/billing/index.js'
import { selectConfirmedUser } from '#core/session/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import { Button } from '#views/components/index.js'
import { ProOffer } from '#views/components/plan/pro-offer.jsx'
import { RestoreLink } from '#views/components/plan/restore-link.jsx'

/** The offer on the free plan, and the store's controls on Pro. A student pays for nothing. */
export function SubscriptionSection () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { plan } = useSelector(selectConfirmedUser)
  if (plan === 'seat') return null
  if (plan === 'free') return <View style={styles.section}><ProOffer /></View>

  return (
    <View style={styles.section}>
      <Button
        icon='open-in-new'
        label={t('plan.manage')}
        onPress={() => dispatch(manageSubscriptions())}
      />
      <RestoreLink />
    </View>
  )
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.md, paddingHorizontal: PAGE_MARGIN }
})
