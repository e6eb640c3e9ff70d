import firebaseConfig from '../../firebase.dev.json';

export const DEV_PROJECT_ID = 'demo-moonread';
/** The Auth emulator accepts any key. */
export const DEV_API_KEY = 'demo-api-key';

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  media: 9400,
  app: 8081,
  backOffice: 8082,
};
