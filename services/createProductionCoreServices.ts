import { createSocialAuthenticator } from './auth/createSocialAuthenticator';
import { createCoreServices } from './firebase/createCoreServices';
import { createFirebaseClients } from './firebase/createFirebaseClients';
import { readConfiguration } from './readConfiguration';
import type { CoreServices } from './Services';

/** Connects to the Firebase project that the environment names. */
export function createProductionCoreServices(): CoreServices {
  const { firebaseOptions, googleClientIds } = readConfiguration();
  return createCoreServices(
    createFirebaseClients(firebaseOptions),
    createSocialAuthenticator(googleClientIds),
  );
}
