/** Returns the message for a `text` of more than `maxLength` code points, or null. */
export function getLengthError (t, text, maxLength) {
  return [...text].length > maxLength ? t('common.textTooLong', { maxLength }) : null
}

/** Returns why the trimmed `text` of a required field is refused, or null. */
export function getValidationError (t, text, maxLength) {
  return text === '' ? t('common.textRequired') : getLengthError(t, text, maxLength)
}
