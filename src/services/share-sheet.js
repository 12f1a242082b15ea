import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs'
import Share from 'react-native-share'

import { sanitizeFileName, truncateText } from '@takesheet/common/text.js'

import { convertPathToUri, removeIfPresent, resolvePath } from './paths.js'

// On Android, react-native-share's FileProvider serves only the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`
// A file name holds 255 bytes, and a code point takes up to four.
const MAX_BASE_NAME_LENGTH = 60

function buildExportFileName (fileName) {
  const safeName = sanitizeFileName(fileName)
  const [, baseName, extension = ''] = safeName.match(/^([^]*?)(\.\w{1,5})?$/)
  return truncateText(baseName, MAX_BASE_NAME_LENGTH) + extension
}

export function createShareSheet () {
  return {
    async shareLink ({ url, message }) {
      await Share.open({ url, message, failOnCancel: false })
    },

    /** The receiving app may read the copy later, so it stays until the next export. */
    async shareFile ({ path, fileName }) {
      const exportPath = `${EXPORT_DIRECTORY}/${buildExportFileName(fileName)}`
      await removeIfPresent(EXPORT_DIRECTORY)
      await mkdir(EXPORT_DIRECTORY)
      await copyFile(resolvePath(path), exportPath)
      await Share.open({ url: convertPathToUri(exportPath), failOnCancel: false })
    }
  }
}
