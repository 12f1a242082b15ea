// Packages that publish ES modules, JSX or Flow, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@invertase',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-error-boundary',
  'react-redux',
  'react-router-native'
]

const BABEL_TRANSFORMER = '<rootDir>/test/helpers/jest/babel-transformer.cjs'
const FLOW_PARSER = { syntax: 'flow', all: true, components: true, enums: true, jsx: true }

function createSwcTransform (parser) {
  // A Flow field without a value only declares a type, and must not define the property.
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false }
  return ['@swc/jest', { isModule: 'unknown', jsc: { parser, target: 'es2022', transform } }]
}

function createProject (platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['ios', 'android', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver.js',
    // Metro uses this entry. Gesture Handler imports from it too, which would load a second copy.
    moduleNameMapper: { '^react-native-reanimated$': 'react-native-reanimated/src' },
    roots: ['<rootDir>/test'],
    testMatch: [
      '<rootDir>/test/screens/index.js', '<rootDir>/test/{screens,services}/**/*.test.{js,jsx}'
    ],
    cacheDirectory: '<rootDir>/node_modules/.cache/jest',
    // Our code goes through the phone's Babel configuration. SWC compiles the 1,000 modules of the
    // libraries several times faster.
    transform: {
      // This library component needs Babel's worklets plugin.
      '/ReanimatedSwipeable/': BABEL_TRANSFORMER,
      'node_modules/.+\\.tsx?$': createSwcTransform({ syntax: 'typescript', tsx: true }),
      'node_modules/.+\\.m?js$': createSwcTransform(FLOW_PARSER),
      '\\.jsx?$': BABEL_TRANSFORMER
    },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
      '<rootDir>/test/helpers/jest/setup.js'
    ],
    clearMocks: true
  }
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // A second worker would transform the same modules. `npm test` gives the other core to lint.
  maxWorkers: 1,
  // React Native loads its modules lazily, so on a cold cache a test waits for their transform.
  testTimeout: 60_000
}
