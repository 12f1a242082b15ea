/** Waits for a batch of imports to end, then enqueues one event for it. */
export const IMPORT_BATCH_QUEUE = 'collect-import-batch'
/** Delivers one event to one device. */
export const PUSH_DELIVERY_QUEUE = 'deliver-push'
/** Enqueues one event's delivery for each recipient's device. */
export const NOTIFICATION_QUEUE = 'notify-members'
