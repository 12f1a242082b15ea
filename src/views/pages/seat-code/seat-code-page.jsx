export function SeatCodePage () {
  return null
}
