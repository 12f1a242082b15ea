// Runs all screen tests as one Jest file. Jest would otherwise load and compile React Native and
// the app again for each of them.
import { readdirSync } from 'node:fs'

// Registers its hooks for all files, and not only for the first one that imports it.
import '@testing-library/react-native'

const testPaths =
  readdirSync(__dirname, { recursive: true }).filter(path => path.endsWith('.test.jsx'))

describe.each(testPaths)('%s', path => {
  jest.requireActual(`./${path}`)
})
