export function * watchImports () {}

export function * watchIncomingShares () {}
