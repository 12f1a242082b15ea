import parseAddresses from 'nodemailer/lib/addressparser'

import {
  DELETION_RETENTION_MS, INVITE_LIFETIME_MS, SIGN_IN_CODE_LIFETIME_MS
} from '@takesheet/common/limits.js'
import { getLimitMs } from '@takesheet/common/plans.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@takesheet/common/time.js'

/** Each key names a page in the `legal` translations. */
export const LEGAL_PAGE_KEY_BY_PATH = {
  '/privacy': 'privacy',
  '/terms': 'terms',
  '/delete-account': 'deleteAccount'
}

/** The texts take their figures from the constants that the server enforces. */
export function getLegalPage ({ publicUrl, operatorEmail, mailFrom }, pageKey) {
  const [{ address: contactEmail }] = parseAddresses(operatorEmail ?? mailFrom)
  return {
    template: 'legal',
    pageKey,
    contactEmail,
    values: {
      host: new URL(publicUrl).host,
      freeMinutes: getLimitMs('free') / MINUTE_MS,
      paidHours: getLimitMs('pro') / HOUR_MS,
      inviteHours: INVITE_LIFETIME_MS / HOUR_MS,
      retentionDays: DELETION_RETENTION_MS / DAY_MS,
      signInCodeMinutes: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS
    }
  }
}
