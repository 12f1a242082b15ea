export { convertBytes } from './convert-bytes.js'
export {
  buildAudioFile, decodeChannels, PICTURE_INPUT_ARGS, runInTemporaryDirectory
} from './transcode.js'
export { buildRiffChunk, buildWav, getPulseSample, getSineSample } from './wav.js'
