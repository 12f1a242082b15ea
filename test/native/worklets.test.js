import assert from 'node:assert/strict'
import { test } from 'node:test'

import { listPaths, readText } from '#test/helpers/native/project-files.js'
import { analyseWorklets } from '#test/helpers/native/worklet-analysis.js'

const WORKLET_SOURCE_PATTERN = /'worklet'|react-native-(gesture-handler|reanimated|worklets)/

function findFaults (source) {
  return analyseWorklets({ 'example.js': source }).faults
}

test("every worklet of the app can run on the phone's UI runtime", () => {
  const sourceEntries = listPaths(/^(common\/)?src\/.*\.jsx?$/)
    .map(path => [path, readText(path)])
    .filter(([, source]) => WORKLET_SOURCE_PATTERN.test(source))

  const { workletCount, faults } = analyseWorklets(Object.fromEntries(sourceEntries))

  assert.ok(workletCount > 0)
  assert.deepEqual(faults, [])
})

test('the analysis reports a call of a plain function', () => {
  const faults = findFaults(`
    function getOpacity () { return 1 }
    useAnimatedStyle(() => ({ opacity: getOpacity() }))
  `)

  assert.deepEqual(faults, ['example.js: getOpacity is not a worklet'])
})

test('the analysis reports a call of an imported plain function', () => {
  const faults = findFaults(`
    import { getOpacity } from './opacity.js'
    useAnimatedStyle(() => ({ opacity: getOpacity() }))
  `)

  assert.deepEqual(faults, ['example.js: getOpacity is not a worklet'])
})

test('the analysis reports a service call without scheduleOnRN', () => {
  const faults = findFaults(`
    const useHapticTap = haptics => useTapGesture({ onActivate: () => haptics.triggerHaptic() })
  `)

  assert.deepEqual(faults, ['example.js: haptics.triggerHaptic is not a worklet'])
})

test('the analysis reports a worklet that is defined after its caller', () => {
  const faults = findFaults(`
    function getWidth () { 'worklet'; return getHeight() }
    function getHeight () { 'worklet'; return 1 }
  `)

  assert.deepEqual(faults, ['example.js: getHeight is captured before its initialization'])
})

test('the analysis reports a global that the UI runtime lacks', () => {
  const faults = findFaults('useDerivedValue(() => fetch)')

  assert.deepEqual(faults, ['example.js: fetch is not in UI_RUNTIME_GLOBALS'])
})

test('the analysis reports a gesture callback that the plugin cannot convert', () => {
  const faults = findFaults('const useTap = onTap => useTapGesture({ onActivate: onTap })')

  assert.deepEqual(faults, ['example.js: the gesture callback onActivate is not a worklet'])
})
