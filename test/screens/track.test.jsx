import { fireEvent, screen } from '@testing-library/react-native'

import { setOnline } from '#core/device/index.js'
import { rejectImportFile } from '#core/imports/index.js'
import { finishSync, loadAlbums, removeAlbum, selectAlbumSummary } from '#core/library/index.js'
import { getTrackPath } from '#core/navigation/index.js'
import { selectPreference } from '#core/preferences/index.js'
import { addUploadRecord, buildLocalTake, setUploadProgress } from '#core/uploads/index.js'
import { buildUploadRecord } from '#core/uploads/upload-record.js'
import { indexById } from '#core/utils/entities.js'
import { dispatchActions, pressControl } from '#test/helpers/jest/interactions.js'
import { renderWithStore } from '#test/helpers/jest/render-with-store.jsx'
import { ChooseTrackSheet } from '#views/components/destination/choose-track-sheet.jsx'
import { ImportSheets } from '#views/components/imports/import-sheets.jsx'
import { StackNavigator } from '#views/navigation/index.js'
import { TrackPage } from '#views/pages/track/track-page.jsx'
import { useTakeStatus } from '#views/pages/track/use-take-status.js'

jest.useFakeTimers()
// Every row calls this hook with its take, so the calls show which rows have rendered.
jest.mock('#views/pages/track/use-take-status.js', () => {
  const actualModule = jest.requireActual('#views/pages/track/use-take-status.js')
  return { useTakeStatus: jest.fn(actualModule.useTakeStatus) }
})

const TIMESTAMP = '2026-01-05T20:14:00.000Z'
const MARA = { id: 'mara', displayName: 'Mara', plan: 'free', usedMs: 0 }
const JAVI = { id: 'javi', displayName: 'Javi' }
const KIM = { id: 'kim', displayName: 'Kim' }
const TRACK = { id: 'bus', albumId: 'ep', title: 'Night Bus', colour: 'none', sortIndex: 0 }
const ROUTES = [{ path: getTrackPath(':trackId'), Component: TrackPage }]

function buildRecord (fields) {
  return buildUploadRecord({
    id: fields.name,
    albumId: TRACK.albumId,
    trackId: TRACK.id,
    uploaderId: MARA.id,
    uploaderName: MARA.displayName,
    recordedAt: TIMESTAMP,
    ...fields
  })
}

function buildTake ({ name = 'Take 1', ...fields } = {}) {
  return { ...buildLocalTake(buildRecord({ name })), status: 'ready', ...fields }
}

function buildAlbum ({ id = 'ep', title = 'Spring EP', members = [MARA, JAVI], ...content } = {}) {
  const { tracks = [TRACK], takes = [] } = content
  return { id, title, members, tracksById: indexById(tracks), takesById: indexById(takes) }
}

function renderWithLibrary (element, albums) {
  const actions = [loadAlbums(indexById(albums)), finishSync()]
  return renderWithStore(element, { user: MARA, actions })
}

function renderTrackPage (takes, otherAlbums = []) {
  const page = <StackNavigator routes={ROUTES} initialPaths={[getTrackPath(TRACK.id)]} />
  return renderWithLibrary(page, [buildAlbum({ takes }), ...otherAlbums])
}

