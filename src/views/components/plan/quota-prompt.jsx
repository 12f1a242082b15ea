import { sumNumbers } from '@takesheet/common/numbers.js'
import { getLimitMs } from '@takesheet/common/plans.js'
import { formatDuration } from '@takesheet/common/time.js'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { FREE_SPACE_PATH, PENDING_PATH, pushPage } from '#core/navigation/index.js'
import {
  dismissQuotaPrompt, selectIsQuotaPromptVisible, selectTakesWaitingForSpace
} from '#core/quota/index.js'
import { selectConfirmedUser } from '#core/session/index.js'
import { exportTake } from '#core/takes/index.js'
import { selectUnsentRecords } from '#core/uploads/index.js'
import { SPACING } from '#styles/index.js'
import { Button, Meter, Sheet, Text } from '#views/components/index.js'

import { ProOffer } from './pro-offer.jsx'

/** Freeing space cannot help takes that are longer than the whole plan. */
function getAlternative (takes, isOverPlanLimit) {
  if (!isOverPlanLimit) return { labelKey: 'plan.freeUpSpace', action: pushPage(FREE_SPACE_PATH) }
  const action = takes.length === 1
    ? exportTake({ take: takes[0], format: 'original' })
    : pushPage(PENDING_PATH)
  return { labelKey: 'track.export', action }
}

function RefusedUsage ({ user, takes }) {
  const { t } = useTranslation()
  const limitMs = getLimitMs(user.plan)
  const durationMs = sumNumbers(takes.map(take => take.durationMs))
  const usageText =
    t('plan.used', { used: formatDuration(user.usedMs), limit: formatDuration(limitMs) })

  return (
    <>
      <Meter isDanger fraction={(user.usedMs + durationMs) / limitMs} label={usageText} />
      <View style={styles.figures}>
        <Text variant='detail' colour='textMuted'>{usageText}</Text>
        {durationMs > 0 && (
          <Text variant='detail' colour='textMuted'>
            {t('plan.needed', { count: takes.length, duration: formatDuration(durationMs) })}
          </Text>
        )}
      </View>
    </>
  )
}

/** Offers an upgrade or an alternative, once for each batch of takes that the plan refuses. */
export function QuotaPrompt () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isVisible = useSelector(selectIsQuotaPromptVisible)
  const takes = useSelector(selectTakesWaitingForSpace, shallowEqual)
  const unsentRecords = useSelector(selectUnsentRecords)
  const user = useSelector(selectConfirmedUser)
  const [isOfferVisible, setIsOfferVisible] = useState(false)
  const chosenActionRef = useRef(null)

  const canUpgrade = user.plan === 'free'
  const isOverPlanLimit = takes.every(take => take.durationMs > getLimitMs(user.plan))
  const textKey = isOverPlanLimit ? 'plan.tooLong' : 'plan.noSpace'
  const alternative = getAlternative(takes, isOverPlanLimit)
  if (isOfferVisible && !canUpgrade) setIsOfferVisible(false)

  function dismissPrompt () {
    dispatch(dismissQuotaPrompt(unsentRecords.map(record => record.id)))
  }

  function showOffer () {
    dismissPrompt()
    setIsOfferVisible(true)
  }

  function chooseAlternative () {
    chosenActionRef.current = alternative.action
    dismissPrompt()
  }

  function runChosenAction () {
    if (chosenActionRef.current) dispatch(chosenActionRef.current)
    chosenActionRef.current = null
  }

  const footer = (
    <>
      {canUpgrade && <Button variant='accent' label={t('plan.upgradeToPro')} onPress={showOffer} />}
      <Button
        variant={canUpgrade ? 'outline' : 'accent'}
        label={t(alternative.labelKey)}
        onPress={chooseAlternative}
      />
      <Button variant='ghost' label={t('common.notNow')} onPress={dismissPrompt} />
    </>
  )

  return (
    <>
      <Sheet
        isPadded
        isVisible={isVisible}
        title={t(`${textKey}.title`, { count: takes.length })}
        footer={footer}
        onClose={dismissPrompt}
        onHidden={runChosenAction}
      >
        <RefusedUsage user={user} takes={takes} />
        <Text variant='paragraph'>{t(`${textKey}.message`, { count: takes.length })}</Text>
      </Sheet>
      <Sheet
        isPadded
        isVisible={isOfferVisible}
        title={t('plan.upgradeToPro')}
        onClose={() => setIsOfferVisible(false)}
      >
        <ProOffer />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md
  }
})
