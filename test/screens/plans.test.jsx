import { PRODUCT_IDS, PRO_PRODUCT_ID } from '@takesheet/common/plans.js'
import { HOUR_MS, MINUTE_MS } from '@takesheet/common/time.js'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Provider } from 'react-redux'

import { loadProducts, purchaseProduct, setPurchaseStatus } from '#core/billing/index.js'
import { finishSync, loadAlbums } from '#core/library/index.js'
import { recordMutationFailure } from '#core/queue/index.js'
import { receiveExternalTakes } from '#core/quota/index.js'
import { receiveSeatPool, redeemSeatCode } from '#core/seats/index.js'
import { startSession } from '#core/session/index.js'
import { createAppStore } from '#core/store.js'
import { deleteTakeWithUndo, exportTake } from '#core/takes/index.js'
import { updateTrack } from '#core/tracks/index.js'
import { addUploadRecord, setUploadFailure, setUploadProgress } from '#core/uploads/index.js'
import { buildUploadRecord } from '#core/uploads/upload-record.js'
import { indexById } from '#core/utils/entities.js'
import { finishAnimations, renderView } from '#test/helpers/jest/render-view.jsx'
import { JAVI, MARA, buildStoredAlbum, buildStoredTake } from '#test/helpers/library-entities.js'
import { QuotaPrompt } from '#views/components/plan/quota-prompt.jsx'
import { StackNavigator } from '#views/navigation/index.js'
import { PendingPage } from '#views/pages/pending/pending-page.jsx'
import { SeatCodePage } from '#views/pages/seat-code/seat-code-page.jsx'
import { SeatsPage } from '#views/pages/seats/seats-page.jsx'
import { StoragePage } from '#views/pages/storage/storage-page.jsx'

jest.useFakeTimers()

const PRODUCTS = indexById(PRODUCT_IDS.map(id => ({ id, price: '€4.99', period: 'P1M' })))
const TAKES = [buildStoredTake(), buildStoredTake({ id: 'take-2', name: 'Take 2' })]

/**
 * Renders `Component` as a page on the real reducers. In place of the sagas, `outcomes` maps an
 * operation's type to its outcome. `listPayloads(actionCreator)` lists what the page dispatched.
 */
async function renderPage (Component, { user, actions = [], outcomes } = {}) {
  const { store } = createAppStore({})
  const outcomesByType = { [loadProducts.type]: { result: PRODUCTS }, ...outcomes }
  const dispatchedActions = []

  function dispatch (action) {
    dispatchedActions.push(action)
    action.meta?.onSettled(outcomesByType[action.type] ?? {})
    return store.dispatch(action)
  }

  dispatch(startSession({ token: 'token', user: { ...MARA, ...user } }))
  dispatch(loadAlbums({ ep: buildStoredAlbum({ trackTitles: ['Night Bus'], takes: TAKES }) }))
  dispatch(finishSync())
  actions.forEach(dispatch)
  renderView(
    <Provider store={{ ...store, dispatch }}>
      <StackNavigator routes={[{ path: '/', Component }]} initialPaths={['/']} />
    </Provider>
  )
  await finishAnimations()
  const listPayloads = ({ match }) => dispatchedActions.filter(match).map(({ payload }) => payload)
  return { dispatch, listPayloads }
}

async function pressButton (name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1))
  await finishAnimations()
}

function addKeptTake (id, durationMs = 20_000) {
  const fields = buildStoredTake({ id, name: id, durationMs })
  return addUploadRecord(buildUploadRecord({ ...fields, stage: 'kept' }))
}

function refuseTake (id) {
  return setUploadFailure({ id, errorCode: 'quota_exceeded', isRefused: true })
}

describe('QuotaPrompt', () => {
  test('stays closed when the rest of a dismissed batch is refused', async () => {
    const actions = [addKeptTake('First'), addKeptTake('Second'), refuseTake('First')]
    const { dispatch } = await renderPage(QuotaPrompt, { actions })
    await pressButton('Not now')

    act(() => { dispatch(refuseTake('Second')) })
    await finishAnimations()

    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull()
  })

  test('offers no upgrade on the paid tier', async () => {
    const user = { plan: 'pro', usedMs: 15 * HOUR_MS }

    await renderPage(QuotaPrompt, { user, actions: [addKeptTake('Jam'), refuseTake('Jam')] })

    expect(screen.getByRole('button', { name: 'Free up space' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Upgrade/ })).toBeNull()
  })

  test('exports a take that is longer than the whole plan', async () => {
    const actions = [addKeptTake('Gig', 31 * MINUTE_MS), refuseTake('Gig')]
    const { listPayloads } = await renderPage(QuotaPrompt, { actions })
    expect(screen.getByText('This take is longer than your whole plan')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^Upgrade/ })).toBeOnTheScreen()

    await pressButton('Export audio')

    expect(listPayloads(exportTake)).toMatchObject([{ take: { id: 'Gig' }, format: 'original' }])
  })
})

