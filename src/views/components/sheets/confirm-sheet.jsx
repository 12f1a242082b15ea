import { useTranslation } from 'react-i18next'
import { Button } from '../buttons/button.jsx'
import { ErrorText } from '../text/error-text.jsx'
import { Text } from '../text/text.jsx'
import { Sheet } from './sheet.jsx'

/** A Sheet that asks before an action. It stays open after `onConfirm`, for `isBusy` or `error`. */
export function ConfirmSheet ({
  message,
  error,
  confirmLabel,
  cancelLabel,
  isDanger = false,
  isBusy,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation()
  const footer = (
    <>
      <Button
        variant={isDanger ? 'danger' : 'accent'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  )

  return (
    <Sheet isPadded footer={footer} onClose={onClose} {...sheetProps}>
      {Boolean(message) && <Text variant='paragraph'>{message}</Text>}
      {children}
      <ErrorText message={error} />
    </Sheet>
  )
}
