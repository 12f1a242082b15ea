import { createNativeServices } from '#services/index.js'
import { describeServices } from '#test/helpers/services/describe-services.js'
import { createFakeServices } from '#test/helpers/services/index.js'

// test/e2e/preview-services.test.js compares the preview's stand-ins with the same fakes.
test('the phone adapters have the same members as the fakes', () => {
  const { device, controls, ...fakeServices } = createFakeServices({ serverUrl: '' })

  expect(describeServices(createNativeServices())).toEqual(describeServices(fakeServices))
})
