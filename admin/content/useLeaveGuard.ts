import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDialog } from '@/components/ui';
import { useDictionary } from '@/hooks/useDictionary';

import { contentDictionary } from '../i18n/content';

/** Asks before the editor leaves the screen or closes the tab while `isWorkAtRisk`. */
export function useLeaveGuard(isWorkAtRisk: boolean): void {
  const strings = useDictionary(contentDictionary);
  const navigation = useNavigation();
  const { confirm } = useDialog();

  usePreventRemove(isWorkAtRisk, ({ data }) => {
    void confirm({ ...strings.leaveDialog, isDestructive: true }).then((shouldLeave) => {
      if (shouldLeave) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (!isWorkAtRisk) return;
    const askBeforeUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', askBeforeUnload);
    return () => window.removeEventListener('beforeunload', askBeforeUnload);
  }, [isWorkAtRisk]);
}
