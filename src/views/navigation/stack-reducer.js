// The page stack. Each entry is `{ key, path, status }`, lowest first, and its status is one of:
//   opening   sliding in
//   open      at rest, covering every entry below
//   swiping   following the user's finger
//   closing   removed from the stack, and sliding out
//   replaced  removed from the stack, and kept until the entries above it have opened

export function createStack (paths) {
  return {
    entries: paths.map((path, key) => ({ key, path, status: 'open' })),
    nextKey: paths.length
  }
}

export function getActiveEntries ({ entries }) {
  return entries.filter(({ status }) => status !== 'closing' && status !== 'replaced')
}

function setPaths (stack, paths) {
  const activeEntries = getActiveEntries(stack)
  const mismatchIndex = activeEntries.findIndex((entry, index) => entry.path !== paths[index])
  const keptCount = mismatchIndex === -1 ? activeEntries.length : mismatchIndex
  const addedEntries = paths
    .slice(keptCount)
    .map((path, index) => ({ key: stack.nextKey + index, path, status: 'opening' }))
  // Of the removed entries, only the top one is visible and needs a transition.
  const leavingEntries = activeEntries
    .slice(keptCount)
    .slice(-1)
    .map(entry => ({ ...entry, status: addedEntries.length > 0 ? 'replaced' : 'closing' }))
  const closingEntries = stack.entries.filter(({ status }) => status === 'closing')

  return {
    entries: [
      ...activeEntries.slice(0, keptCount),
      ...leavingEntries,
      ...closingEntries,
      ...addedEntries
    ],
    nextKey: stack.nextKey + addedEntries.length
  }
}

function changeStatus (stack, key, fromStatus, toStatus) {
  const entries = stack.entries.map(entry => (
    entry.key === key && entry.status === fromStatus ? { ...entry, status: toStatus } : entry
  ))
  return { ...stack, entries }
}

function removeEntries (stack, isRemoved) {
  return { ...stack, entries: stack.entries.filter(entry => !isRemoved(entry)) }
}

function appendPath (paths, path) {
  return paths.at(-1) === path ? paths : [...paths, path]
}

export function reduceStack (stack, action) {
  const paths = getActiveEntries(stack).map(entry => entry.path)
  switch (action.type) {
    case 'push':
      return setPaths(stack, appendPath(paths, action.path))
    case 'replace':
      return setPaths(stack, appendPath(paths.slice(0, -1), action.path))
    case 'pop':
      return paths.length > 1 ? setPaths(stack, paths.slice(0, -1)) : stack
    case 'reset':
      return setPaths(stack, action.paths)
    case 'startSwipe':
      return changeStatus(stack, action.key, 'open', 'swiping')
    case 'cancelSwipe':
      return changeStatus(stack, action.key, 'swiping', 'opening')
    case 'finishOpening':
      return removeEntries(
        changeStatus(stack, action.key, 'opening', 'open'),
        entry => entry.status === 'replaced'
      )
    case 'finishClosing':
      return removeEntries(stack, entry => entry.key === action.key)
    default:
      throw new Error(`Unknown stack action type ${action.type}`)
  }
}
