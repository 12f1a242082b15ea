import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useParams } from 'react-router-native'

import { LIBRARY_PATH, getAlbumPath, getSeatCodePath } from '#core/navigation/index.js'
import { parseSeatCode, redeemSeatCode } from '#core/seats/index.js'
import { SPACING } from '#styles/index.js'
import { Button, ErrorText, PageHeading, Text, TextField } from '#views/components/index.js'
import { BenefitList } from '#views/components/plan/benefit-list.jsx'
import { SeatCodeCard } from '#views/components/plan/seat-code-card.jsx'
import { useDoublePressGuard } from '#views/hooks/use-double-press-guard.js'
import { useOperation } from '#views/hooks/use-operation.js'
import { PageHeader, PageLayout } from '#views/layouts/index.js'
import { useIsFocused, useNavigation } from '#views/navigation/index.js'

// Retrying the same code cannot succeed after these.
const PERMANENT_ERROR_CODES = ['seat_code_invalid', 'own_seat_code']

function SeatCodeLayout ({ introduction, footer, children }) {
  const { t } = useTranslation()

  return (
    <PageLayout
      isScrollable
      header={<PageHeader closeIcon='close' />}
      footer={footer}
      contentStyle={styles.content}
    >
      <PageHeading>{t('seats.redeemTitle')}</PageHeading>
      <Text variant='paragraph' colour='textMuted'>{introduction}</Text>
      {children}
      <BenefitList audience='student' />
    </PageLayout>
  )
}

function LinkedCodeButtons ({ code, redemption }) {
  const { t } = useTranslation()
  const { goBack, replacePage } = useNavigation()
  const { errorCode, isPending, runOperation } = redemption
  const anotherCodeProps = {
    label: t('seats.anotherCode'), onPress: () => replacePage(getSeatCodePath(''))
  }
  const dismissButton = <Button variant='ghost' label={t('common.notNow')} onPress={goBack} />

  if (PERMANENT_ERROR_CODES.includes(errorCode)) {
    return <><Button variant='accent' {...anotherCodeProps} />{dismissButton}</>
  }

  return (
    <>
      <Button
        variant={errorCode ? 'solid' : 'accent'}
        label={t(errorCode ? 'common.retry' : 'seats.redeem')}
        isBusy={isPending}
        onPress={() => runOperation(code)}
      />
      {errorCode ? <Button {...anotherCodeProps} /> : dismissButton}
    </>
  )
}

/** Anyone can send a link, so it is redeemed only once the user agrees. */
function LinkedCode ({ code, redemption }) {
  const { t } = useTranslation()
  const footer = <LinkedCodeButtons code={code} redemption={redemption} />

  return (
    <SeatCodeLayout introduction={t('seats.linkIntroduction')} footer={footer}>
      <SeatCodeCard code={code}>
        <ErrorText message={redemption.errorMessage} align='center' />
      </SeatCodeCard>
    </SeatCodeLayout>
  )
}

/** `initialText` is the part of a code that a truncated link held. */
function TypedCode ({ initialText, redemption }) {
  const { t } = useTranslation()
  const [text, setText] = useState(initialText)
  const [isSubmitted, setIsSubmitted] = useState(initialText !== '')
  const code = parseSeatCode(text)
  const errorMessage = code ? redemption.errorMessage : t('seats.wrongLength')
  const redeemOnce = useDoublePressGuard(redemption.runOperation)

  function changeText (nextText) {
    setText(nextText)
    setIsSubmitted(false)
  }

  function submitCode () {
    setIsSubmitted(true)
    if (code && !redemption.isPending) redeemOnce(code)
  }

  const footer = (
    <Button
      variant='accent'
      label={t('seats.redeem')}
      isBusy={redemption.isPending}
      onPress={submitCode}
    />
  )

  return (
    <SeatCodeLayout introduction={t('seats.typedIntroduction')} footer={footer}>
      <TextField
        label={t('seats.code')}
        placeholder={t('seats.codePlaceholder')}
        value={text}
        error={isSubmitted ? errorMessage : undefined}
        autoCapitalize='characters'
        autoComplete='off'
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint='go'
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
    </SeatCodeLayout>
  )
}

export function SeatCodePage () {
  const { code: linkedText = '' } = useParams()
  const { resetStack } = useNavigation()
  const isFocused = useIsFocused()
  const redemption = useOperation(redeemSeatCode)
  const albumId = redemption.result
  const linkedCode = parseSeatCode(linkedText)

  useEffect(() => {
    if (albumId && isFocused) resetStack([LIBRARY_PATH, getAlbumPath(albumId)])
  }, [albumId, isFocused, resetStack])

  if (linkedCode) return <LinkedCode code={linkedCode} redemption={redemption} />
  return <TypedCode initialText={linkedText} redemption={redemption} />
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg }
})
