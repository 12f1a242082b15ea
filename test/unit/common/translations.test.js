import assert from 'node:assert/strict'
import { test } from 'node:test'

import { HTTP_STATUS_BY_ERROR_CODE } from '@takesheet/common/error-codes.js'
import { DEFAULT_LANGUAGE, I18N_OPTIONS, LANGUAGES } from '@takesheet/common/i18n.js'
import { MAX_COMMENTS_PER_TAKE } from '@takesheet/common/limits.js'

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/
const SYNONYM_PATTERN_BY_LANGUAGE = {
  es: /\b(disco|pista|tema|take|loop|click|claqueta|metrónomo)s?\b/i,
  et: /\b(plaa[dt]|pala|ra[dj]a|laul|duub[el]|luu[bp]|silmus|klõps|metronoom)/i
}

function flattenMessages (messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) => {
    const key = prefix + name
    return typeof value === 'string' ? [[key, value]] : flattenMessages(value, `${key}.`)
  })
}

function getMessages (language) {
  return new Map(flattenMessages(I18N_OPTIONS.resources[language].translation))
}

function listPlaceholders (message = '') {
  return [...new Set(message.match(/{{\w+/g))].sort().join()
}

// Spanish also has `many`, but only for multiples of one million, far above any displayed count.
function listPluralCategories (language) {
  const pluralRules = new Intl.PluralRules(language)
  const counts = Array.from({ length: MAX_COMMENTS_PER_TAKE + 1 }, (_, count) => count)
  return [...new Set(counts.map(count => pluralRules.select(count)))]
}

const defaultMessages = getMessages(DEFAULT_LANGUAGE)
const keys = [...defaultMessages.keys()]

for (const language of LANGUAGES.filter(language => language !== DEFAULT_LANGUAGE)) {
  const messages = getMessages(language)

  test(`${language} has the same keys as ${DEFAULT_LANGUAGE}`, () => {
    assert.deepEqual([...messages.keys()].sort(), [...keys].sort())
  })

  test(`${language} has the same placeholders as ${DEFAULT_LANGUAGE}`, () => {
    const differingKeys = keys.filter(key =>
      listPlaceholders(messages.get(key)) !== listPlaceholders(defaultMessages.get(key))
    )

    assert.deepEqual(differingKeys, [])
  })
}

test('each message with a count is a plural', () => {
  const countKeys = keys.filter(key => defaultMessages.get(key).includes('{{count}}'))

  assert.deepEqual(countKeys.filter(key => !PLURAL_SUFFIX_PATTERN.test(key)), [])
})

for (const [language, synonymPattern] of Object.entries(SYNONYM_PATTERN_BY_LANGUAGE)) {
  test(`${language} has no second term for album, track, take, loop or click`, () => {
    const messages = [...getMessages(language).values()]

    assert.deepEqual(messages.filter(message => synonymPattern.test(message)), [])
  })
}

for (const language of LANGUAGES) {
  test(`each plural has every form that ${language} needs`, () => {
    const messages = getMessages(language)
    const pluralKeys = keys.filter(key => PLURAL_SUFFIX_PATTERN.test(key))
    const expectedKeys = listPluralCategories(language).flatMap(category =>
      pluralKeys.map(key => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
    )

    assert.deepEqual(expectedKeys.filter(key => !messages.has(key)), [])
  })

  test(`${language} uses typographic quotation marks and apostrophes`, () => {
    const messages = [...getMessages(language).values()]

    assert.deepEqual(messages.filter(message => /['"]/.test(message)), [])
  })
}

test('each nested message refers to an existing key', () => {
  const messages = LANGUAGES.flatMap(language => [...getMessages(language).values()])
  const nestedKeys = [...messages.join().matchAll(/\$t\((.+?)\)/g)].map(match => match[1])

  assert.deepEqual(nestedKeys.filter(key => !defaultMessages.has(key)), [])
})

test('each error code of the API has a message', () => {
  const codes = Object.keys(HTTP_STATUS_BY_ERROR_CODE)

  assert.deepEqual(codes.filter(code => !defaultMessages.has(`errors.${code}`)), [])
})
