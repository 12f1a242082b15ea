import { formatSeatCode } from '@takesheet/common/seat-codes.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { FONTS, SPACING } from '#styles/index.js'
import { DisplayText, Text } from '#views/components/index.js'

import { PlanCard } from './plan-card.jsx'

const CODE_FONT_SIZE = 40

/** Shows `code` large enough to read across a room. A screen reader spells it out. */
export function SeatCodeCard ({ code, children }) {
  const { t } = useTranslation()

  return (
    <PlanCard style={styles.card}>
      <Text variant='label' colour='textMuted' align='center'>{t('seats.code')}</Text>
      <DisplayText
        testID='seat-code'
        role='heading'
        aria-label={[...code].join(' ')}
        size={CODE_FONT_SIZE}
        align='center'
        numberOfLines={1}
        style={styles.code}
      >
        {formatSeatCode(code)}
      </DisplayText>
      {children}
    </PlanCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  code: { fontFamily: FONTS.bold, letterSpacing: 2 }
})
