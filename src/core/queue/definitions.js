import * as albumMutations from '#core/albums/mutations.js'
import * as commentMutations from '#core/comments/mutations.js'
import * as profileMutations from '#core/profile/mutations.js'
import * as takeMutations from '#core/takes/mutations.js'
import * as trackMutations from '#core/tracks/mutations.js'

const definitionsByType = Object.fromEntries(
  [albumMutations, commentMutations, profileMutations, takeMutations, trackMutations]
    .flatMap(Object.values)
    .map(({ definition }) => [definition.type, definition])
)

export const MUTATION_TYPES = Object.keys(definitionsByType)

export function getDefinition (mutation) {
  return definitionsByType[mutation.type]
}

export function getMutationAlbumIds (mutation) {
  return getDefinition(mutation).getAlbumIds(mutation.payload)
}

/** `album` and the result are undefined where the album does not exist. */
export function applyMutationToAlbum (album, mutation) {
  const { applyMutation, buildAlbum } = getDefinition(mutation)
  return album ? applyMutation(album, mutation.payload) : buildAlbum?.(mutation.payload)
}
