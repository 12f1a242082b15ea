import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsEntityPending } from '#core/queue/index.js'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'

/** Returns the label of an entity with a queued edit, or null. A quick edit never shows one. */
export function usePendingText (entityId) {
  const { t } = useTranslation()
  const isPending = useSelector(state => selectIsEntityPending(state, entityId))
  return useDelayedFlag(isPending) ? t('library.pending') : null
}
