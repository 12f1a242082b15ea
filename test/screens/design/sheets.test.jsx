import { fireEvent, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { ReactNativeModal } from 'react-native-modal'
import { finishAnimations, renderView } from '#test/helpers/jest/render-view.jsx'
import { ActionSheet, PromptSheet, Sheet } from '#views/components/index.js'

jest.useFakeTimers()

function ClosableSheet ({ Component, ...sheetProps }) {
  const [isVisible, setIsVisible] = useState(true)
  return <Component isVisible={isVisible} onClose={() => setIsVisible(false)} {...sheetProps} />
}

async function openSheet (Component, sheetProps) {
  renderView(<ClosableSheet Component={Component} title='Take 4' {...sheetProps} />)
  await finishAnimations()
}

function SheetPair ({ visibleTitles }) {
  return ['First', 'Second'].map(title => (
    <Sheet key={title} title={title} isVisible={visibleTitles.includes(title)} />
  ))
}

function getShownTitles () {
  return screen.queryAllByRole('heading').map(heading => heading.props.children)
}

function pressButton (name) {
  fireEvent.press(screen.getByRole('button', { name }))
}

test('a sheet that has never been visible mounts no modal', () => {
  renderView(<Sheet isVisible={false} title='Sort' />)

  expect(screen.UNSAFE_queryByType(ReactNativeModal)).toBeNull()
})

test('the system back request closes a sheet', async () => {
  await openSheet(Sheet)

  fireEvent(screen.getByRole('heading'), 'requestClose')
  await finishAnimations()

  expect(getShownTitles()).toEqual([])
})

test('a sheet waits until the one that closed in the same render is dismissed', async () => {
  renderView(<SheetPair visibleTitles={['First']} />)
  await finishAnimations()

  screen.rerender(<SheetPair visibleTitles={['Second']} />)
  expect(getShownTitles()).toEqual(['First'])

  await finishAnimations()
  expect(getShownTitles()).toEqual(['Second'])
})

test('of two visible sheets, only the newer is presented', async () => {
  renderView(<SheetPair visibleTitles={['Second']} />)

  screen.rerender(<SheetPair visibleTitles={['First', 'Second']} />)
  await finishAnimations()

  expect(getShownTitles()).toEqual(['First'])
})

test('a superseded sheet returns when the newer one closes', async () => {
  renderView(<SheetPair visibleTitles={['First', 'Second']} />)
  await finishAnimations()

  screen.rerender(<SheetPair visibleTitles={['First']} />)
  await finishAnimations()

  expect(getShownTitles()).toEqual(['First'])
})

test('a closing sheet keeps its last content', async () => {
  renderView(<Sheet isVisible title='Take 4' />)
  await finishAnimations()

  screen.rerender(<Sheet isVisible={false} />)

  expect(getShownTitles()).toEqual(['Take 4'])
})

test('a sheet dismisses the keyboard as it starts to close', async () => {
  await openSheet(Sheet)
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

  pressButton('Dismiss')

  expect(dismissKeyboard).toHaveBeenCalledTimes(1)
})

test('an opening sheet ignores a press on its backdrop', async () => {
  renderView(<ClosableSheet Component={Sheet} title='Take 4' />)

  pressButton('Dismiss')
  await finishAnimations()

  expect(getShownTitles()).toEqual(['Take 4'])
})

test('an action runs only once its sheet is dismissed', async () => {
  const onPress = jest.fn()
  await openSheet(ActionSheet, { actions: [{ label: 'Export audio', onPress }] })

  pressButton('Export audio')
  expect(onPress).not.toHaveBeenCalled()

  await finishAnimations()
  expect(onPress).toHaveBeenCalledTimes(1)
})

test('a prompt submits trimmed text', async () => {
  const onSubmit = jest.fn()
  await openSheet(PromptSheet, { label: 'Title', onSubmit })

  fireEvent.changeText(screen.getByLabelText('Title'), ' Demos ')
  pressButton('Save')

  expect(onSubmit).toHaveBeenCalledWith('Demos')
})

test('a prompt submits once for the return key and then its button', async () => {
  const onSubmit = jest.fn()
  await openSheet(PromptSheet, { label: 'Title', initialValue: 'Demos', onSubmit })

  fireEvent(screen.getByLabelText('Title'), 'submitEditing')
  pressButton('Save')

  expect(onSubmit).toHaveBeenCalledTimes(1)
})

test('a prompt submits a corrected text at once', async () => {
  const onSubmit = jest.fn()
  await openSheet(PromptSheet, { label: 'Title', onSubmit })
  pressButton('Save')

  fireEvent.changeText(screen.getByLabelText('Title'), 'Demos')
  pressButton('Save')

  expect(onSubmit).toHaveBeenCalledWith('Demos')
})

test.each([
  ['  ', 'Fill this in to continue.'],
  ['Spring EP', 'Use 5 characters or fewer.']
])('a prompt refuses "%s" and says why', async (text, expectedMessage) => {
  const onSubmit = jest.fn()
  await openSheet(PromptSheet, { label: 'Title', maxLength: 5, onSubmit })

  fireEvent.changeText(screen.getByLabelText('Title'), text)
  pressButton('Save')

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
  expect(onSubmit).not.toHaveBeenCalled()
})

test('dismissing a prompt with typed text asks first', async () => {
  await openSheet(PromptSheet, { label: 'Title' })
  fireEvent.changeText(screen.getByLabelText('Title'), 'Demos')

  pressButton('Dismiss')
  await finishAnimations()

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen()
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Demos')
})
