import i18next from 'eslint-plugin-i18next'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'

const NATIVE_LIBRARY_PATTERN = {
  regex: [
    '^react-native-(video|audio-api|nitro-sound|keychain|share|share-menu|haptic-feedback)$',
    '^react-native-(localize|linear-gradient|image-picker)$',
    '^@(dr.pogodin|invertase|react-native-(documents|community|async-storage|clipboard))/'
  ].join('|'),
  message: 'Only src/services imports a native-only library.'
}

const REACT_PATTERN = {
  regex: '^react(-native|-redux)?$',
  message: 'Only src/views, src/styles and src/services import React or React Native.'
}

const OFF_PHONE_PATTERN = {
  regex: '^(node:|react-dom|react-native-web)',
  message: 'This module does not exist on a phone.'
}

const HERMES_MESSAGE = 'Hermes does not implement it.'

/** Returns a config that refuses imports of `directories`, by subpath or by relative path. */
function restrictImports (files, directories, patterns = []) {
  const directionPattern = {
    regex: `^(#|(\\.\\./)+(src/)?)(${[...directories, 'dev', 'test'].join('|')})/`,
    message: 'Imports point one way: views → core → audio → common.'
  }
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [directionPattern, ...patterns] }] }
  }
}

export default [
  { ignores: ['.data/', 'android/', 'build/', 'ios/', 'screenshots/', 'vendor/'] },
  ...neostandard(),
  {
    rules: {
      '@stylistic/max-len': ['error', { code: 100 }],
      'no-nested-ternary': 'error'
    }
  },

  restrictImports(['index.js'], ['server'], [OFF_PHONE_PATTERN, NATIVE_LIBRARY_PATTERN]),
  restrictImports(
    ['src/views/**', 'src/styles/**'],
    ['services', 'server'],
    [OFF_PHONE_PATTERN, NATIVE_LIBRARY_PATTERN]
  ),
  restrictImports(
    ['src/core/**'],
    ['views', 'styles', 'services', 'server'],
    [OFF_PHONE_PATTERN, NATIVE_LIBRARY_PATTERN, REACT_PATTERN]
  ),
  restrictImports(
    ['src/audio/**'],
    ['views', 'styles', 'core', 'services', 'server'],
    [OFF_PHONE_PATTERN, NATIVE_LIBRARY_PATTERN, REACT_PATTERN]
  ),
  restrictImports(
    ['src/services/**'],
    ['views', 'styles', 'core', 'audio', 'server'],
    [OFF_PHONE_PATTERN]
  ),
  restrictImports(
    ['common/**'],
    ['views', 'styles', 'core', 'audio', 'services', 'server'],
    [OFF_PHONE_PATTERN, NATIVE_LIBRARY_PATTERN, REACT_PATTERN]
  ),
  restrictImports(['server/**'], ['views', 'styles', 'core', 'audio', 'services']),

  {
    files: ['index.js', 'src/**', 'common/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto', 'Buffer', 'document', 'window']
          .map(name => ({ name, message: HERMES_MESSAGE }))
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'Segmenter' }
        ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }))
      ]
    }
  },
  {
    files: ['src/**', 'dev/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error'
    }
  },
  {
    files: ['src/views/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', {
        mode: 'jsx-only',
        'jsx-attributes': {
          include: [
            'accessibilityHint', 'accessibilityLabel', 'aria-label', 'detail', 'label', 'message',
            'placeholder', 'title'
          ]
        }
      }],
      'no-restricted-syntax': ['error', {
        selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
        message: 'Components read colours from role tokens in src/styles.'
      }]
    }
  },
  {
    files: ['dev/preview/**', 'dev/screenshots/**', 'test/e2e/**'],
    languageOptions: { globals: globals.browser }
  },
  {
    files: ['index.js', 'src/services/**', 'src/config.js'],
    languageOptions: { globals: { __DEV__: 'readonly' } }
  },
  {
    files: ['test/screens/**', 'test/services/**', 'test/helpers/jest/**'],
    languageOptions: { globals: globals.jest }
  }
]
