import { useMemo } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { type ToastOptions, useOverlayStore } from './overlayStore';

/** Toasts show one at a time, in order. A message that is already queued is not queued again. */
export function useToast() {
  const store = useOverlayStore();
  const getErrorMessage = useErrorMessage();

  return useMemo(() => {
    function showToast(message: string, options?: ToastOptions) {
      const { toasts } = store.getState();
      if (toasts.some((toast) => toast.message === message)) return;
      store.setState({ toasts: [...toasts, { message, ...options }] });
    }
    function showError(error: unknown) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
    return { showToast, showError };
  }, [store, getErrorMessage]);
}
