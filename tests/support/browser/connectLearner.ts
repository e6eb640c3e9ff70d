import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createStore } from 'zustand';

import type { Account } from '@/dev/accounts/createAccount';
import { DEV_API_KEY, DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '@/dev/stack/addresses';
import { FUNCTIONS_REGION } from '@/domain/Callable';
import { createFirestoreDatabase } from '@/services/database/createFirestoreDatabase';
import { createFunctionsClient } from '@/services/functions/createFunctionsClient';

/** Returns the app's own services, each learner's on a connection of its own. */
export function connectLearner({ uid }: Account) {
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: DEV_API_KEY }, uid);
  connectAuthEmulator(getAuth(app), `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), LOOPBACK_HOST, DEV_PORTS.firestore);
  connectFunctionsEmulator(getFunctions(app, FUNCTIONS_REGION), LOOPBACK_HOST, DEV_PORTS.functions);
  const connectivity = createStore(() => ({ isOnline: true }));
  return {
    app,
    database: createFirestoreDatabase(getFirestore(app), connectivity),
    functions: createFunctionsClient(getFunctions(app, FUNCTIONS_REGION), connectivity),
  };
}
