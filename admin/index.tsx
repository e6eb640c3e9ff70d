import { registerRootComponent } from 'expo';

import { createSocialAuthenticator } from '@/services/auth/createSocialAuthenticator';
import { createCoreServices } from '@/services/firebase/createCoreServices';
import { createFirebaseClients } from '@/services/firebase/createFirebaseClients';
import { readConfiguration } from '@/services/readConfiguration';

import { BackOffice } from './BackOffice';

const { firebaseOptions, googleClientIds } = readConfiguration();
const services = createCoreServices(
  createFirebaseClients(firebaseOptions),
  createSocialAuthenticator(googleClientIds),
);

registerRootComponent(() => <BackOffice services={services} />);
