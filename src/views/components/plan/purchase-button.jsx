import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { purchaseProduct, selectPurchaseStatus } from '#core/billing/index.js'
import { retryRequests } from '#core/device/index.js'
import { SPACING } from '#styles/index.js'
import { Button } from '#views/components/index.js'
import { useOperation } from '#views/hooks/use-operation.js'

import { PurchaseNotice } from './purchase-notice.jsx'

/** Buys `productId` and shows each state of the purchase. `products` is from `useProducts`. */
export function PurchaseButton ({ productId, products, label, onPurchased }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(state => selectPurchaseStatus(state, productId))
  const purchase = useOperation(purchaseProduct)
  const isUnavailable = !products.isLoading && !products.productsById[productId]

  async function handlePurchase () {
    const { result } = await purchase.runOperation(productId)
    if (result === 'purchased') onPurchased?.()
  }

  function getNotice () {
    if (purchase.errorMessage) return { tone: 'error', message: purchase.errorMessage }
    if (status) return { tone: 'waiting', message: t(`plan.${status}`) }
    if (isUnavailable) return { tone: 'error', message: t('errors.store_unavailable') }
    if (purchase.result === 'cancelled' && !purchase.isPending) {
      return { tone: 'neutral', message: t('plan.cancelled') }
    }
    return {}
  }

  function getButtonProps () {
    const retryProps = { icon: 'refresh', label: t('common.retry') }
    if (status === 'unverified') return { ...retryProps, onPress: () => dispatch(retryRequests()) }
    if (isUnavailable) return { ...retryProps, onPress: products.refetchProducts }
    const isBusy = products.isLoading || purchase.isPending
    return { variant: 'accent', label, isBusy, onPress: handlePurchase }
  }

  return (
    <View style={styles.container}>
      <PurchaseNotice {...getNotice()} />
      <Button {...getButtonProps()} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md }
})
