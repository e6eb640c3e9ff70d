import { Platform } from 'react-native';

/** The variables that a platform does without: the web signs in to Google through Firebase's own popup. */
const UNUSED_VARIABLES = Platform.select<string[]>({
  ios: [],
  android: ['EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID'],
  default: ['EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', 'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID'],
});

/** Reads the production configuration, or throws an error that names every missing variable. */
export function readConfiguration() {
  // Expo inlines a variable only where its name is written out in full.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '',
  };
  const missingNames = Object.entries(variables)
    .filter(([name, value]) => !value && !UNUSED_VARIABLES.includes(name))
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }

  return {
    firebaseOptions: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      authDomain: variables.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    googleClientIds: {
      webClientId: variables.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: variables.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
  };
}
