import { NativeModules } from 'react-native'

export function createIdentityService () {
  const { GoogleSignIn } = NativeModules

  return {
    provider: 'google',
    /** Resolves with `{ identityToken, displayName? }`, or null when the user cancels. */
    requestCredential: nonce => GoogleSignIn.requestCredential(nonce)
  }
}
