import { useNavigation } from '@react-navigation/native';

import { useDownloads } from '@/app/downloads/useDownloads';
import { ListCard, ListRow } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';

export function ProfileMenu() {
  const navigation = useNavigation();
  const strings = useDictionary(settingsDictionary);
  const { plans } = useDictionary(commonDictionary);
  const downloadsTitle = useDictionary(downloadsDictionary).title;
  const { summary } = useDownloads();
  const { state, subscription } = useAccess();
  const planName =
    state === 'denied' ? strings.notSubscribed : subscription ? plans[subscription.plan] : undefined;

  return (
    <ListCard>
      <ListRow
        illustration="bar-chart"
        title={strings.progress}
        subtitle={strings.progressSummary}
        onPress={() => navigation.navigate('Progress')}
      />
      <ListRow
        illustration="gem-stone"
        title={strings.subscription}
        subtitle={planName}
        onPress={() => navigation.navigate('Subscription', {})}
      />
      <ListRow
        illustration="inbox-tray"
        title={downloadsTitle}
        subtitle={summary}
        onPress={() => navigation.navigate('Downloads')}
      />
      <ListRow
        illustration="gear"
        title={strings.title}
        subtitle={strings.settingsSummary}
        onPress={() => navigation.navigate('Settings')}
      />
    </ListCard>
  );
}
