import { act, fireEvent, screen } from '@testing-library/react-native'

import { ApiError } from '#core/api/index.js'
import { advanceTime, finishAnimations } from '#test/helpers/jest/render-view.jsx'
import {
  COMMENT, getFocusedName, getSliderValue, openAlbum, openLibrary, openPlayer, openTrack,
  postComment, recordTake
} from '#test/helpers/jest/screen-reader-steps.js'
import {
  activateElement, adjustSlider, getElement, listActionNames, listNestedElements, runAction
} from '#test/helpers/jest/screen-reader.js'

jest.useFakeTimers()

describe('recording', () => {
  test('records a take with a count-in and keeps it in a chosen track', async () => {
    const { controls } = await openAlbum()
    await activateElement('button', 'Record a take')

    await activateElement('radio', '1 bar')
    await recordTake(controls, 42_000)
    await activateElement('button', 'Keep')
    await activateElement('radio', /^Outro/)
    await activateElement('button', 'Save to Outro')

    expect(getElement('heading', 'Outro')).toBeOnTheScreen()
    expect(getElement('button', /^Take 1, .*0:42/)).toBeOnTheScreen()
  })

  test('adjusts the tempo', async () => {
    await openLibrary()
    await activateElement('button', 'Record a take')

    await adjustSlider('Tempo', 'increment')

    expect(getSliderValue('Tempo')).toBe('121 BPM')
  })

  test("moves the focus to the take's duration after Stop", async () => {
    const { controls, device } = await openLibrary()
    await activateElement('button', 'Record a take')

    await recordTake(controls, 42_000)

    expect(getFocusedName(device)).toBe('0:42, Listen back')
  })

  test('moves no focus when a widget starts the recording', async () => {
    const { controls, device } = await openLibrary()
    device.focusedView = null

    await act(async () => controls.emitLink(`takesheet://record?launchToken=${device.launchToken}`))
    await finishAnimations()

    expect(getElement('button', 'Stop')).toBeOnTheScreen()
    expect(device.focusedView).toBeNull()
  })

  test('announces a toast only after the recording has stopped', async () => {
    let rejectReorder
    const reorderResponse = new Promise((resolve, reject) => { rejectReorder = reject })
    const { device } = await openLibrary({ '/me/album-order': reorderResponse })
    await runAction(getElement('button', /^Demos/), 'Move up')
    await activateElement('button', 'Record a take')
    device.announcements = []

    await activateElement('button', 'Record')
    rejectReorder(new ApiError({ code: 'invalid_request', status: 400 }))
    await finishAnimations()
    expect(device.announcements).toEqual([])

    await activateElement('button', 'Stop')
    expect(device.announcements).toHaveLength(1)
  })
})

describe('playback', () => {
  test('plays a take from its row', async () => {
    const { controls } = await openTrack()

    await activateElement('button', 'Play Take 1')

    expect(getElement('button', 'Pause Take 1')).toBeOnTheScreen()
    expect(controls.audioState.isPlaying).toBe(true)
  })

  test('seeks to a comment, and from there on the waveform', async () => {
    await openPlayer([COMMENT])

    await activateElement('button', 'Go to 0:23')
    await adjustSlider('Playback position', 'decrement')

    expect(getSliderValue('Playback position')).toBe('0:18 of 1:00')
  })
})

describe('comments', () => {
  test('a double-tap on the waveform comments at the playhead', async () => {
    await openPlayer()
    await adjustSlider('Playback position', 'increment')

    await activateElement('adjustable', 'Playback position')
    await postComment('Flat')

    expect(getElement('button', 'Comment at 0:05 by Mara: Flat')).toBeOnTheScreen()
  })

  test('announces the time after an adjustment', async () => {
    const { device } = await openPlayer()
    await activateElement('button', 'Comment')

    await activateElement('button', 'One second later')

    expect(device.announcements).toEqual(['0:01'])
  })

  test('a reply is confirmed, and the focus returns to the comments', async () => {
    const { device } = await openPlayer([COMMENT])

    await activateElement('button', 'Reply')
    await postComment('Heard it')

    expect(screen.getByText('Heard it')).toBeOnTheScreen()
    expect(device.announcements).toEqual(['Comment saved'])
    expect(getFocusedName(device)).toBe('Comment')
  })

  test("marks another member's comment as done", async () => {
    await openPlayer([COMMENT])

    await activateElement('checkbox', 'Done')

    expect(getElement('checkbox', 'Done')).toBeChecked()
  })
})

