import NetInfo from '@react-native-community/netinfo'
import { AccessibilityInfo, AppState } from 'react-native'
import { setGenericPassword } from 'react-native-keychain'

import { createAppState } from '#services/app-state.js'
import { createKeyValueStorage } from '#services/key-value-storage.js'
import { createKeychain } from '#services/keychain.js'
import { createNetwork } from '#services/network.js'
import { createScreenReader } from '#services/screen-reader.js'
import { collectEvents, emitNativeEvent } from '#test/helpers/jest/native-events.js'

describe('keychain', () => {
  test('has no secret on a new phone', async () => {
    expect(await createKeychain().readSecret('session')).toBeNull()
  })

  test('keeps the secret on this device, readable while locked', async () => {
    await createKeychain().writeSecret('session', 'token')

    const [, , options] = setGenericPassword.mock.lastCall
    expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly')
  })

  test('rejects when the secret was not stored', async () => {
    setGenericPassword.mockResolvedValueOnce(false)

    await expect(createKeychain().writeSecret('session', 'token')).rejects.toThrow('failed')
  })
})

test('key-value storage lists only the keys that remain', async () => {
  const storage = createKeyValueStorage()
  await storage.writeValue('kept', '1')
  await storage.writeValue('removed', '2')

  await storage.removeValue('removed')

  expect(await storage.listKeys()).toEqual(['kept'])
})

describe('network', () => {
  test('turns off the probe of a third-party server', () => {
    createNetwork()

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
  })

  test.each([
    [{ type: 'cellular', isConnected: true }, { isConnected: true, isCellular: true }],
    [{ type: 'none', isConnected: false }, { isConnected: false, isCellular: false }],
    [{ type: 'unknown', isConnected: null }, { isConnected: true, isCellular: false }]
  ])('reports %j as %j', (state, expectedStatus) => {
    const statuses = collectEvents(createNetwork().subscribeToStatus)

    NetInfo.addEventListener.mock.lastCall[0](state)

    expect(statuses).toEqual([expectedStatus])
  })
})

describe('screen reader', () => {
  afterEach(() => jest.useRealTimers())

  test('moves the focus only to a view that is still mounted', () => {
    jest.useFakeTimers()
    const mountedView = { isConnected: true }

    createScreenReader().moveFocus(mountedView)
    createScreenReader().moveFocus({ isConnected: false })
    jest.runAllTimers()

    expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls).toEqual([[mountedView, 'focus']])
  })

  test.each([
    [false, 8000],
    [true, 32_000]
  ])('when enabled is %s, recommends %i ms for 8 s', async (isEnabled, expectedTimeoutMs) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isEnabled)
    AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementationOnce(timeoutMs => timeoutMs)

    expect(await createScreenReader().getRecommendedTimeoutMs(8000)).toBe(expectedTimeoutMs)
  })
})

describe('app state', () => {
  async function collectActivity (states, initialState = 'active') {
    AppState.currentState = initialState
    const activity = collectEvents(createAppState().subscribeToActivity)
    for (const state of states) await emitNativeEvent(AppState.addEventListener, 'change', state)
    return activity
  }

  test('reports leaving and returning once each', async () => {
    expect(await collectActivity(['inactive', 'background', 'active'])).toEqual([false, true])
  })

  test('reports a start in the background', async () => {
    expect(await collectActivity([], 'background')).toEqual([false])
  })

  test('stays active under a system prompt', async () => {
    expect(await collectActivity(['inactive', 'active'])).toEqual([])
  })
})
