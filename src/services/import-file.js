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
    console.warn(`Could not import a file to path ${path}`, error)
    await removeIfPresent(resolvePath(path))
    return { path: null, fileName, createdAt }
  }
}
