import type { AuthService } from './auth/AuthService';
import type { Connectivity } from './connectivity/Connectivity';
import type { Database } from './database/Database';
import type { FunctionsClient } from './functions/FunctionsClient';
import type { MediaStore } from './media/MediaStore';
import type { KeyValueStore } from './storage/KeyValueStore';
import type { SubscriptionService } from './subscription/SubscriptionService';

/** The services that every client of the Firebase project has: the app and the back office. */
export interface CoreServices {
  auth: AuthService;
  connectivity: Connectivity;
  database: Database;
  functions: FunctionsClient;
  keyValueStore: KeyValueStore;
  mediaStore: MediaStore;
}

/** Everything that an entry point hands to the app. */
export interface Services extends CoreServices {
  subscriptionService: SubscriptionService;
}
