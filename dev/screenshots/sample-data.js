import { MAX_ALBUM_TITLE_LENGTH } from '@takesheet/common/limits.js'
import { truncateText } from '@takesheet/common/text.js'

import { SONGS_BY_TITLE } from '#dev/seed/music/songs.js'
import { synthesizeTake } from '#dev/seed/music/synthesize-take.js'

export const LONG_TITLE = truncateText(
  'Öine vahetus 🎸 canción del año, ensayo número veintidós ja jäääärne lõpuõhtu 🥁 encore',
  MAX_ALBUM_TITLE_LENGTH
).trim()

export const LONG_NAME = 'María de los Ángeles Õunapuu-Kõrgesaar'

/** Returns a WAV file of the seeded band, for the microphone and for uploads. */
export function buildSongWav () {
  const song = SONGS_BY_TITLE['Night Bus']
  return synthesizeTake(song, { form: 'verse chorus', tempoBpm: song.tempoBpm })
}
