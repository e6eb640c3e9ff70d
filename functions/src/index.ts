import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createLazyService } from './configuration/createLazyService';
import { readEnvironment, REQUIRED_PARAMETER_NAMES, SECRET_NAMES } from './configuration/environment';
import {
  loadApnsSender,
  loadAppStoreVerifier,
  loadFcmSender,
  loadGooglePlayVerifier,
  loadObjectStorage,
} from './configuration/productionServices';
import { createFunctions } from './createFunctions';
import { createSpeechEngineLoader } from './speaking/engine/createSpeechEngineLoader';

// `firebase deploy` loads this file without the configuration, and names each declared variable that is
// missing. The values are validated when an instance starts.
for (const name of REQUIRED_PARAMETER_NAMES) defineString(name);
setGlobalOptions({ secrets: SECRET_NAMES.map((name) => defineSecret(name)) });
onInit(() => readEnvironment(process.env));

const app = initializeApp();

// The paths are relative to the bundle, functions/lib/index.js.
module.exports = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  objectStorage: createLazyService(loadObjectStorage),
  purchaseVerifiers: {
    appStore: createLazyService(loadAppStoreVerifier),
    googlePlay: createLazyService(loadGooglePlayVerifier),
  },
  pushSenders: { ios: createLazyService(loadApnsSender), android: createLazyService(loadFcmSender) },
  loadSpeechEngine: createSpeechEngineLoader(path.join(__dirname, 'speech-model')),
  modelDirectory: path.join(__dirname, '../models'),
  getNow: Date.now,
});
