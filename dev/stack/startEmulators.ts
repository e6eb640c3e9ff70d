import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { checkCommands } from './checkPrerequisites';
import { stopChild, type Stop } from './childProcess';

const READY_MESSAGE = 'All emulators ready';
/** The CLI logs each call. A developer needs only the functions' own output (">") and their failures. */
const RELEVANT_LINE_PATTERN = /^(>|[⚠⬢!] +functions)(?!.*Callable request verification passed)/;

export interface EmulatorOptions {
  configFile: string;
  projectId: string;
  emulatorNames: string[];
  /** Where the data is loaded from at start and saved to on exit. Without it, the data is discarded. */
  dataDirectory?: string;
  /** Variables for the CLI, which the functions inherit. */
  environment?: Record<string, string>;
}

export interface Emulators {
  /** Rejects with the CLI's output if it exits first. */
  ready: Promise<void>;
  exited: Promise<unknown[]>;
  stop: Stop;
}

export function startEmulators(options: EmulatorOptions): Emulators {
  checkCommands();
  const { configFile, projectId, emulatorNames, dataDirectory, environment } = options;
  const args = ['--config', configFile, '--project', projectId, '--only', emulatorNames.join(',')];
  if (dataDirectory) args.push('--import', dataDirectory, '--export-on-exit');

  const child = spawn('firebase', ['emulators:start', ...args], {
    // A second interrupt aborts the export of the data, so the terminal's Ctrl-C must not reach the CLI.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      GCLOUD_PROJECT: projectId,
      // Without these the CLI waits for the cloud metadata server and the npm registry.
      METADATA_SERVER_DETECTION: 'none',
      npm_config_offline: 'true',
      ...environment,
    },
  });
  const exited = once(child, 'exit');

  const ready = new Promise<void>((resolve, reject) => {
    const startupLines: string[] = [];
    let isReady = false;
    function handleLine(coloredLine: string) {
      const line = stripVTControlCharacters(coloredLine);
      if (!isReady) startupLines.push(line);
      else if (RELEVANT_LINE_PATTERN.test(line)) console.log(line);
      if (line.includes('Failed to load function definition')) reject(new Error(startupLines.join('\n')));
      if (line.includes(READY_MESSAGE)) {
        isReady = true;
        resolve();
      }
    }
    createInterface(child.stdout).on('line', handleLine);
    createInterface(child.stderr).on('line', handleLine);
    child.once('close', () => reject(new Error(`The emulators did not start:\n${startupLines.join('\n')}`)));
  });

  return { ready, exited, stop: () => stopChild(child) };
}
