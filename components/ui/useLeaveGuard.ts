import { useNavigation, usePreventRemove } from '@react-navigation/native';

import type { DialogOptions } from './overlays/overlayStore';
import { useDialog } from './overlays/useDialog';
import { useUnloadWarning } from './useUnloadWarning';

/** While `isWorkAtRisk`, asks before any navigation removes the screen and before a browser tab closes. */
export function useLeaveGuard(isWorkAtRisk: boolean, dialog: DialogOptions): void {
  const navigation = useNavigation();
  const { confirm } = useDialog();

  useUnloadWarning(isWorkAtRisk);
  usePreventRemove(isWorkAtRisk, async ({ data }) => {
    if (await confirm(dialog)) navigation.dispatch(data.action);
  });
}