describe('TrackPage', () => {
  test('remembers the sort order', async () => {
    const store = await renderTrackPage([buildTake(), buildTake({ name: 'Take 2' })])

    await pressControl(/^Sort takes/)
    await pressControl('By name', 'radio')

    expect(selectPreference(store.getState(), 'takeSortOrder')).toBe('name')
  })

  test("shows an upload's percentage", async () => {
    const record = buildRecord({ name: 'Take 1', stage: 'kept' })
    const store = await renderTrackPage([])

    await dispatchActions(
      store, addUploadRecord(record), setUploadProgress({ id: record.id, progress: 0.62 })
    )

    expect(screen.getByText(/Uploading 62%/)).toBeOnTheScreen()
  })

  test("an upload's progress renders only its own row", async () => {
    const record = buildRecord({ name: 'Take 2', stage: 'kept' })
    const store = await renderTrackPage([buildTake()])
    await dispatchActions(store, addUploadRecord(record))
    useTakeStatus.mockClear()

    await dispatchActions(store, setUploadProgress({ id: record.id, progress: 0.5 }))

    expect(useTakeStatus.mock.calls.map(([take]) => take.id)).toEqual([record.id])
  })

  test('labels an uncached take while offline', async () => {
    const store = await renderTrackPage([buildTake()])

    await dispatchActions(store, setOnline(false))

    expect(screen.getByRole('button', { name: /Available when online/ })).toBeOnTheScreen()
  })

  test('offers Retry only for the failed takes that the user uploaded', async () => {
    const failure = { status: 'failed', failureCode: 'conversion_failed' }

    await renderTrackPage([
      buildTake(failure), buildTake({ ...failure, name: 'Take 2', uploaderId: JAVI.id })
    ])

    expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1)
  })

  test('stars the take that is set as main', async () => {
    await renderTrackPage([buildTake(), buildTake({ name: 'Take 2' })])

    await pressControl('Actions for Take 2')
    await pressControl('Set as main take')

    expect(screen.getByRole('button', { name: /Main take/ })).toHaveAccessibleName(/^Take 2/)
  })

  test('leads to the library when the album is lost', async () => {
    const store = await renderTrackPage([buildTake()])

    await dispatchActions(store, removeAlbum(TRACK.albumId))

    expect(screen.getByRole('button', { name: 'Back to the library' })).toBeOnTheScreen()
  })

  test('names who gains access before a take moves to another album', async () => {
    const demos = buildAlbum({ id: 'demos', title: 'Demos', members: [MARA, KIM], tracks: [] })
    await renderTrackPage([buildTake()], [demos])

    await pressControl('Actions for Take 1')
    await pressControl('Move to another track')
    await pressControl('Change album')
    await pressControl(/^Demos/, 'radio')

    expect(screen.getByText('Kim will get access to this take and its comments.')).toBeOnTheScreen()
  })

  test("keeps another member's take inside its album", async () => {
    await renderTrackPage([buildTake({ uploaderId: JAVI.id })])

    await pressControl('Actions for Take 1')
    await pressControl('Move to another track')

    expect(screen.getByText('Javi can hear it')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Change album' })).toBeNull()
  })
})

describe('ChooseTrackSheet', () => {
  const onSubmit = jest.fn()
  const sheet = (
    <ChooseTrackSheet
      isVisible
      trackId={TRACK.id}
      onSubmit={onSubmit}
      onSubmitAndRecord={onSubmit}
    />
  )

  test('submits the current track and the next take name', async () => {
    await renderWithLibrary(sheet, [buildAlbum({ takes: [buildTake()] })])

    await pressControl('Save to Night Bus')

    expect(onSubmit).toHaveBeenCalledWith({ albumId: 'ep', trackId: 'bus', name: 'Take 2' })
  })

  test('creates one new track even if both save buttons are pressed', async () => {
    const store = await renderWithLibrary(sheet, [buildAlbum({ tracks: [] })])

    fireEvent.changeText(screen.getByLabelText('Track title'), ' Intro ')
    await pressControl('Save to Intro')
    await pressControl('Save and record another')

    const { tracks } = selectAlbumSummary(store.getState(), TRACK.albumId)
    expect(tracks.map(track => track.title)).toEqual(['Intro'])
  })

  test('finds the last of 1,000 tracks without its accent', async () => {
    const tracks = Array.from({ length: 1000 }, (_, sortIndex) => (
      { ...TRACK, id: `track${sortIndex}`, title: `Étude ${sortIndex + 1}`, sortIndex }
    ))
    await renderWithLibrary(sheet, [buildAlbum({ tracks })])

    fireEvent.changeText(screen.getByLabelText('Find a track'), 'etude 1000')

    expect(screen.getByRole('radio', { name: /^Étude/ })).toHaveAccessibleName(/^Étude 1000/)
  })
})

describe('ImportSheets', () => {
  test('names an unsupported file and the accepted formats', async () => {
    const store = await renderWithLibrary(<ImportSheets />, [])

    await dispatchActions(store, rejectImportFile({ fileName: 'Mix.flac', reason: 'unsupported' }))

    expect(screen.getByRole('heading', { name: 'Unsupported file' })).toBeOnTheScreen()
    expect(screen.getByText('Mix.flac')).toBeOnTheScreen()
    expect(screen.getByText(/m4a, mp3, wav and aiff/)).toBeOnTheScreen()
  })

  test('asks before dropping a shared file', async () => {
    const record = buildRecord({ name: 'Riff', sourceType: 'import', isShared: true })
    const store = await renderWithLibrary(<ImportSheets />, [])
    await dispatchActions(store, addUploadRecord(record))

    await pressControl('Dismiss')

    expect(screen.getByRole('heading', { name: 'Discard this file?' })).toBeOnTheScreen()
  })
})
