export function * watchAccount () {}
