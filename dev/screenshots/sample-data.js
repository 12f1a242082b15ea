import { LINK_TOKEN_LENGTH } from '@takesheet/common/links.js'

import { SONGS_BY_TITLE } from '#dev/seed/music/songs.js'
import { synthesizeTake } from '#dev/seed/music/synthesize-take.js'

// 80 code points, the limit of a title.
export const LONG_TITLE =
  'Öine vahetus 🎸 canción del año, ensayo número veintidós ja jäääärne lõpuõhtu 2 🥁'

export const LONG_NAME = 'María de los Ángeles Õunapuu-Kõrgesaar'

export const UNKNOWN_TOKEN = 'A'.repeat(LINK_TOKEN_LENGTH)

/** Returns a WAV file of the seeded band, for the microphone and for uploads. */
export function buildSongWav () {
  const song = SONGS_BY_TITLE['Night Bus']
  return synthesizeTake(song, { form: 'verse chorus' })
}
