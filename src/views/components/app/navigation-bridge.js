import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { finishNavigation, selectNavigationRequest } from '#core/navigation/index.js'
import { useNavigation } from '#views/navigation/index.js'

/** Performs the navigation that sagas request. */
export function NavigationBridge () {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const request = useSelector(selectNavigationRequest)

  useEffect(() => {
    if (!request) return
    navigation[request.method](request.argument)
    dispatch(finishNavigation())
  }, [dispatch, navigation, request])

  return null
}
