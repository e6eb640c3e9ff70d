import { useStore } from 'zustand';

import { useServices } from './useRuntime';

export function useIsOnline(): boolean {
  return useStore(useServices().connectivity, (state) => state.isOnline);
}
