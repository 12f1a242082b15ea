import { appleAuth } from '@invertase/react-native-apple-authentication'

/** Apple supplies `fullName` only on the first authorization. */
function formatDisplayName (fullName) {
  return [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || undefined
}

/** The library hashes `nonce` with SHA-256, so the identity token holds the hash. */
async function requestCredential (nonce) {
  try {
    const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      nonce
    })
    return { identityToken, authorizationCode, displayName: formatDisplayName(fullName) }
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) return null
    throw error
  }
}

export function createIdentityService () {
  return { provider: 'apple', requestCredential }
}
