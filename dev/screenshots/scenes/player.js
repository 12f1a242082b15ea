// The Player, the mini player and comments.
import { MAX_COMMENT_LENGTH } from '@takesheet/common/limits.js'
import { MINUTE_MS, SECOND_MS } from '@takesheet/common/time.js'

import { MARA } from '#dev/seed/test-logins.js'
import { buildWav } from '#test/helpers/audio-files/index.js'
import { buySeats } from '#test/helpers/billing/fixtures.js'
import { openPlayer } from '#test/helpers/e2e/player.js'
import {
  createComment, createMember, createReadyTake, createTake, insertTakes
} from '#test/helpers/server/index.js'

import { LONG_NAME, LONG_TITLE, buildSongWav } from '../sample-data.js'
import {
  buildErrorResponse, captureAboveKeyboard, failRequests, holdRequests
} from '../scene-steps.js'

const REHEARSAL_DURATION_MS = 107 * MINUTE_MS
const REHEARSAL_COMMENT_COUNT = 30

async function openSeededTake ({ harness, t, openPhone }) {
  const comment = await harness.server.database('comments')
    .where({ body: 'late snare' }).orderBy('createdAt').first()
  const phone = await openPhone(MARA)
  const player = await openPlayer(phone, t, { takeId: comment.takeId, atMs: comment.atMs + 400 })
  await player.page.getByTestId('pin-caption').waitFor()
  return { phone, player }
}

function scrollComments (phone, player) {
  const list = player.page.getByTestId('comment-list')
  return phone.dragElement(list, { from: { x: 0.1 }, deltaY: -60 })
}

function tapSheetButton (phone, name) {
  return phone.page.getByRole('dialog').getByRole('button', { name, exact: true }).tap()
}

export async function capturePlayer (scene) {
  const { captureScreen } = scene
  const { phone, player } = await openSeededTake(scene)
  await captureScreen(phone, 'paused')

  await scrollComments(phone, player)
  await player.getButton('player.showControls').waitFor()
  await captureScreen(phone, 'collapsed')

  await player.getButton('common.close').tap()
  await phone.page.getByTestId('mini-player').waitFor()
  await captureScreen(phone, 'mini')
}

export async function captureZoom (scene) {
  const { phone, player } = await openSeededTake(scene)
  await phone.pinchElement(player.waveform, { scale: 4 })
  await phone.holdAndDrag(player.getSwitch('player.full'), {
    beforeRelease: () => scene.captureScreen(phone, 'zoomed-and-pressed')
  })
}

export async function capturePractice (scene) {
  const { t, captureScreen } = scene
  const { phone, player } = await openSeededTake(scene)
  await player.getSwitch('player.click').tap()
  await player.page.getByTestId('bar-numbers').waitFor()
  await player.getSwitch('player.loop').tap()
  await captureScreen(phone, 'loop-and-click')

  await player.getButton('common.moreActions').tap()
  await captureScreen(phone, 'menu')
  await tapSheetButton(phone, t('player.clickSettings'))
  await phone.page.getByText(t('player.shiftHalfBeat')).waitFor()
  await captureScreen(phone, 'click-settings')
}

export async function captureComposer (scene) {
  const { captureScreen } = scene
  const { phone, player } = await openSeededTake(scene)
  await player.getButton('comments.reply').first().dispatchEvent('click')
  await captureScreen(phone, 'reply')

  await phone.doubleTapAt(player.waveform, { x: 0.4 })
  await player.commentField.fill(`${LONG_TITLE} ${LONG_TITLE}`)
  await captureAboveKeyboard(scene, phone, 'composer-above-keyboard')

  await player.commentField.fill('late snare '.repeat(MAX_COMMENT_LENGTH))
  await captureAboveKeyboard(scene, phone, 'composer-too-long')
}

export async function captureCommentStates ({ harness, t, openPhone, captureScreen }) {
  const { server } = harness
  const owner = await createReadyTake(server, { name: LONG_TITLE, bytes: buildSongWav() })
  const { client, take: { id: takeId } } = owner
  const member = await createMember(server, owner, { displayName: LONG_NAME })
  await client.patch(`/tracks/${owner.track.id}`, { title: LONG_TITLE })
  const deletedParent = await createComment(client, { takeId, atMs: 2000 })
  await createComment(member.client, { takeId, parentId: deletedParent.id, body: LONG_TITLE })
  await client.delete(`/comments/${deletedParent.id}`)
  const anonymous = await createComment(member.client, { takeId, atMs: 2200 })
  await server.database('comments').where({ id: anonymous.id }).update({ authorId: null })

  const phone = await openPhone(owner.user)
  const player = await openPlayer(phone, t, { takeId })
  await player.page.getByText(t('comments.deletedBody')).waitFor()
  await phone.goOffline()
  await player.getButton('comments.comment').tap()
  await player.commentField.fill('Count us in next time')
  await player.getButton('comments.post').tap()
  await player.page.getByText(t('comments.pending')).waitFor()
  await captureScreen(phone, 'offline')
  await scrollComments(phone, player)
  await captureScreen(phone, 'comment-states')

  await player.getButton('comments.ownActions').dispatchEvent('click')
  await captureScreen(phone, 'own-comment')
  await tapSheetButton(phone, t('common.delete'))
  await phone.page.getByText(t('comments.deleteTitle')).waitFor()
  await captureScreen(phone, 'delete-comment')
  await tapSheetButton(phone, t('common.cancel'))

  await client.delete(`/takes/${takeId}`)
  await phone.goOnline()
  await phone.page.getByText(t('comments.returnedTitle')).waitFor()
  await captureScreen(phone, 'returned-comment')
  await tapSheetButton(phone, t('comments.copyText'))
  await captureScreen(phone, 'take-deleted')
}

