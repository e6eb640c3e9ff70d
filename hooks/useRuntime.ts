import { createContext, use } from 'react';

import type { CoreServices } from '@/services/Services';
import type { Runtime } from '@/services/startRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeProvider.');
  return runtime;
}

export function useServices(): CoreServices {
  return useRuntime().services;
}
