import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';

import { createCardSearchTokens } from './cardText';
import type { ReviewCard, ReviewCardDraft, ReviewContent } from './reviewCard';

const ID_HASH_LENGTH = 20;

/** Returns the same id for the same content, wherever and on whichever device it is saved. */
export function getReviewCardId(content: ReviewContent): string {
  const hash = bytesToHex(sha256(utf8ToBytes(getIdentity(content))));
  return `${content.kind}-${hash.slice(0, ID_HASH_LENGTH)}`;
}

/** Returns a card that has never been reviewed and is due at `now`. */
export function createReviewCard(draft: ReviewCardDraft, now: number): ReviewCard {
  return {
    ...draft,
    id: getReviewCardId(draft.content),
    searchTokens: createCardSearchTokens(draft.content),
    schedule: {
      state: 0,
      stability: 0,
      difficulty: 0,
      scheduledDayCount: 0,
      learningStepIndex: 0,
      reviewCount: 0,
      lapseCount: 0,
    },
    dueAt: now,
    lastReviewedAt: null,
    recentRatings: [],
    createdAt: now,
    updatedAt: now,
  };
}

function getIdentity(content: ReviewContent): string {
  switch (content.kind) {
    case 'word':
    case 'pronunciation':
      return normalizeText(content.term);
    case 'examItem':
      return `${content.paperId}/${content.itemId}`;
    case 'correction':
      return normalizeText(content.original);
  }
}

function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim().toLowerCase();
}
