import { SECOND_MS } from '@takesheet/common/time.js'

const FREE_BYTE_COUNT = 32 * 1024 ** 3
const INACTIVITY_TIMEOUT_MS = 20 * SECOND_MS

/** Returns `{ statusCode, blob }`. `blob` is null unless the status is 2xx. */
async function fetchBlob ({ url, headers, signal }) {
  const inactivity = new AbortController()
  let timer

  function restartTimer () {
    clearTimeout(timer)
    timer = setTimeout(() => inactivity.abort(), INACTIVITY_TIMEOUT_MS)
  }

  try {
    restartTimer()
    const signals = [inactivity.signal, signal].filter(Boolean)
    const response = await fetch(url, { headers, signal: AbortSignal.any(signals) })
    if (!response.ok) return { statusCode: response.status, blob: null }

    const chunks = []
    for await (const chunk of response.body) {
      restartTimer()
      chunks.push(chunk)
    }
    return { statusCode: response.status, blob: new Blob(chunks) }
  } finally {
    clearTimeout(timer)
  }
}

export function createFileSystem (device, fileStore) {
  // An unchanged file keeps its URI, as on a phone, so that images do not reload.
  const uriByContentKey = new Map()

  async function statFile (path) {
    const record = await fileStore.findRecord(path)
    return record ? { byteCount: record.byteCount, modifiedAt: record.modifiedAt } : null
  }

  return {
    statFile,
    readText: async path => (await fileStore.readBlob(path)).text(),
    writeText: (path, text) => fileStore.writeBlob(path, new Blob([text])),
    moveFile: fileStore.moveFile,
    // A directory is only the common prefix of its files' paths.
    makeDirectory: async () => {},
    getFreeByteCount: async () => device.getSettings().isDiskFull ? 0 : FREE_BYTE_COUNT,

    async readBytes (path, byteOffset, byteCount) {
      const blob = await fileStore.readBlob(path)
      return new Uint8Array(await blob.slice(byteOffset, byteOffset + byteCount).arrayBuffer())
    },

    async listFiles (directory) {
      const prefix = `${directory}/`
      const names = (await fileStore.listPaths())
        .filter(path => path.startsWith(prefix))
        .map(path => path.slice(prefix.length))
        .filter(name => !name.includes('/'))
      return Promise.all(names.map(async name => ({ name, ...await statFile(prefix + name) })))
    },

    async removePath (removedPath) {
      const paths = (await fileStore.listPaths())
        .filter(path => path === removedPath || path.startsWith(`${removedPath}/`))
      await Promise.all(paths.map(fileStore.removeFile))
    },

    async getFileUri (path) {
      const record = await fileStore.findRecord(path)
      // On a phone, a missing file has a URI too, and fails only when it is loaded.
      if (!record) return URL.createObjectURL(new Blob())
      const contentKey = record.chunkKeys.at(-1)
      if (!uriByContentKey.has(contentKey)) {
        uriByContentKey.set(contentKey, URL.createObjectURL(await fileStore.readBlob(path)))
      }
      return uriByContentKey.get(contentKey)
    },

    async downloadFile ({ path, ...request }) {
      const { statusCode, blob } = await fetchBlob(request)
      if (blob) await fileStore.writeBlob(path, blob)
      return { statusCode }
    }
  }
}
