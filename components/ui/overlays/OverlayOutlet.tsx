import { useCallback, useEffect, useId } from 'react';
import { useStore } from 'zustand';

import { Dialog } from './Dialog';
import { useOverlayStore } from './overlayStore';
import { Toast } from './Toast';

/**
 * Shows the first queued toast and dialog. A native modal covers the root view, and iOS presents
 * no second modal from the root, so an open sheet's outlet takes over from the root's.
 */
export function OverlayOutlet({ isInSheet = false }: { isInSheet?: boolean }) {
  const id = useId();
  const store = useOverlayStore();
  const { toasts, dialogs, sheetOutletIds } = useStore(store);
  const [toast] = toasts;
  const [dialog] = dialogs;

  useEffect(() => {
    if (!isInSheet) return;
    store.setState((state) => ({ sheetOutletIds: [...state.sheetOutletIds, id] }));
    return () =>
      store.setState((state) => ({ sheetOutletIds: state.sheetOutletIds.filter((other) => other !== id) }));
  }, [id, isInSheet, store]);

  const dismissToast = useCallback(() => {
    store.setState((state) => ({ toasts: state.toasts.slice(1) }));
  }, [store]);

  function closeDialog(isConfirmed: boolean) {
    store.setState((state) => ({ dialogs: state.dialogs.filter((other) => other !== dialog) }));
    dialog?.resolve(isConfirmed);
  }

  const isTopmost = isInSheet ? sheetOutletIds.at(-1) === id : sheetOutletIds.length === 0;
  if (!isTopmost) return null;
  return (
    <>
      {toast && <Toast key={toast.message} toast={toast} onDismiss={dismissToast} />}
      {dialog && <Dialog dialog={dialog} isInSheet={isInSheet} onClose={closeDialog} />}
    </>
  );
}
