// Turns a song and a list of sections into notes, timed in steps of a sixteenth note.
import { BEATS_PER_BAR } from '@takesheet/common/takes.js'

import { getNoise } from '#test/helpers/audio-files/wav.js'

import { SEMITONES_PER_OCTAVE } from './instruments.js'

export const STEPS_PER_BEAT = 4
const STEPS_PER_BAR = STEPS_PER_BEAT * BEATS_PER_BAR

const SEMITONES_BY_MODE = { major: [0, 2, 4, 5, 7, 9, 11], minor: [0, 2, 3, 5, 7, 8, 10] }

// One character is one step: `x` starts a note, `o` a soft one, and each lasts until the next.
const PATTERNS_BY_GROOVE = {
  rock: {
    kick: 'x.......x.o.....',
    snare: '....x.......x...',
    hiHat: 'x.o.x.o.x.o.x.o.',
    bass: 'x.o.x.o.x.o.x.o.',
    guitar: 'x...x.o...o.x.o.',
    keys: 'x.......x.......',
    lead: 'x...x.o.x...o...'
  },
  ballad: {
    kick: 'x.....o.x.......',
    snare: '....o.......x...',
    hiHat: 'x...x...x...x.o.',
    bass: 'x.....o.x...o...',
    guitar: 'x...o...x...o.o.',
    keys: 'x...o...x...o...',
    lead: 'x.......x...o.o.'
  },
  disco: {
    kick: 'x...x...x...x...',
    snare: '....x.......x...',
    hiHat: 'o.x.o.x.o.x.o.xo',
    bass: 'x..ox...x.o.x.o.',
    guitar: 'x...x..ox...x.o.',
    keys: 'x.....x.....o...',
    lead: 'x..o..x.x...x.o.'
  }
}
const SNARE_FILL_PATTERN = '....x...x.o.xoxx'
const DOWNBEAT_PATTERN = 'x...............'

const DRUMS = ['kick', 'snare', 'hiHat', 'crash']
const RHYTHM_SECTION = [...DRUMS, 'bass', 'guitar']
const BACKING = [...RHYTHM_SECTION, 'keys']

const INSTRUMENTS_BY_LINEUP = {
  band: [...BACKING, 'lead'],
  trio: [...RHYTHM_SECTION, 'lead'],
  unplugged: ['hiHat', 'bass', 'guitar', 'keys', 'lead'],
  solo: ['guitar', 'lead']
}

// `levels` are the loudness at the start and at the end of the section.
const SECTIONS = {
  intro: { chords: 'verse', levels: [0.3, 0.75], instruments: ['hiHat', 'guitar', 'keys'] },
  verse: { chords: 'verse', levels: [0.45, 0.6], instruments: RHYTHM_SECTION },
  build: { chords: 'verse', levels: [0.35, 0.9], instruments: BACKING },
  chorus: { chords: 'chorus', levels: [1, 0.9], instruments: INSTRUMENTS_BY_LINEUP.band },
  bridge: { chords: 'chorus', levels: [0.5, 0.25], instruments: ['hiHat', 'bass', 'guitar'] },
  outro: { chords: 'chorus', levels: [0.8, 0.3], instruments: BACKING }
}

/** Returns the scale degrees that `instrument` plays over the chord on `chordDegree`. */
function getVoicing (instrument, chordDegree, step) {
  const chordTones = [0, 2, 4, 7].map(interval => chordDegree + interval)
  // The melody depends only on chord and step, so every chorus repeats it.
  const melodyIndex = Math.floor(Math.abs(getNoise(chordDegree + step + 1)) * chordTones.length)
  const voicings = {
    bass: { octave: 0, degrees: [chordDegree] },
    guitar: { octave: 1, degrees: chordTones },
    keys: { octave: 2, degrees: chordTones.slice(0, -1) },
    lead: { octave: 2, degrees: [chordTones[melodyIndex]] }
  }
  return voicings[instrument]
}

function listMidiNotes (song, { instrument, chordNumber, step }) {
  if (DRUMS.includes(instrument)) return [null]
  const scale = SEMITONES_BY_MODE[song.mode]
  const { octave, degrees } = getVoicing(instrument, chordNumber - 1, step)
  return degrees.map(degree => {
    const octaveCount = octave + Math.floor(degree / scale.length)
    return song.tonicMidiNote + octaveCount * SEMITONES_PER_OCTAVE + scale[degree % scale.length]
  })
}

function listSectionBars (song, { chords, levels: [startLevel, endLevel], instruments }) {
  const lastIndex = song[chords].length - 1
  return song[chords].map((chordNumber, index) => ({
    chordNumber,
    instruments,
    level: startLevel + (endLevel - startLevel) * index / lastIndex,
    patterns: {
      ...PATTERNS_BY_GROOVE[song.groove],
      ...(index === 0 && { crash: DOWNBEAT_PATTERN }),
      ...(index === lastIndex && { snare: SNARE_FILL_PATTERN })
    }
  }))
}

function buildFinalBar ({ instruments, level }) {
  const patterns = Object.fromEntries(BACKING.map(instrument => [instrument, DOWNBEAT_PATTERN]))
  return { chordNumber: 1, instruments, level, patterns }
}

function listBarNotes (song, { chordNumber, instruments, level, patterns }, barIndex) {
  return Object.entries(patterns)
    .filter(([instrument]) => instruments.includes(instrument))
    .flatMap(([instrument, pattern]) => [...pattern.matchAll(/([xo])\.*/g)].map(match => ({
      instrument,
      midiNotes: listMidiNotes(song, { instrument, chordNumber, step: match.index }),
      startStep: barIndex * STEPS_PER_BAR + match.index,
      stepCount: match[0].length,
      velocity: match[1] === 'x' ? level : 0.65 * level
    })))
}

/** `form` names the sections in order, separated by spaces. The song ends on its tonic chord. */
export function arrangeSong (song, { form, lineup = 'band' }) {
  const sectionBars = form.split(' ').flatMap(name => listSectionBars(song, SECTIONS[name]))
  const bars = [...sectionBars, buildFinalBar(sectionBars.at(-1))]
  const notes = bars
    .flatMap((bar, barIndex) => listBarNotes(song, bar, barIndex))
    .filter(note => INSTRUMENTS_BY_LINEUP[lineup].includes(note.instrument))
  return { notes, stepCount: bars.length * STEPS_PER_BAR }
}
