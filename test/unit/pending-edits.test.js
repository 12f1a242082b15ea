import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getEditKind, getEditSubject } from '#core/pending/edits.js'
import { MUTATION_TYPES } from '#core/queue/index.js'
import { getTranslator } from '#server/i18n.js'
import { buildStoredAlbum, buildStoredTake } from '#test/helpers/library-entities.js'

const album = buildStoredAlbum({ trackTitles: ['Night Bus'], takes: [buildStoredTake()] })

test('every type of mutation has a description', () => {
  const t = getTranslator('en')
  const descriptions = t('offline.edits', { returnObjects: true })

  assert.deepEqual(MUTATION_TYPES.filter(type => !descriptions[type]), [])
})

test('the changed field distinguishes a rename from a beat correction', () => {
  const kinds = [{ name: 'Slower' }, { beatOffsetFix: 2 }]
    .map(changes => getEditKind({ type: 'updateTake', payload: { changes } }))

  assert.deepEqual(kinds, ['renameTake', 'updateTake'])
})

test("a comment's subject is its text", () => {
  const payload = { takeId: 'take-1', body: 'late snare' }

  assert.equal(getEditSubject({ payload }, album), 'late snare')
})

test('an edit without text is named after what it changes', () => {
  const payload = { trackId: 'ep-0', changes: { colour: 'red' } }

  assert.equal(getEditSubject({ payload }, album), 'Night Bus')
})
