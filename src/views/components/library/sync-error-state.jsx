import { useTranslation } from 'react-i18next'

import { refreshLibrary } from '#core/library/index.js'
import { getErrorMessageKeys } from '#core/toasts/index.js'
import { ErrorState } from '#views/components/index.js'
import { useOperation } from '#views/hooks/use-operation.js'

/** Stands in for content that is not stored, after a sync failed with `errorCode`. */
export function SyncErrorState ({ errorCode, ...stateProps }) {
  const { t } = useTranslation()
  const { isPending, runOperation } = useOperation(refreshLibrary)

  return (
    <ErrorState
      icon={errorCode === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={t(getErrorMessageKeys(errorCode))}
      isRetrying={isPending}
      onRetry={runOperation}
      {...stateProps}
    />
  )
}
