// The format that every take is streamed in: AAC-LC in a faststart m4a. The phone records in it
// too, so that the server can remux a recording without encoding it again.

export const SAMPLE_RATE = 48_000
export const CHANNEL_COUNT = 2
export const BIT_RATE = 192_000
/** A frame is one sample of every channel. */
export const FRAMES_PER_PACKET = 1024
