import { useTranslation } from 'react-i18next'

import { Button, EmptyState } from '#views/components/index.js'
import { useServices } from '#views/hooks/use-services.js'

export function MicrophoneDenied () {
  const { t } = useTranslation()
  const { links } = useServices()

  return (
    <EmptyState
      icon='microphone-off'
      title={t('recorder.deniedTitle')}
      message={t('recorder.deniedMessage')}
    >
      <Button
        variant='accent'
        label={t('common.openSettings')}
        onPress={() => links.openSystemSettings()}
      />
    </EmptyState>
  )
}
