import path from 'node:path'

export const AUDIO_DIRECTORY = import.meta.dirname
export const AUDIO_FILE_NAME = 'audio.m4a'
export const ANALYSIS_PATH = path.join(AUDIO_DIRECTORY, 'analysis.json')
