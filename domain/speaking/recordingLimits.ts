/** The rate at which the app uploads audio and the speech engine reads it. */
export const SAMPLE_RATE = 16_000;
export const MIN_RECORDING_SEC = 1;
export const MAX_RECORDING_SEC = 60;
/** Holds MAX_RECORDING_SEC of 16-bit stereo at 48 kHz, with room for metadata. */
export const MAX_RECORDING_BYTES = 12_000_000;
