export function ImportSheets () {
  return null
}
