import { StyleSheet } from 'react-native';

import { Card, Row, Text } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { spacing } from '@/constants/layout';
import type { DocumentFilter } from '@/domain/database/documentQuery';
import { getRecordCollectionPath, type RecordCollection } from '@/domain/sync/recordPaths';
import { useDocumentCount } from '@/hooks/data/useDocumentCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useSession } from '@/hooks/useSession';

/** Returns NaN until the count is known, which makes a sum that includes it unknown too. */
function useRecordCount(collection: RecordCollection, filters: DocumentFilter[] = []): number {
  const collectionPath = getRecordCollectionPath(useSession().user.uid, collection);
  return useDocumentCount({ collectionPath, filters }).data ?? NaN;
}

function TotalCard({ count, label }: { count: number; label: string }) {
  const countText = Number.isNaN(count) ? '–' : count.toLocaleString('en-US');
  return (
    <Card accessible role="summary" aria-label={`${label}: ${countText}`} style={styles.card}>
      <Text variant="title" font="display" numberOfLines={1} adjustsFontSizeToFit>
        {countText}
      </Text>
      <Text variant="caption" color="mutedText" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function TotalsRow() {
  const { totals } = useDictionary(progressDictionary);
  const lessonCount = useRecordCount('watchProgress', [['completed', '==', true]]);
  const testCount = useRecordCount('testAttempts', [['status', 'in', ['submitted', 'expired']]]);
  const translationCount = useRecordCount('translationAttempts');
  const essayCount = useRecordCount('essays', [['status', '==', 'graded']]);
  const speakingCount = useRecordCount('speakingSessions');

  return (
    <Row gap="md" align="stretch">
      <TotalCard count={lessonCount} label={totals.lessons} />
      <TotalCard count={testCount} label={totals.tests} />
      <TotalCard count={translationCount + essayCount + speakingCount} label={totals.tutor} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
});
