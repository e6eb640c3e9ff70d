// Jest applies no path aliases to a global setup file or its imports.
import { LOOPBACK_HOST } from '../../dev/stack/addresses';
import { checkPortsAreFree } from '../../dev/stack/checkPrerequisites';
import { startEmulators, type Emulators } from '../../dev/stack/startEmulators';
import { TEST_PORTS } from './testEmulators';

declare global {
  var testEmulators: Emulators | undefined;
}

/** Jest's global setup for the `emulator` project. It runs only when a test of that project is selected. */
export default async function startTestEmulators(): Promise<void> {
  await checkPortsAreFree(TEST_PORTS, LOOPBACK_HOST);
  const emulators = startEmulators({
    configFile: 'firebase.test.json',
    projectId: 'demo-test',
    emulatorNames: ['auth', 'firestore'],
  });
  globalThis.testEmulators = emulators;

  // Jest skips the global teardown when it is interrupted.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => void emulators.stop().then(() => process.exit(1)));
  }
  await emulators.ready;
}
