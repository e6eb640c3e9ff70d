export interface MicrophoneBuffer {
  /** One channel, from -1 to 1. */
  samples: Float32Array;
  sampleRate: number;
}

export interface Microphone {
  /**
   * Asks for permission if necessary, then delivers audio until `signal` aborts. Rejects with `accessDenied`
   * if the user refuses.
   */
  start(onBuffer: (buffer: MicrophoneBuffer) => void, signal: AbortSignal): Promise<void>;
}
