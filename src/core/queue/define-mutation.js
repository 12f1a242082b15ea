import { createId } from '#core/utils/create-id.js'

import { enqueueMutation } from './slice.js'

function listOwnAlbumId ({ albumId }) {
  return albumId ? [albumId] : []
}

function returnUnchanged (value) {
  return value
}

/**
 * Defines one kind of edit, and returns the action creator that enqueues it. The apply functions
 * are pure and idempotent, because a snapshot can already contain an edit that is still queued.
 *
 * - `type`: the stored name of the mutation.
 * - `buildRequest(payload)`: the request. With `bodyFilePath`, that file is its body.
 * - `applyMutation(album, payload)`: the edited album, or undefined to remove it.
 * - `buildAlbum(payload)`: the album, for a mutation that adds one.
 * - `applyToComments(commentsById, payload)` and `applyToUser(user, payload)`.
 * - `getAlbumIds(payload)`: the albums that it edits; `payload.albumId` by default.
 * - `isSilent`: the user did not make this edit knowingly, so it is neither listed nor reported.
 * - `ignoresNotFound`: a 404 leaves nothing to report.
 * - `relocatesTake`: it is not held while its take waits for upload.
 * - `createsDestination`: uploads into its albums wait until it is confirmed.
 */
export function defineMutation (options) {
  function createMutationAction (payload) {
    const timestampedPayload = { createdAt: new Date().toISOString(), ...payload }
    return enqueueMutation({ id: createId(), type: options.type, payload: timestampedPayload })
  }

  createMutationAction.definition = {
    applyMutation: returnUnchanged,
    applyToComments: returnUnchanged,
    applyToUser: returnUnchanged,
    getAlbumIds: listOwnAlbumId,
    ...options
  }
  return createMutationAction
}
