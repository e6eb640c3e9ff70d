import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArgs] = process.argv.slice(2);
if (!outputDirectory || outputDirectory.startsWith('-')) {
  console.error(
    'Usage: npm run screenshots:capture -- OUTPUT_DIRECTORY [FILE] [--project=VARIANT] [--grep TITLE]',
  );
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--config', __dirname, ...playwrightArgs],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) } },
);
process.exit(status ?? 1);
