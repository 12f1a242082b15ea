import { act, fireEvent, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { BackHandler, Platform } from 'react-native'
import { useParams } from 'react-router-native'
import { finishAnimations, renderView } from '#test/helpers/jest/render-view.jsx'
import { requestSystemBack } from '#test/helpers/jest/system-back.js'
import { SearchField, Text } from '#views/components/index.js'
import { PageHeader } from '#views/layouts/index.js'
import { StackNavigator, useBackInterceptor, useNavigation } from '#views/navigation/index.js'

jest.useFakeTimers()

const mockInterceptBack = jest.fn()
let navigation

function LibraryPage () {
  const [query, setQuery] = useState('')
  return <SearchField value={query} onChangeText={setQuery} />
}

function AlbumPage () {
  return <PageHeader backLabel='Library'><Text>Album {useParams().albumId}</Text></PageHeader>
}

function RecorderPage () {
  useBackInterceptor(mockInterceptBack)
  return <Text>Recorder</Text>
}

function Overlay ({ params }) {
  navigation = useNavigation()
  return <Text>Overlay {params.albumId}</Text>
}

const ROUTES = [
  { path: '/', Component: LibraryPage },
  { path: '/albums/:albumId', Component: AlbumPage },
  { path: '/recorder', Component: RecorderPage, presentation: 'modal' }
]

function renderStack (initialPaths) {
  renderView(
    <StackNavigator
      routes={ROUTES}
      initialPaths={initialPaths}
      renderOverlay={({ params }) => <Overlay params={params} />}
    />
  )
}

async function runTransition (startTransition) {
  await act(async () => startTransition())
  await finishAnimations()
}

test('a covered page is hidden from screen readers', async () => {
  renderStack(['/'])

  await runTransition(() => navigation.pushPage('/albums/1'))

  expect(screen.queryByLabelText('Search')).toBeNull()
})

test('going back restores the search text', async () => {
  renderStack(['/'])
  fireEvent.changeText(screen.getByLabelText('Search'), 'night')
  await runTransition(() => navigation.pushPage('/albums/1'))

  fireEvent.press(screen.getByRole('button', { name: 'Back to Library' }))

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('night')
})

test('a covered page keeps its own params', () => {
  renderStack(['/', '/albums/1', '/albums/2'])

  expect(screen.getByText('Album 1', { includeHiddenElements: true })).toBeTruthy()
})

test('the overlay gets the params of the top page', () => {
  renderStack(['/', '/albums/1', '/albums/2?action=play'])

  expect(screen.getByText('Overlay 2')).toBeOnTheScreen()
})

test('going back after a reset leads to the new parent page', async () => {
  renderStack(['/', '/albums/1'])
  await runTransition(() => navigation.resetStack(['/', '/albums/2', '/recorder']))

  await runTransition(navigation.goBack)

  expect(screen.getByText('Album 2')).toBeOnTheScreen()
})

test('a system back request unmounts the top page', async () => {
  renderStack(['/', '/albums/1'])

  await runTransition(requestSystemBack)

  expect(screen.queryByText('Album 1', { includeHiddenElements: true })).toBeNull()
})

test('a system back request on the root page leaves the app only on Android', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {})
  renderStack(['/'])

  await runTransition(requestSystemBack)

  expect(exitApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0)
})

test('an interceptor receives the system back request and keeps its page open', async () => {
  renderStack(['/', '/recorder'])

  await runTransition(requestSystemBack)

  expect(mockInterceptBack).toHaveBeenCalledTimes(1)
  expect(screen.getByText('Recorder')).toBeOnTheScreen()
})

test('a rendering error shows the crash screen with Retry', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {})

  renderStack(['/unknown'])
  logError.mockRestore()

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})
