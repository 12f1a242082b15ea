import { insertAccountDeletion } from '../auth/queries.js'
import { eraseUserLibrary } from '../deletions/erasure.js'
import { enqueueTokenRevocation } from '../identity/service.js'
import { changePlans } from '../plans/service.js'
import { listTeacherIds } from '../seats/queries.js'
import { removeNameFromTitles } from '../seats/shared-album.js'
import { deleteSignInCodes, deleteUser } from './queries.js'

/** `sessionId` is the session that requested it, or undefined for the operator's command. */
export async function deleteAccount (context, userId, sessionId) {
  await context.database.transaction(async transaction => {
    if (sessionId) await insertAccountDeletion(transaction, sessionId)
    await deleteSignInCodes(transaction, userId)
    // A teacher's students lose their seats, and a student's seat can pass to a suspended one.
    const poolOwnerIds = [userId, ...await listTeacherIds(transaction, userId)]
    await changePlans(context, transaction, poolOwnerIds, async () => {
      await enqueueTokenRevocation(context, transaction, userId)
      await eraseUserLibrary(context, transaction, userId)
      await removeNameFromTitles(context, transaction, userId)
      await deleteUser(transaction, userId)
    })
  })
  context.realtime.disconnectUser(userId)
}
