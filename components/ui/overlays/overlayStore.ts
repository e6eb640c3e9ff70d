import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface ToastOptions {
  tone?: 'neutral' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ToastRequest extends ToastOptions {
  message: string;
}

export interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogRequest extends DialogOptions {
  hasCancelButton: boolean;
  resolve: (isConfirmed: boolean) => void;
}

interface OverlayState {
  /** Queues: only the first entry of each is on screen. */
  toasts: ToastRequest[];
  dialogs: DialogRequest[];
  /** The ids of the outlets inside open sheets, innermost last. */
  sheetOutletIds: string[];
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>(() => ({ toasts: [], dialogs: [], sheetOutletIds: [] }));
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore(): StoreApi<OverlayState> {
  const store = useContext(OverlayStoreContext);
  if (!store) throw new Error('Toasts, dialogs and sheets require a DesignSystemProvider ancestor.');
  return store;
}
