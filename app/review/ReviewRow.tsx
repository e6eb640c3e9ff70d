import { useIsFocused, useNavigation } from '@react-navigation/native';

import { Badge, Card, ListRow } from '@/components/ui';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { reviewDictionary } from '@/constants/i18n/review';
import { formatDueCount } from '@/domain/review/cardQueries';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsForeground } from '@/hooks/useIsForeground';

import { countCardsByKind } from './cardKinds';
import { useReviewQueue } from './useReviewQueue';

/** Home's row. It costs one read, and caches the due cards for offline use once the learner has left Home. */
export function ReviewRow() {
  const strings = useDictionary(reviewDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { dueCards, dueCount } = useReviewQueue({
    fetchPolicy: isFocused && isForeground ? 'countOnly' : 'whenOutdated',
  });

  function getSubtitle(): string {
    if (dueCount === 0) return strings.idleSubtitle;
    if (dueCount !== dueCards.length) return strings.dueSubtitle;
    return joinFacts(
      ...countCardsByKind(dueCards).map(({ kind, count }) => `${strings.kinds[kind]} ${count}`),
    );
  }

  return (
    <Card variant="list">
      <ListRow
        illustration="card-index-dividers"
        title={strings.today}
        subtitle={getSubtitle()}
        trailing={dueCount ? <Badge tone="gold" label={strings.dueBadge(formatDueCount(dueCount))} /> : null}
        onPress={() => navigation.navigate('Review')}
      />
    </Card>
  );
}
