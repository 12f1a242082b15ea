import { useTranslation } from 'react-i18next'
import { ErrorState } from '#views/components/index.js'
import { PageLayout } from './page-layout.jsx'

/** The error boundary's fallback. Retry remounts the views; the store and sagas keep running. */
export function CrashScreen ({ resetErrorBoundary }) {
  const { t } = useTranslation()
  return (
    <PageLayout isScrollable>
      <ErrorState message={t('common.crashMessage')} onRetry={resetErrorBoundary} />
    </PageLayout>
  )
}
