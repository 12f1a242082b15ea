import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { MAX_MEMBERS_PER_ALBUM } from '@takesheet/common/limits.js'

import { sendHttpRequest } from '#core/api/client.js'
import { ApiError } from '#core/api/index.js'
import { encodeStoredValue, getAccountPaths } from '#core/storage/index.js'
import { buildUploadRecord } from '#core/uploads/upload-record.js'
import { pressControl } from '#test/helpers/jest/interactions.js'
import { launchApp } from '#test/helpers/jest/launch-app.jsx'
import { finishAnimations } from '#test/helpers/jest/render-view.jsx'
import { buildStoredTake } from '#test/helpers/library-entities.js'

jest.useFakeTimers()

const TOKEN = 'abcdefghijklmnopqrstuv'
const USER = {
  id: 'mara',
  displayName: 'Mara',
  email: 'mara@example.com',
  plan: 'free',
  usedMs: 0,
  notifiesOnTake: true
}

async function submitEmail (text) {
  fireEvent.changeText(screen.getByLabelText('Email'), text)
  await pressControl('Email me a sign-in link')
}

test('offers Retry in the language of the phone while its storage is unreadable', async () => {
  const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => {})
  const storedValues = new Map()
  jest.spyOn(storedValues, 'get').mockImplementationOnce(() => { throw new Error('SQLITE_IOERR') })
  await launchApp({ user: USER, deviceState: { storedValues, languageTags: ['es-ES'] } })
  logWarning.mockRestore()

  await pressControl('Reintentar')

  expect(screen.getByRole('heading', { name: 'Biblioteca' })).toBeOnTheScreen()
})

test('shows the error beside an incomplete address, and sends nothing', async () => {
  await launchApp()

  await submitEmail('mara@example')

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like you@example.com.')
  expect(sendHttpRequest).not.toHaveBeenCalled()
})

test('offers Retry while the server is unreachable', async () => {
  const responsesByPath = {}
  await launchApp({ responsesByPath })
  await submitEmail(USER.email)

  responsesByPath['/auth/magic-links'] = {}
  await pressControl('Retry')

  expect(screen.getByText('Check your email')).toBeOnTheScreen()
})

test('offers Retry for a sign-in link that opened the app offline', async () => {
  const responsesByPath = {}
  const deviceState = { queuedLinks: [`https://server.test/sign-in/${TOKEN}`] }
  await launchApp({ responsesByPath, deviceState })

  responsesByPath['/auth/sessions'] = { token: 'token', user: USER }
  await pressControl('Retry')

  expect(screen.getByText(`Signed in as ${USER.email}`)).toBeOnTheScreen()
})

test('says that a refused sign-in link is invalid or expired', async () => {
  const refusal = new ApiError({ code: 'sign_in_code_invalid', status: 401 })
  const deviceState = { queuedLinks: [`https://server.test/sign-in/${TOKEN}`] }

  await launchApp({ responsesByPath: { '/auth/sessions': refusal }, deviceState })

  expect(screen.getByText('Link invalid or expired')).toBeOnTheScreen()
})

test('keeps the typed address for a correction', async () => {
  await launchApp({ responsesByPath: { '/auth/magic-links': {} } })
  await submitEmail('mraa@example.com')

  await pressControl('Change address')

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mraa@example.com')
})

test('accepts an invite link in the email field', async () => {
  await launchApp()

  await submitEmail(`Join us: https://server.test/invite/${TOKEN}`)

  expect(screen.getByText(/An invite is waiting/)).toBeOnTheScreen()
})

test('offers the sign-in of this platform', async () => {
  await launchApp()

  const name = Platform.select({ ios: 'Sign in with Apple', android: 'Sign in with Google' })
  expect(screen.getByRole('button', { name: new RegExp(name, 'i') })).toBeOnTheScreen()
})

test('fills in the address after the session has expired', async () => {
  const unauthorizedError = new ApiError({ code: 'unauthorized', status: 401 })

  await launchApp({ user: USER, responsesByPath: { '/me': unauthorizedError } })

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(USER.email)
})

