import { SEAT_COUNT_BY_PRODUCT_ID } from '@takesheet/common/plans.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { PAGE_MARGIN, SPACING, TEXT_STYLES } from '#styles/index.js'
import { DisplayText, Divider, RadioRow } from '#views/components/index.js'
import { BenefitList } from '#views/components/plan/benefit-list.jsx'
import { formatPrice } from '#views/components/plan/format-price.js'
import { PlanCard } from '#views/components/plan/plan-card.jsx'
import { PurchaseButton } from '#views/components/plan/purchase-button.jsx'
import { RenewalTerms } from '#views/components/plan/renewal-terms.jsx'
import { RestoreLink } from '#views/components/plan/restore-link.jsx'
import { useProducts } from '#views/components/plan/use-products.js'

const TIERS = Object.entries(SEAT_COUNT_BY_PRODUCT_ID)
  .map(([productId, seatCount]) => ({ productId, seatCount }))

export const MAX_SEAT_COUNT = TIERS.at(-1).seatCount

/** The smallest larger tier with a seat for each student, or else the largest other one. */
function suggestTier (activeSeatCount, studentCount) {
  return TIERS.find(({ seatCount }) => seatCount > activeSeatCount && seatCount >= studentCount) ??
    TIERS.findLast(({ seatCount }) => seatCount !== activeSeatCount)
}

export function SeatBenefitsCard ({ style }) {
  const { t } = useTranslation()
  return (
    <PlanCard style={[styles.card, style]}>
      <DisplayText role='heading' style={TEXT_STYLES.title}>{t('seats.offerTitle')}</DisplayText>
      <BenefitList audience='teacher' />
    </PlanCard>
  )
}

/** Uses Pressable's `disabled`, because `isDisabled` would dim text that must stay readable. */
function CurrentTier ({ seatCount }) {
  const { t } = useTranslation()
  const label = t('seats.seatCount', { count: seatCount })
  return <RadioRow disabled icon='check' label={label} value={t('seats.current')} />
}

/** Sells a seat subscription. `pool` is the one that it replaces or renews, if any. */
export function SeatOffer ({ pool, onPurchased }) {
  const { t } = useTranslation()
  const products = useProducts()
  const activeSeatCount = pool?.isActive ? pool.seats : 0
  const [chosenTier, setChosenTier] =
    useState(() => suggestTier(activeSeatCount, pool?.students.length ?? 0))

  function renderTier (tier) {
    if (tier.seatCount === activeSeatCount) return <CurrentTier key={tier.productId} {...tier} />
    const product = products.productsById[tier.productId]
    return (
      <RadioRow
        key={tier.productId}
        label={t('seats.seatCount', { count: tier.seatCount })}
        value={product && formatPrice(t, product)}
        isSelected={tier === chosenTier}
        onPress={() => setChosenTier(tier)}
      />
    )
  }

  return (
    <View>
      <View role='radiogroup' aria-label={t('seats.title')}>{TIERS.map(renderTier)}</View>
      <Divider />
      <View style={styles.purchase}>
        <PurchaseButton
          productId={chosenTier.productId}
          products={products}
          label={t('seats.buy', { count: chosenTier.seatCount })}
          onPurchased={onPurchased}
        />
        <RestoreLink />
        <RenewalTerms />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  purchase: { paddingTop: SPACING.lg, paddingHorizontal: PAGE_MARGIN }
})
