import { getLimitMs, isOverQuota } from '@takesheet/common/plans.js'
import { formatDuration } from '@takesheet/common/time.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectMissingSpaceMs } from '#core/quota/index.js'
import { SPACING } from '#styles/index.js'
import { DisplayText, Fieldset, Meter, Text } from '#views/components/index.js'

function UsageNote ({ user }) {
  const { t } = useTranslation()
  const missingSpaceMs = useSelector(selectMissingSpaceMs)
  const duration = formatDuration(missingSpaceMs)

  if (isOverQuota(user)) {
    return <Text variant='detail' colour='danger'>{t('plan.overLimit', { duration })}</Text>
  }
  if (missingSpaceMs > 0) {
    return <Text variant='detail' colour='warningText'>{t('plan.missingSpace', { duration })}</Text>
  }
  const messageKey = user.plan === 'seat' ? 'plan.seatNote' : 'plan.note'
  return <Text variant='detail' colour='textMuted'>{t(messageKey)}</Text>
}

export function UsageMeter ({ user }) {
  const { t } = useTranslation()
  const isOver = isOverQuota(user)
  const limitMs = getLimitMs(user.plan)
  const used = formatDuration(user.usedMs)
  const limit = formatDuration(limitMs)

  return (
    <Fieldset isPadded legend={t(`plan.names.${user.plan}`)}>
      <View accessible style={styles.figures}>
        <DisplayText colour={isOver ? 'danger' : 'textPrimary'}>{used}</DisplayText>
        <Text colour='textMuted'>{t('plan.ofLimit', { limit })}</Text>
      </View>
      <Meter
        fraction={user.usedMs / limitMs}
        isDanger={isOver}
        label={t('plan.used', { used, limit })}
      />
      <UsageNote user={user} />
    </Fieldset>
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm }
})
