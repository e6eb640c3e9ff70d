import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

const REQUIRED_COMMANDS = {
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
  java: 'Java 17 or later, which the Firestore emulator runs on',
};

export function checkCommands(): void {
  for (const [command, description] of Object.entries(REQUIRED_COMMANDS)) {
    if (which.sync(command, { nothrow: true }) === null) {
      throw new Error(`The command "${command}" is not on PATH. Install ${description}.`);
    }
  }
}

export async function checkPortsAreFree(portsByName: Record<string, number>, host: string): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it.`, { cause });
    }
    await once(server.close(), 'close');
  }
}
