// react-native-fs on a temporary directory, with the stricter platform's behaviour: no parent
// directory is created, an existing target is refused, and a missing path cannot be unlinked.
import { constants, existsSync } from 'node:fs'
import * as fs from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const CONTAINER_DIRECTORY = join(tmpdir(), `takesheet-container-${process.pid}`)

export const DocumentDirectoryPath = join(CONTAINER_DIRECTORY, 'Documents')
export const CachesDirectoryPath = join(CONTAINER_DIRECTORY, 'Caches')

export const { readFile, writeFile } = fs
export const downloadFile = jest.fn(() => ({ jobId: 1, promise: Promise.reject(new Error()) }))
export const stopDownload = jest.fn()
export const getFSInfo = async () => ({ freeSpace: 1024 ** 3 })
export const pathForGroup = async groupId => join(CONTAINER_DIRECTORY, groupId)
export const exists = async path => existsSync(path)
export const mkdir = jest.fn(path => fs.mkdir(path, { recursive: true }))
export const unlink = path => fs.rm(path, { recursive: true })
export const copyFile = jest.fn((from, to) => fs.copyFile(from, to, constants.COPYFILE_EXCL))

export async function moveFile (sourcePath, targetPath) {
  await fs.link(sourcePath, targetPath)
  await fs.unlink(sourcePath)
}

export async function read (path, length, position, encoding) {
  const bytes = await fs.readFile(path)
  return bytes.subarray(position, length ? position + length : undefined).toString(encoding)
}

export async function stat (path) {
  const stats = await fs.stat(path)
  const { size, ctime, mtime } = stats
  return { path, size, ctime, mtime, isFile: () => stats.isFile() }
}

export async function readDir (directory) {
  const names = await fs.readdir(directory)
  return Promise.all(names.map(async name => ({ name, ...await stat(join(directory, name)) })))
}

beforeEach(async () => {
  await fs.mkdir(DocumentDirectoryPath, { recursive: true })
  await fs.mkdir(CachesDirectoryPath, { recursive: true })
})

afterEach(() => fs.rm(CONTAINER_DIRECTORY, { recursive: true, force: true, maxRetries: 3 }))
