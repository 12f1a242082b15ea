import { copyFile, moveFile, stat } from '@dr.pogodin/react-native-fs'
import { errorCodes, pick, releaseSecureAccess, types } from '@react-native-documents/picker'
import { launchImageLibrary } from 'react-native-image-picker'

import { importContent, importFile, isContentUri } from './import-file.js'
import { convertUriToPath } from './paths.js'

const MAX_IMAGE_SIDE_PX = 2048

async function pickDocuments () {
  try {
    // The default mode hands over a copy, whose date is the time of the import.
    return await pick({ mode: 'open', type: [types.audio], allowMultiSelection: true })
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return []
    throw error
  }
}

async function readCreationDate (sourcePath) {
  try {
    return (await stat(sourcePath)).ctime.toISOString()
  } catch {
    // The copy of an unreadable file fails too, and importFile reports that.
    return null
  }
}

async function importDocument ({ uri, name }, directory) {
  if (isContentUri(uri)) return importContent(uri, directory)
  const sourcePath = convertUriToPath(uri)
  return importFile({
    directory,
    fileName: name ?? sourcePath.split('/').at(-1),
    createdAt: await readCreationDate(sourcePath),
    transferFile: targetPath => copyFile(sourcePath, targetPath)
  })
}

export function createFilePicker () {
  return {
    async pickAudioFiles (directory) {
      const documents = await pickDocuments()
      const files = await Promise.all(documents.map(entry => importDocument(entry, directory)))
      await releaseSecureAccess(documents.map(entry => entry.uri))
      return files
    },

    async pickImage (directory) {
      const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: MAX_IMAGE_SIDE_PX,
        maxHeight: MAX_IMAGE_SIDE_PX,
        // Converts HEIC, which the server cannot decode.
        assetRepresentationMode: 'compatible'
      })
      if (didCancel) return null
      if (errorCode) throw new Error(`launchImageLibrary failed with ${errorCode}: ${errorMessage}`)

      const sourcePath = convertUriToPath(assets[0].uri)
      const transferFile = targetPath => moveFile(sourcePath, targetPath)
      const { path } = await importFile({ directory, fileName: sourcePath, transferFile })
      if (!path) throw new Error(`moving ${sourcePath} to directory ${directory} failed`)
      return { path }
    }
  }
}
