import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createFunctions } from '@/functions/src/createFunctions';

import { createDevDependencies } from './createDevDependencies';
import { createDevFunctions } from './createDevFunctions';

const app = initializeApp();
const dependencies = createDevDependencies({
  auth: getAuth(app),
  firestore: getFirestore(app),
  // startBackend sets these. The CLI omits them when it loads this file only to list the functions.
  media: { directory: process.env.MEDIA_DIRECTORY ?? '', baseUrl: process.env.MEDIA_BASE_URL ?? '' },
  modelDirectory: process.env.MODEL_DIRECTORY ?? '',
  speechModelDirectory: process.env.SPEECH_MODEL_DIRECTORY,
  onPush: (message) => logger.info('Push', message),
});

module.exports = { ...createFunctions(dependencies), ...createDevFunctions(dependencies) };
