/** Mono audio at SAMPLE_RATE. */
export interface Recording {
  samples: Int16Array;
  durationSec: number;
}
