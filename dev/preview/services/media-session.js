/** Shows `metadata` in the browser's media controls, which stand in for the lock screen. */
export function showMediaMetadata ({ title, albumTitle, coverUri }) {
  const artwork = coverUri ? [{ src: coverUri }] : []
  navigator.mediaSession.metadata = new MediaMetadata({ title, artist: albumTitle, artwork })
}
