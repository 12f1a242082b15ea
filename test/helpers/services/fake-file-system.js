import { posix } from 'node:path'

import { sumNumbers } from '@takesheet/common/numbers.js'

function createFileError (code, path) {
  return Object.assign(new Error(`${code}: path ${path}`), { code })
}

/** Returns the `fileSystem` service over `device.files`, and the controls that tests use on it. */
export function createFakeFileSystem (device) {
  function getUsedByteCount () {
    return sumNumbers([...device.files.values()].map(file => file.bytes.length))
  }

  function getFile (path) {
    if (!device.files.has(path)) throw createFileError('ENOENT', path)
    return device.files.get(path)
  }

  function describeFile (path) {
    const { bytes, modifiedAt } = getFile(path)
    return { byteCount: bytes.length, modifiedAt }
  }

  function writeFile (path, content) {
    const bytes = Buffer.from(content)
    if (getUsedByteCount() + bytes.length > device.capacityByteCount) {
      throw createFileError('ENOSPC', path)
    }
    device.files.set(path, { bytes, modifiedAt: new Date().toISOString() })
  }

  const fileSystem = {
    readText: async path => getFile(path).bytes.toString(),
    writeText: async (path, text) => writeFile(path, text),
    statFile: async path => device.files.has(path) ? describeFile(path) : null,
    getFreeByteCount: async () => device.capacityByteCount - getUsedByteCount(),
    getFileUri: async path => `file:///documents/${path}`,

    async readBytes (path, byteOffset, byteCount) {
      return new Uint8Array(getFile(path).bytes.subarray(byteOffset, byteOffset + byteCount))
    },

    async listFiles (directory) {
      return [...device.files.keys()]
        .filter(path => posix.dirname(path) === directory)
        .map(path => ({ name: posix.basename(path), ...describeFile(path) }))
    },

    async moveFile (sourcePath, targetPath) {
      const file = getFile(sourcePath)
      device.files.delete(sourcePath)
      device.files.set(targetPath, file)
    },

    async removePath (removedPath) {
      for (const path of [...device.files.keys()]) {
        if (path === removedPath || path.startsWith(`${removedPath}/`)) device.files.delete(path)
      }
    },

    async makeDirectory (path, { isExcludedFromBackup = false } = {}) {
      if (isExcludedFromBackup) device.pathsExcludedFromBackup.add(path)
    },

    async downloadFile ({ url, headers, path, signal }) {
      if (!device.networkStatus.isConnected) throw new Error(`No connection to download ${path}`)
      const response = await fetch(url, { headers, signal })
      const bytes = new Uint8Array(await response.arrayBuffer())
      if (response.ok) {
        writeFile(path, bytes)
      }
      return { statusCode: response.status }
    }
  }

  const controls = {
    writeFile,
    readFile: path => getFile(path).bytes,
    listPaths: () => [...device.files.keys()].sort(),

    /** With a `freeByteCount` of 0, every file write rejects with ENOSPC. */
    setFreeByteCount (freeByteCount) {
      device.capacityByteCount = getUsedByteCount() + freeByteCount
    }
  }

  return { services: { fileSystem }, controls }
}
