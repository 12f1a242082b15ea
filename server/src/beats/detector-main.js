// The detector process. Usage: node detector-main.js M4A_PATH [TEMPO_BPM]
// It prints the beat times in milliseconds as a JSON array.
import { lowerProcessPriority } from '../media/process-priority.js'
import { decodeSamples } from './decode-samples.js'
import { detectBeats } from './detect-beats.js'

const [m4aPath, tempoText] = process.argv.slice(2)
const tempoBpm = tempoText ? Number(tempoText) : null

lowerProcessPriority(process.pid)

const abortController = new AbortController()
process.once('SIGTERM', () => {
  // Aborting kills ffmpeg, which could otherwise outlive this process.
  abortController.abort()
  process.exit(1)
})

const sampleChunks = decodeSamples(m4aPath, { signal: abortController.signal })
process.stdout.write(JSON.stringify(await detectBeats(sampleChunks, { tempoBpm })))
