import { PRO_PRODUCT_ID } from '@takesheet/common/plans.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACING, TEXT_STYLES } from '#styles/index.js'
import { DisplayText, Text } from '#views/components/index.js'

import { formatPrice } from './format-price.js'
import { PlanCard } from './plan-card.jsx'
import { PurchaseButton } from './purchase-button.jsx'
import { RenewalTerms } from './renewal-terms.jsx'
import { RestoreLink } from './restore-link.jsx'
import { useProducts } from './use-products.js'

export function ProOffer () {
  const { t } = useTranslation()
  const products = useProducts()
  const product = products.productsById[PRO_PRODUCT_ID]

  return (
    <View style={styles.offer}>
      <PlanCard style={styles.card}>
        <View style={styles.titleLine}>
          <DisplayText role='heading' style={TEXT_STYLES.title}>{t('plan.proTitle')}</DisplayText>
          {product && <Text variant='detailBold'>{formatPrice(t, product)}</Text>}
        </View>
        <Text variant='detail' colour='textMuted' style={styles.description}>
          {t('plan.proSummary')}
        </Text>
        <PurchaseButton productId={PRO_PRODUCT_ID} products={products} label={t('plan.upgrade')} />
        <RestoreLink />
      </PlanCard>
      <RenewalTerms />
    </View>
  )
}

const styles = StyleSheet.create({
  offer: { gap: SPACING.md },
  card: { paddingBottom: SPACING.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md
  },
  description: { marginTop: SPACING.xs, marginBottom: SPACING.md }
})
