import { DocumentDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs'

const FILE_SCHEME = 'file://'

/** The app stores relative paths, because the iOS container moves with every update. */
export function resolvePath (relativePath) {
  return `${DocumentDirectoryPath}/${relativePath}`
}

export function convertPathToUri (absolutePath) {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
}

/** Returns what react-native-fs accepts: a decoded path, or an Android content URI unchanged. */
export function convertUriToPath (uri) {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri
}

/** Creates the parent directory of `relativePath`, and returns the absolute path. */
export async function prepareTargetPath (relativePath) {
  const absolutePath = resolvePath(relativePath)
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')))
  return absolutePath
}

export async function removeIfPresent (absolutePath) {
  if (await exists(absolutePath)) await unlink(absolutePath)
}
