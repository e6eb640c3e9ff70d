import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createFunctions } from '@/functions/src/createFunctions';

import { createDevDependencies } from './createDevDependencies';
import { createDevFunctions } from './createDevFunctions';

// startBackend sets these. The CLI omits them when it loads this file only to list the functions.
const {
  MEDIA_DIRECTORY = '',
  MEDIA_BASE_URL = '',
  MODEL_DIRECTORY = '',
  SPEECH_MODEL_DIRECTORY,
} = process.env;

const app = initializeApp();
const dependencies = createDevDependencies({
  auth: getAuth(app),
  firestore: getFirestore(app),
  media: { directory: MEDIA_DIRECTORY, baseUrl: MEDIA_BASE_URL },
  modelDirectory: MODEL_DIRECTORY,
  speechModelDirectory: SPEECH_MODEL_DIRECTORY,
  onPush: (message) => logger.info('Push', message),
});

module.exports = { ...createFunctions(dependencies), ...createDevFunctions(dependencies) };
