import * as RNFS from '@dr.pogodin/react-native-fs'
import { pick, releaseSecureAccess } from '@react-native-documents/picker'
import { NativeModules } from 'react-native'
import { launchImageLibrary } from 'react-native-image-picker'
import Share from 'react-native-share'

import { createFilePicker } from '#services/file-picker.js'
import { createFileSystem } from '#services/file-system.js'
import { convertPathToUri, convertUriToPath } from '#services/paths.js'
import { createShareSheet } from '#services/share-sheet.js'

const fileSystem = createFileSystem()

describe('file system', () => {
  test('creates the parent directories of a written file', async () => {
    await fileSystem.writeText('a/b/title.txt', 'Öine vahetus')

    expect(await fileSystem.readText('a/b/title.txt')).toBe('Öine vahetus')
  })

  test('reads a byte range into a buffer of exactly that size', async () => {
    await fileSystem.writeText('take', 'abcdef')

    const bytes = await fileSystem.readBytes('take', 1, 2)

    expect(Buffer.from(bytes.buffer).toString()).toBe('bc')
  })

  test('reads nothing for a byteCount of 0', async () => {
    await fileSystem.writeText('take', 'abcdef')

    expect(await fileSystem.readBytes('take', 0, 0)).toHaveLength(0)
  })

  test('replaces the target of a move', async () => {
    await fileSystem.writeText('source', 'new')
    await fileSystem.writeText('target', 'old')

    await fileSystem.moveFile('source', 'target')

    expect(await fileSystem.readText('target')).toBe('new')
  })

  test('keeps the target of a move whose source is missing', async () => {
    await fileSystem.writeText('target', 'old')

    await expect(fileSystem.moveFile('missing', 'target')).rejects.toThrow('ENOENT')

    expect(await fileSystem.readText('target')).toBe('old')
  })

  test('lists files and no directories', async () => {
    await fileSystem.writeText('takes/one', 'abc')
    await fileSystem.writeText('takes/nested/two', 'abc')

    expect(await fileSystem.listFiles('takes')).toMatchObject([{ name: 'one', byteCount: 3 }])
  })

  test.each([
    ['statFile', null],
    ['listFiles', []],
    ['removePath', undefined]
  ])('%s accepts a missing path', async (methodName, expectedResult) => {
    expect(await fileSystem[methodName]('missing')).toEqual(expectedResult)
  })

  test('percent-encodes a file URI', async () => {
    expect(await fileSystem.getFileUri('take #1.wav')).toMatch(/^file:\/\/\/.*\/take%20%231\.wav$/)
  })
})

describe('download', () => {
  const request = { url: 'https://takesheet.example/stream', path: 'cache/take.m4a' }

  function mockResponse ({ statusCode = 200, body, contentLength = body.length }) {
    RNFS.downloadFile.mockImplementationOnce(({ toFile, begin }) => {
      begin({ contentLength })
      const result = { statusCode, bytesWritten: body.length }
      return { jobId: 7, promise: RNFS.writeFile(toFile, body).then(() => result) }
    })
  }

  function mockUnsettledDownload () {
    RNFS.downloadFile.mockReturnValueOnce({ jobId: 7, promise: new Promise(() => {}) })
  }

  test('writes a whole response to the path', async () => {
    mockResponse({ body: 'audio' })

    await fileSystem.downloadFile(request)

    expect(await fileSystem.readText(request.path)).toBe('audio')
  })

  test('returns an error status and writes no file', async () => {
    mockResponse({ statusCode: 402, body: '{}' })

    expect(await fileSystem.downloadFile(request)).toEqual({ statusCode: 402 })
    expect(await fileSystem.statFile(request.path)).toBeNull()
  })

  test('rejects a truncated response and leaves no file', async () => {
    mockResponse({ body: 'aud', contentLength: 5 })

    await expect(fileSystem.downloadFile(request)).rejects.toThrow('bytesWritten 3')

    expect(await fileSystem.statFile(request.path)).toBeNull()
    expect(await RNFS.readDir(RNFS.CachesDirectoryPath)).toEqual([])
  })

  test('rejects when iOS reports an interruption as resumable', async () => {
    mockUnsettledDownload()
    const download = fileSystem.downloadFile(request)

    RNFS.downloadFile.mock.lastCall[0].resumable()

    await expect(download).rejects.toThrow('interrupted')
  })

  test('stops the native job on abort', async () => {
    mockUnsettledDownload()
    const controller = new AbortController()
    const download = fileSystem.downloadFile({ ...request, signal: controller.signal })

    controller.abort()

    await expect(download).rejects.toThrow('aborted')
    expect(RNFS.stopDownload).toHaveBeenCalledWith(7)
  })
})

