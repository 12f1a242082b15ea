/** A failure caused by a file's content, which no retry fixes. `code` is an API error code. */
export class MediaError extends Error {
  constructor (code, message, options) {
    super(message, options)
    this.name = 'MediaError'
    this.code = code
  }
}
