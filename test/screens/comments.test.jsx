import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { MAX_COMMENT_LENGTH } from '@takesheet/common/limits.js'

import {
  receiveComment, receiveComments, removeComment, selectReturnedComment
} from '#core/comments/index.js'
import { openComposer, selectOpenCommentDraft, showCommentDraft } from '#core/composer/index.js'
import { setSystemDialogOpen } from '#core/device/index.js'
import { isTakeNew, loadAlbums, selectTake } from '#core/library/index.js'
import { reportPosition, setLoop, startPlayback, startScrub } from '#core/player/index.js'
import { rejectMutation } from '#core/queue/index.js'
import { receiveTakeDetails } from '#core/take-data/index.js'
import { selectToast } from '#core/toasts/index.js'
import { dispatchActions, pressControl } from '#test/helpers/jest/interactions.js'
import { ALBUM, USER, renderPlayer, takeId } from '#test/helpers/jest/player-page.jsx'
import { finishAnimations } from '#test/helpers/jest/render-view.jsx'
import * as formattersModule from '#views/hooks/use-formatters.js'

jest.useFakeTimers()

// Each render of a comment row formats its age once.
const mockFormatAge = jest.fn(() => '2 h')

beforeAll(() => {
  const { useFormatters } = formattersModule
  jest.spyOn(formattersModule, 'useFormatters')
    .mockImplementation(() => ({ ...useFormatters(), formatAge: mockFormatAge }))
})

afterAll(() => formattersModule.useFormatters.mockRestore())

const COMMENT_REJECTION = rejectMutation({
  mutation: { id: 'mutation', payload: { body: 'late snare' } },
  errorCode: 'not_found'
})

function buildComment (body, fields) {
  return { id: body, takeId, body, atMs: 83_000, authorName: 'Javi', done: false, ...fields }
}

function renderComments (...comments) {
  return renderPlayer(receiveComments({ takeId, comments }))
}

describe('comments', () => {
  test('are in time order, with the done ones dimmed at the end', async () => {
    await renderComments(
      buildComment('done note', { atMs: 1000, done: true }),
      buildComment('late note', { atMs: 3000 }),
      buildComment('early note', { atMs: 2000 })
    )

    const bodies = screen.getAllByTestId('comment-row').map(row => within(row).getByText(/note$/))

    expect(bodies.map(body => body.props.children))
      .toEqual(['early note', 'late note', 'done note'])
    expect(bodies[2]).not.toHaveStyle({ color: StyleSheet.flatten(bodies[0].props.style).color })
  })

  test('Reply opens the composer for that thread', async () => {
    const store = await renderComments(buildComment('late snare'))

    await pressControl(/^Reply/)

    const expectedAction = openComposer({ takeId, parentId: 'late snare', atMs: 83_000 })
    expect(store.dispatch).toHaveBeenCalledWith(expectedAction)
  })

  test('a comment that arrives on the open take does not mark it as new', async () => {
    const store = await renderPlayer(receiveTakeDetails({ takeId, peaks: [1] }))
    const lastCommentAt = '2026-02-01T00:00:00.000Z'
    const take = { ...ALBUM.takesById[takeId], lastCommentAt, lastCommentAuthorId: 'javi' }

    await dispatchActions(store, loadAlbums({ album: { ...ALBUM, takesById: { take } } }))

    expect(isTakeNew(selectTake(store.getState(), takeId), USER.id)).toBe(false)
  })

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

  test("the user's own comment is deleted after a confirmation", async () => {
    const store = await renderComments(buildComment('mine', { authorId: USER.id }))
    await pressControl('Edit or delete your comment')
    await pressControl('Delete')

    await pressControl('Delete comment')

    expect(store.dispatch).toHaveBeenCalledWith(removeComment({ takeId, commentId: 'mine' }))
  })

  test('a reply remains after its parent is deleted', async () => {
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
  test('a time adjustment stops at the start of the take', async () => {
    const store = await renderPlayer(showCommentDraft({ takeId, atMs: 400, body: '' }))

    await pressControl('One second earlier')

    expect(selectOpenCommentDraft(store.getState()).atMs).toBe(0)
  })

  test('grows to five lines', async () => {
    await renderPlayer(showCommentDraft({ takeId, atMs: 0, body: '' }))
    const field = screen.getByLabelText('Your comment')
    fireEvent(field, 'layout', { nativeEvent: { layout: { width: 300 } } })

    const [fourLineHeight, fiveLineHeight, sixLineHeight] = [4, 5, 6].map(lineCount => {
      fireEvent.changeText(field, Array(lineCount).fill('line').join('\n'))
      return StyleSheet.flatten(field.props.style).minHeight
    })

    expect(fiveLineHeight).toBeGreaterThan(fourLineHeight)
    expect(sixLineHeight).toBe(fiveLineHeight)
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
