import { createSocialAuthenticator } from './auth/createSocialAuthenticator';
import { createCoreServices } from './firebase/createCoreServices';
import { createFirebaseClients } from './firebase/createFirebaseClients';
import { readConfiguration } from './readConfiguration';
import type { Services } from './Services';
import { createSubscriptionService } from './subscription/createSubscriptionService';

export function createProductionServices(): Services {
  const { firebaseOptions, googleClientIds } = readConfiguration();
  const coreServices = createCoreServices(
    createFirebaseClients(firebaseOptions),
    createSocialAuthenticator(googleClientIds),
  );
  return { ...coreServices, subscriptionService: createSubscriptionService(coreServices.functions) };
}
