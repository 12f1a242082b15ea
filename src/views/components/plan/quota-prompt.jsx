export function QuotaPrompt () {
  return null
}
