/** Every `code` that the API returns. Each has a message in the `errors` translations. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  receipt_invalid: 400,

  unauthorized: 401,
  sign_in_code_invalid: 401,
  identity_token_invalid: 401,
  stream_url_expired: 401,

  quota_exceeded: 402,

  album_creator_only: 403,
  uploader_only: 403,
  author_only: 403,

  not_found: 404,
  invite_invalid: 404,
  seat_code_invalid: 404,

  id_conflict: 409,
  offset_mismatch: 409,
  take_not_ready: 409,
  too_many_albums: 409,
  too_many_tracks: 409,
  too_many_takes: 409,
  too_many_members: 409,
  too_many_comments: 409,
  seats_full: 409,
  own_seat_code: 409,
  receipt_of_other_user: 409,

  invite_expired: 410,
  seats_ended: 410,
  upload_expired: 410,

  take_too_large: 413,
  take_too_long: 413,
  image_too_large: 413,

  unsupported_file: 415,
  unsupported_image: 415,

  range_not_satisfiable: 416,

  conversion_failed: 422,
  beat_detection_failed: 422,

  rate_limited: 429,
  too_many_sign_in_emails: 429,
  too_many_seat_attempts: 429,
  source_storage_full: 429,

  internal_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,
  store_unavailable: 503,
  server_storage_full: 507
}
