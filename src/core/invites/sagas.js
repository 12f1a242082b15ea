export function * watchInvites () {}
