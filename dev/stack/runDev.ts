import { once } from 'node:events';
import { parseArgs } from 'node:util';

import waitOn from 'wait-on';

import { resolveSpeechModel } from '@/scripts/speech/model/resolveSpeechModel';

import { TEST_LOGINS, TEST_PASSWORD } from '../accounts/testLogins';
import { DEV_PORTS } from './addresses';
import { checkCommands, checkPortsAreFree } from './checkPrerequisites';
import { spawnExpo, stopChild } from './childProcess';
import { LOOPBACK_ACCESS, prepareLanAccess } from './networkAccess';
import { runStack } from './runStack';
import { startBackend } from './startBackend';

async function findSpeechModel(): Promise<string | undefined> {
  try {
    return await resolveSpeechModel();
  } catch (error) {
    console.warn(
      `${error instanceof Error ? error.message : error}\nUsing the stand-in recognizer for speaking.`,
    );
    return undefined;
  }
}

function printSummary(host: string): void {
  const logins = TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(24)}${description}`);
  console.log(`
Moonread is running. Ctrl-C stops it.

  App                     http://${host}:${DEV_PORTS.app}
  Back office             http://localhost:${DEV_PORTS.backOffice}
  Developer panel         F2 in the browser, or the developer menu on a phone

Test logins, all with the password ${TEST_PASSWORD}:

${logins.join('\n')}
`);
}

runStack(async (stack) => {
  const { lan: isLanEnabled } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const network = isLanEnabled ? prepareLanAccess() : LOOPBACK_ACCESS;
  checkCommands();
  await checkPortsAreFree(DEV_PORTS, network.bindHost);

  await startBackend(stack, {
    network,
    mediaDirectory: 'dev/.data/media',
    emulatorDataDirectory: 'dev/.data/emulators',
    speechModelDirectory: await findSpeechModel(),
  });

  const servers = [
    spawnExpo(['start', 'dev', isLanEnabled ? '--lan' : '--localhost', '--port', String(DEV_PORTS.app)]),
    // The terminal's keys and messages belong to the app's server.
    spawnExpo(['start', 'dev/backOffice', '--localhost', '--port', String(DEV_PORTS.backOffice)], {
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  ];
  for (const server of servers) {
    stack.addStop(() => stopChild(server));
    stack.stopAfter(once(server, 'exit'));
  }

  const host = isLanEnabled ? network.publicHost : 'localhost';
  await waitOn({ resources: [`tcp:${host}:${DEV_PORTS.app}`, `tcp:localhost:${DEV_PORTS.backOffice}`] });
  printSummary(host);
});
