/** Returns 'free', 'pro' or 'seat'. The rule is the SQL function, which any query can embed. */
export async function getPlan (database, userId) {
  const { rows } = await database.raw('select get_user_plan(?) as plan', [userId])
  return rows[0].plan
}

export async function getPlansByUserId (database, userIds) {
  const users = await database('users')
    .whereIn('id', userIds)
    .select('id', database.raw('get_user_plan(id) as plan'))
  return new Map(users.map(user => [user.id, user.plan]))
}