async function openInvite ({ members = [USER], joinResponse }) {
  const album = { id: 'ep', title: 'Spring EP', trackCount: 1, takeCount: 1, durationMs: 1000 }
  const responsesByPath = {
    [`/invites/${TOKEN}`]: { album, members, expiresAt: new Date().toISOString() },
    [`/invites/${TOKEN}/join`]: joinResponse
  }
  const { controls } = await launchApp({ user: USER, responsesByPath })
  act(() => controls.emitLink(`takesheet://invite/${TOKEN}`))
  await finishAnimations()
}

test("previews an invite with the album's title, counts and members", async () => {
  await openInvite({ members: [{ id: 'javi', displayName: 'Javi' }] })

  expect(screen.getByRole('heading', { name: 'Spring EP' })).toBeOnTheScreen()
  expect(screen.getByText('1 track · 1 take · 0:01')).toBeOnTheScreen()
  expect(screen.getByText(/^Join Javi/)).toBeOnTheScreen()
})

test('offers the library instead of Join when the album is full', async () => {
  const members = Array.from({ length: MAX_MEMBERS_PER_ALBUM }, (_, index) => ({ id: `${index}` }))

  await openInvite({ members })

  expect(screen.getByText(/^This album is full/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Go to library' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Join album' })).toBeNull()
})

async function redeemSeatLink (errorFields) {
  const responsesByPath = { '/seats/redeem': new ApiError(errorFields) }
  const { controls } = await launchApp({ user: USER, responsesByPath })
  act(() => controls.emitLink('takesheet://seat/K7QM4XPD'))
  await finishAnimations()
  await pressControl('Take my seat')
}

test('offers another code instead of Retry for a seat link with a wrong code', async () => {
  await redeemSeatLink({ code: 'seat_code_invalid', status: 404 })

  expect(screen.getByRole('button', { name: 'Enter another code' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull()
})

test('offers Retry for a seat link while every seat is taken', async () => {
  await redeemSeatLink({ code: 'seats_full', status: 409 })

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('shows the expiry message when the invite expires before Join', async () => {
  await openInvite({ joinResponse: new ApiError({ code: 'invite_expired', status: 410 }) })

  await pressControl('Join album')

  expect(screen.getByText('This link has expired, ask for a new one')).toBeOnTheScreen()
})

test('links to the system settings while notifications are denied', async () => {
  const { device } = await launchApp({ user: USER, deviceState: { pushPermission: 'denied' } })
  await pressControl('Settings')

  await pressControl('Open Settings')

  expect(device.openedSystemScreens).toEqual(['settings'])
})

test.each([
  ['New takes', { notifiesOnTake: false }],
  ['New comments', { notifiesOnComment: true }],
  ['Show the band what I play', { sharesListening: true }]
])('the switch "%s" queues %j', async (name, expectedChanges) => {
  const { device } = await launchApp({ user: USER })
  await pressControl('Settings')

  await pressControl(name, 'switch')

  expect([...device.storedValues.values()].join()).toContain(JSON.stringify(expectedChanges))
})

test('warns about unsent edits before signing out', async () => {
  await launchApp({ user: USER })
  await pressControl('Settings')
  await pressControl('New takes', 'switch')

  await pressControl('Sign out')

  expect(screen.getByText('Not sent yet: 1 change')).toBeOnTheScreen()
})

test('warns about an unsent take before signing out', async () => {
  const { keyPrefix, recordingDirectory } = getAccountPaths(USER.id)
  const filePath = `${recordingDirectory}/take.aac`
  const record = buildUploadRecord({ ...buildStoredTake(), stage: 'kept', filePath })
  const files = new Map([[filePath, { bytes: Buffer.from('audio') }]])
  const storedValues = new Map([[`${keyPrefix}uploads/${record.id}`, encodeStoredValue(record)]])
  await launchApp({ user: USER, deviceState: { files, storedValues } })
  await pressControl('Settings')

  await pressControl('Sign out')

  expect(screen.getByText('Not sent yet: 1 take')).toBeOnTheScreen()
})

test('shows the profile of an account without an email address', async () => {
  await launchApp({ user: { ...USER, email: null } })

  await pressControl('Settings')

  expect(screen.getByText('No email address')).toBeOnTheScreen()
})
