import { createSlice, nanoid } from '@reduxjs/toolkit'

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: { toast: null },
  reducers: {
    /** Payload: `{ messageKey, values, button: { labelKey, action }, isPersistent }`. */
    showToast: {
      prepare: toast => ({ payload: { ...toast, id: nanoid() } }),
      reducer (state, { payload: toast }) {
        state.toast = toast
      }
    },
    dismissToast (state, { payload: toastId }) {
      if (state.toast?.id === toastId) state.toast = null
    }
  },
  selectors: {
    selectToast: state => state.toast
  }
})

export const { dismissToast, showToast } = toastsSlice.actions
export const { selectToast } = toastsSlice.selectors

export function showErrorToast (errorCode) {
  return showToast({ messageKey: getErrorMessageKeys(errorCode) })
}

export function showUndoToast ({ messageKey, values, undoAction }) {
  return showToast({ messageKey, values, button: { labelKey: 'common.undo', action: undoAction } })
}

/** Returns the keys to pass to `t`. The second serves a code from a newer server. */
export function getErrorMessageKeys (errorCode) {
  return [`errors.${errorCode}`, 'errors.unexpected']
}
