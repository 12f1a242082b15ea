export function FloatingRecordButton () {
  return null
}
