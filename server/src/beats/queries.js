export async function findBeats (database, takeId) {
  const take = await database('takes').where({ id: takeId }).first('beats')
  return take.beats
}
