import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOnline } from '#core/device/index.js'
import { copySeatCode, shareSeatLink } from '#core/seats/index.js'
import { PAGE_MARGIN, SPACING } from '#styles/index.js'
import {
  BalancedText, Banner, Button, ButtonRow, PageHeading, SectionHeader, Text
} from '#views/components/index.js'
import { PlanCard } from '#views/components/plan/plan-card.jsx'
import { SeatCodeCard } from '#views/components/plan/seat-code-card.jsx'

import { MAX_SEAT_COUNT } from './seat-offer.jsx'

function ShareCard ({ code }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <SeatCodeCard code={code}>
      <BalancedText variant='detail' colour='textMuted'>{t('seats.codeNote')}</BalancedText>
      <ButtonRow style={styles.buttons}>
        <Button
          icon='content-copy'
          label={t('seats.copy')}
          onPress={() => dispatch(copySeatCode())}
        />
        <Button
          variant='accent'
          icon='export-variant'
          label={t('seats.shareLink')}
          onPress={() => dispatch(shareSeatLink())}
        />
      </ButtonRow>
    </SeatCodeCard>
  )
}

function EndedCard ({ onRenew }) {
  const { t } = useTranslation()
  return (
    <PlanCard style={styles.endedCard}>
      <Text role='heading' variant='title'>{t('seats.endedTitle')}</Text>
      <Text variant='detail' colour='textMuted'>{t('seats.endedMessage')}</Text>
      <Button variant='accent' label={t('seats.renew')} onPress={onRenew} style={styles.buttons} />
    </PlanCard>
  )
}

function PoolBanner ({ suspendedCount }) {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)
  if (isOnline && suspendedCount === 0) return null

  return (
    <Banner
      icon={isOnline ? 'pause-circle-outline' : 'cloud-off-outline'}
      message={isOnline ? t('seats.suspendedNote', { count: suspendedCount }) : t('seats.offline')}
      style={styles.banner}
    />
  )
}

export function getOfferTitleKey ({ isActive, seats }) {
  if (!isActive) return 'seats.renew'
  return seats < MAX_SEAT_COUNT ? 'seats.moreSeats' : 'seats.changeSeats'
}

export function PoolHeader ({ pool, onShowOffer }) {
  const { t } = useTranslation()
  const { code, isActive, seats, students } = pool
  const takenCount = students.filter(student => !student.isSuspended).length
  const offerIcon = seats < MAX_SEAT_COUNT ? 'plus' : undefined

  return (
    <View>
      <View style={styles.top}>
        <View style={styles.headingLine}>
          <PageHeading style={styles.heading}>{t('seats.title')}</PageHeading>
          {isActive && (
            <Button
              isSmall
              icon={offerIcon}
              label={t(getOfferTitleKey(pool))}
              onPress={onShowOffer}
            />
          )}
        </View>
        {isActive ? <ShareCard code={code} /> : <EndedCard onRenew={onShowOffer} />}
      </View>
      <PoolBanner suspendedCount={isActive ? students.length - takenCount : 0} />
      {(isActive || students.length > 0) && (
        <SectionHeader
          title={t('seats.students')}
          detail={isActive && t('seats.taken', { takenCount, seatCount: seats })}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  top: { gap: SPACING.lg, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.sm },
  headingLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1 },
  buttons: { marginTop: SPACING.sm },
  endedCard: { gap: SPACING.sm },
  banner: { marginTop: SPACING.sm }
})
