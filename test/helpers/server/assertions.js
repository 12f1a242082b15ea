import assert from 'node:assert/strict'

export function assertApiError (response, expectedStatus, expectedCode) {
  assert.deepEqual(
    { status: response.status, code: response.data.code },
    { status: expectedStatus, code: expectedCode }
  )
}

export function assertInvalidField (response, expectedField) {
  assertApiError(response, 400, 'invalid_request')
  assert.equal(response.data.field, expectedField)
}

/** Compares only the fields that `expectedFields` has. */
export function assertFields (actual, expectedFields) {
  const actualEntries = Object.keys(expectedFields).map(name => [name, actual[name]])
  assert.deepEqual(Object.fromEntries(actualEntries), expectedFields)
}
