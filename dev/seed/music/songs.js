const BASS_MIDI_NOTE_BY_NAME = { G: 31, A: 33, B: 35, C: 36, D: 38, E: 40, F: 41 }

/** `verse` and `chorus` hold one chord a bar, numbered by scale degree from 1. */
function defineSong (key, tempoBpm, groove, verse, chorus) {
  const [tonic, mode] = key.split(' ')
  return { tonicMidiNote: BASS_MIDI_NOTE_BY_NAME[tonic], mode, tempoBpm, groove, verse, chorus }
}

export const SONGS_BY_TITLE = {
  'Paper Lanterns': defineSong('D major', 104, 'rock', [1, 5, 6, 4], [4, 1, 5, 5]),
  'Night Bus': defineSong('A minor', 116, 'rock', [1, 6, 3, 7], [6, 7, 1, 5]),
  'Salt on the Window': defineSong('G major', 92, 'ballad', [1, 3, 4, 4], [6, 4, 1, 5]),
  'Öine vahetus': defineSong('B minor', 124, 'disco', [1, 1, 4, 5], [6, 4, 1, 7]),
  'Slow Orbit': defineSong('E minor', 88, 'ballad', [1, 4, 1, 6], [3, 7, 4, 5]),
  'Outro idea': defineSong('C major', 108, 'ballad', [4, 1, 4, 5], [6, 5, 4, 4]),
  'Northern Lights': defineSong('E major', 132, 'rock', [6, 4, 1, 5], [1, 2, 4, 5]),
  'Warm-up jam': defineSong('G minor', 112, 'disco', [1, 4, 1, 4], [6, 5, 4, 7]),
  'Little Engine': defineSong('A major', 138, 'rock', [1, 1, 4, 5], [4, 5, 6, 5]),
  Harbour: defineSong('D minor', 96, 'ballad', [1, 7, 6, 7], [3, 6, 4, 5]),
  'First dance': defineSong('F major', 90, 'ballad', [1, 6, 4, 5], [4, 3, 2, 5]),
  'Last orders': defineSong('C major', 126, 'disco', [2, 5, 1, 6], [4, 5, 3, 5]),
  'Stairwell riff': defineSong('E minor', 108, 'rock', [1, 3, 1, 7], [4, 6, 7, 7])
}
