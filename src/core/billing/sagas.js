export function * watchBilling () {}
