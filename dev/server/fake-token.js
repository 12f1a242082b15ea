import { ApiError } from '#server/http/api-error.js'

/** Parses the JSON that stands in for a signed token. Refuses invalid `text` with `errorCode`. */
export function parseFakeToken (text, requiredFields, errorCode) {
  let fields
  try {
    fields = JSON.parse(text)
  } catch (error) {
    throw new ApiError(errorCode, `Fake token is not JSON: ${error.message}`)
  }
  const missingField = requiredFields.find(name => !fields?.[name])
  if (missingField) throw new ApiError(errorCode, `Fake token has no ${missingField}`)
  return fields
}
