import { createStore } from 'zustand';

import type { Connectivity } from './Connectivity';

/** Uses the window's events, because NetInfo ignores them in browsers that have `navigator.connection`. */
export function createConnectivity(): Connectivity {
  const connectivity = createStore(() => ({ isOnline: navigator.onLine }));
  window.addEventListener('online', () => connectivity.setState({ isOnline: true }));
  window.addEventListener('offline', () => connectivity.setState({ isOnline: false }));
  return connectivity;
}
