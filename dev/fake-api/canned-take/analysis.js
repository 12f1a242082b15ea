import { readFile } from 'node:fs/promises'

import { ANALYSIS_PATH } from './files.js'

/** `{ durationMs, aacByteCount, beats, peaks, thumbnailPeaks, finePeaks, packetIndex }` */
export const CANNED_ANALYSIS = JSON.parse(await readFile(ANALYSIS_PATH, 'utf8'))
