import { resolveLanguage } from '@takesheet/common/i18n.js'
import { SECOND_MS } from '@takesheet/common/time.js'
import { getTranslator } from '../i18n.js'
import { findNotification } from './messages.js'
import { deletePushToken, selectRecipientDevices } from './queries.js'
import { PUSH_DELIVERY_QUEUE } from './queues.js'

const MAX_RETRY_COUNT = 5

/** Each device gets its own job, so one device's retry sends no duplicate to the others. */
export function enqueueDeliveries ({ database, jobs }, event) {
  return database.transaction(async transaction => {
    const notification = await findNotification(transaction, event)
    if (!notification) return
    for (const { sessionId } of await selectRecipientDevices(transaction, notification.audience)) {
      await jobs.enqueueJob(transaction, PUSH_DELIVERY_QUEUE, { event, sessionId, retryCount: 0 })
    }
  })
}

/** The delay depends on the provider's response, so the queue's own retry policy cannot set it. */
function enqueueRetry ({ database, jobs }, delivery, retryDelayMs) {
  const retry = { ...delivery, retryCount: delivery.retryCount + 1 }
  const startAfter = retryDelayMs * 2 ** delivery.retryCount / SECOND_MS
  return database.transaction(transaction => {
    return jobs.enqueueJob(transaction, PUSH_DELIVERY_QUEUE, retry, { startAfter })
  })
}

/** Checks the session, the membership and the preference again on every attempt. */
export async function deliverPush (context, delivery) {
  const { database, log, pushSender } = context
  const { event, sessionId, retryCount } = delivery
  const notification = await findNotification(database, event)
  if (!notification) return
  const device = await selectRecipientDevices(database, notification.audience)
    .where({ sessionId })
    .first()
  if (!device) return

  const t = getTranslator(resolveLanguage([device.userLocale, device.deviceLocale]))
  const message = notification.renderMessage(t)
  const { status, reason, retryDelayMs } = await pushSender.sendMessage(device, message)

  if (status === 'unregistered') {
    await deletePushToken(database, device.token)
  } else if (status === 'retry' && retryCount < MAX_RETRY_COUNT) {
    await enqueueRetry(context, delivery, retryDelayMs)
  } else if (status !== 'sent') {
    log.error({ platform: device.platform, reason, retryCount }, 'push delivery failed')
  }
}
