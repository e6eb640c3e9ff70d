import { FUNCTIONS_REGION } from '@/domain/Callable';

import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from './addresses';

/** The emulator starts a process of about 115 MB per function and concurrent call. This limits the latter. */
export const MAX_CONCURRENT_CALLS = 4;

/** Makes the emulator start the function's processes, so that the first real call does not wait for one. */
export async function warmUpFunction(name: string, processCount = 1): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
  await Promise.all(Array.from({ length: processCount }, () => fetch(url, { method: 'OPTIONS' })));
}
