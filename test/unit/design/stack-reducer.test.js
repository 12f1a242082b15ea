import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createStack, reduceStack } from '#views/navigation/stack-reducer.js'

/** Applies `actions` to a stack of `paths`, and describes each resulting entry. */
function applyActions (paths, ...actions) {
  const { entries } = actions.reduce(reduceStack, createStack(paths))
  return entries.map(({ path, status }) => `${path} ${status}`)
}

test('a pushed page opens above the current one', () => {
  assert.deepEqual(applyActions(['/'], { type: 'push', path: '/a' }), ['/ open', '/a opening'])
})

test('pushing the path that is on top changes nothing', () => {
  assert.deepEqual(applyActions(['/', '/a'], { type: 'push', path: '/a' }), ['/ open', '/a open'])
})

test('a popped page stays until it has closed', () => {
  assert.deepEqual(applyActions(['/', '/a'], { type: 'pop' }), ['/ open', '/a closing'])
})

test('the root page cannot be popped', () => {
  assert.deepEqual(applyActions(['/'], { type: 'pop' }), ['/ open'])
})

test('a page that was popped while opening is not reopened by its transition', () => {
  const entries = applyActions(
    ['/'],
    { type: 'push', path: '/a' },
    { type: 'pop' },
    { type: 'finishOpening', key: 1 }
  )

  assert.deepEqual(entries, ['/ open', '/a closing'])
})

test('a replaced page is removed once its replacement has opened', () => {
  const entries = applyActions(
    ['/', '/a'],
    { type: 'replace', path: '/b' },
    { type: 'finishOpening', key: 2 }
  )

  assert.deepEqual(entries, ['/ open', '/b open'])
})

test('replacing a page with its parent goes back', () => {
  const entries = applyActions(['/', '/a', '/b'], { type: 'replace', path: '/a' })

  assert.deepEqual(entries, ['/ open', '/a open', '/b closing'])
})

test('a reset keeps the pages that the new stack shares', () => {
  const entries = applyActions(['/', '/a', '/b', '/c'], { type: 'reset', paths: ['/', '/a', '/d'] })

  assert.deepEqual(entries, ['/ open', '/a open', '/c replaced', '/d opening'])
})

test('a cancelled swipe slides the page back in', () => {
  const entries = applyActions(
    ['/', '/a'],
    { type: 'startSwipe', key: 1 },
    { type: 'cancelSwipe', key: 1 }
  )

  assert.deepEqual(entries, ['/ open', '/a opening'])
})
