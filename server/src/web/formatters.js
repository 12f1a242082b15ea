import { formatNameList, getFirstName } from '@takesheet/common/names.js'
import { HOUR_MS, MINUTE_MS } from '@takesheet/common/time.js'

import { getTranslator } from '../i18n.js'

/** Returns the text functions that templates use, bound to `language`. */
export function createFormatters (language) {
  const t = getTranslator(language)

  function formatFirstName (displayName) {
    return displayName ? getFirstName(displayName) : t('web.invite.unnamedMember')
  }

  function formatMemberNames (members) {
    return formatNameList(t, members.map(member => formatFirstName(member.displayName)))
  }

  function formatExpiry (expiresAt) {
    const remainingMs = expiresAt - Date.now()
    if (remainingMs >= HOUR_MS) {
      return t('web.invite.expiresInHours', { hours: Math.round(remainingMs / HOUR_MS) })
    }
    return t('web.invite.expiresInMinutes', { minutes: Math.ceil(remainingMs / MINUTE_MS) })
  }

  return { t, formatFirstName, formatMemberNames, formatExpiry }
}
