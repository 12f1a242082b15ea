export function * watchSignIn () {}
