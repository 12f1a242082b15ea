import { HOUR_MS } from '@takesheet/common/time.js'
import { getMemberAlbum } from '../albums/access.js'
import { consumeRateLimit } from '../rate-limits/service.js'
import { getOwnUser } from '../users/service.js'

const REPORT_RATE_LIMIT = { maxCount: 10, windowMs: HOUR_MS }

/** Mails the operator. Text that users wrote goes only into the plain-text body. */
export async function reportAlbum ({ config, database, mailer }, { albumId, userId }, reason) {
  const album = await getMemberAlbum(database, { albumId, userId })
  const reporter = await getOwnUser(database, userId)
  await consumeRateLimit(database, {
    key: `report:${userId}`, limit: REPORT_RATE_LIMIT, errorCode: 'rate_limited'
  })
  await mailer.sendMail({
    to: config.operatorEmail ?? config.mailFrom,
    replyTo: reporter.email,
    subject: `Takesheet report: album ${albumId}`,
    text: [
      `Album: ${albumId} ${JSON.stringify(album.title)}`,
      `Reporter: ${userId} ${JSON.stringify(reporter.displayName)}`,
      '',
      reason
    ].join('\n')
  })
}
