import { act, render, screen } from '@testing-library/react-native'

import { createEmitter } from '#services/emitter.js'
import { createStreamPlayer } from '#services/stream-player.jsx'
import { mockVideoHandle } from '#test/helpers/jest/mock-video.js'
import { collectEvents } from '#test/helpers/jest/native-events.js'

const SOURCE = { uri: 'file:///take.m4a', positionMs: 1500, metadata: { title: 'Take 1' } }
const NATIVE_PAUSE = { isPlaying: false, isSeeking: false }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function createLoadingPlayer () {
  const sessionEvents = createEmitter()
  const { streamPlayer, StreamPlayerHost } = createStreamPlayer(sessionEvents)
  render(<StreamPlayerHost />)
  streamPlayer.loadSource(SOURCE)
  return { streamPlayer, sessionEvents, video: screen.root.props }
}

/** Returns a player that has played for a second, and the events that it emits from then on. */
function createPlayingPlayer () {
  const player = createLoadingPlayer()
  player.video.onLoad({ duration: 60 })
  player.streamPlayer.startPlayback()
  jest.advanceTimersByTime(1000)
  jest.clearAllMocks()
  return { ...player, events: collectEvents(player.streamPlayer.subscribeToEvents) }
}

test('reports the duration in milliseconds', () => {
  const { streamPlayer, video } = createLoadingPlayer()
  const events = collectEvents(streamPlayer.subscribeToEvents)

  video.onLoad({ duration: 2.5 })

  expect(events).toEqual([{ type: 'loaded', durationMs: 2500 }])
})

test('reports the start position until the source has loaded', async () => {
  const { streamPlayer } = createLoadingPlayer()

  expect(await streamPlayer.getPositionMs()).toBe(SOURCE.positionMs)
})

test('defers a seek until the source has loaded', async () => {
  const { streamPlayer, video } = createLoadingPlayer()
  await streamPlayer.seekTo(4000)

  video.onLoad({ duration: 60 })

  expect(mockVideoHandle.seek.mock.calls).toEqual([[4]])
})

test('clears the source before loading the same one again', () => {
  const { streamPlayer } = createPlayingPlayer()

  streamPlayer.loadSource(SOURCE)

  const uris = mockVideoHandle.setSource.mock.calls.map(([source]) => source.uri)
  expect(uris).toEqual(['', SOURCE.uri])
})

test('completes a seek for which the library sends no event', async () => {
  const { streamPlayer } = createPlayingPlayer()
  const handleCompletion = jest.fn()

  streamPlayer.seekTo(0).then(handleCompletion)
  await jest.runAllTimersAsync()

  expect(handleCompletion).toHaveBeenCalled()
})

test('reports a pause from the lock screen', async () => {
  const { video, events } = createPlayingPlayer()

  await video.onPlaybackStateChanged(NATIVE_PAUSE)

  expect(events).toEqual([{ type: 'playStateChanged', isPlaying: false }])
})

test('does not report the late result of its own pause', async () => {
  const { streamPlayer, video, events } = createPlayingPlayer()
  streamPlayer.pausePlayback()
  streamPlayer.startPlayback()

  await video.onPlaybackStateChanged(NATIVE_PAUSE)

  expect(events).toEqual([])
})

test('does not report a stop for buffering as a pause', async () => {
  const { video, events } = createPlayingPlayer()

  const stateChange = video.onPlaybackStateChanged(NATIVE_PAUSE)
  video.onBuffer({ isBuffering: true })
  await stateChange

  expect(events).toEqual([{ type: 'buffering', isBuffering: true }])
})

test('pauses at the end, so that a later seek stays silent', () => {
  const { video } = createPlayingPlayer()

  video.onEnd()

  expect(mockVideoHandle.pause).toHaveBeenCalled()
})

test('ignores the end of the previous source while the next one loads', () => {
  const { streamPlayer, video, events } = createPlayingPlayer()
  streamPlayer.loadSource({ ...SOURCE, uri: 'file:///next-take.m4a' })

  video.onEnd()

  expect(events).toEqual([])
})

test.each([
  ['Android', { errorString: 'Source error' }],
  ['iOS', { localizedDescription: 'Source error' }]
])('reports the message of an %s error', (platformName, error) => {
  const { video, events } = createPlayingPlayer()

  video.onError({ error })

  expect(events).toEqual([{ type: 'failed', message: 'Source error' }])
})

test('passes unplugged headphones on to the audio session', () => {
  const { sessionEvents, video } = createPlayingPlayer()
  const events = collectEvents(sessionEvents.subscribe)

  video.onAudioBecomingNoisy()

  expect(events).toEqual([{ type: 'headphonesDisconnected' }])
})

test('plays in the background, with lock-screen controls', () => {
  const { video } = createPlayingPlayer()

  expect(video).toMatchObject({ playInBackground: true, showNotificationControls: true })
})

test('releases the lock-screen controls when they are disabled', () => {
  const { streamPlayer } = createPlayingPlayer()

  act(() => streamPlayer.setLockScreenEnabled(false))

  expect(screen.root.props.showNotificationControls).toBe(false)
})
