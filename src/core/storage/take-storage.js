// The cached files of takes: TAKE_ID.m4a for audio and TAKE_ID.KIND.json for each kind of data.
import { readStoredFile, TEMPORARY_FILE_EXTENSION, writeStoredFile } from './stored-value.js'

const AUDIO_EXTENSION = '.m4a'

function getTakeId (file) {
  return file.name.split('.')[0]
}

export function createTakeStorage (fileSystem, directory) {
  // Lets `removeTakesExcept` skip the directory listing, since it runs after every sync.
  const storedTakeIds = new Set()

  function getAudioPath (takeId) {
    return `${directory}/${takeId}${AUDIO_EXTENSION}`
  }

  function getDataPath (takeId, kind) {
    return `${directory}/${takeId}.${kind}.json`
  }

  async function removeFiles (isRemoved) {
    const files = await fileSystem.listFiles(directory)
    for (const file of files.filter(isRemoved)) {
      await fileSystem.removePath(`${directory}/${file.name}`)
    }
  }

  /** Removes interrupted writes, and returns the size of each audio file by take id. */
  async function scanAudioFiles () {
    await removeFiles(file => file.name.endsWith(TEMPORARY_FILE_EXTENSION))
    const files = await fileSystem.listFiles(directory)
    files.forEach(file => storedTakeIds.add(getTakeId(file)))
    const audioFiles = files.filter(file => file.name.endsWith(AUDIO_EXTENSION))
    return Object.fromEntries(audioFiles.map(file => [getTakeId(file), file.byteCount]))
  }

  async function removeTakesExcept (isKept) {
    const removedTakeIds = new Set([...storedTakeIds].filter(takeId => !isKept(takeId)))
    if (removedTakeIds.size === 0) return
    await removeFiles(file => removedTakeIds.has(getTakeId(file)))
    removedTakeIds.forEach(takeId => storedTakeIds.delete(takeId))
  }

  /** The server can supply the data again, so a full disk does not stop the take from opening. */
  async function writeData (takeId, kind, value) {
    storedTakeIds.add(takeId)
    await writeStoredFile(fileSystem, getDataPath(takeId, kind), value).catch(error => {
      console.warn(`writing the ${kind} of take ${takeId} failed: ${error.message}`)
    })
  }

  return {
    getAudioPath,
    scanAudioFiles,
    removeTakesExcept,
    removeAudioFiles: () => removeFiles(file => file.name.endsWith(AUDIO_EXTENSION)),
    readData: (takeId, kind) => readStoredFile(fileSystem, getDataPath(takeId, kind)),
    writeData
  }
}
