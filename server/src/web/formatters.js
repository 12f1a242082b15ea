import { HOUR_MS, MINUTE_MS } from '@takesheet/common/time.js'

import { getTranslator } from '../i18n.js'

const MAX_LISTED_NAME_COUNT = 4

/** Returns the text functions that templates use, bound to `language`. */
export function createFormatters (language) {
  const t = getTranslator(language)

  function formatFirstName (displayName) {
    return displayName?.split(/\s/)[0] ?? t('web.invite.unnamedMember')
  }

  function formatInitial (displayName) {
    const [{ segment }] = new Intl.Segmenter(language).segment(displayName ?? '?')
    return segment.toLocaleUpperCase(language)
  }

  function formatMemberNames (members) {
    const names = members.map(member => formatFirstName(member.displayName))
    const listFormat = new Intl.ListFormat(language)
    if (names.length <= MAX_LISTED_NAME_COUNT) return listFormat.format(names)
    const leadingNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1)
    const others = t('common.andOthers', { count: names.length - leadingNames.length })
    return `${leadingNames.join(', ')} ${others}`
  }

  function formatExpiry (expiresAt) {
    const remainingMs = expiresAt - Date.now()
    if (remainingMs >= HOUR_MS) {
      return t('web.invite.expiresInHours', { hours: Math.round(remainingMs / HOUR_MS) })
    }
    return t('web.invite.expiresInMinutes', { minutes: Math.ceil(remainingMs / MINUTE_MS) })
  }

  return { t, formatFirstName, formatInitial, formatMemberNames, formatExpiry }
}
