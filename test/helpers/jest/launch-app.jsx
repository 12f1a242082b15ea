// Runs the whole app, with its sagas, on fake services and fixed responses.
import { render } from '@testing-library/react-native'
import { Button, Platform, View } from 'react-native'
import socketClient from 'socket.io-client'

import * as apiClient from '#core/api/client.js'
import { ApiError } from '#core/api/index.js'
import * as bufferEngine from '#core/player/buffer-engine.js'
import * as clickSagas from '#core/recorder/click-sagas.js'
import { SESSION_SECRET_NAME } from '#core/session/secrets.js'
import { encodeStoredValue } from '#core/storage/index.js'
import { createFakeServices } from '#test/helpers/services/index.js'
import { App } from '#views/app.jsx'

import { finishAnimations } from './render-view.jsx'

const COMPONENTS = {
  LinearGradient: View,
  RoutePicker: View,
  StreamPlayerHost: View,
  PlatformSignInButton: ({ label, onPress }) => <Button title={label} onPress={onPress} />
}

jest.spyOn(socketClient, 'io').mockReturnValue({ active: true, on () {}, disconnect () {} })
// These two need an AudioContext.
jest.spyOn(bufferEngine, 'runBufferEngine').mockImplementation(() => {})
jest.spyOn(clickSagas, 'playClick').mockImplementation(() => {})

/**
 * Returns the fake services. A response is an ApiError, a body, or a promise or a function of the
 * request that gives one.
 */
export async function launchApp ({
  user, responsesByPath = {}, defaultResponse = new ApiError({ code: 'offline' }), deviceState
} = {}) {
  jest.spyOn(apiClient, 'sendHttpRequest').mockImplementation(async (connection, request) => {
    const response = responsesByPath[request.path] ?? defaultResponse
    if (response instanceof ApiError) throw response
    return typeof response === 'function' ? response(request) : response
  })
  const services = createFakeServices({ serverUrl: 'https://server.test', platform: Platform.OS })
  const { secrets } = Object.assign(services.device, deviceState)
  if (user) secrets.set(SESSION_SECRET_NAME, encodeStoredValue({ token: 'token', user }))
  render(<App services={{ ...services, components: COMPONENTS }} />)
  await finishAnimations()
  return services
}
