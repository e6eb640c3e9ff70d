import { AppError } from '@/domain/AppError';
import { logError } from '@/services/logError';

import type { Microphone } from './Microphone.types';

const PROCESSOR_NAME = 'microphone-capture';

/** Runs on the audio thread, and posts the first channel about ten times a second. */
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  samples = [];
  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= sampleRate / 10) this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    return true;
  }
});`;

/** The browser's voice processing removes the quiet consonants that are scored. */
const CONSTRAINTS = { audio: { channelCount: 1, echoCancellation: false, noiseSuppression: false } };

/** Never shows the permission prompt. */
export async function isMicrophoneDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'microphone' })).state === 'denied';
}

async function openStream(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  } catch (error) {
    if (!(error instanceof DOMException && error.name === 'NotAllowedError')) throw error;
    throw new AppError('accessDenied', 'The user refused the microphone permission.', { cause: error });
  }
}

function runOnAbort(signal: AbortSignal, action: () => void): void {
  if (signal.aborted) action();
  else signal.addEventListener('abort', action);
}

const microphone: Microphone = {
  async start(onBuffer, signal) {
    // Safari starts a context only during the press, so it is created before anything is awaited.
    const context = new AudioContext();
    runOnAbort(
      signal,
      () => void context.close().catch((error) => logError('Closing the audio context', error)),
    );
    await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`);

    const stream = await openStream();
    runOnAbort(signal, () => stream.getTracks().forEach((track) => track.stop()));
    if (signal.aborted) return;

    const processor = new AudioWorkletNode(context, PROCESSOR_NAME);
    processor.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      onBuffer({ samples: data, sampleRate: context.sampleRate });
    context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
  },
};

/** Uses Web Audio, because expo-audio's PCM stream is not implemented on the web. */
export function useMicrophone(): Microphone {
  return microphone;
}
