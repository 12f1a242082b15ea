import { createFakeBillingService } from '#test/helpers/billing/fake-billing-service.js'

/** Returns the billing fake, with the outcome that the device's `purchaseOutcome` selects. */
export function createBilling (device, systemUi) {
  const { setNextOutcome, approvePendingPurchases, ...fakeBilling } = createFakeBillingService()

  function applyOutcome () {
    setNextOutcome(device.getSettings().purchaseOutcome)
  }

  applyOutcome()
  device.subscribeToSetting('purchaseOutcome', applyOutcome)

  const billing = {
    ...fakeBilling,
    // The fake resets its outcome after each purchase.
    purchase: (productId, buyer) => fakeBilling.purchase(productId, buyer).finally(applyOutcome),

    async openSubscriptionManagement () {
      await systemUi.showSheet({ title: 'Subscriptions', text: 'A phone opens its store here.' })
    }
  }

  return { billing, approvePendingPurchases }
}
