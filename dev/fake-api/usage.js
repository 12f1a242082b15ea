import { sumNumbers } from '@takesheet/common/numbers.js'

import { listOwnTakes } from './state.js'

export function sumDurations (takes) {
  return sumNumbers(takes.map(take => take.durationMs))
}

/** After a change to fewer seats, the students who joined last are suspended. */
export function hasSeat (pool, studentId) {
  return pool.studentIds.slice(0, pool.seats).includes(studentId)
}

function getPlan ({ poolsByTeacherId, purchaserIdsByReceipt }, userId) {
  if ([...poolsByTeacherId.values()].some(pool => hasSeat(pool, userId))) return 'seat'
  return [...purchaserIdsByReceipt.values()].includes(userId) ? 'pro' : 'free'
}

/** Returns `{ plan, usedMs }`. Failed and deleted takes do not count. */
export function getUsage (context, userId) {
  const countedTakes = listOwnTakes(context, userId)
    .filter(take => take.status !== 'failed' && !context.deletionsById.has(take.id))
  return { plan: getPlan(context, userId), usedMs: sumDurations(countedTakes) }
}
