import { Screen } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { useDictionary } from '@/hooks/useDictionary';

export function HomeScreen() {
  return <Screen header="large" title={useDictionary(commonDictionary).tabs.Home} />;
}
