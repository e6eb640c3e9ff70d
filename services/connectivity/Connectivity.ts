import type { StoreApi } from 'zustand';

/** Whether the device has a network connection. The server may be unreachable even when it has. */
export type Connectivity = StoreApi<{ isOnline: boolean }>;
