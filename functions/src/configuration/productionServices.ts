import type { PushSender } from '../push/PushSender';
import type { ObjectStorage } from '../storage/ObjectStorage';
import type { PurchaseVerifier } from '../subscription/PurchaseVerifier';
import { readEnvironment, readS3Configuration } from './environment';

// Each service imports its libraries here, so that a function loads only those that it uses.

export async function loadObjectStorage(): Promise<ObjectStorage> {
  const { createS3Storage } = await import('../storage/createS3Storage');
  return createS3Storage(readS3Configuration(process.env));
}

export async function loadAppStoreVerifier(): Promise<PurchaseVerifier> {
  const { createAppStoreVerifier } = await import('../subscription/appStore/createAppStoreVerifier');
  const environment = readEnvironment(process.env);
  return createAppStoreVerifier({
    apiUrl: environment.APP_STORE_API_URL,
    sandboxApiUrl: environment.APP_STORE_SANDBOX_API_URL,
    bundleId: environment.APPLICATION_ID,
    issuerId: environment.APP_STORE_ISSUER_ID,
    keyId: environment.APP_STORE_KEY_ID,
    privateKey: environment.APP_STORE_PRIVATE_KEY,
    rootCertificate: environment.APP_STORE_ROOT_CERTIFICATE,
  });
}

export async function loadGooglePlayVerifier(): Promise<PurchaseVerifier> {
  const { createGooglePlayVerifier } = await import('../subscription/googlePlay/createGooglePlayVerifier');
  const { GoogleAuth, OAuth2Client } = await import('google-auth-library');
  const environment = readEnvironment(process.env);
  return createGooglePlayVerifier(
    {
      apiUrl: environment.GOOGLE_PLAY_API_URL,
      packageName: environment.APPLICATION_ID,
      pushServiceAccount: environment.GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT,
      pushAudience: environment.GOOGLE_PLAY_PUSH_AUDIENCE,
    },
    {
      apiAuth: new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' }),
      idTokenVerifier: new OAuth2Client(),
    },
  );
}

export async function loadApnsSender(): Promise<PushSender> {
  const { createApnsSender } = await import('../push/createApnsSender');
  const environment = readEnvironment(process.env);
  return createApnsSender({
    url: environment.APNS_URL,
    bundleId: environment.APPLICATION_ID,
    teamId: environment.APNS_TEAM_ID,
    keyId: environment.APNS_KEY_ID,
    privateKey: environment.APNS_PRIVATE_KEY,
  });
}

export async function loadFcmSender(): Promise<PushSender> {
  const { createFcmSender } = await import('../push/createFcmSender');
  const { getMessaging } = await import('firebase-admin/messaging');
  return createFcmSender(getMessaging());
}
