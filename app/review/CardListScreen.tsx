import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/SearchField';
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  IconButton,
  Notice,
  Row,
  Screen,
  ScreenList,
  Sheet,
} from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { reviewDictionary } from '@/constants/i18n/review';
import { columnWidths, spacing } from '@/constants/layout';
import { getCardTitle } from '@/domain/review/cardText';
import type { ReviewCard } from '@/domain/review/reviewCard';
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useNow } from '@/hooks/useNow';
import { useSearchText } from '@/hooks/useSearchText';

import { CardDetail, CardDetailPane } from './CardDetail';
import { CardRow } from './CardRow';
import { CardRowsSkeleton, NoCardsState } from './states';
import { useCardDeletion } from './useCardDeletion';
import { type CardSearch, useCardSearch } from './useCardSearch';

/** Rows stay mounted for this many screen heights, centered on the visible one. */
const WINDOW_SIZE = 5;

/** What follows the rows: the next page, or why there are none. */
function ListStatus({ cards, isSearching }: { cards: CardSearch; isSearching: boolean }) {
  const strings = useDictionary(reviewDictionary);
  const { loadMore } = useDictionary(commonDictionary);
  const { data, error, refetch, isPartial, hasNextPage, isLoadingNextPage, loadNextPage } = cards;

  if (!data)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <CardRowsSkeleton rowCount={6} />;
  if (hasNextPage && !isPartial)
    return <Button variant="text" label={loadMore} isLoading={isLoadingNextPage} onPress={loadNextPage} />;
  if (data.length > 0) return null;
  if (!isSearching) return <NoCardsState />;
  return (
    <EmptyState
      isInline
      illustration="magnifying-glass-tilted-left"
      title={strings.noMatches}
      message={strings.noMatchesMessage}
    />
  );
}

export function CardListScreen() {
  const strings = useDictionary(reviewDictionary);
  const search = useSearchText();
  const cards = useCardSearch(search.query);
  const deleteCard = useCardDeletion();
  const now = useNow();
  const hasTwoColumns = useHasTwoColumns();
  const [openedCardId, setOpenedCardId] = useState<string | null>(null);
  const openedCard = cards.data?.find(({ id }) => id === openedCardId);
  const paneCard = hasTwoColumns ? (openedCard ?? cards.data?.[0]) : undefined;
  const width = hasTwoColumns ? 'full' : 'narrow';
  const closeCard = () => setOpenedCardId(null);

  function renderRow({ item: card }: { item: ReviewCard }) {
    const deleteButton = (
      <IconButton
        icon="trash-outline"
        variant="plain"
        color="mutedText"
        label={strings.deleteCard(getCardTitle(card.content) || card.sourceTitle)}
        onPress={() => void deleteCard(card.id)}
      />
    );
    return (
      <Card variant="list" tone={card === paneCard ? 'accent' : undefined} style={styles.row}>
        <CardRow card={card} now={now} onPress={() => setOpenedCardId(card.id)} action={deleteButton} />
      </Card>
    );
  }

  return (
    <Screen
      title={strings.allCards}
      width={width}
      body="list"
      toolbar={
        <>
          <SearchField search={search} label={strings.search} placeholder={strings.searchPlaceholder} />
          {cards.isPartial && cards.data && (
            <Notice tone="neutral" icon="cloud-offline" message={strings.offlineCards} />
          )}
        </>
      }
    >
      <Row gap="none" align="stretch" flex={1} style={styles.panes}>
        <ScreenList
          testID="review-card-list"
          width={width}
          style={styles.listPane}
          data={cards.data ?? []}
          keyExtractor={(card) => card.id}
          renderItem={renderRow}
          windowSize={WINDOW_SIZE}
          // A search whose pages hold no match continues only on request.
          onEndReached={cards.data?.length ? cards.loadNextPage : undefined}
          onEndReachedThreshold={0.5}
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListFooterComponent={<ListStatus cards={cards} isSearching={search.query !== ''} />}
        />
        {paneCard && <CardDetailPane card={paneCard} />}
      </Row>
      {openedCard && !hasTwoColumns && (
        <Sheet isVisible title={strings.kinds[openedCard.content.kind]} onClose={closeCard}>
          <CardDetail card={openedCard} onOpenSource={closeCard} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { width: '100%', maxWidth: columnWidths.full, alignSelf: 'center' },
  listPane: { flex: 1 },
  list: { gap: spacing.sm },
  row: { paddingRight: spacing.xs },
});
