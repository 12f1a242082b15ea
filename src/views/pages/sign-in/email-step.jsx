import { parseLink } from '@takesheet/common/links.js'
import { isValidEmail, normalizeEmail } from '@takesheet/common/text.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { openLink } from '#core/links/index.js'
import { sendSignInEmail, signInWithPlatform } from '#core/sign-in/index.js'
import { getErrorMessageKeys } from '#core/toasts/index.js'
import { SPACING, useTheme } from '#styles/index.js'
import { Button, ErrorText, Text, TextField, TextLink } from '#views/components/index.js'
import { LegalLinks } from '#views/components/links/legal-links.jsx'
import { useDelayedFlag } from '#views/hooks/use-delayed-flag.js'
import { useDoublePressGuard } from '#views/hooks/use-double-press-guard.js'
import { useOperation } from '#views/hooks/use-operation.js'
import { useServices } from '#views/hooks/use-services.js'

import { SignInLayout } from './sign-in-layout.jsx'
import { SignInNotice } from './sign-in-notice.jsx'

function EmailForm ({ text, onChangeText }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { isPending, runOperation } = useOperation(sendSignInEmail)
  const [{ isInvalid, errorCode }, setFailure] = useState({})

  function changeText (nextText) {
    onChangeText(nextText)
    setFailure({})
  }

  const sendEmail = useDoublePressGuard(async email => {
    const outcome = await runOperation(email)
    setFailure({ errorCode: outcome.errorCode })
  })

  function handleSubmit () {
    const link = parseLink(text)
    const email = normalizeEmail(text)
    if (link) {
      changeText('')
      dispatch(openLink(link))
    } else if (!isValidEmail(email)) {
      setFailure({ isInvalid: true })
    } else if (!isPending) {
      sendEmail(email)
    }
  }

  return (
    <View style={styles.group}>
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        value={text}
        error={isInvalid ? t('signIn.emailInvalid') : null}
        inputMode='email'
        autoCapitalize='none'
        autoComplete='email'
        autoCorrect={false}
        enterKeyHint='send'
        onChangeText={changeText}
        onSubmitEditing={handleSubmit}
      />
      <ErrorText message={errorCode && t(getErrorMessageKeys(errorCode))} />
      <Button
        isRepeatable
        variant='accent'
        label={t(errorCode === 'offline' ? 'common.retry' : 'signIn.sendEmail')}
        isBusy={isPending}
        onPress={handleSubmit}
      />
    </View>
  )
}

function PlatformSignIn () {
  const { t } = useTranslation()
  const { isDark } = useTheme()
  const { identity, components: { PlatformSignInButton } } = useServices()
  const { isPending, errorMessage, runOperation } = useOperation(signInWithPlatform)
  // The platforms' own buttons have no busy state.
  const hasSpinner = useDelayedFlag(isPending)

  function handlePress () {
    if (!isPending) runOperation()
  }

  return (
    <View style={styles.group}>
      {hasSpinner && <Button isBusy variant='solid' label={t('signIn.signingIn')} />}
      {!hasSpinner && (
        <PlatformSignInButton
          label={t(`signIn.providers.${identity.provider}`)}
          isDark={isDark}
          onPress={handlePress}
        />
      )}
      <ErrorText message={errorMessage} />
    </View>
  )
}

export function EmailStep ({ emailText, onChangeEmailText, onPasteLink }) {
  const { t } = useTranslation()

  return (
    <SignInLayout notice={<SignInNotice />}>
      <EmailForm text={emailText} onChangeText={onChangeEmailText} />
      <Text variant='detail' colour='textMuted' align='center' style={styles.separator}>
        {t('signIn.or')}
      </Text>
      <PlatformSignIn />
      <TextLink
        icon='link-variant'
        variant='detailBold'
        colour='textPrimary'
        label={t('library.pasteLink')}
        onPress={onPasteLink}
      />
      <Text variant='detail' colour='textMuted' align='center'>{t('signIn.legalNote')}</Text>
      <LegalLinks style={styles.legalLinks} />
    </SignInLayout>
  )
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  separator: { marginVertical: SPACING.xs },
  // The links' touch targets are taller than their text.
  legalLinks: { marginTop: -SPACING.lg, marginBottom: -SPACING.sm }
})
