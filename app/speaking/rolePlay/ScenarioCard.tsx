import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { Badge, Card, Illustration, Row, Stack, Text } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { spacing } from '@/constants/layout';
import type { Scenario } from '@/domain/speaking/speakingPrompts';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';

import { ScoreBadge } from '../feedback/scoreViews';
import { useRecentSessions } from '../useRecentSessions';

/** Starts a new role-play of `scenario`. It shows the score of the latest finished one. */
export function ScenarioCard({ scenario }: { scenario: Scenario }) {
  const navigation = useNavigation();
  const { levels } = useDictionary(commonDictionary);
  const { isMedium } = useLayout();
  const goal = useLanguage() === 'en' ? scenario.goal : scenario.goalZh;
  const latestSession = useRecentSessions().data?.find(
    ({ sourceId, isFinished }) => sourceId === scenario.id && isFinished,
  );
  const Layout = isMedium ? Stack : Row;

  return (
    <Card
      style={[{ flexGrow: 1 }, isMedium && { padding: spacing.xl }]}
      onPress={() => navigation.navigate('RolePlay', { scenarioId: scenario.id, sessionId: randomUUID() })}
    >
      <Layout gap="md" style={{ flexGrow: 1 }}>
        <Illustration name={scenario.picture} size={isMedium ? 64 : 52} />
        <Stack gap="xs" style={isMedium ? { flexGrow: 1 } : { flex: 1 }}>
          <Text variant="subheading" font="display">
            {scenario.title}
          </Text>
          <Text variant="secondary" color="mutedText" style={{ flexGrow: 1 }}>
            {goal}
          </Text>
          <Row wrap>
            <Badge tone="neutral" label={levels[scenario.level]} />
            {latestSession && <ScoreBadge score={latestSession.overallScore} />}
          </Row>
        </Stack>
      </Layout>
    </Card>
  );
}
