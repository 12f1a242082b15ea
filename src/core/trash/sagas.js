export function * watchTrash () {}
