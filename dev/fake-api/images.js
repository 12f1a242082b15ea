import { randomUUID } from 'node:crypto'

import { createNotFoundError } from '#server/http/api-error.js'
import { readImage } from '#server/storage/images.js'

const IMAGE_SIDE_PX = 1024

/** Stores the body of a PUT and returns its new key. A DELETE removes the image and gives null. */
export async function replaceImage ({ imagesById }, ownerId, request) {
  if (request.method === 'DELETE') {
    imagesById.delete(ownerId)
    return null
  }
  imagesById.set(ownerId, await readImage(request, IMAGE_SIDE_PX))
  return randomUUID()
}

export function sendImage ({ imagesById }, ownerId, reply) {
  if (!imagesById.has(ownerId)) throw createNotFoundError()
  return reply.type('image/jpeg').send(imagesById.get(ownerId))
}
