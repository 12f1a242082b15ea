export function DestinationPrompt () {
  return null
}
