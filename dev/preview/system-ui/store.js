import { createEmitter } from '#services/emitter.js'

/** Holds what the phone's system shows over the app: one sheet, and notifications. */
export function createSystemUi () {
  const changes = createEmitter()
  let state = { sheet: null, notifications: [] }

  function updateState (fields) {
    state = { ...state, ...fields }
    changes.emit()
  }

  function dismissNotification (id) {
    updateState({ notifications: state.notifications.filter(entry => entry.id !== id) })
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    dismissNotification,

    /** Replaces a notification that has the same `id`. */
    showNotification (notification) {
      dismissNotification(notification.id)
      updateState({ notifications: [notification, ...state.notifications] })
    },

    /** Resolves when the sheet closes, with whether its action was chosen. */
    async showSheet ({ onAction, ...sheet }) {
      const isConfirmed = await new Promise(resolve => {
        updateState({ sheet: { ...sheet, onClose: resolve } })
      })
      updateState({ sheet: null })
      if (isConfirmed) await onAction?.()
      return isConfirmed
    }
  }
}
