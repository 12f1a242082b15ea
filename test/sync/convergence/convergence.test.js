// For a longer run: SEQUENCE_COUNT=1000 SEED=7 node --test test/sync/convergence/*.test.js
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'

import fc from 'fast-check'

import { addAlbum } from '#core/albums/index.js'
import { dismissReturnedComment, selectReturnedComment } from '#core/comments/index.js'
import { restoreDeletedTake } from '#core/takes/index.js'
import { createTrack } from '#core/tracks/index.js'
import {
  keepUpload, selectDeletedRecords, selectUnsentRecords, selectUploadPrompt
} from '#core/uploads/index.js'
import { startAppSuite, startTestApp } from '#test/helpers/app/index.js'
import { createMember, createUserWithTrack, waitUntil } from '#test/helpers/server/index.js'

import { EDIT_COMMANDS, FAULT_COMMANDS } from './commands.js'
import {
  assertAppEqualsServer, assertCommentsPresentOnce, assertTakesPresentOnce
} from './expectations.js'

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 3)
const SEED = Number(process.env.SEED ?? 1)
const CONVERGENCE_TIMEOUT_MS = 30_000
const POLL_INTERVAL_MS = 50

const COMMANDS = { ...EDIT_COMMANDS, ...FAULT_COMMANDS }
const FIRST_STEP = { commandName: 'keepRandomTake', memberIndex: 0, choice: 0 }

const stepsArbitrary = fc.array(fc.record({
  commandName: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...Object.keys(EDIT_COMMANDS)) },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(FAULT_COMMANDS)) },
    { weight: 3, arbitrary: fc.constantFrom('keepRandomTake', 'postComment', 'pauseEditing') }
  ),
  memberIndex: fc.nat(1),
  choice: fc.nat(1000)
}), { minLength: 15, maxLength: 35 })

const { testServer } = await startAppSuite()

function createHistory () {
  const returnedBodies = []

  function collectReturnedComments (app) {
    while (app.selectState(selectReturnedComment)) {
      returnedBodies.push(app.selectState(selectReturnedComment).body)
      app.dispatch(dismissReturnedComment())
    }
  }

  return { keptDurationsMs: [], commentBodies: [], returnedBodies, collectReturnedComments }
}

/** Answers the prompt of a take whose destination was deleted, as its uploader would. */
function chooseNewDestination (app) {
  const prompt = app.selectState(selectUploadPrompt, 'not_found')
  if (!prompt) return
  const destination = { albumId: randomUUID(), trackId: randomUUID() }
  app.dispatch(addAlbum({ ...destination, title: 'Rescued' }))
  app.dispatch(createTrack({ ...destination, title: 'Rescued' }))
  app.dispatch(keepUpload({ ...destination, id: prompt.id, name: 'Rescued' }))
}

/** A take that was deleted before its upload ended stays on its phone, with its comments. */
function restoreUnsentTakes ({ app }) {
  for (const { id, albumId, name } of app.selectState(selectDeletedRecords)) {
    app.dispatch(restoreDeletedTake({ albumId, takeId: id, title: name }))
  }
}

async function sendRemainingWork ({ app }) {
  app.proxy.chooseFault = () => undefined
  app.setConnected(true)
  await waitUntil('the uploads', () => {
    chooseNewDestination(app)
    return app.selectState(selectUnsentRecords).length === 0
  })
  await app.waitForSync()
}

/** Repeats `assertState` while events are still arriving, and throws its last failure. */
async function retryAssertion (assertState) {
  const deadlineMs = Date.now() + CONVERGENCE_TIMEOUT_MS
  while (true) {
    try {
      return await assertState()
    } catch (error) {
      if (Date.now() > deadlineMs) throw error
    }
    await sleep(POLL_INTERVAL_MS)
  }
}

async function runSteps (members, steps) {
  const history = createHistory()
  for (const [index, { commandName, memberIndex, choice }] of steps.entries()) {
    await COMMANDS[commandName]({
      app: members[memberIndex].app,
      history,
      uniqueText: `Step ${index}`,
      pickItem: items => items[choice % items.length]
    })
  }
  return history
}

async function assertAppsConverge (members) {
  await Promise.all(members.map(sendRemainingWork))
  await retryAssertion(() => Promise.all(members.map(assertAppEqualsServer)))
}

async function checkSequence (steps) {
  const owner = await createUserWithTrack(testServer)
  const accounts = [owner, await createMember(testServer, owner)]
  const members = await Promise.all(accounts.map(async account => ({
    ...account, app: await startTestApp(testServer, account)
  })))
  try {
    const history = await runSteps(members, [FIRST_STEP, ...steps])
    await assertAppsConverge(members)
    members.forEach(restoreUnsentTakes)
    await assertAppsConverge(members)
    members.forEach(({ app }) => history.collectReturnedComments(app))
    await assertTakesPresentOnce(testServer.database, members, history)
    await assertCommentsPresentOnce(testServer.database, members, history)
  } finally {
    members.forEach(({ app }) => app.stopApp())
  }
}

test('two apps converge on the server after random edits and faults', async () => {
  // Timing decides the interleaving, so a shrunk sequence would not reproduce a failure.
  const parameters = { seed: SEED, numRuns: SEQUENCE_COUNT, endOnFailure: true }

  await fc.assert(fc.asyncProperty(stepsArbitrary, checkSequence), parameters)
})
