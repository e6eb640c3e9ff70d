import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { Connectivity } from './Connectivity';

export function createConnectivity(): Connectivity {
  const connectivity = createStore(() => ({ isOnline: true }));
  // The default reachability test polls a third-party host. Our own requests detect an unreachable server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline !== connectivity.getState().isOnline) connectivity.setState({ isOnline });
  });
  return connectivity;
}
