// The only module that knows the layout of MEDIA_DIRECTORY. A file is `{ kind, key }`: its kind is
// 'sources', 'streams' or 'images', and its key is a UUID that the server generated.
import { randomUUID } from 'node:crypto'
import { constants, createReadStream, createWriteStream } from 'node:fs'
import fs from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pipeline } from 'node:stream/promises'

const SHARD_NAME_LENGTH = 2
const COPY_BUFFER_BYTE_COUNT = 1024 ** 2

async function syncPath (path) {
  const handle = await fs.open(path)
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}

/** Returns null for a missing file. */
async function findStats (path) {
  try {
    return await fs.stat(path)
  } catch (error) {
    if (error.code === 'ENOENT') return null
    throw error
  }
}

export async function createStorage (rootDirectory) {
  // On the same volume as the media, so that a rename is atomic.
  const temporaryDirectory = join(rootDirectory, 'temporary')
  await fs.mkdir(temporaryDirectory, { recursive: true })

  function getPath ({ kind, key }) {
    return join(rootDirectory, kind, key.slice(0, SHARD_NAME_LENGTH), key)
  }

  /** Calls `callback(temporaryPath)`, then removes whatever it left at that path. */
  async function runWithTemporaryPath (callback) {
    const temporaryPath = join(temporaryDirectory, randomUUID())
    try {
      return await callback(temporaryPath)
    } finally {
      await fs.rm(temporaryPath, { force: true })
    }
  }

  /** Writes a Buffer or an async iterable of Buffers, and returns the byte count. */
  async function writeTemporaryFile (temporaryPath, content) {
    await fs.writeFile(temporaryPath, content)
    return (await fs.stat(temporaryPath)).size
  }

  /** Renames a temporary file to `file`. Content and name are on disk when it resolves. */
  async function commitFile (temporaryPath, file) {
    const path = getPath(file)
    const shardDirectory = dirname(path)
    await syncPath(temporaryPath)
    const createdDirectory = await fs.mkdir(shardDirectory, { recursive: true })
    if (createdDirectory) await Promise.all([rootDirectory, dirname(shardDirectory)].map(syncPath))
    await fs.rename(temporaryPath, path)
    await syncPath(shardDirectory)
  }

  /** Writes a temporary file into `file` at `byteOffset`. It is on disk when this resolves. */
  async function commitChunk (temporaryPath, file, byteOffset) {
    if (byteOffset === 0) return commitFile(temporaryPath, file)
    await pipeline(
      createReadStream(temporaryPath, { highWaterMark: COPY_BUFFER_BYTE_COUNT }),
      createWriteStream(getPath(file), { flags: 'r+', start: byteOffset })
    )
    await syncPath(getPath(file))
  }

  function writeFile (file, bytes) {
    return runWithTemporaryPath(async temporaryPath => {
      await writeTemporaryFile(temporaryPath, bytes)
      await commitFile(temporaryPath, file)
    })
  }

  /** Returns 0 for a missing file. */
  async function getByteCount (file) {
    return (await findStats(getPath(file)))?.size ?? 0
  }

  function removeFile (file) {
    return fs.rm(getPath(file), { force: true })
  }

  /** Removes the temporary files that killed processes left behind. */
  async function removeTemporaryFiles (minAgeMs) {
    for (const name of await fs.readdir(temporaryDirectory)) {
      const path = join(temporaryDirectory, name)
      const stats = await findStats(path)
      if (stats && Date.now() - stats.mtimeMs > minAgeMs) await fs.rm(path, { force: true })
    }
  }

  function assertWritable () {
    return fs.access(temporaryDirectory, constants.W_OK)
  }

  async function getFreeByteCount () {
    const { bavail, bsize } = await fs.statfs(rootDirectory)
    return bavail * bsize
  }

  return {
    getPath,
    runWithTemporaryPath,
    writeTemporaryFile,
    commitFile,
    commitChunk,
    writeFile,
    getByteCount,
    removeFile,
    removeTemporaryFiles,
    assertWritable,
    getFreeByteCount
  }
}
