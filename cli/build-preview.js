// Builds the preview into build/preview, where the browser tests load it.
import { build } from 'vite'

import { VITE_CONFIG_PATH } from '#dev/server/vite-files.js'

await build({ configFile: VITE_CONFIG_PATH, configLoader: 'native', logLevel: 'warn' })
