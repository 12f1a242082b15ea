export function RecentlyDeletedPage () {
  return null
}
