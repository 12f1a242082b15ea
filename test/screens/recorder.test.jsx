import { act, fireEvent, screen } from '@testing-library/react-native'
import { BackHandler, Platform, View } from 'react-native'
import { getAnimatedStyle } from 'react-native-reanimated'

import { RECORDER_PATH } from '#core/navigation/index.js'
import { setPreferences } from '#core/preferences/index.js'
import {
  enterCapturePhase, enterReviewPhase, selectIsRecorderBusy, selectStopReason, setBeatClock,
  setHeadphonesConnected, setMicrophoneDenied, showRecorder
} from '#core/recorder/index.js'
import { addUploadRecord, selectDraftRecords } from '#core/uploads/index.js'
import { buildUploadRecord } from '#core/uploads/upload-record.js'
import { pressControl } from '#test/helpers/jest/interactions.js'
import { advanceTime, finishAnimations } from '#test/helpers/jest/render-view.jsx'
import { renderWithStore } from '#test/helpers/jest/render-with-store.jsx'
import { createFakeServices } from '#test/helpers/services/index.js'
import { ServicesProvider } from '#views/hooks/use-services.js'
import { StackNavigator } from '#views/navigation/index.js'
import { RecorderPage } from '#views/pages/recorder/recorder-page.jsx'

jest.useFakeTimers()

// Has ten seconds left.
const USER = { id: 'mara', displayName: 'Mara', plan: 'free', usedMs: 1_790_000 }
const DRAFT = buildUploadRecord({ id: 'draft', sourceType: 'recording' })
const RECORDING_ACTION = enterCapturePhase({ phase: 'recording', recordId: DRAFT.id })
const REVIEW_ACTION = enterReviewPhase({ recordId: DRAFT.id })
const CLICK_ON_ACTION = setPreferences({ isRecorderClickOn: true })
const ROUTES = [{ path: '/', Component: View }, { path: RECORDER_PATH, Component: RecorderPage }]

/** Returns the store and the fake services. */
async function renderRecorder (...actions) {
  const services = createFakeServices()
  const store = await renderWithStore(
    <ServicesProvider services={services}>
      <StackNavigator routes={ROUTES} initialPaths={['/', RECORDER_PATH]} />
    </ServicesProvider>,
    { user: USER, actions: [addUploadRecord(DRAFT), showRecorder(), ...actions] }
  )
  return { store, ...services }
}

async function reportProgress (controls, report) {
  act(() => controls.emitRecordingProgress({ levelDb: -12, ...report }))
  await advanceTime(100)
}

test('without microphone access, explains why and opens Settings', async () => {
  const { device } = await renderRecorder(setMicrophoneDenied(true))

  await pressControl('Open Settings')

  expect(screen.getByText(/needs it to record your takes/)).toBeOnTheScreen()
  expect(device.openedSystemScreens).toHaveLength(1)
})

test('the click and the count-in are off on first use', async () => {
  await renderRecorder()

  expect(screen.getByRole('switch', { name: 'Click' })).not.toBeChecked()
  expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked()
})

test('offers a count-in of one, two or three bars', async () => {
  await renderRecorder()

  const labels = screen.getAllByText(/^\d bars?$/).map(label => label.props.children)

  expect(labels).toEqual(['1 bar', '2 bars', '3 bars'])
})

