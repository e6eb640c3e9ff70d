import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createTokenAuthenticator } from '@/services/auth/SocialAuthenticator';
import { createCoreServices } from '@/services/firebase/createCoreServices';

import { connectToEmulators, correctConnectivity } from './connectToEmulators';
import { createFakeMedia } from './fakeMedia';
import { fakeSocialTokens } from './fakeSocialTokens';
import { createFakeSubscription } from './fakeSubscription';
import { DeveloperPanel } from './panel/DeveloperPanel';

const coreServices = createCoreServices(connectToEmulators(), createTokenAuthenticator(fakeSocialTokens));
void correctConnectivity(coreServices.connectivity);

const services = {
  ...coreServices,
  mediaStore: createFakeMedia(coreServices.mediaStore),
  subscriptionService: createFakeSubscription(coreServices),
};

registerRootComponent(() => (
  <App services={services}>
    <DeveloperPanel fakeSubscription={services.subscriptionService} />
  </App>
));
