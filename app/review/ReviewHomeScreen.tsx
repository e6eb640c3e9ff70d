import { useNavigation } from '@react-navigation/native';

import {
  Button,
  ErrorState,
  IconButton,
  ListCard,
  Screen,
  SectionHeader,
  Skeleton,
  StateView,
} from '@/components/ui';
import { reviewDictionary } from '@/constants/i18n/review';
import { radii } from '@/constants/layout';
import { countDaysUntilDue } from '@/domain/review/dueDates';
import { SESSION_CARD_COUNT } from '@/domain/review/reviewSession';
import { usePullToRefresh } from '@/hooks/data/usePullToRefresh';
import { useDictionary } from '@/hooks/useDictionary';
import { useNow } from '@/hooks/useNow';

import { CardRow } from './CardRow';
import { DueSummary } from './DueSummary';
import { CardRowsSkeleton, NoCardsState } from './states';
import { type ReviewQueue, useReviewQueue } from './useReviewQueue';

const PREVIEW_CARD_COUNT = 5;

function QueueOverview({ queue, onSeeAll }: { queue: ReviewQueue; onSeeAll: () => void }) {
  const strings = useDictionary(reviewDictionary);
  const now = useNow();
  const { data: cards, error, refetch, dueCards, dueCount = 0 } = queue;
  const summary = dueCount > 0 && <DueSummary dueCount={dueCount} dueCards={dueCards} />;
  const [nextCard] = cards ?? [];

  if (!cards || (dueCount > 0 && dueCards.length === 0)) {
    return (
      <>
        {summary || (!error && <Skeleton height={150} radius={radii.hero} />)}
        {error ? (
          <ErrorState error={error} onRetry={refetch} isInline={dueCount > 0} />
        ) : (
          <CardRowsSkeleton rowCount={PREVIEW_CARD_COUNT} />
        )}
      </>
    );
  }
  if (!nextCard) return <NoCardsState />;
  return (
    <>
      {summary || (
        <StateView
          isInline
          illustration="party-popper"
          title={strings.doneTitle}
          message={strings.nextDue(strings.dueIn(countDaysUntilDue(nextCard.dueAt, now)))}
        />
      )}
      <SectionHeader title={strings.upNext} action={{ label: strings.allCards, onPress: onSeeAll }} />
      <ListCard>
        {cards.slice(0, PREVIEW_CARD_COUNT).map((card) => (
          <CardRow key={card.id} card={card} now={now} isAnswerHidden />
        ))}
      </ListCard>
    </>
  );
}

export function ReviewHomeScreen() {
  const strings = useDictionary(reviewDictionary);
  const navigation = useNavigation();
  const queue = useReviewQueue({ fetchPolicy: 'always' });
  const { refreshing, onRefresh } = usePullToRefresh();
  const sessionCardCount = Math.min(queue.dueCards.length, SESSION_CARD_COUNT);
  const openCardList = () => navigation.navigate('ReviewCards');

  return (
    <Screen
      title={strings.title}
      width="narrow"
      isRefreshing={refreshing}
      onRefresh={onRefresh}
      headerTrailing={<IconButton icon="search" label={strings.search} onPress={openCardList} />}
      footer={
        sessionCardCount > 0 && (
          <Button
            icon="play"
            label={strings.start(sessionCardCount)}
            onPress={() => navigation.navigate('ReviewSession')}
          />
        )
      }
    >
      <QueueOverview queue={queue} onSeeAll={openCardList} />
    </Screen>
  );
}
