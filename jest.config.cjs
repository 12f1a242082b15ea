// Packages that publish ES modules, JSX or Flow, which Jest must pass through Babel.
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

function createProject (platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['ios', 'android', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver.js',
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/{screens,services}/**/*.test.{js,jsx}'],
    cacheDirectory: '<rootDir>/node_modules/.cache/jest',
    transform: { '\\.(js|jsx|mjs|ts|tsx)$': '<rootDir>/test/helpers/jest/babel-transformer.cjs' },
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
  // On a cold cache, every worker transforms the same 1,300 modules.
  maxWorkers: 2,
  // React Native loads its modules lazily, so the first test waits for Babel on a cold cache.
  testTimeout: 120_000
}
