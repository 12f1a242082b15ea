export function * watchSeats () {}
