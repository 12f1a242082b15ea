import { createAction, createSlice } from '@reduxjs/toolkit'

/** Purchases that have left the store's sheet but have not changed the plan yet. */
export const billingSlice = createSlice({
  name: 'billing',
  initialState: { statusByProductId: {} },
  reducers: {
    /** `status` is `pending` until the store approves, or `unverified` until the server does. */
    setPurchaseStatus (state, { payload: { productId, status } }) {
      state.statusByProductId[productId] = status
    },
    clearPurchaseStatus (state, { payload: productId }) {
      delete state.statusByProductId[productId]
    }
  },
  selectors: {
    selectPurchaseStatus: (state, productId) => state.statusByProductId[productId]
  }
})

/** Payload: a purchase, which is then verified in the background until the server decides. */
export const receivePurchase = createAction('billing/receivePurchase')

// These are operations.

/** The result maps each product id to `{ id, price, period }`. */
export const loadProducts = createAction('billing/loadProducts')
/** Payload: a product id. The result is `purchased`, `pending`, `unverified` or `cancelled`. */
export const purchaseProduct = createAction('billing/purchaseProduct')
/** The result is `restored` or `nothingToRestore`. */
export const restorePurchases = createAction('billing/restorePurchases')
export const manageSubscriptions = createAction('billing/manageSubscriptions')

export const { clearPurchaseStatus, setPurchaseStatus } = billingSlice.actions
export const { selectPurchaseStatus } = billingSlice.selectors
