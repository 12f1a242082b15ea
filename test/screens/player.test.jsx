import { act, screen, within } from '@testing-library/react-native'
import { Platform, TextInput } from 'react-native'

import { setOnline } from '#core/device/index.js'
import { removeAlbum } from '#core/library/index.js'
import {
  playPreviousTrack, reportPosition, toggleClick, toggleFullLoop
} from '#core/player/index.js'
import { selectPreference } from '#core/preferences/index.js'
import { selectMutations } from '#core/queue/index.js'
import { receiveTakeDetails } from '#core/take-data/index.js'
import { updateTake } from '#core/takes/index.js'
import { pressControl } from '#test/helpers/jest/interactions.js'
import { ALBUM, renderPlayer, takeId } from '#test/helpers/jest/player-page.jsx'

jest.useFakeTimers()

async function openClickSettings () {
  const store = await renderPlayer(
    receiveTakeDetails({ takeId, peaks: [1], beats: [0, 500, 1000] }),
    updateTake({ albumId: ALBUM.id, takeId, changes: { beatOffsetFix: 2 } }),
    toggleClick()
  )
  await pressControl('More actions')
  await pressControl('Click settings')
  return store
}

describe('the panel', () => {
  test('only Android lists the cast settings', async () => {
    await renderPlayer()

    await pressControl('More actions')

    expect(Boolean(screen.queryByText('Cast settings'))).toBe(Platform.OS === 'android')
  })

  test.each([
    ['Double time', 'radio', { beatRateMultiplier: 2 }],
    ['Half time', 'radio', { beatRateMultiplier: 0.5 }],
    ['Shift by half a beat', 'button', { beatOffsetFix: 3 }],
    ['Reset the beat', 'button', { beatOffsetFix: 0, beatRateMultiplier: 1 }]
  ])('"%s" corrects the beat of the take', async (name, role, expectedChanges) => {
    const store = await openClickSettings()

    await pressControl(name, role)

    expect(selectMutations(store.getState()).at(-1).payload.changes).toMatchObject(expectedChanges)
  })

  test('the click settings change the volume', async () => {
    const store = await openClickSettings()

    await pressControl('Louder')

    expect(selectPreference(store.getState(), 'clickVolume')).toBe(0.8)
  })

  test('the time readout shows the position', async () => {
    await renderPlayer(reportPosition(83_400))

    const [secondsField] = within(screen.getByTestId('time-readout', { hidden: true }))
      .UNSAFE_getAllByType(TextInput)

    expect(secondsField.props.defaultValue).toBe('1:23')
  })

  test('says so when no beat is found', async () => {
    await renderPlayer(receiveTakeDetails({ takeId, peaks: [1], beats: [] }), toggleClick())

    expect(screen.getByText(/^No beat found/)).toBeOnTheScreen()
  })

  test.each([
    ['Full', 'switch', toggleFullLoop()],
    ['Previous track', 'button', playPreviousTrack()]
  ])('"%s" sends its command', async (name, role, expectedAction) => {
    const store = await renderPlayer()

    await pressControl(name, role)

    expect(store.dispatch).toHaveBeenCalledWith(expectedAction)
  })

  test('an uncached take is available when online', async () => {
    await renderPlayer(setOnline(false))

    expect(screen.getByText('Available when online')).toBeOnTheScreen()
  })

  test('shows a missing-take message when the album is removed', async () => {
    const store = await renderPlayer()

    await act(async () => store.dispatch(removeAlbum(ALBUM.id)))

    expect(screen.getByText('This take is gone')).toBeOnTheScreen()
  })
})
