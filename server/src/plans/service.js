import { SEAT_COUNT_BY_PRODUCT_ID } from '@takesheet/common/plans.js'
import { listActiveProductIds } from '../billing/queries.js'
import { publishUserChanges } from '../realtime/events.js'
import { generateSeatCode } from '../seats/generate-seat-code.js'
import { activatePool, listStudentIds, lockPools, updatePool } from '../seats/queries.js'
import { lockUsers } from '../users/queries.js'
import { getPlansByUserId } from './queries.js'

/** The pool has the seats of the largest active subscription. Without one, it keeps its claims. */
async function updateSeatCount (transaction, teacherId) {
  const productIds = await listActiveProductIds(transaction, teacherId)
  const seatCount = Math.max(0, ...productIds.map(id => SEAT_COUNT_BY_PRODUCT_ID[id] ?? 0))
  if (seatCount === 0) return updatePool(transaction, teacherId, { isActive: false })
  return activatePool(transaction, { teacherId, seats: seatCount, code: generateSeatCode() })
}

/**
 * Runs `applyChange` with the owners, their pools and their students locked. After the commit,
 * `user:changed` reaches the owners and each student whose plan moved.
 */
export async function changePlans (context, transaction, ownerIds, applyChange) {
  const pools = await lockPools(transaction, ownerIds)
  const studentIds = await listStudentIds(transaction, pools.map(pool => pool.id))
  await lockUsers(transaction, [...ownerIds, ...studentIds])

  const previousPlans = await getPlansByUserId(transaction, studentIds)
  await applyChange()
  const currentPlans = await getPlansByUserId(transaction, studentIds)

  const changedIds = studentIds.filter(id => previousPlans.get(id) !== currentPlans.get(id))
  publishUserChanges(context, transaction, [...ownerIds, ...changedIds])
}

/** Like `changePlans`, and resizes the owners' pools after `writeSubscriptions`. */
export function changeSubscriptions (context, transaction, ownerIds, writeSubscriptions) {
  return changePlans(context, transaction, ownerIds, async () => {
    await writeSubscriptions()
    for (const ownerId of ownerIds) await updateSeatCount(transaction, ownerId)
  })
}
