import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js'

const GIBIBYTE = 1024 ** 3

// Text lengths count Unicode code points, as PostgreSQL and JSON Schema do.
export const MAX_ALBUM_TITLE_LENGTH = 80
export const MAX_TRACK_TITLE_LENGTH = 120
// A split names the track after the take, so a take name must be a valid track title.
export const MAX_TAKE_NAME_LENGTH = MAX_TRACK_TITLE_LENGTH
export const MAX_COMMENT_LENGTH = 2000
export const MAX_DISPLAY_NAME_LENGTH = 60
export const MAX_EMAIL_LENGTH = 254

export const MAX_TAKE_DURATION_MS = 4 * HOUR_MS
export const MAX_TAKE_BYTE_COUNT = 2 * GIBIBYTE
/** Bounds one user's unfinished, failed and deleted sources, which the quota does not count. */
export const MAX_UNCOUNTED_SOURCE_BYTE_COUNT = 20 * GIBIBYTE
export const MAX_IMAGE_BYTE_COUNT = 20_000_000

export const MAX_ALBUMS_PER_USER = 1000
export const MAX_TRACKS_PER_ALBUM = 1000
export const MAX_TAKES_PER_TRACK = 1000
export const MAX_MEMBERS_PER_ALBUM = 200
export const MAX_COMMENTS_PER_TAKE = 5000

export const SIGN_IN_EMAIL_RATE_LIMIT = { maxCount: 5, windowMs: 15 * MINUTE_MS }
export const WRONG_SEAT_CODE_RATE_LIMIT = { maxCount: 10, windowMs: HOUR_MS }

export const SIGN_IN_CODE_LIFETIME_MS = 15 * MINUTE_MS
export const INVITE_LIFETIME_MS = DAY_MS
export const IDLE_UPLOAD_LIFETIME_MS = 7 * DAY_MS
export const DELETION_RETENTION_MS = 30 * DAY_MS

export const MIN_TEMPO_BPM = 30
export const MAX_TEMPO_BPM = 300
