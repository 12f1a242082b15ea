// Builds the release bundles and compiles them with Hermes, as the phone builds do. It needs
// neither Xcode nor the Android SDK. Usage: npm run bundle [-- ios|android]
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { PROJECT_DIRECTORY } from '#dev/environment.js'

const PLATFORMS = ['ios', 'android']
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'server']
const MEGABYTE = 1_000_000

const HERMESC_DIRECTORY_BY_OS = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }
const HERMESC_PATH =
  `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY_BY_OS[process.platform]}/hermesc`

function formatFileSize (filePath) {
  return `${(statSync(filePath).size / MEGABYTE).toFixed(2)} MB`
}

function listUnshippedSources (sourceMapPath) {
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source => UNSHIPPED_DIRECTORIES.includes(source.split(path.sep)[0]))
}

function buildBundle (platform) {
  const outputDirectory = `build/${platform}`
  const bundlePath = `${outputDirectory}/index.js`
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = `${outputDirectory}/index.hbc`
  mkdirSync(outputDirectory, { recursive: true })

  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js', 'bundle',
    '--platform', platform,
    '--entry-file', 'index.js',
    '--dev', 'false',
    '--minify', 'false',
    '--bundle-output', bundlePath,
    '--sourcemap-output', sourceMapPath,
    '--assets-dest', outputDirectory
  ], { stdio: ['ignore', 'ignore', 'inherit'] })

  const unshippedSources = listUnshippedSources(sourceMapPath)
  if (unshippedSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${unshippedSources.join(', ')}`)
  }

  const hermescArguments = ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]
  execFileSync(HERMESC_PATH, hermescArguments, { stdio: 'inherit' })

  const sizes = `JavaScript ${formatFileSize(bundlePath)}, bytecode ${formatFileSize(bytecodePath)}`
  console.log(`${platform}: ${sizes}`)
}

process.chdir(PROJECT_DIRECTORY)
const requestedPlatforms = process.argv.slice(2)
for (const platform of requestedPlatforms.length > 0 ? requestedPlatforms : PLATFORMS) {
  buildBundle(platform)
}
