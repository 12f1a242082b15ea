import uuidModule from 'react-native-uuid'

// The package is transpiled CommonJS. Babel unwraps its default export and Node does not.
const uuid = uuidModule.default ?? uuidModule

/** The result comes from Math.random, so it must never serve as a secret. */
export function createId () {
  return uuid.v4()
}
