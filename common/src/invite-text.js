import { formatNameList, getFirstName } from './names.js'
import { HOUR_MS, MINUTE_MS } from './time.js'

function formatFirstName (t, displayName) {
  return displayName ? getFirstName(displayName) : t('invite.unnamedMember')
}

function formatExpiry (t, expiresAt) {
  const remainingMs = new Date(expiresAt) - Date.now()
  if (remainingMs >= HOUR_MS) {
    return t('invite.expiresInHours', { hours: Math.round(remainingMs / HOUR_MS) })
  }
  // The server decides when an invite expires, and a phone's clock can be ahead of it.
  return t('invite.expiresInMinutes', { minutes: Math.max(1, Math.ceil(remainingMs / MINUTE_MS)) })
}

/** Returns the sentences of an invite's preview, for the app and for the web page. */
export function describeInvite (t, { inviterName, members, expiresAt }) {
  const memberNames = members.map(member => formatFirstName(t, member.displayName))
  return {
    inviterText: t('invite.inviter', { name: formatFirstName(t, inviterName) }),
    membersText: t('invite.members', { names: formatNameList(t, memberNames) }),
    termsText: `${t('invite.isFree')} ${formatExpiry(t, expiresAt)}`
  }
}