export async function captureNotices ({ harness, t, openPhone, captureScreen }) {
  const { database } = harness.server
  const silence = buildWav({ durationMs: 5000, getSample: () => 0 })
  const owner = await createReadyTake(harness.server, { bytes: silence })
  await createTake(owner.client, { trackId: owner.track.id, name: 'Take 2', durationMs: 9000 })
  const phone = await openPhone(owner.user)
  const player = await openPlayer(phone, t, { takeId: owner.take.id })

  async function captureNotice (messageKey, name) {
    await player.page.getByText(t(messageKey)).waitFor()
    await captureScreen(phone, name)
  }

  const updateTake = changes => database('takes').where({ id: owner.take.id }).update(changes)
  await updateTake({ beatsStatus: 'processing' })
  await player.getSwitch('player.click').tap()
  await captureNotice('player.clickStatuses.detecting', 'finding-beat')
  await updateTake({ beatsStatus: 'failed' })
  await captureNotice('errors.beat_detection_failed', 'beat-failed')
  await player.getButton('common.retry').tap()
  await captureNotice('player.clickStatuses.noBeat', 'no-beat')

  await player.page.getByRole('radio', { name: 'Take 2' }).tap()
  await captureNotice('player.blockers.notReady', 'not-ready')

  await insertTakes(database, owner, 1, { durationMs: 2 * owner.user.limitSeconds * SECOND_MS })
  await phone.goOffline()
  await phone.goOnline()
  await player.page.getByText(t('player.blockers.notReady')).waitFor({ state: 'hidden' })
  await captureScreen(phone, 'over-limit')
}

export async function captureRehearsal ({ harness: { server }, t, openPhone, captureScreen }) {
  const owner = await createReadyTake(server, { name: 'Rehearsal', bytes: buildSongWav() })
  const takeId = owner.take.id
  await buySeats(owner, 3)
  await server.database('takes').where({ id: takeId }).update({ durationMs: REHEARSAL_DURATION_MS })
  for (let index = 0; index < REHEARSAL_COMMENT_COUNT; index++) {
    const atMs = Math.round(REHEARSAL_DURATION_MS * (index / REHEARSAL_COMMENT_COUNT) ** 2)
    await createComment(owner.client, { takeId, atMs })
  }

  const phone = await openPhone(owner.user)
  const player = await openPlayer(phone, t, { takeId, atMs: REHEARSAL_DURATION_MS - MINUTE_MS })
  await player.page.getByTestId('comment-row').first().waitFor()
  await captureScreen(phone, 'rehearsal')
  await player.getButton('comments.comment').tap()
  await captureAboveKeyboard({ captureScreen }, phone, 'rehearsal-composer')
}

export async function captureCommentLoading ({ harness, t, openPhone, captureScreen }) {
  const owner = await createReadyTake(harness.server, { name: LONG_TITLE, bytes: buildSongWav() })
  await owner.client.patch(`/tracks/${owner.track.id}`, { title: LONG_TITLE })
  await createComment(owner.client, { takeId: owner.take.id })
  const urlPattern = new RegExp(`/takes/${owner.take.id}`)
  const phone = await openPhone(owner.user)
  const heldRoutes = await holdRequests(phone, urlPattern)
  const player = await openPlayer(phone, t, { takeId: owner.take.id })
  await player.page.getByRole('progressbar', { name: t('common.loading') }).waitFor()
  await captureScreen(phone, 'loading')

  await failRequests(phone, urlPattern, 'internal_error')
  await Promise.all(heldRoutes.map(route => route.fulfill(buildErrorResponse('internal_error'))))
  await player.page.getByText(t('comments.loadFailedTitle')).waitFor()
  await captureScreen(phone, 'load-error')

  await phone.page.unroute(urlPattern)
  await phone.goOffline()
  await player.page.getByText(t('player.blockers.offline')).waitFor()
  await captureScreen(phone, 'not-downloaded')

  await phone.goOnline()
  await player.page.getByRole('checkbox', { name: t('comments.done') }).dispatchEvent('click')
  await player.page.getByRole('button', { name: t('comments.doneCount', { count: 1 }) }).tap()
  await captureScreen(phone, 'filter')
  await phone.page.getByRole('radio', { name: t('comments.hideDone') }).tap()
  await player.page.getByText(t('comments.allDoneTitle')).waitFor()
  await captureScreen(phone, 'all-done')

  await player.getButton('common.close').tap()
  await captureScreen(phone, 'mini-long-title')
}
