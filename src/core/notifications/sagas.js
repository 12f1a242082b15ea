export function * watchNotifications () {}
