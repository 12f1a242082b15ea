import { copyFile } from '@dr.pogodin/react-native-fs'
import { NativeModules } from 'react-native'
import uuid from 'react-native-uuid'

import { prepareTargetPath, removeIfPresent, resolvePath } from './paths.js'

const EXTENSION_PATTERN = /\.[a-z0-9]{1,5}$/i

/**
 * Has `transferFile(absoluteTargetPath)` write a file under a unique name in `directory`. The
 * name keeps the extension, by which AVPlayer selects a decoder. `path` is null after a failure.
 */
export async function importFile ({ directory, fileName, createdAt = null, transferFile }) {
  const extension = fileName.match(EXTENSION_PATTERN)?.[0].toLowerCase() ?? ''
  const path = `${directory}/${uuid.v4()}${extension}`
  try {
    await transferFile(await prepareTargetPath(path))
    return { path, fileName, createdAt }
  } catch (error) {
    console.warn(`importing to path ${path} failed: ${error.message}`)
    await removeIfPresent(resolvePath(path))
    return { path: null, fileName, createdAt }
  }
}

export function isContentUri (uri) {
  return uri.startsWith('content://')
}

/** Android only. `stat` fails for most content URIs, so the provider supplies the date. */
export async function importContent (uri, directory) {
  const { fileName, modifiedAtMs } = await NativeModules.SharedContent.describeContent(uri)
  return importFile({
    directory,
    fileName,
    createdAt: modifiedAtMs ? new Date(modifiedAtMs).toISOString() : null,
    transferFile: targetPath => copyFile(uri, targetPath)
  })
}
