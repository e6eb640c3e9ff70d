import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { context } from 'esbuild';

import { SECOND_MS } from '@/domain/time/duration';
import { publishDueContent } from '@/functions/src/content/publishDueContent';
import { getBundleOptions } from '@/scripts/functions/bundleOptions';

import { seedTestLogins } from '../accounts/createAccount';
import { seedContent } from '../content/seedContent';
import { createFakeObjectStorage } from '../storage/fakeObjectStorage';
import { startMediaServer } from '../storage/startMediaServer';
import { DEV_PORTS, DEV_PROJECT_ID } from './addresses';
import { connectAdminSdk } from './connectAdminSdk';
import { MAX_CONCURRENT_CALLS, warmUpFunction } from './functionProcesses';
import type { NetworkAccess } from './networkAccess';
import type { Stack } from './runStack';
import { startEmulators } from './startEmulators';

/** The app calls these as it starts, so their processes are started ahead of it. */
const STARTUP_FUNCTION_NAMES = ['createUserProfile', 'getServerTime', 'getMediaUrl'];
const PUBLICATION_INTERVAL_MS = 30 * SECOND_MS;

interface BackendOptions {
  network: NetworkAccess;
  mediaDirectory: string;
  /** Where the Auth and Firestore data is kept between runs. Without it, the data is discarded. */
  emulatorDataDirectory?: string;
  /** Without it, the stand-in recognizer scores speech. */
  speechModelDirectory?: string;
}

/** Builds the dev entry, and builds it again on each change, which the emulator then reloads. */
async function buildFunctions(stack: Stack): Promise<void> {
  const options = getBundleOptions('dev/functions/index.ts', 'dev/functions/dist/index.js');
  const build = await context({ ...options, external: [...(options.external ?? []), 'soundswallower'] });
  stack.addStop(() => build.dispose());
  await build.rebuild();
  await build.watch();
}

/** Starts the emulators and the media server, then publishes the sample content and the test logins. */
export async function startBackend(stack: Stack, options: BackendOptions): Promise<void> {
  const { network, emulatorDataDirectory, speechModelDirectory = '' } = options;
  const media = {
    directory: path.resolve(options.mediaDirectory),
    baseUrl: `http://${network.publicHost}:${DEV_PORTS.media}`,
  };

  console.log('Building the functions…');
  await buildFunctions(stack);
  await startMediaServer(media.directory, network.bindHost, DEV_PORTS.media);

  console.log('Starting the Firebase emulators…');
  if (emulatorDataDirectory) mkdirSync(emulatorDataDirectory, { recursive: true });
  const emulators = startEmulators({
    configFile: network.firebaseConfigFile,
    projectId: DEV_PROJECT_ID,
    emulatorNames: ['auth', 'firestore', 'functions'],
    dataDirectory: emulatorDataDirectory,
    environment: {
      FUNCTIONS_EMULATOR_PARALLEL: String(MAX_CONCURRENT_CALLS),
      // The default of 10 s is too short for a busy machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      MEDIA_DIRECTORY: media.directory,
      MEDIA_BASE_URL: media.baseUrl,
      MODEL_DIRECTORY: path.resolve('functions/models'),
      SPEECH_MODEL_DIRECTORY: speechModelDirectory,
    },
  });
  stack.addStop(emulators.stop);
  await emulators.ready;
  stack.stopAfter(emulators.exited);

  console.log('Publishing the sample content…');
  const { auth, firestore } = connectAdminSdk(DEV_PROJECT_ID, DEV_PORTS);
  await Promise.all([
    seedContent({ firestore, objectStorage: createFakeObjectStorage(media), now: Date.now() }),
    seedTestLogins({ auth, firestore, getNow: Date.now }),
    ...STARTUP_FUNCTION_NAMES.map((name) => warmUpFunction(name)),
  ]);

  // The emulator runs no schedules.
  const timer = setInterval(
    () => publishDueContent(firestore, Date.now()).catch(console.error),
    PUBLICATION_INTERVAL_MS,
  );
  stack.addStop(async () => clearInterval(timer));
}
