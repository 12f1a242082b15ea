import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '#core/device/index.js'
import { Banner, ConfirmSheet } from '#views/components/index.js'
import { useOperation } from '#views/hooks/use-operation.js'

export function OfflineNotice () {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)
  return isOnline ? null : <Banner icon='cloud-off-outline' message={t('album.offlineNotice')} />
}

/** A ConfirmSheet that runs the action creator `operation` with `payload`. */
export function OperationSheet ({ operation, payload, onClose, ...sheetProps }) {
  const { isPending, errorMessage, runOperation } = useOperation(operation)
  // Keeps the error of an earlier opening from showing.
  const [isSubmitted, setIsSubmitted] = useState(false)
  const error = isSubmitted ? errorMessage : null

  async function handleConfirm () {
    setIsSubmitted(true)
    const { errorCode } = await runOperation(payload)
    if (!errorCode) onClose()
  }

  return (
    <ConfirmSheet
      isDanger
      isBusy={isPending}
      error={error}
      onConfirm={handleConfirm}
      onClose={onClose}
      onHidden={() => setIsSubmitted(false)}
      {...sheetProps}
    >
      {!error && <OfflineNotice />}
    </ConfirmSheet>
  )
}
