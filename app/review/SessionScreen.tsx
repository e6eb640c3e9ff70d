import type { StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ErrorState, Screen, Skeleton, SkeletonGroup, StateView, useGoBack } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { reviewDictionary } from '@/constants/i18n/review';
import { radii } from '@/constants/layout';
import { MAX_ITEM_COUNT } from '@/domain/exams/exam';
import { identifierSchema } from '@/domain/identifier';
import { getQueueQuery } from '@/domain/review/cardQueries';
import type { ReviewCard } from '@/domain/review/reviewCard';
import type { Resource } from '@/hooks/data/Resource';
import { useDictionary } from '@/hooks/useDictionary';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { getListOptions } from '@/services/cache/databaseQueries';

import { Session } from './Session';
import { useCardsById } from './useCardsById';
import { useReviewQueue } from './useReviewQueue';

/** Runs one session after another over the cards of `resource`. */
function SessionSeries({ title, resource }: { title: string; resource: Resource<ReviewCard[]> }) {
  const strings = useDictionary(reviewDictionary);
  const { done } = useDictionary(commonDictionary);
  const goBack = useGoBack();
  const [reviewedCardIds, setReviewedCardIds] = useState<string[]>([]);
  const [hasStarted, setHasStarted] = useState(false);
  const { data, error, refetch } = resource;
  const availableCards = data?.filter(({ id }) => !reviewedCardIds.includes(id)) ?? [];
  // Ratings remove cards from `availableCards`, which must not unmount the session.
  if (!hasStarted && availableCards.length > 0) setHasStarted(true);

  if (hasStarted) {
    return (
      <Session
        key={reviewedCardIds.length}
        title={title}
        availableCards={availableCards}
        onContinue={(cardIds) => setReviewedCardIds([...reviewedCardIds, ...cardIds])}
      />
    );
  }

  function renderState() {
    if (data) {
      return (
        <StateView
          illustration="party-popper"
          title={strings.doneTitle}
          action={{ label: done, onPress: goBack }}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <SkeletonGroup>
        <Skeleton height={360} radius={radii.hero} />
      </SkeletonGroup>
    );
  }

  return (
    <Screen header="close" title={title} width="narrow">
      {renderState()}
    </Screen>
  );
}

/** Reviewed cards move down the queue, past cards that are not cached and may be needed offline tomorrow. */
function useQueueRefetchOnUnmount(): void {
  const { database } = useServices();
  const { user, writeQueue } = useSession();
  const queryClient = useQueryClient();
  useEffect(() => {
    const { queryKey } = getListOptions(database, getQueueQuery(user.uid));
    return () =>
      void writeQueue
        .flush()
        .then(() => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }));
  }, [database, user.uid, writeQueue, queryClient]);
}

function DueCardSessions() {
  useQueueRefetchOnUnmount();
  const { today } = useDictionary(reviewDictionary);
  const { data, dueCards, isFetching, ...resource } = useReviewQueue({ fetchPolicy: 'always' });
  // A cached card may have been reviewed on another device, so a request under way is awaited.
  const cards = data && !isFetching ? dueCards : undefined;
  return <SessionSeries title={today} resource={{ ...resource, data: cards }} />;
}

function SelectedCardSessions({ cardIds }: { cardIds: string[] }) {
  const { mistakes } = useDictionary(reviewDictionary);
  return <SessionSeries title={mistakes} resource={useCardsById(cardIds)} />;
}

/** Reviews the cards with `cardIds`, due or not, or else the cards that are due today. */
export function SessionScreen({ route }: StaticScreenProps<{ cardIds?: string[] } | undefined>) {
  const cardIds = identifierSchema.array().safeParse(route.params?.cardIds).data;
  if (!cardIds) return <DueCardSessions />;
  return <SelectedCardSessions cardIds={[...new Set(cardIds)].slice(0, MAX_ITEM_COUNT)} />;
}
