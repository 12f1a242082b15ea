import { NativeModules } from 'react-native'

import { getServerUrl, RELEASE_SERVER_URL } from '../../src/config.js'

afterEach(() => { globalThis.__DEV__ = true })

test.each([
  ['a simulator', 'localhost'],
  ['an emulator', '10.0.2.2'],
  ['a phone', '192.168.1.20']
])('a debug build on %s uses the host of Metro', (description, host) => {
  const scriptURL = `http://${host}:8081/index.bundle?platform=ios`
  NativeModules.SourceCode.getConstants.mockReturnValueOnce({ scriptURL })

  expect(getServerUrl()).toBe(`http://${host}:3000`)
})

test('a release build uses the configured address', () => {
  globalThis.__DEV__ = false

  expect(getServerUrl()).toBe(RELEASE_SERVER_URL)
})
