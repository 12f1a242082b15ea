export function DisplayNamePage () {
  return null
}
