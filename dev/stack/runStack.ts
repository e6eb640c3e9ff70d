import type { Stop } from './childProcess';

export interface Stack {
  /** Registers a part to stop when the stack does. Parts stop in reverse order. */
  addStop(stop: Stop): void;
  /** Stops the whole stack, with the part's exit code, once the part's `exit` event has come. */
  stopAfter(exited: Promise<unknown[]>): void;
}

/** Runs `start`, then keeps its parts running until a signal, a failure or the exit of one of them. */
export function runStack(start: (stack: Stack) => Promise<void>): void {
  const stops: Stop[] = [];
  let isStopping = false;

  async function stopAll(exitCode: number): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    if (stops.length > 0) console.log('Stopping…');
    for (const stop of stops.reverse()) await stop().catch(console.error);
    process.exit(exitCode);
  }

  function handleFailure(error: unknown): void {
    if (!isStopping) console.error(error instanceof Error ? error.message : error);
    void stopAll(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAll(0));
  process.on('uncaughtException', handleFailure);

  start({
    addStop(stop) {
      // A signal can arrive while `start` is between two parts.
      if (isStopping) void stop();
      else stops.push(stop);
    },
    stopAfter: (exited) => void exited.then(([exitCode]) => stopAll(Number(exitCode)), handleFailure),
  }).catch(handleFailure);
}
