import { useMemo } from 'react';

import { type DialogOptions, useOverlayStore } from './overlayStore';

/** Dialogs show one at a time, in order. */
export function useDialog() {
  const store = useOverlayStore();

  return useMemo(() => {
    function enqueueDialog(options: DialogOptions, hasCancelButton: boolean) {
      return new Promise<boolean>((resolve) => {
        store.setState(({ dialogs }) => ({
          dialogs: [...dialogs, { ...options, hasCancelButton, resolve }],
        }));
      });
    }
    return {
      /** Resolves to true if the user confirms, and to false if they cancel or dismiss the dialog. */
      confirm: (options: DialogOptions) => enqueueDialog(options, true),
      /** Shows a message with one button. */
      showAlert: (options: DialogOptions) => enqueueDialog(options, false),
    };
  }, [store]);
}
