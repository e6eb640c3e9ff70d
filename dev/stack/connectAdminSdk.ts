import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST } from './addresses';

/** Returns Admin SDK clients for the emulators on `ports`. The SDK reads their addresses from the environment. */
export function connectAdminSdk(projectId: string, ports: { auth: number; firestore: number }) {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';

  const app = initializeApp({ projectId }, projectId);
  return { app, auth: getAuth(app), firestore: getFirestore(app) };
}
