import { useTranslation } from 'react-i18next'

import { SEATS_PATH, STORAGE_PATH, getSeatCodePath } from '#core/navigation/index.js'
import { Fieldset, MenuRow } from '#views/components/index.js'
import { useNavigation } from '#views/navigation/index.js'

import { formatUsage } from './format-usage.js'

export function PlanSection ({ user }) {
  const { t } = useTranslation()
  const { pushPage } = useNavigation()

  return (
    <Fieldset legend={t('settings.plan')}>
      <MenuRow
        hasChevron
        label={t('settings.storage')}
        value={formatUsage(t, user)}
        onPress={() => pushPage(STORAGE_PATH)}
      />
      <MenuRow
        hasChevron
        label={t('settings.enterSeatCode')}
        onPress={() => pushPage(getSeatCodePath(''))}
      />
      <MenuRow hasChevron label={t('settings.seats')} onPress={() => pushPage(SEATS_PATH)} />
    </Fieldset>
  )
}
