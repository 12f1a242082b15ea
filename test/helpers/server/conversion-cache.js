import { createHash } from 'node:crypto'
import { readFile, writeFile } from 'node:fs/promises'
import { convertSource } from '#server/media/convert-source.js'

const conversionsByKey = new Map()

async function buildCacheKey ({ sourcePath, outputPath, signal, ...settings }) {
  const sourceHash = createHash('sha256').update(await readFile(sourcePath)).digest('hex')
  return JSON.stringify({ sourceHash, ...settings })
}

/** The server's `convertSource`, which runs ffmpeg once for the same bytes and settings. */
export async function convertSourceWithCache (options) {
  const key = await buildCacheKey(options)
  if (conversionsByKey.has(key)) {
    const { result, outputBytes } = conversionsByKey.get(key)
    await writeFile(options.outputPath, outputBytes)
    return result
  }

  const result = await convertSource(options)
  conversionsByKey.set(key, { result, outputBytes: await readFile(options.outputPath) })
  return result
}
