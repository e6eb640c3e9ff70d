import { isConnectionError } from '@/domain/AppError';
import { getQueryTokens, matchesQueryTokens } from '@/domain/content/searchTokens';
import { getCardListQuery } from '@/domain/review/cardQueries';
import { type ReviewCard, reviewCardSchema } from '@/domain/review/reviewCard';
import { type PagedResource, useDocumentPages } from '@/hooks/data/useDocumentPages';
import { useSession } from '@/hooks/useSession';

import { useReviewQueue } from './useReviewQueue';

export interface CardSearch extends PagedResource<ReviewCard> {
  /** True when the server cannot be reached, so that `data` holds only the matches on this device. */
  isPartial: boolean;
}

/** Reads the cards that match `searchText` in pages, newest first. An empty text matches every card. */
export function useCardSearch(searchText: string): CardSearch {
  const { uid } = useSession().user;
  const tokens = getQueryTokens(searchText);
  const pages = useDocumentPages(getCardListQuery(uid, tokens[0]), reviewCardSchema);
  const newestCards = useDocumentPages(getCardListQuery(uid), reviewCardSchema).data ?? [];
  const queuedCards = useReviewQueue({ fetchPolicy: 'never' }).data ?? [];
  const isPartial = isConnectionError(pages.error);

  function listCachedCards(): ReviewCard[] | undefined {
    const cards = [...queuedCards, ...newestCards, ...(pages.data ?? [])];
    if (cards.length === 0) return pages.data;
    return [...new Map(cards.map((card) => [card.id, card])).values()].sort(
      (left, right) => right.createdAt - left.createdAt,
    );
  }

  const cards = isPartial ? listCachedCards() : pages.data;
  return {
    ...pages,
    data: cards?.filter((card) => matchesQueryTokens(card.searchTokens, tokens)),
    isPartial,
  };
}
