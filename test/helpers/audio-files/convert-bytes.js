import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { convertSource } from '#server/media/convert-source.js'

import { runInTemporaryDirectory } from './transcode.js'

/** Runs the server's conversion on `sourceBytes`. Returns its result and `m4aBytes`. */
export function convertBytes (sourceBytes, { fileName = 'source', ...options } = {}) {
  return runInTemporaryDirectory(async directory => {
    const sourcePath = join(directory, fileName)
    const outputPath = join(directory, 'output')
    await writeFile(sourcePath, sourceBytes)
    const result = await convertSource({
      sourcePath, outputPath, sourceType: 'import', timeZone: 'UTC', ...options
    })
    return { ...result, m4aBytes: await readFile(outputPath) }
  })
}
