export function * watchSystemIntegration () {}
