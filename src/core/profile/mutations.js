import { defineMutation } from '#core/queue/define-mutation.js'

/**
 * Payload: `{ changes }`, with any of `displayName`, `locale`, `notifiesOnTake`,
 * `notifiesOnComment` and `sharesListening`.
 */
export const updateProfile = defineMutation({
  type: 'updateProfile',
  buildRequest: ({ changes }) => ({ method: 'PATCH', path: '/me', body: changes }),
  applyToUser: (user, { changes }) => ({ ...user, ...changes })
})

/** Payload: `{ imagePath }`. Views dispatch `pickAvatar`. */
export const setAvatar = defineMutation({
  type: 'setAvatar',
  buildRequest: ({ imagePath }) => ({ method: 'PUT', path: '/me/avatar', bodyFilePath: imagePath }),
  applyToUser: (user, { imagePath }) => ({ ...user, avatarUrl: imagePath })
})

export const removeAvatar = defineMutation({
  type: 'removeAvatar',
  buildRequest: () => ({ method: 'DELETE', path: '/me/avatar' }),
  applyToUser: user => ({ ...user, avatarUrl: null })
})
