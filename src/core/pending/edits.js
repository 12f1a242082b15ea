// Describes a queued mutation for the list of what is waiting.

// These mutations carry `changes`, whose field tells what the user did.
const KINDS_BY_TYPE = {
  updateTake: { name: 'renameTake', colour: 'setTakeColour' },
  updateTrack: { title: 'renameTrack' },
  updateProfile: { displayName: 'renameUser' }
}

/** Returns a key of the `offline.edits` translations. */
export function getEditKind ({ type, payload }) {
  const [fieldName] = Object.keys(payload.changes ?? {})
  return KINDS_BY_TYPE[type]?.[fieldName] ?? type
}

/** Returns the text that the user typed, or else the name of what the edit changes in `album`. */
export function getEditSubject ({ payload }, album) {
  const { body, title, changes = {}, takeId, trackId } = payload
  const typedText = body ?? title ?? changes.name ?? changes.title ?? changes.displayName
  return typedText ??
    album?.takesById[takeId]?.name ??
    album?.tracksById[trackId]?.title ??
    album?.title
}
