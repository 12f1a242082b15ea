import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { dismissToast, selectToast } from '#core/toasts/index.js'
import { Toast } from '#views/components/index.js'
import { shortenTitle } from '#views/components/text/text-parts.js'

function shortenTitles ({ title, name, ...otherValues } = {}) {
  return { ...otherValues, title: shortenTitle(title), name: shortenTitle(name) }
}

export function ToastHost ({ hasRecordButton, isAtTop }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const toast = useSelector(selectToast)
  if (!toast) return null

  const { id, messageKey, values, button, isPersistent } = toast
  return (
    <Toast
      key={id}
      message={t(messageKey, shortenTitles(values))}
      actionLabel={button && t(button.labelKey)}
      hasRecordButton={hasRecordButton}
      isAtTop={isAtTop}
      onAction={() => dispatch(button.action)}
      onDismiss={isPersistent ? undefined : () => dispatch(dismissToast(id))}
    />
  )
}
