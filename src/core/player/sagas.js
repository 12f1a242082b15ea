export function * watchPlayer () {}
