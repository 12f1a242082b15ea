import { randomUUID } from 'node:crypto'
import { buffer } from 'node:stream/consumers'
import { MAX_IMAGE_BYTE_COUNT } from '@takesheet/common/limits.js'
import { createNotFoundError } from '../http/api-error.js'
import { readBodyChunks } from '../http/request-input.js'
import { resizeImage } from '../media/resize-image.js'
import { enqueueFileRemoval, getImageFile } from './files.js'
import { sendFile } from './send-file.js'

/** Returns the picture in the request's body as a square JPEG without metadata. */
export function readImage (request, sidePx) {
  const chunks = readBodyChunks(request, {
    maxByteCount: MAX_IMAGE_BYTE_COUNT, errorCode: 'image_too_large'
  })
  const upload = { userId: request.userId, byteCount: MAX_IMAGE_BYTE_COUNT }
  return request.server.context.activeUploads.trackUpload(upload, async () => {
    return resizeImage(await buffer(chunks), sidePx)
  })
}

/** Stores `jpegBytes` in place of `previousKey` and returns the new key; null bytes give null. */
export async function replaceImage (context, transaction, { previousKey, jpegBytes }) {
  if (previousKey) await enqueueFileRemoval(context, transaction, [getImageFile(previousKey)])
  if (!jpegBytes) return null
  const key = randomUUID()
  await context.storage.writeFile(getImageFile(key), jpegBytes)
  return key
}

export function sendImage (reply, key) {
  if (!key) throw createNotFoundError()
  return sendFile(reply, getImageFile(key), { 'content-type': 'image/jpeg' })
}

/** The key in the query makes the URL change with the picture, so clients can cache by URL. */
export function buildImageUrl (path, key) {
  return key ? `${path}?version=${key}` : null
}
