import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs'

import { SECOND_MS } from '@takesheet/common/time.js'

const INACTIVITY_TIMEOUT_MS = 20 * SECOND_MS

/**
 * Downloads `url` to `absolutePath` and returns `{ statusCode, isSuccess }`. Rejects on a network
 * failure, a truncated body, inactivity or abort, and may then leave a partial file.
 */
export async function downloadToPath (absolutePath, { url, headers, signal }) {
  if (signal?.aborted) throw new Error(`download to ${absolutePath} was aborted`)

  let expectedByteCount = 0
  let handleAbort
  const { statusCode, bytesWritten } = await new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      cacheable: false,
      connectionTimeout: INACTIVITY_TIMEOUT_MS,
      readTimeout: INACTIVITY_TIMEOUT_MS,
      begin: ({ contentLength }) => { expectedByteCount = contentLength },
      // On iOS, `promise` never settles after an interruption that could be resumed.
      resumable: () => reject(new Error(`download to ${absolutePath} was interrupted`))
    })
    handleAbort = () => {
      stopDownload(jobId)
      reject(new Error(`download to ${absolutePath} was aborted`))
    }
    signal?.addEventListener('abort', handleAbort)
    promise.then(resolve, reject)
  }).finally(() => signal?.removeEventListener('abort', handleAbort))

  const isSuccess = statusCode >= 200 && statusCode < 300
  if (isSuccess && bytesWritten < expectedByteCount) {
    throw new Error(`bytesWritten ${bytesWritten} is less than contentLength ${expectedByteCount}`)
  }
  return { statusCode, isSuccess }
}
