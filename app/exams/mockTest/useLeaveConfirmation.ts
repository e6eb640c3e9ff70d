import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDialog } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { useDictionary } from '@/hooks/useDictionary';

/** Asks before the close button, Android's back button or a swipe leaves a test whose timer is running. */
export function useLeaveConfirmation(isTimerRunning: boolean): void {
  const navigation = useNavigation();
  const strings = useDictionary(mockTestDictionary);
  const { confirm } = useDialog();

  usePreventRemove(isTimerRunning, async ({ data }) => {
    const isConfirmed = await confirm({
      title: strings.leaveTitle,
      message: strings.leaveMessage,
      confirmLabel: strings.leave,
      cancelLabel: strings.keepWorking,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
