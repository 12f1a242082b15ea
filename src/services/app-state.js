import { AppState } from 'react-native'

export function createAppState () {
  return {
    /** iOS is 'inactive' under a permission prompt or Control Centre, which counts as active. */
    subscribeToActivity (listener) {
      let wasActive = AppState.currentState !== 'background'
      // The store starts as active, but the user can leave before JavaScript has loaded.
      if (!wasActive) listener(false)
      const subscription = AppState.addEventListener('change', state => {
        const isActive = state !== 'background'
        if (isActive === wasActive) return
        wasActive = isActive
        listener(isActive)
      })
      return () => subscription.remove()
    }
  }
}
