import { randomUUID } from 'node:crypto';

import firebaseConfig from '../../firebase.test.json';

/** These differ from the ports of `npm run dev`, so that both can run at once. */
export const TEST_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
};

/** The emulators keep projects apart, so test files that run in parallel each take their own. */
export function createProjectId(): string {
  return `demo-test-${randomUUID().slice(0, 8)}`;
}
