import { once } from 'node:events'
import { createServer } from 'node:http'

// Its mock registers hooks, so it must load before the tests start.
import '@dr.pogodin/react-native-fs'
import { render, screen, waitFor } from '@testing-library/react-native'
import { AppRegistry } from 'react-native'
import { getGenericPassword } from 'react-native-keychain'

import { encodeStoredValue } from '#core/storage/index.js'
import { LibraryPage } from '#views/pages/library/library-page.jsx'
import { SignInPage } from '#views/pages/sign-in/sign-in-page.jsx'

import { getServerUrl } from '../../src/config.js'

jest.mock('../../src/config.js')
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: { registerComponent: jest.fn(), registerHeadlessTask: jest.fn() }
}))

const USER = { id: 'user-id', displayName: 'Mara', plan: 'free', usedMs: 0, limitSeconds: 1800 }
const WAIT_OPTIONS = { timeout: 60_000 }

// Keeps the app away from an `npm run dev` on this machine. It never responds, so no request
// changes the state after a test has ended.
const unresponsiveServer = createServer()
let RootComponent

beforeAll(async () => {
  await once(unresponsiveServer.listen(0, '127.0.0.1'), 'listening')
  getServerUrl.mockReturnValue(`http://127.0.0.1:${unresponsiveServer.address().port}`)

  jest.requireActual('../../index.js')

  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall
  RootComponent = getRootComponent()
})

afterAll(() => {
  unresponsiveServer.closeAllConnections()
  return once(unresponsiveServer.close(), 'close')
})

test('index.js opens Sign-in on a new phone', async () => {
  render(<RootComponent />)

  await waitFor(() => expect(screen.UNSAFE_queryByType(SignInPage)).not.toBeNull(), WAIT_OPTIONS)
})

test('index.js opens the Library when the keychain holds a session', async () => {
  const password = encodeStoredValue({ token: 'token', user: USER })
  getGenericPassword.mockImplementation(async ({ service }) =>
    service === 'app.takesheet.session' && { password })

  render(<RootComponent />)

  await waitFor(() => expect(screen.UNSAFE_queryByType(LibraryPage)).not.toBeNull(), WAIT_OPTIONS)
})
