import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import { setOnline } from '#core/device/index.js'
import { rejectImportFile } from '#core/imports/index.js'
import { removeAlbum, selectAlbumSummary } from '#core/library/index.js'
import { selectPreference } from '#core/preferences/index.js'
import { openRecorder } from '#core/recorder/index.js'
import { moveTakeToTrack } from '#core/takes/index.js'
import { createTrack } from '#core/tracks/index.js'
import { addUploadRecord, setUploadProgress } from '#core/uploads/index.js'
import { dispatchActions, pressControl } from '#test/helpers/jest/interactions.js'
import {
  JAVI, KIM, MARA, TRACK, buildAlbum, buildRecord, buildTake, renderTrackPage, renderWithLibrary
} from '#test/helpers/jest/track-page.jsx'
import { ChooseTrackSheet } from '#views/components/destination/choose-track-sheet.jsx'
import { ImportSheets } from '#views/components/imports/import-sheets.jsx'
import * as takeStatusModule from '#views/pages/track/use-take-status.js'

jest.useFakeTimers()
// Every row calls this hook with its take, so the calls show which rows have rendered.
const useTakeStatus = jest.spyOn(takeStatusModule, 'useTakeStatus')

describe('TrackPage', () => {
  test('lists the newest recording first', async () => {
    const olderTake = buildTake({ name: 'Demo', recordedAt: '2019-05-01T10:00:00.000Z' })

    await renderTrackPage([olderTake, buildTake()])

    expect(screen.getAllByRole('button', { name: /^Actions for/ })[0])
      .toHaveAccessibleName('Actions for Take 1')
  })

  test('opens the Recorder for its track', async () => {
    const store = await renderTrackPage([buildTake()])

    await pressControl('Record take')

    expect(store.dispatch).toHaveBeenCalledWith(openRecorder({ albumId: 'ep', trackId: 'bus' }))
  })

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

  test('renames a take', async () => {
    await renderTrackPage([buildTake()])
    await pressControl('Actions for Take 1')
    await pressControl('Rename')

    fireEvent.changeText(screen.getByLabelText('Take name'), 'Keeper')
    await pressControl('Save')

    expect(screen.getByRole('button', { name: /^Keeper/ })).toBeOnTheScreen()
  })

  test('marks a take with a colour', async () => {
    await renderTrackPage([buildTake()])
    await pressControl('Actions for Take 1')

    await pressControl('Green', 'radio')
    await pressControl('Dismiss')

    expect(screen.getByRole('button', { name: /^Take 1.*Green/ })).toBeOnTheScreen()
  })

  test('moves a take to another track', async () => {
    const store = await renderTrackPage([buildTake()])
    await dispatchActions(store, createTrack({ albumId: 'ep', trackId: 'outro', title: 'Outro' }))
    await pressControl('Actions for Take 1')
    await pressControl('Move to another track')

    await pressControl(/^Outro/, 'radio')
    await pressControl('Move to Outro')

    const expectedAction = moveTakeToTrack({ takeId: 'Take 1', trackId: 'outro' })
    expect(store.dispatch).toHaveBeenCalledWith(expectedAction)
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

  test('shows only the main button above the keyboard of a short screen', async () => {
    await renderWithLibrary(sheet, [buildAlbum()])

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }))

    expect(screen.getByRole('button', { name: 'Save to Night Bus' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Save and record another' })).toBeNull()
    act(() => DeviceEventEmitter.emit('keyboardDidHide'))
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