describe('Storage & plan', () => {
  test('says how much to free while over the limit', async () => {
    await renderPage(StoragePage, { user: { usedMs: 45 * MINUTE_MS } })

    expect(screen.getByText(/paused until you free 15:00/)).toBeOnTheScreen()
  })

  test('identifies a take in a former album by its date', async () => {
    const take = buildStoredTake({ id: 'left-behind', albumId: 'former-album' })

    await renderPage(StoragePage, { actions: [receiveExternalTakes([take])] })

    expect(screen.getByText(/^Former album · .*Jan/)).toBeOnTheScreen()
  })

  test('offers Retry in place of Upgrade while the store is unavailable', async () => {
    const outcomes = { [loadProducts.type]: { errorCode: 'store_unavailable' } }

    await renderPage(StoragePage, { outcomes })

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull()
  })

  test('offers no second purchase while the first awaits verification', async () => {
    const actions = [setPurchaseStatus({ productId: PRO_PRODUCT_ID, status: 'unverified' })]

    await renderPage(StoragePage, { actions })

    expect(screen.getByText(/Paid, but not confirmed yet/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull()
  })

  test('says that a purchase was cancelled', async () => {
    await renderPage(StoragePage, { outcomes: { [purchaseProduct.type]: { result: 'cancelled' } } })

    await pressButton('Upgrade')

    expect(screen.getByText(/Purchase cancelled/)).toBeOnTheScreen()
  })

  test('a double press deletes one take, although the next row moves up', async () => {
    const { listPayloads } = await renderPage(StoragePage)

    fireEvent.press(screen.getByRole('button', { name: 'Delete Take 1' }))
    await pressButton('Delete Take 2')

    expect(listPayloads(deleteTakeWithUndo)).toMatchObject([{ takeId: 'take-1' }])
  })
})

describe('Seats', () => {
  test("shows a student's takes and minutes", async () => {
    const student = { ...JAVI, albumId: 'ep', takeCount: 17, durationMs: 38 * MINUTE_MS }
    const pool = { seats: 3, code: 'K7QM4XPD', isActive: true, students: [student] }

    await renderPage(SeatsPage, { actions: [receiveSeatPool(pool)] })

    expect(screen.getByText(/17\stakes · 38\smin/)).toBeOnTheScreen()
  })

  test('suggests renewing with enough seats for every student', async () => {
    const students = ['a', 'b', 'c', 'd'].map(id => ({ id, displayName: id, takeCount: 0 }))
    const pool = { seats: 0, code: 'K7QM4XPD', isActive: false, students }
    await renderPage(SeatsPage, { actions: [receiveSeatPool(pool)] })

    await pressButton('Renew seats')

    expect(screen.getByRole('button', { name: 'Buy 10 seats' })).toBeOnTheScreen()
  })

  test.each([
    ['seat_code_invalid', /Check it with your teacher/],
    ['seats_full', /seats are taken/],
    ['seats_ended', /seats have ended/],
    ['own_seat_code', /your own code/],
    ['too_many_seat_attempts', /10 wrong codes/]
  ])('explains the refusal %s', async (errorCode, expectedText) => {
    await renderPage(SeatCodePage, { outcomes: { [redeemSeatCode.type]: { errorCode } } })

    fireEvent.changeText(screen.getByLabelText('Seat code'), 'k7qm-4xpd')
    await pressButton('Take my seat')

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText)
  })

  test('an incomplete code uses up no attempt', async () => {
    const { listPayloads } = await renderPage(SeatCodePage)

    fireEvent.changeText(screen.getByLabelText('Seat code'), 'K7QM')
    await pressButton('Take my seat')

    expect(screen.getByRole('alert')).toHaveTextContent(/8 letters and digits/)
    expect(listPayloads(redeemSeatCode)).toEqual([])
  })
})

describe('Waiting to send', () => {
  test("shows an upload's destination and progress", async () => {
    const actions = [addKeptTake('Jam'), setUploadProgress({ id: 'Jam', progress: 0.62 })]

    await renderPage(PendingPage, { actions })

    expect(screen.getByText('Spring EP / Night Bus')).toBeOnTheScreen()
    expect(screen.getByText('0:20 · Uploading 62%')).toBeOnTheScreen()
  })

  test('discards a failing edit after a confirmation', async () => {
    const edit = updateTrack({ albumId: 'ep', trackId: 'ep-0', changes: { title: 'Outro' } })
    const failure = { mutationId: edit.payload.id, errorCode: 'internal_error' }
    await renderPage(PendingPage, { actions: [edit, recordMutationFailure(failure)] })
    await pressButton('Discard')
    expect(screen.getByText('Discard this change?')).toBeOnTheScreen()

    await pressButton('Discard')

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen()
  })
})
