import { createHash, randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import path from 'node:path'
import { transformAsync } from '@babel/core'

const CACHE_DIRECTORY = path.join(import.meta.dirname, '../../node_modules/.cache/worklets')
const PLUGIN_VERSION = createRequire(import.meta.url)('react-native-worklets/package.json').version

// In a browser, only a caller of Reanimated's hooks needs the plugin, for their dependency lists.
const MODULE_ID_PATTERN = /\/(src\/views|ReanimatedSwipeable)\/.*\.jsx?$/
// Matches the 'worklet' directive and each call whose callbacks Babel turns into worklets.
const WORKLET_CODE_PATTERN = new RegExp([
  '[\'"]worklet[\'"]',
  'use(Animated\\w+|DerivedValue|FrameCallback|\\w+Gesture)\\(',
  'with(Timing|Spring|Decay|Repeat)\\(',
  'On(UI|Runtime)\\w*\\(',
  'Gesture\\.',
  'withCallback\\('
].join('|'))

const BABEL_OPTIONS = {
  babelrc: false,
  configFile: false,
  retainLines: true,
  parserOpts: { plugins: ['jsx'] },
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }]]
}

async function compileWorklets (source, filename) {
  const cacheKey = JSON.stringify([PLUGIN_VERSION, BABEL_OPTIONS, source])
  const cachePath = path.join(CACHE_DIRECTORY, createHash('sha256').update(cacheKey).digest('hex'))
  if (existsSync(cachePath)) return readFile(cachePath, 'utf8')

  const { code } = await transformAsync(source, { ...BABEL_OPTIONS, filename })
  // A concurrent build must not read a partly written entry.
  const temporaryPath = `${cachePath}.${randomUUID()}`
  await mkdir(CACHE_DIRECTORY, { recursive: true })
  await writeFile(temporaryPath, code)
  await rename(temporaryPath, cachePath)
  return code
}

/** Runs Babel's worklets plugin on the modules that define a worklet, cached by content hash. */
export function createWorkletsPlugin () {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: MODULE_ID_PATTERN, code: WORKLET_CODE_PATTERN },
      handler: async (source, id) => ({ code: await compileWorklets(source, id), map: null })
    }
  }
}