describe('loops', () => {
  const getLoopEdges = () => ['Loop start', 'Loop end'].map(getSliderValue)

  test('creates a loop and moves both edges', async () => {
    await openPlayer()

    await activateElement('switch', 'Loop')
    await adjustSlider('Loop start', 'increment')
    await runAction(getElement('adjustable', 'Loop end'), 'Forward 5 seconds')

    expect(getLoopEdges()).toEqual(['0:00.5', '0:13.0'])
  })

  test('Full loops the whole take until it is switched off', async () => {
    await openPlayer()

    await activateElement('switch', 'Full')
    expect(getLoopEdges()).toEqual(['0:00.0', '1:00.0'])

    await activateElement('switch', 'Full')
    expect(screen.queryByRole('adjustable', { name: /^Loop/ })).toBeNull()
  })
})

describe('actions that replace gestures', () => {
  test.each([
    ['grid', []],
    ['list', ['Show as list']]
  ])('moves an album to the start of the %s', async (viewMode, buttonNames) => {
    const { device } = await openLibrary()
    for (const name of buttonNames) await activateElement('button', name)

    await runAction(getElement('button', /^Demos/), 'Move up')

    expect(device.announcements).toEqual(['Moved to position 1 of 2'])
    expect(listActionNames(getElement('button', /^Demos/))).toEqual(['Move down'])
  })

  test('moves a track', async () => {
    await openAlbum()

    await runAction(getElement('button', /^Night Bus/), 'Move down')

    expect(getElement('button', '02, Play from Night Bus')).toBeOnTheScreen()
  })

  test('renames a track', async () => {
    await openAlbum()

    await runAction(getElement('button', /^Outro/), 'Rename')
    fireEvent.changeText(screen.getByLabelText('Track title'), 'Coda')
    await activateElement('button', 'Save')

    expect(getElement('button', /^Coda/)).toBeOnTheScreen()
  })

  test('moves the record button to the other side', async () => {
    await openLibrary()

    await runAction(getElement('button', 'Record a take'), 'Move to the left')

    expect(listActionNames(getElement('button', 'Record a take'))).toEqual(['Move to the right'])
  })
})

describe('focus', () => {
  test('starts at the heading of a new page', async () => {
    const { device } = await openAlbum()

    expect(getFocusedName(device)).toBe('Spring EP')
  })

  test('returns to the row that opened a page', async () => {
    const { device } = await openAlbum()

    await activateElement('button', 'Back to Library')

    expect(getFocusedName(device)).toMatch(/^Spring EP, 2 tracks/)
  })

  test('starts at the title of a sheet', async () => {
    const { device } = await openLibrary()

    await activateElement('button', 'Sort albums')

    expect(device.focusedView.props).toMatchObject({ role: 'heading', children: 'Sort albums' })
  })
})

test("a colour mark is part of its row's name, and no separate element", async () => {
  await openTrack()

  expect(getElement('button', /^Take 1, .*Green/)).toBeOnTheScreen()
  expect(listNestedElements()).toHaveLength(0)
})

describe('Undo', () => {
  test('is announced with its toast', async () => {
    const { device } = await openAlbum()

    await runAction(getElement('button', /^Outro/), 'Delete')

    expect(device.announcements).toEqual([expect.stringMatching(/Outro.*, Undo$/)])
  })

  test("stays for the system's recommended timeout", async () => {
    const { device } = await openAlbum()
    device.recommendedTimeoutMs = 32_000
    await runAction(getElement('button', /^Outro/), 'Delete')

    await advanceTime(10_000)

    expect(getElement('button', 'Undo')).toBeOnTheScreen()
  })
})
