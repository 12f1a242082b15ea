import { dirname } from 'node:path'

import {
  copyFile, mkdir, pathForGroup, readFile, stat, writeFile
} from '@dr.pogodin/react-native-fs'
import { AppState, NativeModules, Platform } from 'react-native'
import ShareMenu from 'react-native-share-menu'

import { resolvePath } from '#services/paths.js'
import { collectEvents, emitNativeEvent } from '#test/helpers/jest/native-events.js'

// Only a relative path without an extension resolves to the platform's file.
import { createIncomingSharesService } from '../../src/services/incoming-shares'

const { collectFiles, subscribeToShares } = createIncomingSharesService()

async function writeInboxFile (absolutePath) {
  await mkdir(dirname(absolutePath))
  await writeFile(absolutePath, 'audio')
  return stat(absolutePath)
}

async function shareThroughExtension (fileName) {
  return writeInboxFile(`${await pathForGroup('group.app.takesheet')}/inbox/uuid/${fileName}`)
}

function mockIntentShare (data) {
  ShareMenu.getInitialShare.mockImplementationOnce(listener => listener({ data }))
  copyFile.mockImplementation((uri, targetPath) => writeFile(targetPath, uri))
}

function readContents (files) {
  return Promise.all(files.map(file => readFile(resolvePath(file.path), 'utf8')))
}

test('collects nothing when nothing was shared', async () => {
  expect(await collectFiles('imports')).toEqual([])
})

if (Platform.OS === 'ios') {
  test("collects the share extension's file with its name and date", async () => {
    const { ctime } = await shareThroughExtension('Öö #1.wav')

    const files = await collectFiles('imports')

    expect(files).toMatchObject([{ fileName: 'Öö #1.wav', createdAt: ctime.toISOString() }])
  })

  test('collects a file from "Open in"', async () => {
    await writeInboxFile(resolvePath('Inbox/idea.m4a'))

    const files = await collectFiles('imports')

    expect(await readContents(files)).toEqual(['audio'])
  })

  test('returns each file once', async () => {
    await shareThroughExtension('idea.wav')
    await collectFiles('imports')

    expect(await collectFiles('imports')).toEqual([])
  })

  test('signals possible shares only when the app becomes active', async () => {
    const signals = collectEvents(subscribeToShares)

    await emitNativeEvent(AppState.addEventListener, 'change', 'background')
    await emitNativeEvent(AppState.addEventListener, 'change', 'active')

    expect(signals).toHaveLength(1)
  })
}

if (Platform.OS === 'android') {
  afterEach(() => jest.useRealTimers())

  test('collects one shared file with its name and date', async () => {
    const createdAt = '2026-03-01T12:00:00.000Z'
    mockIntentShare('content://media/1')
    NativeModules.SharedContent.describeContent
      .mockResolvedValueOnce({ fileName: 'idea.wav', modifiedAtMs: Date.parse(createdAt) })

    expect(await collectFiles('imports')).toMatchObject([{ fileName: 'idea.wav', createdAt }])
  })

  test('copies each of several shared files', async () => {
    mockIntentShare(['content://media/1', 'content://media/2'])

    const files = await collectFiles('imports')

    expect(await readContents(files)).toEqual(['content://media/1', 'content://media/2'])
  })

  test('ignores a file:// URI', async () => {
    mockIntentShare(`file://${resolvePath('recordings/private.aac')}`)

    expect(await collectFiles('imports')).toEqual([])
  })

  test('times out when the library does not call back', async () => {
    jest.useFakeTimers()
    ShareMenu.getInitialShare.mockImplementationOnce(() => {})

    const collection = collectFiles('imports')
    jest.runAllTimers()

    expect(await collection).toEqual([])
  })

  test('signals a share that arrives while the app runs', () => {
    const signals = collectEvents(subscribeToShares)

    ShareMenu.addNewShareListener.mock.lastCall[0]({ data: 'content://media/1' })

    expect(signals).toHaveLength(1)
  })
}
