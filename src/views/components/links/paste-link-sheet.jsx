export function PasteLinkSheet () {
  return null
}
