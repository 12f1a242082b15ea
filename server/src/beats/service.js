import { SECOND_MS } from '@takesheet/common/time.js'
import { ApiError } from '../http/api-error.js'
import { publishAlbumChange } from '../realtime/events.js'
import { getAacFile } from '../storage/files.js'
import { assertTakeReady, lockMemberTake, lockTake } from '../takes/access.js'
import { findTake, updateTake } from '../takes/queries.js'
import { findBeats } from './queries.js'
import { runDetector } from './run-detector.js'

export const BEAT_DETECTION_QUEUE = 'detect-beats'

// The timeout allows for detection at only ten times real time.
const MIN_SPEED_RATIO = 10
const MIN_TIMEOUT_SECONDS = 120

async function startDetection ({ jobs }, transaction, take) {
  const scaledSeconds = Math.ceil(take.durationMs / SECOND_MS / MIN_SPEED_RATIO)
  const expireInSeconds = MIN_TIMEOUT_SECONDS + scaledSeconds
  await updateTake(transaction, take.id, { beatsStatus: 'processing' })
  await jobs.enqueueJob(transaction, BEAT_DETECTION_QUEUE, { takeId: take.id }, { expireInSeconds })
}

/**
 * Returns the take's beats, or null while they are being detected. The first call starts
 * detection. A failure is thrown once, and the call after that starts detection again.
 */
export async function requestBeats (context, access) {
  const { beatsStatus, beats } = await context.database.transaction(async transaction => {
    const { take } = await lockMemberTake(transaction, access)
    assertTakeReady(take)
    if (take.beatsStatus === null) await startDetection(context, transaction, take)
    if (take.beatsStatus === 'failed') await updateTake(transaction, take.id, { beatsStatus: null })
    return { beatsStatus: take.beatsStatus, beats: await findBeats(transaction, take.id) }
  })

  // Throwing inside the transaction would roll back the reset of beatsStatus.
  if (beatsStatus === 'failed') {
    throw new ApiError('beat_detection_failed', `beat detection failed for take ${access.takeId}`)
  }
  return beats
}

function finishDetection (context, takeId, changes) {
  return context.database.transaction(async transaction => {
    const take = await lockTake(transaction, takeId)
    if (take?.beatsStatus !== 'processing') return
    await updateTake(transaction, takeId, changes)
    await publishAlbumChange(context, transaction, take.albumId, {
      payload: { takeId }, isActivity: false
    })
  })
}

export function failDetection (context, takeId) {
  return finishDetection(context, takeId, { beatsStatus: 'failed' })
}

/** Idempotent. */
export async function detectTakeBeats (context, takeId, signal) {
  const take = await findTake(context.database, takeId)
  if (take?.beatsStatus !== 'processing') return

  const m4aPath = context.storage.getPath(getAacFile(take))
  const beats = await runDetector(m4aPath, { tempoBpm: take.tempoBpm, signal })
  await finishDetection(context, takeId, { beatsStatus: 'ready', beats })
}
