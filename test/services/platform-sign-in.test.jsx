import { appleAuth } from '@invertase/react-native-apple-authentication'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { NativeModules, Platform } from 'react-native'

// Only a relative path without an extension resolves to the platform's file.
import { createIdentityService } from '../../src/services/identity'
import { PlatformSignInButton } from '../../src/services/platform-sign-in-button'

const identity = createIdentityService()

test("names the platform's provider", () => {
  expect(identity.provider).toBe(Platform.select({ ios: 'apple', android: 'google' }))
})

test('the button reports a press', () => {
  const handlePress = jest.fn()
  render(<PlatformSignInButton label='Sign in' isDark={false} onPress={handlePress} />)

  fireEvent.press(screen.getByLabelText('Sign in'))

  expect(handlePress).toHaveBeenCalledTimes(1)
})

if (Platform.OS === 'ios') {
  const performRequest = jest.spyOn(appleAuth, 'performRequest')

  test('passes the nonce unhashed, because the library hashes it', async () => {
    performRequest.mockResolvedValueOnce({ identityToken: 'token', fullName: null })

    await identity.requestCredential('nonce')

    expect(performRequest.mock.lastCall[0].nonce).toBe('nonce')
  })

  test('joins the name of a first authorization', async () => {
    performRequest.mockResolvedValueOnce({ fullName: { givenName: 'Liis', familyName: 'Tamm' } })

    const { displayName } = await identity.requestCredential('nonce')

    expect(displayName).toBe('Liis Tamm')
  })

  test('has no name on a later authorization', async () => {
    performRequest.mockResolvedValueOnce({ fullName: { givenName: null, familyName: null } })

    const { displayName } = await identity.requestCredential('nonce')

    expect(displayName).toBeUndefined()
  })

  test('resolves with null when the user cancels', async () => {
    performRequest.mockRejectedValueOnce({ code: appleAuth.Error.CANCELED })

    expect(await identity.requestCredential('nonce')).toBeNull()
  })

  test('rejects on any other error', async () => {
    const error = { code: appleAuth.Error.FAILED }
    performRequest.mockRejectedValueOnce(error)

    await expect(identity.requestCredential('nonce')).rejects.toBe(error)
  })
}

if (Platform.OS === 'android') {
  test('passes the nonce to Google', async () => {
    await identity.requestCredential('nonce')

    expect(NativeModules.GoogleSignIn.requestCredential).toHaveBeenCalledWith('nonce')
  })
}
