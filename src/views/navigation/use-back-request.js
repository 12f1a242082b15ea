import { useCallback, useEffect, useState } from 'react'
import { BackHandler, Platform } from 'react-native'
import { useNavigation } from './navigation-context.js'

/**
 * Routes the system's back requests for one page to its newest interceptor, or else to `goBack`.
 * An open sheet is a native modal, which receives Android's back button before any page does.
 */
export function useBackRequest ({ isFocused, isRoot }) {
  const { goBack } = useNavigation()
  const [interceptors, setInterceptors] = useState([])
  const interceptor = interceptors.at(-1)
  const requestBack = interceptor ?? goBack
  // On the root page, Android's default of leaving the app applies.
  const isHandled = isFocused && (!isRoot || Boolean(interceptor))

  const addInterceptor = useCallback(added => {
    setInterceptors(current => [...current, added])
    return () => setInterceptors(current => current.filter(other => other !== added))
  }, [])

  useEffect(() => {
    if (Platform.OS !== 'android' || !isHandled) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestBack()
      return true
    })
    return () => subscription.remove()
  }, [isHandled, requestBack])

  return { addInterceptor, requestBack, isIntercepted: Boolean(interceptor) }
}
