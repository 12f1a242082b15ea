import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs'

import { SECOND_MS } from '@takesheet/common/time.js'

const INACTIVITY_TIMEOUT_MS = 20 * SECOND_MS
const PROGRESS_INTERVAL_MS = 250

/**
 * Downloads `url` to `absolutePath` and returns `{ statusCode, isSuccess }`. Rejects on a network
 * failure, a truncated body, inactivity or abort, and may then leave a partial file.
 */
export async function downloadToPath (absolutePath, { url, headers, signal, onProgress }) {
  if (signal?.aborted) throw new Error('The download was aborted before it started')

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
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: ({ contentLength }) => { expectedByteCount = contentLength },
      progress: event => {
        onProgress?.({ receivedBytes: event.bytesWritten, totalBytes: event.contentLength })
      },
      // On iOS, `promise` never settles after an interruption that could be resumed.
      resumable: () => reject(new Error('The download was interrupted'))
    })
    handleAbort = () => {
      stopDownload(jobId)
      reject(new Error('The download was aborted'))
    }
    signal?.addEventListener('abort', handleAbort)
    promise.then(resolve, reject)
  }).finally(() => signal?.removeEventListener('abort', handleAbort))

  const isSuccess = statusCode >= 200 && statusCode < 300
  if (isSuccess && bytesWritten < expectedByteCount) {
    throw new Error(`The download ended after ${bytesWritten} of ${expectedByteCount} bytes`)
  }
  return { statusCode, isSuccess }
}
