import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { MAX_COMMENT_LENGTH } from '@takesheet/common/limits.js'

import {
  receiveComment, receiveComments, selectReturnedComment
} from '#core/comments/index.js'
import { selectOpenCommentDraft, showCommentDraft } from '#core/composer/index.js'
import { setOnline, setSystemDialogOpen } from '#core/device/index.js'
import { loadAlbums, removeAlbum } from '#core/library/index.js'
import {
  reportPosition, setCurrentTake, setLoop, startPlayback, startScrub,
  toggleClick
} from '#core/player/index.js'
import { rejectMutation, selectMutations } from '#core/queue/index.js'
import { receiveTakeDetails } from '#core/take-data/index.js'
import { selectToast } from '#core/toasts/index.js'
import { buildLocalTake } from '#core/uploads/index.js'
import { pressControl } from '#test/helpers/jest/interactions.js'
import { finishAnimations } from '#test/helpers/jest/render-view.jsx'
import { renderWithStore } from '#test/helpers/jest/render-with-store.jsx'
import { AppOverlay } from '#views/components/app/app-overlay.jsx'
import { StackNavigator } from '#views/navigation/index.js'
import { PlayerPage } from '#views/pages/player/player-page.jsx'

jest.useFakeTimers()

// Each render of a comment row formats its age once.
const mockFormatAge = jest.fn(() => '2 h')
jest.mock('#views/hooks/use-formatters.js', () => {
  const { useFormatters } = jest.requireActual('#views/hooks/use-formatters.js')
  return { useFormatters: () => ({ ...useFormatters(), formatAge: mockFormatAge }) }
})

const ROUTES = [{ path: '/', Component: PlayerPage }]
const USER = { id: 'mara', displayName: 'Mara', plan: 'free', usedMs: 0 }
const TAKE_FIELDS = {
  id: 'take',
  albumId: 'album',
  trackId: 'track',
  uploaderId: USER.id,
  name: 'Take 4',
  recordedAt: '2026-01-05T20:14:00.000Z',
  durationMs: 222_000
}
const ALBUM = {
  id: 'album',
  title: 'Spring EP',
  members: [USER],
  tracksById: { track: { id: 'track', albumId: 'album', title: 'Night Bus' } },
  takesById: { take: { ...buildLocalTake(TAKE_FIELDS), status: 'ready' } }
}
const COMMENT_REJECTION = rejectMutation({
  mutation: { id: 'mutation', payload: { body: 'late snare' } },
  errorCode: 'not_found'
})
const takeId = TAKE_FIELDS.id

function buildComment (body, fields) {
  return { id: body, takeId, body, atMs: 83_000, authorName: 'Javi', done: false, ...fields }
}

function renderPlayer (...actions) {
  const stack = <StackNavigator routes={ROUTES} renderOverlay={page => <AppOverlay {...page} />} />
  const setupActions = [loadAlbums({ album: ALBUM }), setCurrentTake({ takeId, isPlaying: false })]
  return renderWithStore(stack, { user: USER, actions: [...setupActions, ...actions] })
}

function renderComments (...comments) {
  return renderPlayer(receiveComments({ takeId, comments }))
}

describe('the panel', () => {
  test('only Android lists the cast settings', async () => {
    await renderPlayer()

    await pressControl('More actions')

    expect(Boolean(screen.queryByText('Cast settings'))).toBe(Platform.OS === 'android')
  })

  test('the click settings change the take to double time', async () => {
    const details = receiveTakeDetails({ takeId, peaks: [1], beats: [0, 500, 1000] })
    const store = await renderPlayer(details, toggleClick())
    await pressControl('More actions')
    await pressControl('Click settings')

    await pressControl('Double time', 'radio')

    expect(selectMutations(store.getState())[0].payload.changes.beatRateMultiplier).toBe(2)
  })

  test('an uncached take is available when online', async () => {
    await renderPlayer(setOnline(false))

    expect(screen.getByText('Available when online')).toBeOnTheScreen()
  })

  test('says so when the album is lost', async () => {
    const store = await renderPlayer()

    await act(async () => store.dispatch(removeAlbum(ALBUM.id)))

    expect(screen.getByText('This take is gone')).toBeOnTheScreen()
  })
})

describe('comments', () => {
  test('done comments can be hidden', async () => {
    await renderComments(buildComment('late snare'), buildComment('flat', { done: true }))

    await pressControl(/1\sopen/)
    await pressControl('Hide done comments', 'radio')

    expect(screen.queryByText('flat')).toBeNull()
    expect(screen.getByText('late snare')).toBeOnTheScreen()
  })

  test("only the user's own comment can be edited", async () => {
    await renderComments(buildComment('late snare'), buildComment('mine', { authorId: USER.id }))

    expect(screen.getAllByLabelText('Edit or delete your comment')).toHaveLength(1)
  })

  test('a reply outlasts its deleted parent', async () => {
    const parent = buildComment('', { id: 'parent', isDeleted: true })

    await renderComments(parent, buildComment('Heard it', { parentId: parent.id }))

    expect(screen.getByText('This comment was deleted.')).toBeOnTheScreen()
    expect(screen.getByText('Heard it')).toBeOnTheScreen()
  })

  test('playing, looping and scrubbing render no row', async () => {
    const store = await renderComments(buildComment('late snare'))
    const loop = { startMs: 80_000, endMs: 90_000 }
    mockFormatAge.mockClear()

    for (const action of [startPlayback(), reportPosition(82_800), setLoop(loop), startScrub()]) {
      await act(async () => store.dispatch(action))
      await finishAnimations()
    }

    expect(mockFormatAge).not.toHaveBeenCalled()
  })

  test('an incoming comment renders only its own row', async () => {
    const store = await renderComments(buildComment('late snare'), buildComment('flat'))
    mockFormatAge.mockClear()

    await act(async () => store.dispatch(receiveComment(buildComment('new', { atMs: 90_000 }))))

    expect(mockFormatAge).toHaveBeenCalledTimes(1)
  })
})

describe('the composer', () => {
  test('a nudge stops at the start of the take', async () => {
    const store = await renderPlayer(showCommentDraft({ takeId, atMs: 400, body: '' }))

    await pressControl('One second earlier')

    expect(selectOpenCommentDraft(store.getState()).atMs).toBe(0)
  })

  test('a comment over the limit cannot be posted', async () => {
    await renderPlayer(showCommentDraft({ takeId, atMs: 0, body: '' }))

    fireEvent.changeText(screen.getByLabelText('Your comment'), 'a'.repeat(MAX_COMMENT_LENGTH + 1))

    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled()
    expect(screen.getByText('Use 2000 characters or fewer.')).toBeOnTheScreen()
  })

  test('a returned comment waits until a system dialog has closed', async () => {
    const store = await renderPlayer(setSystemDialogOpen(true), COMMENT_REJECTION)
    expect(screen.queryByText('late snare')).toBeNull()

    await act(async () => store.dispatch(setSystemDialogOpen(false)))
    await finishAnimations()

    expect(screen.getByText('late snare')).toBeOnTheScreen()
  })

  test('discarding a returned comment can be undone', async () => {
    const store = await renderPlayer(COMMENT_REJECTION)
    await pressControl('Discard')

    await act(async () => store.dispatch(selectToast(store.getState()).button.action))

    expect(selectReturnedComment(store.getState()).body).toBe('late snare')
  })
})
