import { Platform } from 'react-native'
import { useDispatch, useStore } from 'react-redux'

import { shareAlbum } from '#core/albums/index.js'
import { selectIsOnline } from '#core/device/index.js'
import { showErrorToast, showToast } from '#core/toasts/index.js'
import { useOperation } from '#views/hooks/use-operation.js'

export const SHARE_ICON = Platform.OS === 'android' ? 'share-variant-outline' : 'export-variant'

/** Returns `startSharing()`, which opens the share sheet with a new link, and `isSharing`. */
export function useAlbumSharing (albumId) {
  const dispatch = useDispatch()
  const store = useStore()
  const { isPending, runOperation } = useOperation(shareAlbum)

  async function startSharing () {
    if (isPending) return
    // Read on demand, so that a change of connection does not render every album again.
    if (!selectIsOnline(store.getState())) {
      return dispatch(showToast({ messageKey: 'album.shareOffline' }))
    }
    const { errorCode } = await runOperation(albumId)
    if (errorCode) dispatch(showErrorToast(errorCode))
  }

  return { isSharing: isPending, startSharing }
}
