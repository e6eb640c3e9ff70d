import { Platform } from 'react-native';

/** Throws an error that names every variable without a value. */
function requireVariables<Name extends string>(
  variables: Record<Name, string | undefined>,
): Record<Name, string> {
  const missingNames = Object.keys(variables).filter((name) => !variables[name as Name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return variables as Record<Name, string>;
}

/** Reads the production configuration. Expo inlines a variable only where its name is written out in full. */
export function readConfiguration() {
  const variables = requireVariables({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    ...(Platform.OS !== 'web' && {
      EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    }),
    ...(Platform.OS === 'ios' && {
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
  });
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
