import { useNavigation } from '@react-navigation/native';

import { useDownloads } from '@/app/downloads/useDownloads';
import { WeekCard } from '@/app/progress/WeekCard';
import { Badge, Illustration, ListCard, ListRow, Row, Screen, Stack, Text } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';

function ProfileSummary() {
  const strings = useDictionary(settingsDictionary);
  const { levels, goals } = useDictionary(commonDictionary);
  const { formatDate } = useFormatters();
  const { email } = useSession().user;
  const { level, goal, createdAt } = useProfile();
  return (
    <Row gap="lg">
      <Illustration name="crescent-moon" size={64} />
      <Stack gap="xs" flex={1}>
        <Text variant="subheading" numberOfLines={1} ellipsizeMode="middle">
          {email ?? strings.learner}
        </Text>
        <Text variant="caption" color="mutedText">
          {strings.joined(formatDate(createdAt))}
        </Text>
        <Row wrap>
          {level && <Badge label={levels[level]} />}
          {goal && <Badge label={goals[goal]} tone="gold" />}
        </Row>
      </Stack>
    </Row>
  );
}

export function ProfileScreen() {
  const navigation = useNavigation();
  const strings = useDictionary(settingsDictionary);
  const { plans } = useDictionary(commonDictionary);
  const downloadsTitle = useDictionary(downloadsDictionary).title;
  const { summary } = useDownloads();
  const { state, subscription } = useAccess();
  const planName =
    state === 'denied' ? strings.notSubscribed : subscription ? plans[subscription.plan] : undefined;

  return (
    <Screen title={strings.profile} width="narrow">
      <ProfileSummary />
      <WeekCard />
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
    </Screen>
  );
}
