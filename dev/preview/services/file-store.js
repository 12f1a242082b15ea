// Files in IndexedDB. A file's record lists the keys of its chunks, so that appending to a
// recording or moving a file copies nothing.
import { delMany, get, getMany, keys, setMany } from 'idb-keyval'

const FILE_KEY_PREFIX = 'file:'

export function createFileStore (device) {
  const store = device.openStore('files')

  function findRecord (path) {
    return get(FILE_KEY_PREFIX + path, store)
  }

  async function getRecord (path) {
    const record = await findRecord(path)
    if (!record) throw Object.assign(new Error(`ENOENT: path ${path}`), { code: 'ENOENT' })
    return record
  }

  /** Writes the record and the given `[key, blob]` entries in one transaction. */
  function commitRecord (path, { chunkKeys, byteCount }, chunkEntries) {
    if (device.getSettings().isDiskFull) {
      throw Object.assign(new Error(`ENOSPC: path ${path}`), { code: 'ENOSPC' })
    }
    const record = { chunkKeys, byteCount, modifiedAt: new Date().toISOString() }
    return setMany([[FILE_KEY_PREFIX + path, record], ...chunkEntries], store)
  }

  async function listChunkKeys (path) {
    return (await findRecord(path))?.chunkKeys ?? []
  }

  return {
    findRecord,
    getRecord,

    async listPaths () {
      return (await keys(store))
        .filter(key => key.startsWith(FILE_KEY_PREFIX))
        .map(key => key.slice(FILE_KEY_PREFIX.length))
    },

    async readBlob (path) {
      const { chunkKeys } = await getRecord(path)
      return new Blob(await getMany(chunkKeys, store))
    },

    async writeBlob (path, blob) {
      const replacedKeys = await listChunkKeys(path)
      const chunkKey = crypto.randomUUID()
      await commitRecord(path, { chunkKeys: [chunkKey], byteCount: blob.size }, [[chunkKey, blob]])
      await delMany(replacedKeys, store)
    },

    /** Appends `blob`, and replaces what `writeBlob` wrote by a `header` of the same size. */
    async appendBlob (path, blob, header) {
      const { chunkKeys, byteCount } = await getRecord(path)
      const chunkKey = crypto.randomUUID()
      const record = { chunkKeys: [...chunkKeys, chunkKey], byteCount: byteCount + blob.size }
      await commitRecord(path, record, [[chunkKeys[0], header], [chunkKey, blob]])
    },

    async moveFile (sourcePath, targetPath) {
      const replacedKeys = await listChunkKeys(targetPath)
      await setMany([[FILE_KEY_PREFIX + targetPath, await getRecord(sourcePath)]], store)
      await delMany([FILE_KEY_PREFIX + sourcePath, ...replacedKeys], store)
    },

    async removeFile (path) {
      await delMany([FILE_KEY_PREFIX + path, ...await listChunkKeys(path)], store)
    }
  }
}
