import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

export type Stop = () => Promise<void>;

/** Interrupts `child` and waits for it to exit. */
export async function stopChild(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  const exit = once(child, 'exit');
  child.kill('SIGINT');
  await exit;
}

/** Starts the project's Expo CLI without its version check and telemetry, so that it needs no network. */
export function spawnExpo(args: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    ...options,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Expo downloads the React Native DevTools window, which only a terminal's key press can open.
      EXPO_UNSTABLE_HEADLESS: String(!process.stdout.isTTY),
    },
  });
}
