/** The project and ports of the local stack. firebase.dev.json names the same emulator ports. */
export const DEV_PROJECT_ID = 'demo-moonread';

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  media: 9400,
  app: 8081,
  backOffice: 8082,
} as const;
