import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `program` and returns its standard output. Rejects on a non-zero exit code. */
export async function runCommand(program: string, args: string[]): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(program, args, {
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

/** Runs ffmpeg quietly, overwriting its output file. */
export function runFfmpeg(args: string[]): Promise<Buffer> {
  return runCommand('ffmpeg', ['-nostdin', '-loglevel', 'error', '-y', ...args]);
}
