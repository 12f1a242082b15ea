import * as RNFS from '@dr.pogodin/react-native-fs'
import { toByteArray } from 'base64-js'
import uuid from 'react-native-uuid'

import { downloadToPath } from './download.js'
import { convertPathToUri, prepareTargetPath, removeIfPresent, resolvePath } from './paths.js'

function describeFile ({ size, mtime }) {
  return { byteCount: size, modifiedAt: new Date(mtime).toISOString() }
}

/** iOS refuses to move onto an existing file. */
async function replaceFile (absoluteSourcePath, targetPath) {
  // Rejects for a missing source before the target is removed.
  await RNFS.stat(absoluteSourcePath)
  const absoluteTargetPath = await prepareTargetPath(targetPath)
  await removeIfPresent(absoluteTargetPath)
  await RNFS.moveFile(absoluteSourcePath, absoluteTargetPath)
}

/** Every path is relative to the app's Documents directory. */
export function createFileSystem () {
  return {
    readText: path => RNFS.readFile(resolvePath(path), 'utf8'),
    writeText: async (path, text) => RNFS.writeFile(await prepareTargetPath(path), text, 'utf8'),
    moveFile: (path, targetPath) => replaceFile(resolvePath(path), targetPath),
    removePath: path => removeIfPresent(resolvePath(path)),
    getFreeByteCount: async () => (await RNFS.getFSInfo()).freeSpace,
    getFileUri: async path => convertPathToUri(resolvePath(path)),

    async readBytes (path, byteOffset, byteCount) {
      const { size } = await RNFS.stat(resolvePath(path))
      const readByteCount = Math.min(byteCount, size - byteOffset)
      // A length of 0 reads the whole file on iOS.
      if (readByteCount <= 0) return new Uint8Array(0)
      return toByteArray(await RNFS.read(resolvePath(path), readByteCount, byteOffset, 'base64'))
    },

    async statFile (path) {
      if (!await RNFS.exists(resolvePath(path))) return null
      return describeFile(await RNFS.stat(resolvePath(path)))
    },

    async listFiles (directory) {
      if (!await RNFS.exists(resolvePath(directory))) return []
      const entries = await RNFS.readDir(resolvePath(directory))
      return entries
        .filter(entry => entry.isFile())
        .map(entry => ({ name: entry.name, ...describeFile(entry) }))
    },

    makeDirectory (path, { isExcludedFromBackup = false } = {}) {
      return RNFS.mkdir(resolvePath(path), { NSURLIsExcludedFromBackupKey: isExcludedFromBackup })
    },

    /** `path` is written only by a whole 2xx response. */
    async downloadFile ({ path, ...request }) {
      const temporaryPath = `${RNFS.CachesDirectoryPath}/${uuid.v4()}.download`
      try {
        const { statusCode, isSuccess } = await downloadToPath(temporaryPath, request)
        if (isSuccess) await replaceFile(temporaryPath, path)
        return { statusCode }
      } finally {
        await removeIfPresent(temporaryPath)
      }
    }
  }
}
