import { execFileSync } from 'node:child_process';

import { addServiceWorker } from './addServiceWorker';

const OUTPUT_DIRECTORY = 'dist';

execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: 'inherit',
});
void addServiceWorker(OUTPUT_DIRECTORY);
