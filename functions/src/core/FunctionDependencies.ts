import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { PushSenders } from '../push/PushSender';
import type { SpeechEngine } from '../speaking/engine/SpeechEngine';
import type { ObjectStorage } from '../storage/ObjectStorage';
import type { PurchaseVerifiers } from '../subscription/PurchaseVerifier';

/** Everything that the functions reach outside their own code. Each entry point supplies its own set. */
export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  objectStorage: ObjectStorage;
  purchaseVerifiers: PurchaseVerifiers;
  pushSenders: PushSenders;
  loadSpeechEngine: () => Promise<SpeechEngine>;
  /** The absolute path of functions/models. */
  modelDirectory: string;
  /** Returns the current time in epoch milliseconds. */
  getNow: () => number;
}
