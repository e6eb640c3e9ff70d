import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { createFirebaseClients } from './createFirebaseClients';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('firebase/firestore', () => ({ getFirestore: () => null }));

const OPTIONS = { projectId: 'demo-moonread', apiKey: 'demo-api-key' };

/** One answer that serves both the sign-in request and the account lookup. */
const SERVER_RESPONSE = {
  localId: 'learner',
  idToken: 'id-token',
  refreshToken: 'refresh-token',
  expiresIn: '3600',
  users: [{ localId: 'learner' }],
};

test('the user is still signed in after a restart without a network', async () => {
  await AsyncStorage.clear();
  global.fetch = jest.fn(async () => ({ ok: true, json: async () => SERVER_RESPONSE }) as Response);
  const { auth } = createFirebaseClients(OPTIONS);
  await signInWithEmailAndPassword(auth, 'learner@moonread.test', 'password');
  await deleteApp(auth.app);

  global.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  const restartedAuth = createFirebaseClients(OPTIONS).auth;
  await restartedAuth.authStateReady();

  expect(restartedAuth.currentUser?.uid).toBe('learner');
  await deleteApp(restartedAuth.app);
});
