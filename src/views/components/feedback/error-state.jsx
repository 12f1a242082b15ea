import { useTranslation } from 'react-i18next'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { Button } from '../buttons/button.jsx'
import { EmptyState } from './empty-state.jsx'

/** An EmptyState that says what failed and offers Retry. */
export function ErrorState ({ title, message, isRetrying, onRetry, children, ...stateProps }) {
  const { t } = useTranslation()
  useAnnouncement(message)

  return (
    <EmptyState
      icon='alert-circle-outline'
      title={title ?? t('common.errorTitle')}
      message={message}
      {...stateProps}
    >
      <Button
        variant='solid'
        icon='refresh'
        label={t('common.retry')}
        isBusy={isRetrying}
        onPress={onRetry}
      />
      {children}
    </EmptyState>
  )
}
