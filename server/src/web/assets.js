// Everything that the pages load. It all comes from this server, so no third party sees a visit.
import { readFile } from 'node:fs/promises'

import { DARK_COLOURS, LIGHT_COLOURS } from '@takesheet/common/palette.js'
import { DAY_MS, HOUR_MS, SECOND_MS } from '@takesheet/common/time.js'

import { renderTemplate } from './render-template.js'

const ASSET_DIRECTORY_URL = new URL('assets/', import.meta.url)
const FONT_DIRECTORY_URL = new URL('../../../assets/fonts/', import.meta.url)
const FONT_FILE_NAMES = [
  'CommitMono-400Regular.otf', 'CommitMono-700Regular.otf', 'DepartureMono-Regular.otf'
]
const FONT_MAX_AGE_MS = 30 * DAY_MS

function createAsset (fileName, contentType, body, maxAgeMs = HOUR_MS) {
  const cacheControl = `public, max-age=${maxAgeMs / SECOND_MS}`
  const headers = { 'content-type': contentType, 'cache-control': cacheControl }
  return { path: `/web/${fileName}`, headers, body }
}

async function loadTextAsset (fileName, contentType) {
  return createAsset(fileName, contentType, await readFile(new URL(fileName, ASSET_DIRECTORY_URL)))
}

async function loadFontAsset (fileName) {
  const body = await readFile(new URL(fileName, FONT_DIRECTORY_URL))
  return createAsset(fileName, 'font/otf', body, FONT_MAX_AGE_MS)
}

/** Declares each colour role as a CSS variable of the same name, such as `--textMuted`. */
function buildThemeRule (colours) {
  const declarations = Object.entries(colours).map(([role, colour]) => `--${role}: ${colour};`)
  return `:root { ${declarations.join(' ')} }`
}

const THEME_CSS = `${buildThemeRule(LIGHT_COLOURS)}
@media (prefers-color-scheme: dark) { ${buildThemeRule(DARK_COLOURS)} }`

export const ASSETS = await Promise.all([
  createAsset('theme.css', 'text/css', THEME_CSS),
  createAsset('logo.svg', 'image/svg+xml', renderTemplate('logo')),
  loadTextAsset('page.css', 'text/css'),
  loadTextAsset('copy-code.js', 'text/javascript'),
  ...FONT_FILE_NAMES.map(loadFontAsset)
])
