import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFirebaseAuthService } from '@/services/auth/createFirebaseAuthService';
import type { SocialAuthenticator } from '@/services/auth/SocialAuthenticator';
import { createConnectivity } from '@/services/connectivity/createConnectivity';
import { createFirestoreDatabase } from '@/services/database/createFirestoreDatabase';
import { createFunctionsClient } from '@/services/functions/createFunctionsClient';
import { createMediaStore } from '@/services/media/createMediaStore';
import type { CoreServices } from '@/services/Services';

import type { FirebaseClients } from './createFirebaseClients';

export function createCoreServices(
  clients: FirebaseClients,
  socialAuthenticator: SocialAuthenticator,
): CoreServices {
  const connectivity = createConnectivity();
  const functions = createFunctionsClient(clients.functions, connectivity);
  return {
    auth: createFirebaseAuthService(clients.auth, socialAuthenticator),
    connectivity,
    database: createFirestoreDatabase(clients.firestore, connectivity),
    functions,
    keyValueStore: AsyncStorage,
    mediaStore: createMediaStore(functions),
  };
}
