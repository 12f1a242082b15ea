import { useTranslation } from 'react-i18next'
import { ErrorState } from '#views/components/index.js'
import { PageLayout } from './page-layout.jsx'

/** Replaces every page after a rendering error, or when the stored data cannot be read. */
export function CrashScreen ({ onRetry }) {
  const { t } = useTranslation()
  return (
    <PageLayout isScrollable>
      <ErrorState message={t('common.crashMessage')} onRetry={onRetry} />
    </PageLayout>
  )
}
