import { useNavigation } from '@react-navigation/native';

import { EmptyState, Screen } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { useDictionary } from '@/hooks/useDictionary';

import { contentDictionary } from '../i18n/content';
import type { BackOfficeNavigator } from '../navigation/routes';

export function NotFoundScreen() {
  const strings = useDictionary(contentDictionary);
  const { back } = useDictionary(commonDictionary);
  const navigation = useNavigation<BackOfficeNavigator>();
  const action = { label: back, onPress: () => navigation.replace('ContentList', { kind: 'issues' }) };
  return (
    <Screen header="none">
      <EmptyState illustration="magnifying-glass-tilted-left" title={strings.notFoundTitle} action={action} />
    </Screen>
  );
}
