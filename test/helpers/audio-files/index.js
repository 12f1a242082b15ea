export { convertBytes } from './convert-bytes.js'
export { buildAudioFile, decodeChannels, runInTemporaryDirectory } from './transcode.js'
export { buildRiffChunk, buildWav, getPulseSample, getSineSample } from './wav.js'
