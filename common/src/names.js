const MAX_LISTED_NAME_COUNT = 4
// Spanish writes "e" instead of "y" before the sound /i/: "Mara e Inés", but "Mara y Hierro".
const LEADING_I_SOUND_PATTERN = /^(h?[ií](?![aeou]))/i

function hasCasedLetter (text) {
  return text.toLowerCase() !== text.toUpperCase()
}

/** Skips a leading emoji. A name in a script without letter case is returned whole. */
export function getFirstName (displayName) {
  return displayName.split(/\s/).find(hasCasedLetter) ?? displayName
}

export function getInitial (displayName) {
  const characters = [...displayName]
  return (characters.find(hasCasedLetter) ?? characters[0]).toUpperCase()
}

/** Returns "Mara, Javi and Kim", or "Mara, Javi, Liis and 5 others" past `maxNameCount` names. */
export function formatNameList (t, names, maxNameCount = MAX_LISTED_NAME_COUNT) {
  if (names.length <= 1) return names.join('')
  const leadingCount = Math.min(names.length, maxNameCount) - 1
  const leadingNames = names.slice(0, leadingCount).join(', ')
  if (names.length > maxNameCount) {
    return `${leadingNames} ${t('common.andOthers', { count: names.length - leadingCount })}`
  }
  const lastName = names.at(-1)
  const conjunction = LEADING_I_SOUND_PATTERN.test(lastName)
    ? t('common.andBeforeISound')
    : t('common.and')
  return `${leadingNames} ${conjunction} ${lastName}`
}
