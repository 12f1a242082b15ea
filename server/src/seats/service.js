import { WRONG_SEAT_CODE_RATE_LIMIT } from '@takesheet/common/limits.js'
import { buildWebLink } from '@takesheet/common/links.js'
import { normalizeSeatCode } from '@takesheet/common/seat-codes.js'
import { ApiError, createNotFoundError } from '../http/api-error.js'
import { changePlans } from '../plans/service.js'
import { consumeRateLimit, refundRateLimit } from '../rate-limits/service.js'
import { publishUserChanges } from '../realtime/events.js'
import { findUser, lockUsers } from '../users/queries.js'
import { buildAvatarUrl, getOwnUser, lockOwnUser } from '../users/service.js'
import { generateSeatCode } from './generate-seat-code.js'
import {
  findPool, listCurrentClaims, listStudents, lockPoolByCode, updateClaim, updatePool, upsertClaim
} from './queries.js'
import { ensureSharedAlbum } from './shared-album.js'

export async function getSeats ({ config, database }, teacherId) {
  const pool = await findPool(database, { teacherId })
  if (!pool) return { pool: null }
  const students = await listStudents(database, pool)
  return {
    pool: {
      ...pool,
      url: buildWebLink(config.publicUrl, 'seat', pool.code),
      students: students.map(student => ({ ...student, avatarUrl: buildAvatarUrl(student) }))
    }
  }
}

async function getOwnPool (database, teacherId) {
  const pool = await findPool(database, { teacherId })
  if (!pool) throw createNotFoundError()
  return pool
}

export async function replaceSeatCode (context, teacherId) {
  await context.database.transaction(async transaction => {
    await getOwnPool(transaction, teacherId)
    await updatePool(transaction, teacherId, { code: generateSeatCode() })
    publishUserChanges(context, transaction, [teacherId])
  })
  return getSeats(context, teacherId)
}

export async function releaseSeat (context, { teacherId, studentId }) {
  await context.database.transaction(async transaction => {
    const pool = await getOwnPool(transaction, teacherId)
    await changePlans(context, transaction, [teacherId], () => {
      return updateClaim(transaction, { poolId: pool.id, studentId }, { isReleased: true })
    })
  })
  return getSeats(context, teacherId)
}

export function assertPoolActive (pool) {
  if (!pool.isActive) throw new ApiError('seats_ended', "the pool's subscription has ended")
}

function createInvalidCodeError () {
  return new ApiError('seat_code_invalid', 'code does not belong to a seat pool')
}

/**
 * Returns the pool of `code`. A wrong code counts against `rateLimitKey`. The attempt is counted
 * first, so that concurrent requests cannot pass the limit together.
 */
export async function getPoolByCode (database, { code, rateLimitKey }) {
  await consumeRateLimit(database, {
    key: rateLimitKey, limit: WRONG_SEAT_CODE_RATE_LIMIT, errorCode: 'too_many_seat_attempts'
  })
  const pool = await findPool(database, { code })
  if (!pool) throw createInvalidCodeError()
  await refundRateLimit(database, rateLimitKey)
  return pool
}

/** The pool's lock serializes its claims, so two students cannot both take the last seat. */
async function lockRedeemablePool (transaction, { studentId, code }) {
  const pool = await lockPoolByCode(transaction, code)
  if (!pool) throw createInvalidCodeError()
  if (pool.teacherId === studentId) {
    throw new ApiError('own_seat_code', "code belongs to the user's own seat pool")
  }
  assertPoolActive(pool)
  return pool
}

async function claimSeat (transaction, pool, studentId) {
  const claims = await listCurrentClaims(transaction, [pool.id])
  if (claims.some(claim => claim.studentId === studentId && !claim.isSuspended)) return
  if (claims.length >= pool.seats) {
    throw new ApiError('seats_full', `all ${pool.seats} seats are claimed`, { limit: pool.seats })
  }
  await upsertClaim(transaction, { poolId: pool.id, studentId })
}

export async function redeemSeatCode (context, { studentId, enteredCode }) {
  const code = normalizeSeatCode(enteredCode)
  await getPoolByCode(context.database, { code, rateLimitKey: `seat-code:${studentId}` })

  return context.database.transaction(async transaction => {
    const pool = await lockRedeemablePool(transaction, { studentId, code })
    await lockUsers(transaction, [pool.teacherId, studentId])
    const teacher = await findUser(transaction, pool.teacherId)
    const student = await lockOwnUser(transaction, studentId)

    await claimSeat(transaction, pool, studentId)
    const albumId = await ensureSharedAlbum(context, transaction, {
      poolId: pool.id, teacher, student
    })
    publishUserChanges(context, transaction, [pool.teacherId, studentId])
    return { albumId, user: await getOwnUser(transaction, studentId) }
  })
}
