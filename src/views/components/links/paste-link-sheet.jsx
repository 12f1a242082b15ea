import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { openLink } from '#core/links/index.js'
import { Sheet, Text } from '#views/components/index.js'

import { PasteLinkForm } from './paste-link-form.jsx'

/** Opens a pasted link or seat code. `tokenType` is the link type of a bare token. */
export function PasteLinkSheet ({ isVisible, tokenType = 'invite', message, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  function handleSubmit (link) {
    onClose()
    dispatch(openLink(link))
  }

  return (
    <Sheet isPadded isVisible={isVisible} title={t('invite.paste.title')} onClose={onClose}>
      <Text variant='paragraph' colour='textMuted'>{message ?? t('invite.paste.message')}</Text>
      <PasteLinkForm
        tokenType={tokenType}
        submitLabel={t('common.continue')}
        onSubmit={handleSubmit}
      />
    </Sheet>
  )
}
