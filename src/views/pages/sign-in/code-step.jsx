import { SIGN_IN_CODE_LIFETIME_MS } from '@takesheet/common/limits.js'
import { MINUTE_MS } from '@takesheet/common/time.js'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { openLink } from '#core/links/index.js'
import { selectCodeAttempt, sendSignInEmail, setRecipientEmail } from '#core/sign-in/index.js'
import { showToast } from '#core/toasts/index.js'
import { Button, ButtonRow, ErrorText, MainHeading, Text } from '#views/components/index.js'
import { PasteLinkForm } from '#views/components/links/paste-link-form.jsx'
import { useOperation } from '#views/hooks/use-operation.js'
import { useBackInterceptor } from '#views/navigation/index.js'

import { SignInLayout } from './sign-in-layout.jsx'
import { SignInNotice } from './sign-in-notice.jsx'

/** Waits for the link that was sent to `email`. */
export function CodeStep ({ email }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const codeAttempt = useSelector(selectCodeAttempt)
  const resendOperation = useOperation(sendSignInEmail)

  function changeAddress () {
    dispatch(setRecipientEmail(null))
  }

  async function resendEmail () {
    const { errorCode } = await resendOperation.runOperation(email)
    if (!errorCode) dispatch(showToast({ messageKey: 'signIn.resent' }))
  }

  useBackInterceptor(changeAddress)

  const introduction = (
    <>
      <MainHeading variant='title'>{t('signIn.checkEmail')}</MainHeading>
      <Text variant='bodyBold' colour='accentText'>{email}</Text>
      <Text variant='paragraph' colour='textMuted'>
        {t('signIn.checkEmailMessage', { minutes: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS })}
      </Text>
    </>
  )

  return (
    <SignInLayout notice={<SignInNotice />} introduction={introduction}>
      <PasteLinkForm
        tokenType='sign-in'
        submitLabel={t('common.signIn')}
        isBusy={codeAttempt?.isPending}
        onSubmit={link => dispatch(openLink(link))}
      />
      <ErrorText message={resendOperation.errorMessage} />
      <ButtonRow>
        <Button
          label={t('signIn.resend')}
          isBusy={resendOperation.isPending}
          onPress={resendEmail}
        />
        <Button label={t('signIn.changeAddress')} onPress={changeAddress} />
      </ButtonRow>
    </SignInLayout>
  )
}
