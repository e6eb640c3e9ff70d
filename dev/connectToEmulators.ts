import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients, type FirebaseClients } from '@/services/firebase/createFirebaseClients';

import { DEV_API_KEY, DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from './stack/addresses';

/** Returns Firebase clients for the emulators. A phone finds them on the host that serves its bundle. */
export function connectToEmulators(): FirebaseClients {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  const clients = createFirebaseClients({ projectId: DEV_PROJECT_ID, apiKey: DEV_API_KEY });
  connectAuthEmulator(clients.auth, `http://${host}:${DEV_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, DEV_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, DEV_PORTS.functions);
  return clients;
}
