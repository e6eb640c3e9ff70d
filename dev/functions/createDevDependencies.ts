import type { FunctionDependencies } from '@/functions/src/core/FunctionDependencies';
import type { PushMessage } from '@/functions/src/push/PushSender';

import { createFakePushSender } from '../push/fakePushSender';
import { createDevSpeechEngineLoader } from '../speech/createDevSpeechEngineLoader';
import { createFakeObjectStorage, type FakeObjectStorageOptions } from '../storage/fakeObjectStorage';
import { fakePurchaseVerifier } from '../subscription/fakePurchaseVerifier';

interface DevDependencyOptions extends Pick<FunctionDependencies, 'auth' | 'firestore' | 'modelDirectory'> {
  media: FakeObjectStorageOptions;
  /** Without it, the stand-in recognizer scores speech. */
  speechModelDirectory?: string;
  onPush: (message: PushMessage) => void;
}

/** Returns the functions' dependencies with a stand-in for each service that has no emulator. */
export function createDevDependencies(options: DevDependencyOptions): FunctionDependencies {
  const pushSender = createFakePushSender(options.onPush);
  return {
    auth: options.auth,
    firestore: options.firestore,
    objectStorage: createFakeObjectStorage(options.media),
    purchaseVerifiers: { appStore: fakePurchaseVerifier, googlePlay: fakePurchaseVerifier },
    pushSenders: { ios: pushSender, android: pushSender },
    loadSpeechEngine: createDevSpeechEngineLoader(options.speechModelDirectory),
    modelDirectory: options.modelDirectory,
    getNow: Date.now,
  };
}