test('the faster arrow is disabled at 300 BPM', async () => {
  await renderRecorder(setPreferences({ lastTempo: 299 }))

  await pressControl('Faster')

  expect(screen.getByText('300')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Faster' })).toBeDisabled()
})

test('two taps set the tempo, with a haptic for each', async () => {
  const { device } = await renderRecorder()
  const button = screen.getByRole('button', { name: 'Tap tempo' })

  for (const timestamp of [1000, 1750]) {
    fireEvent(button, 'pressIn', { nativeEvent: { timestamp } })
    fireEvent.press(button)
  }

  expect(screen.getByText('80')).toBeOnTheScreen()
  expect(device.haptics).toEqual(['impact', 'impact'])
})

test('the headphone warning is hidden when headphones are plugged in', async () => {
  const { store } = await renderRecorder(CLICK_ON_ACTION)
  expect(screen.getByText('Play it aloud')).toBeOnTheScreen()

  act(() => store.dispatch(setHeadphonesConnected(true)))

  expect(screen.queryByText('Play it aloud')).toBeNull()
})

test('the beat bar follows the beat clock', async () => {
  const { store } = await renderRecorder(CLICK_ON_ACTION, RECORDING_ACTION)
  const beatClock = { beatPosition: 0, tempoBpm: 120, countInBars: 0, timestampMs: Date.now() }

  act(() => store.dispatch(setBeatClock(beatClock)))
  await advanceTime(1250)

  const highlights = screen.getAllByTestId('beat-highlight', { hidden: true })
  expect(highlights.map(highlight => getAnimatedStyle(highlight).opacity)).toEqual([0, 0, 1, 0])
})

test('the waveform flashes on a click', async () => {
  const { store } = await renderRecorder(CLICK_ON_ACTION, RECORDING_ACTION)
  const flash = screen.getByTestId('click-flash', { hidden: true })
  const beatClock = { beatPosition: 0, tempoBpm: 60, countInBars: 0, timestampMs: Date.now() }
  act(() => store.dispatch(setBeatClock(beatClock)))
  await advanceTime(950)
  const opacityBeforeClick = getAnimatedStyle(flash).opacity

  await advanceTime(100)

  expect(getAnimatedStyle(flash).opacity).toBeGreaterThan(opacityBeforeClick)
})

test('shows clipping for two seconds', async () => {
  const { controls } = await renderRecorder(RECORDING_ACTION)

  await reportProgress(controls, { positionMs: 1000, levelDb: 0 })
  await reportProgress(controls, { positionMs: 2900 })
  expect(screen.getByText(/^Too loud/)).toBeOnTheScreen()
  await reportProgress(controls, { positionMs: 3000 })

  expect(screen.queryByText(/^Too loud/)).toBeNull()
})

test('warns once the take exceeds the remaining quota', async () => {
  const { controls } = await renderRecorder(RECORDING_ACTION)
  await reportProgress(controls, { positionMs: 9000 })
  expect(screen.queryByText(/left in your plan/)).toBeNull()

  await reportProgress(controls, { positionMs: 11_000 })

  expect(screen.getByText(/^Longer than the 0:10 left in your plan/)).toBeOnTheScreen()
})

test('Close stops a running recording and stays on the page', async () => {
  const { store } = await renderRecorder(RECORDING_ACTION)

  await pressControl('Close')

  expect(selectStopReason(store.getState())).toBe('requested')
  expect(selectIsRecorderBusy(store.getState())).toBe(true)
})

test("the system's back request stops a running recording and stays on the page", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener')
  const { store } = await renderRecorder(RECORDING_ACTION)

  if (Platform.OS === 'android') act(addBackListener.mock.lastCall[1])
  else fireEvent(screen.getByTestId('focused-page'), 'accessibilityEscape')

  expect(selectStopReason(store.getState())).toBe('requested')
  expect(selectIsRecorderBusy(store.getState())).toBe(true)
})

test('closing before keep or discard frees the Recorder and leaves the draft', async () => {
  const { store } = await renderRecorder(REVIEW_ACTION)

  await pressControl('Close')

  expect(selectIsRecorderBusy(store.getState())).toBe(false)
  expect(selectDraftRecords(store.getState())).toEqual([DRAFT])
})

test('dismissing the choose-track sheet returns to keep or discard', async () => {
  const { store } = await renderRecorder(REVIEW_ACTION)
  await pressControl('Keep')

  fireEvent.press(screen.getByLabelText('Dismiss', { hidden: true }))
  await finishAnimations()

  expect(screen.queryByText('Choose a track')).toBeNull()
  expect(selectDraftRecords(store.getState())).toEqual([DRAFT])
})
