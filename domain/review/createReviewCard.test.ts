import { createCard } from '@/tests/support/reviewFixtures';

import { createReviewCard, getReviewCardId } from './createReviewCard';
import { reviewCardSchema, type WordContent } from './reviewCard';

function createWord(term: string): WordContent {
  return { kind: 'word', term, kk: null, partOfSpeech: null, zh: '意思', audioKey: null };
}

test.each([
  ['o’clock', "o'clock"],
  ['ａｐｐｌｅ', 'apple'],
  ['Catch  on ', 'catch on'],
])('%p and %p share one card', (first, second) => {
  expect(getReviewCardId(createWord(first))).toBe(getReviewCardId(createWord(second)));
});

test('different words have different cards', () => {
  expect(getReviewCardId(createWord('well'))).not.toBe(getReviewCardId(createWord("we'll")));
});

test('the meaning and the pronunciation of a word have separate cards', () => {
  const pronunciationId = getReviewCardId({ kind: 'pronunciation', term: 'apple', kk: null, tip: null });
  expect(pronunciationId).not.toBe(getReviewCardId(createWord('apple')));
});

test('the id of a stored card does not change between releases', () => {
  expect(getReviewCardId(createWord('apple'))).toBe('word-3a7bd3e2360a3d29eea4');
});

test('a new card is valid and due at once', () => {
  const source = { type: 'game', issueId: 'issue-1' } as const;
  const card = createReviewCard(
    { content: createWord('tea'), sentence: null, source, sourceTitle: 'Tea' },
    1000,
  );
  expect(reviewCardSchema.parse(card)).toMatchObject({ dueAt: 1000, schedule: { reviewCount: 0 } });
});

test('a card that was stored without recentRatings opens whole', () => {
  const { recentRatings, ...storedCard } = createCard(createWord('tea'));
  expect(reviewCardSchema.parse(storedCard)).toEqual({ ...storedCard, recentRatings });
});
