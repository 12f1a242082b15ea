import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, ScrollView, View } from 'react-native'
import { SPACING } from '#styles/index.js'
import { advanceTime, renderView } from '#test/helpers/jest/render-view.jsx'
import { FormScrollView } from '#views/components/fields/form-scroll-view.jsx'
import {
  AvatarRow,
  Button,
  ColourPicker,
  PlayButton,
  TextField,
  Toast
} from '#views/components/index.js'

jest.useFakeTimers()

function pressButton (name) {
  fireEvent.press(screen.getByRole('button', { name }))
}

test.each([0, 150])('two presses %i ms apart act once', async intervalMs => {
  const onPress = jest.fn()
  renderView(<Button label='Keep' onPress={onPress} />)

  pressButton('Keep')
  await advanceTime(intervalMs)
  pressButton('Keep')

  expect(onPress).toHaveBeenCalledTimes(1)
})

test('a later press acts again', async () => {
  const onPress = jest.fn()
  renderView(<Button label='Retry' onPress={onPress} />)

  pressButton('Retry')
  await advanceTime(500)
  pressButton('Retry')

  expect(onPress).toHaveBeenCalledTimes(2)
})

test('the play button acts on every press', () => {
  const onPress = jest.fn()
  renderView(<PlayButton onPress={onPress} />)

  pressButton('Play')
  pressButton('Play')

  expect(onPress).toHaveBeenCalledTimes(2)
})

test.each(['isBusy', 'isDisabled'])('a button with %s ignores presses', propName => {
  const onPress = jest.fn()
  renderView(<Button label='Join' onPress={onPress} {...{ [propName]: true }} />)

  pressButton('Join')

  expect(onPress).not.toHaveBeenCalled()
})

test('a busy button shows its spinner only after 400 ms', async () => {
  const querySpinner = () => screen.queryByTestId('button-spinner', { includeHiddenElements: true })
  renderView(<Button label='Join' isBusy />)

  await advanceTime(350)
  expect(querySpinner()).toBeNull()

  await advanceTime(50)
  expect(querySpinner()).not.toBeNull()
})

test('a colour is picked by its spoken name', () => {
  const onChange = jest.fn()
  renderView(<ColourPicker value='none' onChange={onChange} />)

  fireEvent.press(screen.getByRole('radio', { name: 'Green' }))

  expect(onChange).toHaveBeenCalledWith('green')
})

test('an avatar row counts the members that do not fit', () => {
  const members = ['Mara', 'Javi', 'Liis', 'Kim', 'Noor'].map(id => ({ id, displayName: id }))

  renderView(<AvatarRow members={members} />)

  expect(screen.getByText('+2')).toBeOnTheScreen()
})

test('a toast dismisses itself after its duration', async () => {
  const onDismiss = jest.fn()
  renderView(<Toast message='Copied' durationMs={1000} onDismiss={onDismiss} />)

  await advanceTime(1000)

  expect(onDismiss).toHaveBeenCalledTimes(1)
})

test('a toast moves to the top while the keyboard is open', async () => {
  renderView(<Toast message='Email sent' />)
  await advanceTime(50)

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }))

  expect(screen.getByTestId('toast')).toHaveStyle({ top: 0 })
  act(() => DeviceEventEmitter.emit('keyboardDidHide'))
})

describe('FormScrollView', () => {
  /** Focuses a field that extends from 200 to 270 pt, and returns the mock of `scrollTo`. */
  function focusField () {
    jest.spyOn(View.prototype, 'measureLayout')
      .mockImplementation((ancestor, onMeasured) => onMeasured(0, 200, 320, 70))
    renderView(<FormScrollView testID='form'><TextField label='Title' value='' /></FormScrollView>)
    fireEvent(screen.getByLabelText('Title'), 'focus')
    return jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear()
  }

  afterEach(() => View.prototype.measureLayout.mockReset())

  function resizeViewport (height) {
    fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } })
  }

  test('scrolls to a focused field that the keyboard covers', () => {
    const scrollTo = focusField()

    resizeViewport(150)

    expect(scrollTo).toHaveBeenCalledWith({ y: 270 - 150 + SPACING.xs })
  })

  test('does not scroll while the focused field is in view', () => {
    const scrollTo = focusField()

    resizeViewport(300)

    expect(scrollTo).not.toHaveBeenCalled()
  })
})