describe('file picker', () => {
  const filePicker = createFilePicker()

  async function createDocument (name) {
    const path = `${RNFS.CachesDirectoryPath}/${name}`
    await RNFS.writeFile(path, `bytes of ${name}`)
    return { uri: convertPathToUri(path), name }
  }

  test('copies a picked file under a unique name with its extension', async () => {
    pick.mockResolvedValueOnce([await createDocument('100% öö.WAV')])

    const [file] = await filePicker.pickAudioFiles('imports')

    expect(file.path).toMatch(/^imports\/[0-9a-f-]{36}\.wav$/)
    expect(await fileSystem.readText(file.path)).toBe('bytes of 100% öö.WAV')
  })

  test('reports the date of the original file', async () => {
    const document = await createDocument('demo.wav')
    const { ctime } = await RNFS.stat(convertUriToPath(document.uri))
    pick.mockResolvedValueOnce([document])

    const [file] = await filePicker.pickAudioFiles('imports')

    expect(file.createdAt).toBe(ctime.toISOString())
  })

  test("reports the provider's date for a content URI", async () => {
    const createdAt = '2026-03-01T12:00:00.000Z'
    pick.mockResolvedValueOnce([{ uri: 'content://documents/1', name: 'demo.wav' }])
    RNFS.copyFile.mockResolvedValueOnce()
    NativeModules.SharedContent.describeContent
      .mockResolvedValueOnce({ fileName: 'demo.wav', modifiedAtMs: Date.parse(createdAt) })

    expect(await filePicker.pickAudioFiles('imports')).toMatchObject([{ createdAt }])
  })

  test('keeps the other files when one cannot be copied', async () => {
    const missingDocument = { uri: 'file:///missing.wav', name: 'missing.wav' }
    pick.mockResolvedValueOnce([missingDocument, await createDocument('demo.wav')])
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})

    const files = await filePicker.pickAudioFiles('imports')

    expect(files.map(file => file.path)).toEqual([null, expect.any(String)])
  })

  test('releases its access to the originals', async () => {
    const document = await createDocument('demo.wav')
    pick.mockResolvedValueOnce([document])

    await filePicker.pickAudioFiles('imports')

    expect(releaseSecureAccess).toHaveBeenCalledWith([document.uri])
  })

  test('returns no files on cancel', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' })

    expect(await filePicker.pickAudioFiles('imports')).toEqual([])
  })

  test('moves a picked image into the directory', async () => {
    launchImageLibrary.mockResolvedValueOnce({ assets: [await createDocument('cover.jpg')] })

    const { path } = await filePicker.pickImage('images')

    expect(await fileSystem.readText(path)).toBe('bytes of cover.jpg')
  })

  test('returns no image on cancel', async () => {
    expect(await filePicker.pickImage('images')).toBeNull()
  })
})

describe('share sheet', () => {
  const shareSheet = createShareSheet()

  test.each([
    ['its own name', 'Take 1.m4a', 'Take 1.m4a'],
    ['a name without path separators', '../AC/DC.m4a', '.._AC_DC.m4a'],
    ['a name that fits the file system', `${'🎸'.repeat(120)}.m4a`, `${'🎸'.repeat(60)}.m4a`]
  ])('shares a file under %s', async (description, fileName, expectedName) => {
    await fileSystem.writeText('take', 'audio')

    await shareSheet.shareFile({ path: 'take', fileName })

    const sharedPath = convertUriToPath(Share.open.mock.lastCall[0].url)
    expect(sharedPath).toBe(`${RNFS.CachesDirectoryPath}/exports/${expectedName}`)
    expect(await RNFS.readFile(sharedPath, 'utf8')).toBe('audio')
  })

  test('does not treat a cancelled share as a failure', async () => {
    await shareSheet.shareLink({ url: 'https://takesheet.example/invite/x', message: 'Join' })

    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ failOnCancel: false }))
  })
})
