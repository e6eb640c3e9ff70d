import { onlineManager, type QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { createQueryClient } from './cache/createQueryClient';
import { loadDevicePreferences, type DevicePreferences } from './preferences/devicePreferences';
import type { CoreServices } from './Services';
import { SessionManager } from './session/SessionManager';

/** The services, with the state that the app builds on them at start-up. */
export interface Runtime {
  services: CoreServices;
  queryClient: QueryClient;
  preferences: StoreApi<DevicePreferences>;
  sessionManager: SessionManager;
}

/** Reads the device's storage and sends no request. */
export async function startRuntime(services: CoreServices): Promise<Runtime> {
  onlineManager.setEventListener((setOnline) => {
    setOnline(services.connectivity.getState().isOnline);
    return services.connectivity.subscribe(({ isOnline }) => setOnline(isOnline));
  });
  const queryClient = createQueryClient();
  const sessionManager = new SessionManager(services, queryClient);
  const [preferences] = await Promise.all([
    loadDevicePreferences(services.keyValueStore),
    sessionManager.start(),
  ]);
  return { services, queryClient, preferences, sessionManager };
}
