import '@tensorflow/tfjs-backend-wasm';

import { setBackend } from '@tensorflow/tfjs-core';

/** Must resolve before any tensor is created. */
export async function initializeTensorBackend(): Promise<void> {
  if (!(await setBackend('wasm'))) throw new Error('The TensorFlow.js WASM backend failed to initialize.');
}
