import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@takesheet/common/limits.js'
import { detectBeats } from '#server/beats/detect-beats.js'
import { getSineSample } from '#test/helpers/audio-files/wav.js'
import { assertBeatsMatch } from '#test/helpers/beats/assertions.js'
import {
  listBeatTimes, renderDrums, renderNoise, renderSignal, renderSpeech
} from '#test/helpers/beats/signals.js'

function * splitIntoChunks (samples, chunkLength) {
  for (let index = 0; index < samples.length; index += chunkLength) {
    yield samples.subarray(index, index + chunkLength)
  }
}

describe('a steady tempo', () => {
  for (const bpm of [76, 87, 120, 143, 178]) {
    test(`places every beat within 5 ms at ${bpm} BPM`, async () => {
      const expectedBeats = listBeatTimes({ bpm, endMs: 12_000 })

      const beats = await detectBeats([renderDrums(expectedBeats)])

      assertBeatsMatch(beats, expectedBeats, 5)
    })
  }

  test('finds a beat on the first sample, as after a count-in', async () => {
    const expectedBeats = listBeatTimes({ bpm: 110, startMs: 0, endMs: 8000 })

    const beats = await detectBeats([renderDrums(expectedBeats)])

    assertBeatsMatch(beats, expectedBeats)
  })

  test('finds the beats of a recording that is 40 dB quieter', async () => {
    const expectedBeats = listBeatTimes({ bpm: 110, endMs: 8000 })

    const beats = await detectBeats([renderDrums(expectedBeats).map(sample => sample / 100)])

    assertBeatsMatch(beats, expectedBeats)
  })

  test('keeps the beat through a rest of one beat', async () => {
    const expectedBeats = listBeatTimes({ bpm: 110, endMs: 12_000 })

    const beats = await detectBeats([renderDrums(expectedBeats.toSpliced(10, 1))])

    assertBeatsMatch(beats, expectedBeats, 20)
  })

  test('returns the same beats for chunks shorter than a frame', async () => {
    const samples = renderDrums(listBeatTimes({ bpm: 110, endMs: 5000 }))
    const expectedBeats = await detectBeats([samples])

    const beats = await detectBeats(splitIntoChunks(samples, 101))

    assert.deepEqual(beats, expectedBeats)
  })
})

describe('a rehearsal', () => {
  for (const [bpm, endBpm] of [[100, 130], [140, 105]]) {
    test(`follows a drift from ${bpm} to ${endBpm} BPM`, async () => {
      const expectedBeats = listBeatTimes({ bpm, endBpm, endMs: 25_000 })

      const beats = await detectBeats([renderDrums(expectedBeats)])

      assertBeatsMatch(beats, expectedBeats)
    })
  }

  test('has no beats in a pause, and resumes off the earlier grid', async () => {
    const expectedBeats = [
      ...listBeatTimes({ bpm: 120, endMs: 8000 }),
      ...listBeatTimes({ bpm: 120, startMs: 10_250, endMs: 18_000 })
    ]

    const beats = await detectBeats([renderDrums(expectedBeats)])

    assertBeatsMatch(beats, expectedBeats)
  })

  test('finds the tempo of each of two songs', async () => {
    const expectedBeats = [
      ...listBeatTimes({ bpm: 92, endMs: 15_000 }),
      ...listBeatTimes({ bpm: 150, startMs: 20_000, endMs: 35_000 })
    ]

    const beats = await detectBeats([renderDrums(expectedBeats)])

    assertBeatsMatch(beats, expectedBeats)
  })

  test('has no beats in 40 seconds of room noise between two songs', async () => {
    const expectedBeats = [
      ...listBeatTimes({ bpm: 100, endMs: 10_000 }),
      ...listBeatTimes({ bpm: 132, startMs: 50_000, endMs: 60_000 })
    ]

    const beats = await detectBeats([renderDrums(expectedBeats)])

    assertBeatsMatch(beats, expectedBeats)
  })

  test('has no beats in the speech before and after a song', async () => {
    const speechDurationMs = 10_000
    const speech = renderSpeech(speechDurationMs)
    const songBeats = listBeatTimes({ bpm: 112, endMs: 15_000 })

    const beats = await detectBeats([speech, renderDrums(songBeats), speech])

    assertBeatsMatch(beats, songBeats.map(timeMs => speechDurationMs + timeMs))
  })
})

describe('audio without a beat', () => {
  const getChordSample = seconds => {
    return 0.2 * (getSineSample(seconds, 110) + getSineSample(seconds, 138.6) +
      getSineSample(seconds, 164.8))
  }
  const signalsByName = {
    'digital silence': renderSignal(10_000, () => 0),
    'loud noise': renderNoise(20_000, 0.5),
    'a sustained tone': renderSignal(10_000, seconds => 0.5 * getSineSample(seconds, 440)),
    'a sustained low chord': renderSignal(10_000, getChordSample),
    'mains hum': renderSignal(10_000, seconds => 0.1 * Math.sign(getSineSample(seconds, 60))),
    speech: renderSpeech(20_000),
    'a single drum hit': renderDrums([500]),
    'an input of 100 ms': renderNoise(100, 0.5),
    'an input shorter than one frame': renderNoise(5, 0.5),
    'an empty input': new Float32Array(0)
  }

  for (const [name, signal] of Object.entries(signalsByName)) {
    test(`returns no beats for ${name}`, async () => {
      assert.deepEqual(await detectBeats([signal]), [])
    })
  }
})

describe('a recorded tempoBpm', () => {
  for (const tempoBpm of [MIN_TEMPO_BPM, 240, MAX_TEMPO_BPM]) {
    test(`extends the search to ${tempoBpm} BPM`, async () => {
      const expectedBeats = listBeatTimes({ bpm: tempoBpm, endMs: 20_000 })

      const beats = await detectBeats([renderDrums(expectedBeats)], { tempoBpm })

      assertBeatsMatch(beats, expectedBeats)
    })
  }

  test('makes every second hit a beat when the hits are eighth notes', async () => {
    const hitTimesMs = listBeatTimes({ bpm: 120, endMs: 16_500 })

    const beats = await detectBeats([renderDrums(hitTimesMs)], { tempoBpm: 60 })

    assert.equal(beats.length, hitTimesMs.length / 2)
  })

  test('does not override an unrelated tempo that the band plays', async () => {
    const expectedBeats = listBeatTimes({ bpm: 132, endMs: 12_000 })

    const beats = await detectBeats([renderDrums(expectedBeats)], { tempoBpm: 96 })

    assertBeatsMatch(beats, expectedBeats)
  })

  test('adds no beats to noise', async () => {
    assert.deepEqual(await detectBeats([renderNoise(10_000, 0.5)], { tempoBpm: 120 }), [])
  })
})
