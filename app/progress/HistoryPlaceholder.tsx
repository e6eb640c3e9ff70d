import { useNavigation } from '@react-navigation/native';

import { ResourceView } from '@/components/ResourceView';
import { Card, EmptyState, Row, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import type { Resource } from '@/hooks/data/Resource';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { type AnyHistorySource, getHistoryGroup } from './historyGroups';

export function HistorySkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Card>
      <SkeletonGroup>
        <Stack gap="xl">
          {Array.from({ length: rowCount }, (_, index) => (
            <Row key={index} gap="md">
              <Skeleton width={72} height={40} />
              <Stack gap="sm" flex={1}>
                <Skeleton width="70%" />
                <Skeleton width="40%" height={12} />
              </Stack>
            </Row>
          ))}
        </Stack>
      </SkeletonGroup>
    </Card>
  );
}

/** Stands in for a history without rows: while it loads, when it cannot, and when it is empty. */
export function HistoryPlaceholder({
  source,
  history,
}: {
  source: AnyHistorySource;
  history: Resource<unknown>;
}) {
  const navigation = useNavigation();
  const strings = useDictionary(progressDictionary);
  const language = useLanguage();
  const { name, tabName } = getHistoryGroup(source);
  const openTab = () => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
  return (
    <ResourceView resource={history} skeleton={<HistorySkeleton rowCount={4} />} isInline>
      {() => (
        <EmptyState
          illustration={source.illustration}
          title={source.emptyTitle[language]}
          message={strings.emptyMessage}
          action={{ label: strings.emptyActions[name], onPress: openTab }}
          isInline
        />
      )}
    </ResourceView>
  );
}
