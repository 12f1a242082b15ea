export async function getPlansByUserId (database, userIds) {
  const users = await database('users')
    .whereIn('id', userIds)
    .select('id', database.raw('get_user_plan(id) as plan'))
  return new Map(users.map(user => [user.id, user.plan]))
}
