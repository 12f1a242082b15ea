export function findPool (database, conditions) {
  return database('seatPools').where(conditions).first()
}

export function lockPoolByCode (transaction, code) {
  return findPool(transaction, { code }).forNoKeyUpdate()
}

/** Locks and returns the pools. Lock order: seat pools, users, albums, takes; each by id. */
export function lockPools (transaction, teacherIds) {
  return transaction('seatPools').whereIn('teacherId', teacherIds).orderBy('id').forNoKeyUpdate()
}

/** An existing pool keeps its code. */
export function activatePool (database, { teacherId, seats, code }) {
  return database('seatPools')
    .insert({ teacherId, seats, code, isActive: true })
    .onConflict('teacherId')
    .merge(['seats', 'isActive'])
}

export function updatePool (database, teacherId, changes) {
  return database('seatPools').where({ teacherId }).update(changes)
}

export function listCurrentClaims (database, poolIds) {
  return database('currentSeatClaims').whereIn('poolId', poolIds)
}

export async function listStudentIds (database, poolIds) {
  const claims = await listCurrentClaims(database, poolIds)
  return claims.map(claim => claim.studentId)
}

export async function listTeacherIds (database, studentId) {
  const poolIds = database('currentSeatClaims').where({ studentId }).select('poolId')
  const pools = await database('seatPools').whereIn('id', poolIds)
  return pools.map(pool => pool.teacherId)
}

/** Returns the claim, also when it has been released. */
export function findClaim (database, { poolId, studentId }) {
  return database('seatClaims').where({ poolId, studentId }).first()
}

/** A renewed claim becomes the pool's newest. */
export function upsertClaim (database, { poolId, studentId }) {
  return database('seatClaims')
    .insert({ poolId, studentId })
    .onConflict(['poolId', 'studentId'])
    .merge(['isReleased', 'sequenceNumber'])
}

export function updateClaim (database, { poolId, studentId }, changes) {
  return database('seatClaims').where({ poolId, studentId }).update(changes)
}

/** Returns `[{ albumId, displayName }]`, with the name of each claim's other user. */
export function listAlbumsWithGeneratedTitle (database, userId) {
  return database('seatClaims')
    .join('seatPools', 'seatPools.id', 'poolId')
    .join('albums', { 'albums.id': 'albumId', 'albums.title': 'generatedTitle' })
    .joinRaw('join users on users.id in (teacher_id, student_id)')
    .whereRaw('? in (teacher_id, student_id)', [userId])
    .whereNot('users.id', userId)
    .select('albumId', 'displayName')
}

/**
 * Returns the students, oldest claim first, with the totals of their own takes in the shared
 * album. Once that album is deleted or the teacher has left it, `albumId` is null.
 */
export async function listStudents (database, pool) {
  const { rows } = await database.raw(`
    select users.id, users.display_name, users.avatar_key, claims.is_suspended,
      albums.id as album_id, totals.*
    from current_seat_claims as claims
    join users on users.id = claims.student_id
    left join memberships
      on memberships.album_id = claims.album_id and memberships.user_id = :teacherId
    left join albums on albums.id = memberships.album_id and albums.deletion_id is null
    cross join lateral (
      select count(*) as take_count, coalesce(sum(duration_ms), 0) as duration_ms,
        max(takes.created_at) as last_take_at
      from takes
      where takes.album_id = albums.id and takes.uploader_id = claims.student_id
        and takes.deletion_id is null and takes.status <> 'failed'
    ) as totals
    where claims.pool_id = :poolId
    order by claims.sequence_number
  `, { poolId: pool.id, teacherId: pool.teacherId })
  return rows
}
