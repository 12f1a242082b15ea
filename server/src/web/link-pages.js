// The pages that a browser shows for an invite, seat or sign-in link. Mail scanners and chat apps
// prefetch links, so a page only reads: it never joins an album or consumes a code.
import { HTTP_STATUS_BY_ERROR_CODE } from '@takesheet/common/error-codes.js'
import { SIGN_IN_CODE_LIFETIME_MS } from '@takesheet/common/limits.js'
import { buildAppLink, buildWebLink, parseLink } from '@takesheet/common/links.js'
import { getLimitMs } from '@takesheet/common/plans.js'
import { formatSeatCode, isSeatCode, normalizeSeatCode } from '@takesheet/common/seat-codes.js'
import { HOUR_MS, MINUTE_MS } from '@takesheet/common/time.js'

import { isLiveSignInCode } from '../auth/queries.js'
import { ApiError, createFieldError } from '../http/api-error.js'
import { getInvitePreview } from '../invites/service.js'
import { assertPoolActive, getPoolByCode } from '../seats/service.js'

const ERROR_PAGE_BY_CODE = {
  invite_expired: { messageKey: 'inviteExpired', icon: 'hourglass' },
  invite_invalid: { messageKey: 'inviteInvalid', icon: 'brokenLink' },
  seats_ended: { messageKey: 'seatsEnded', icon: 'hourglass' },
  seat_code_invalid: { messageKey: 'seatCodeInvalid', icon: 'brokenLink' },
  sign_in_code_invalid: { messageKey: 'signInCodeInvalid', icon: 'hourglass' },
  invalid_request: { messageKey: 'malformedLink', icon: 'brokenLink' },
  rate_limited: { messageKey: 'rateLimited', icon: 'hourglass' },
  internal_error: { messageKey: 'unavailable', icon: 'brokenLink' }
}

/** Parses the link as the app does, which ignores punctuation that a message added after it. */
function getLinkId (request) {
  const link = parseLink(request.server.context.config.publicUrl + request.url)
  if (!link) throw createFieldError('url', 'has no token or code')
  return link.id
}

/** A browser never hands a link on the current host to an app, so this one uses the other host. */
function findCrossHostLink (request, type, id) {
  const { publicUrl, alternateLinkUrl } = request.server.context.config
  if (!alternateLinkUrl) return null
  const { host, origin } = new URL(alternateLinkUrl)
  return buildWebLink(request.host === host ? publicUrl : origin, type, id)
}

export async function getInvitePage (request) {
  const token = getLinkId(request)
  return {
    template: 'invite',
    ...await getInvitePreview(request.server.context.database, { token }),
    openUrl: findCrossHostLink(request, 'invite', token) ?? buildAppLink('invite', token)
  }
}

/** Past the rate limit every code is accepted, so that this page cannot enumerate codes. */
async function assertRedeemableCode (database, { code, ipAddress }) {
  try {
    const pool = await getPoolByCode(database, { code, rateLimitKey: `seat-page:${ipAddress}` })
    assertPoolActive(pool)
  } catch (error) {
    if (error.code !== 'too_many_seat_attempts') throw error
  }
}

export async function getSeatPage (request) {
  const code = normalizeSeatCode(getLinkId(request))
  if (!isSeatCode(code)) throw new ApiError('seat_code_invalid', 'code is not a seat code')
  await assertRedeemableCode(request.server.context.database, { code, ipAddress: request.ip })
  return {
    template: 'seat',
    code: formatSeatCode(code),
    hours: getLimitMs('seat') / HOUR_MS,
    openUrl: findCrossHostLink(request, 'seat', code) ?? buildAppLink('seat', code)
  }
}

export async function getSignInPage (request) {
  const code = getLinkId(request)
  if (!await isLiveSignInCode(request.server.context.database, code)) {
    throw new ApiError('sign_in_code_invalid', 'code is unknown, used or expired')
  }
  // Another app can register the custom scheme, so a sign-in code never falls back to it.
  return { template: 'sign-in', code, openUrl: findCrossHostLink(request, 'sign-in', code) }
}

export function getErrorPage (error) {
  const code = error.code in ERROR_PAGE_BY_CODE ? error.code : 'internal_error'
  return {
    template: 'error',
    statusCode: HTTP_STATUS_BY_ERROR_CODE[code],
    signInCodeMinutes: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS,
    ...ERROR_PAGE_BY_CODE[code]
  }
}
