import { getTrackStack, resetStack } from '#core/navigation/index.js'
import { showToast } from '#core/toasts/index.js'

/** Returns the action that shows a toast with a button that opens the track. */
export function showTrackToast (messageKey, values, { albumId, trackId }) {
  const action = resetStack(getTrackStack({ id: trackId, albumId }))
  return showToast({ messageKey, values, button: { labelKey: 'common.open', action } })
}
