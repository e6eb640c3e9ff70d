import { useNavigation } from '@react-navigation/native';

import {
  Button,
  Columns,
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
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';

import { CardRow } from './CardRow';
import { CardSources } from './CardSources';
import { DueSummary } from './DueSummary';
import { CardRowsSkeleton, NoCardsState } from './states';
import { type ReviewQueue, useReviewQueue } from './useReviewQueue';

const PREVIEW_CARD_COUNT = 6;
const COLUMN_PREVIEW_CARD_COUNT = 10;

function QueueSummary({ queue: { data: cards, dueCards, dueCount = 0 } }: { queue: ReviewQueue }) {
  const strings = useDictionary(reviewDictionary);
  const now = useNow();
  const [nextCard] = cards ?? [];

  if (dueCount > 0) return <DueSummary dueCount={dueCount} dueCards={dueCards} />;
  if (!nextCard) return <Skeleton height={150} radius={radii.hero} />;
  return (
    <StateView
      isInline
      illustration="party-popper"
      title={strings.doneTitle}
      message={strings.nextDue(strings.dueIn(countDaysUntilDue(nextCard.dueAt, now)))}
    />
  );
}

function UpcomingCards({ queue, onSeeAll }: { queue: ReviewQueue; onSeeAll: () => void }) {
  const strings = useDictionary(reviewDictionary);
  const now = useNow();
  const rowCount = useHasTwoColumns() ? COLUMN_PREVIEW_CARD_COUNT : PREVIEW_CARD_COUNT;
  const { data: cards, error, refetch, dueCards, dueCount = 0 } = queue;

  if (!cards || (dueCount > 0 && dueCards.length === 0))
    return error ? (
      <ErrorState isInline error={error} onRetry={refetch} />
    ) : (
      <CardRowsSkeleton rowCount={rowCount} />
    );
  return (
    <>
      <SectionHeader title={strings.upNext} action={{ label: strings.allCards, onPress: onSeeAll }} />
      <ListCard>
        {cards.slice(0, rowCount).map((card) => (
          <CardRow key={card.id} card={card} now={now} isAnswerHidden />
        ))}
      </ListCard>
    </>
  );
}

export function ReviewHomeScreen() {
  const strings = useDictionary(reviewDictionary);
  const navigation = useNavigation();
  const { isMedium } = useLayout();
  const hasTwoColumns = useHasTwoColumns();
  const queue = useReviewQueue({ fetchPolicy: 'always' });
  const { refreshing, onRefresh } = usePullToRefresh();
  const sessionCardCount = Math.min(queue.dueCards.length, SESSION_CARD_COUNT);
  const openCardList = () => navigation.navigate('ReviewCards');
  const startButton = sessionCardCount > 0 && (
    <Button
      icon="play"
      label={strings.start(sessionCardCount)}
      onPress={() => navigation.navigate('ReviewSession')}
    />
  );

  function renderBody() {
    if (!queue.dueCount && queue.data?.length === 0) return <NoCardsState />;
    if (!queue.dueCount && !queue.data && queue.error)
      return <ErrorState error={queue.error} onRetry={queue.refetch} />;
    return (
      <Columns
        first={
          <>
            <QueueSummary queue={queue} />
            {hasTwoColumns && startButton}
            {hasTwoColumns && <CardSources />}
          </>
        }
        second={
          <>
            <UpcomingCards queue={queue} onSeeAll={openCardList} />
            {isMedium && !hasTwoColumns && <CardSources />}
          </>
        }
      />
    );
  }

  return (
    <Screen
      title={strings.title}
      width={hasTwoColumns ? 'full' : 'narrow'}
      isRefreshing={refreshing}
      onRefresh={onRefresh}
      headerTrailing={<IconButton icon="search" label={strings.search} onPress={openCardList} />}
      footer={!hasTwoColumns && startButton}
    >
      {renderBody()}
    </Screen>
  );
}
