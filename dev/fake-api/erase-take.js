import { deleteTake } from '#core/takes/mutations.js'

import { publishAlbumChange, publishUserChanges } from './events.js'
import { applyEdit, getTimestamp } from './state.js'

/** Returns the revisions. The id stays in `deletionsById`, so a repeated create gets 404. */
export function eraseTake (context, { id: takeId, albumId, uploaderId }) {
  applyEdit(context, deleteTake, { albumId, takeId })
  context.sourcesByTakeId.delete(takeId)
  context.deletionsById.set(takeId, { deletedBy: uploaderId, deletedAt: getTimestamp() })
  publishUserChanges(context, [uploaderId])
  return publishAlbumChange(context, albumId)
}
