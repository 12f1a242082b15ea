// Jest keeps a transform cache for each project, but Babel's output is the same for iOS and for
// Android. This is babel-jest with one more cache, which the two projects share.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs')
const { dirname, join } = require('node:path')
const { createTransformer } = require('babel-jest')

const babelTransformer = createTransformer()

/** The rename keeps other workers from reading a partial file. */
function writeFileAtomically (path, text) {
  const temporaryPath = `${path}.${process.pid}`
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(temporaryPath, text)
  renameSync(temporaryPath, path)
}

function getCacheKey (sourceText, sourcePath, options) {
  return babelTransformer.getCacheKey(sourceText, sourcePath, { ...options, configString: '' })
}

function transformSource (sourceText, sourcePath, options) {
  const cacheKey = getCacheKey(sourceText, sourcePath, options)
  const cachePath = join(options.config.cacheDirectory, 'babel', cacheKey)
  if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'))

  const result = babelTransformer.process(sourceText, sourcePath, options)
  writeFileAtomically(cachePath, JSON.stringify(result))
  return result
}

module.exports = { canInstrument: true, getCacheKey, process: transformSource }
