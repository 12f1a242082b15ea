/** Returns why the trimmed `text` of a required field is refused, or null. */
export function getValidationError (t, text, maxLength) {
  if (text === '') return t('common.textRequired')
  if ([...text].length > maxLength) return t('common.textTooLong', { maxLength })
  return null
}
