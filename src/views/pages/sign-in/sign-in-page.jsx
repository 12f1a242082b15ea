import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectExpiredEmail } from '#core/session/index.js'
import { selectRecipientEmail } from '#core/sign-in/index.js'
import { PasteLinkSheet } from '#views/components/links/paste-link-sheet.jsx'

import { CodeStep } from './code-step.jsx'
import { EmailStep } from './email-step.jsx'

export function SignInPage () {
  const { t } = useTranslation()
  const expiredEmail = useSelector(selectExpiredEmail)
  const recipientEmail = useSelector(selectRecipientEmail)
  const [emailText, setEmailText] = useState(expiredEmail ?? '')
  const [isPasteSheetVisible, setIsPasteSheetVisible] = useState(false)

  return (
    <>
      {recipientEmail && <CodeStep email={recipientEmail} />}
      {!recipientEmail && (
        <EmailStep
          emailText={emailText}
          onChangeEmailText={setEmailText}
          onPasteLink={() => setIsPasteSheetVisible(true)}
        />
      )}
      <PasteLinkSheet
        isVisible={isPasteSheetVisible}
        tokenType='sign-in'
        message={t('signIn.pasteMessage')}
        onClose={() => setIsPasteSheetVisible(false)}
      />
    </>
  )
}
