import { createFakeBillingService } from '../billing/fake-billing-service.js'
import { createFakeAudio } from './fake-audio.js'
import { createFakeDevice } from './fake-device.js'
import { createFakeFileSystem } from './fake-file-system.js'
import { createFakeSharing } from './fake-sharing.js'
import { createFakeSystem } from './fake-system.js'

const COMPONENTS = {
  LinearGradient: ({ children }) => children,
  RoutePicker: ({ children }) => children,
  PlatformSignInButton: () => null,
  StreamPlayerHost: () => null
}

/** Makes every method of `service` hang, as the calls of a killed process never return. */
function suspendService (service) {
  for (const methodName of Object.keys(service)) {
    service[methodName] = () => new Promise(() => {})
  }
}

/**
 * Returns in-memory fakes of every service, plus two fields for tests:
 * `device`, the phone's state, and `controls`, which emits the phone's events.
 */
export function createFakeServices (options = {}) {
  const { serverUrl, audioContext, platform = 'ios', device = createFakeDevice() } = options
  const files = createFakeFileSystem(device)
  const system = createFakeSystem({ device, platform })
  const sharing = createFakeSharing({ device, ...files.controls })
  const audio = createFakeAudio({ device, audioContext, ...files.controls })
  const fakeStore = options.billing ?? createFakeBillingService()
  const { setNextOutcome, approvePendingPurchases, ...billing } = fakeStore

  /** Cuts these services off from storage, and returns those of the next launch on `device`. */
  function restartApp () {
    suspendService(files.services.fileSystem)
    suspendService(system.services.keyValueStorage)
    suspendService(system.services.keychain)
    return createFakeServices({ ...options, device, billing: fakeStore })
  }

  return {
    serverUrl,
    platform,
    billing,
    components: COMPONENTS,
    ...files.services,
    ...system.services,
    ...sharing.services,
    ...audio.services,
    device,
    controls: {
      ...files.controls,
      ...system.controls,
      ...sharing.controls,
      ...audio.controls,
      setNextPurchaseOutcome: setNextOutcome,
      approvePendingPurchases,
      restartApp
    }
  }
}
