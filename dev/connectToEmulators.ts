import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { Connectivity } from '@/services/connectivity/Connectivity';
import { createFirebaseClients, type FirebaseClients } from '@/services/firebase/createFirebaseClients';

import { DEV_API_KEY, DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from './stack/addresses';

/** A phone finds the emulators on the host that serves its bundle. */
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;

export function connectToEmulators(): FirebaseClients {
  const clients = createFirebaseClients({ projectId: DEV_PROJECT_ID, apiKey: DEV_API_KEY });
  connectAuthEmulator(clients.auth, `http://${host}:${DEV_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, DEV_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, DEV_PORTS.functions);
  return clients;
}

/** A computer with no network reports itself offline, although it reaches the emulators on loopback. */
export async function correctConnectivity(connectivity: Connectivity): Promise<void> {
  if (connectivity.getState().isOnline) return;
  const isOnline = await fetch(`http://${host}:${DEV_PORTS.auth}`).then(
    (response) => response.ok,
    () => false,
  );
  if (isOnline) connectivity.setState({ isOnline });
}
