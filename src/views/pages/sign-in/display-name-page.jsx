import { MAX_DISPLAY_NAME_LENGTH } from '@takesheet/common/limits.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { updateProfile } from '#core/profile/index.js'
import { signOut } from '#core/session/index.js'
import { getValidationError } from '#views/components/fields/text-validation.js'
import { Button, MainHeading, Text, TextField, TextLink } from '#views/components/index.js'
import { useDoublePressGuard } from '#views/hooks/use-double-press-guard.js'

import { SignInLayout } from './sign-in-layout.jsx'

export function DisplayNamePage () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [text, setText] = useState('')
  const [isSubmitted, setIsSubmitted] = useState(false)
  const displayName = text.trim()
  const validationError = getValidationError(t, displayName, MAX_DISPLAY_NAME_LENGTH)
  const saveName = useDoublePressGuard(() => dispatch(updateProfile({ changes: { displayName } })))

  function handleSubmit () {
    setIsSubmitted(true)
    if (!validationError) saveName()
  }

  const introduction = (
    <>
      <MainHeading variant='title'>{t('signIn.nameTitle')}</MainHeading>
      <Text variant='paragraph' colour='textMuted'>{t('signIn.nameMessage')}</Text>
    </>
  )

  return (
    <SignInLayout introduction={introduction}>
      <TextField
        label={t('settings.name')}
        value={text}
        error={isSubmitted ? validationError : null}
        autoCapitalize='words'
        autoComplete='name'
        autoCorrect={false}
        enterKeyHint='done'
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button isRepeatable variant='accent' label={t('common.continue')} onPress={handleSubmit} />
      <TextLink label={t('signIn.useAnotherAccount')} onPress={() => dispatch(signOut())} />
    </SignInLayout>
  )
}
