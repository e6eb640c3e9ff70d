import { registerRootComponent } from 'expo';

import { BackOffice } from '@/admin/BackOffice';
import { createTokenAuthenticator } from '@/services/auth/SocialAuthenticator';
import { createCoreServices } from '@/services/firebase/createCoreServices';

import { connectToEmulators, correctConnectivity } from '../connectToEmulators';
import { fakeSocialTokens } from '../fakeSocialTokens';

const services = createCoreServices(connectToEmulators(), createTokenAuthenticator(fakeSocialTokens));
void correctConnectivity(services.connectivity);

registerRootComponent(() => <BackOffice services={services} />);
