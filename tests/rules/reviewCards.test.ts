import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { createReviewCard } from '@/domain/review/createReviewCard';
import type { ReviewContent } from '@/domain/review/reviewCard';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { setUpRules, type Role } from '@/tests/support/setUpRules';

const rules = setUpRules();
const OTHER_ROLES: Role[] = ['otherUser', 'nonSubscriber', 'signedOut'];
const createdAt = Date.now() - HOUR_MS;
const tip = { 'zh-TW': '提示', en: 'Tip' };

function createRecord(content: ReviewContent) {
  const source = { type: 'lesson', lessonId: 'lesson-1', startSec: 4.5 } as const;
  const sentence = { en: 'It caught on.', zh: null };
  const { id, ...card } = createReviewCard({ content, sentence, source, sourceTitle: 'Tea' }, createdAt);
  return { id, path: `users/owner/reviewCards/${id}`, card };
}

const word = { kind: 'word', term: 'tea', kk: 'ti', partOfSpeech: 'noun', zh: '茶', audioKey: null } as const;
const { id, path, card } = createRecord(word);
const writeAsOwner = (data: object) => rules.getClient('owner').merge(path, { ...data });

describe('access', () => {
  test.each<ReviewContent>([
    word,
    { kind: 'pronunciation', term: 'three', kk: 'θri', tip },
    { kind: 'correction', original: 'He go.', corrected: 'He goes.', reasons: [tip] },
    {
      kind: 'examItem',
      paperId: 'paper-1',
      itemId: '1',
      stem: 'Choose one.',
      passage: null,
      audioKey: null,
      imageKey: null,
      options: [{ text: 'where', imageKey: null }],
      answerIndexes: [0],
      answerTexts: [],
      explanation: '解析',
    },
  ])('the owner adds a $kind card', (content) => {
    const record = createRecord(content);
    return assertSucceeds(rules.getClient('owner').merge(record.path, record.card));
  });

  test('an owner without a subscription adds a card', () =>
    assertSucceeds(rules.getClient('nonSubscriber').merge(`users/nonSubscriber/reviewCards/${id}`, card)));

  test('the owner lists the cards', () =>
    assertSucceeds(rules.getClient('owner').list('users/owner/reviewCards')));

  test('the owner deletes a card', async () => {
    await rules.writeDocument(path, card);
    await assertSucceeds(rules.getClient('owner').deleteWithMarker(path, Date.now()));
  });

  test.each(OTHER_ROLES)('%s cannot read a card', (role) => assertFails(rules.getClient(role).get(path)));

  test.each(OTHER_ROLES)('%s cannot add a card', (role) =>
    assertFails(rules.getClient(role).merge(path, card)),
  );

  test.each(OTHER_ROLES)('%s cannot delete a card', (role) =>
    assertFails(rules.getClient(role).delete(path)),
  );
});

describe('validation', () => {
  test.each([
    ['an unknown field', { isPremium: true }],
    ['a kind that differs from the id', { content: { ...word, kind: 'pronunciation' } }],
    ['an oversized term', { content: { ...word, term: 'x'.repeat(201) } }],
    ['too many search tokens', { searchTokens: Array(301).fill('a') }],
    ['too many ratings', { recentRatings: Array(11).fill({ rating: 'good', time: createdAt }) }],
    ['an unknown source', { source: { type: 'url' } }],
    ['an unknown state', { schedule: { ...card.schedule, state: 4 } }],
  ])('refuses %s', (_description, changes) => assertFails(writeAsOwner({ ...card, ...changes })));
});

describe('an existing card', () => {
  beforeEach(() => rules.writeDocument(path, card));

  test('is rescheduled by a review', () => {
    const now = Date.now();
    const schedule = { ...card.schedule, state: 2, stability: 2.3, reviewCount: 1 };
    return assertSucceeds(
      writeAsOwner({ schedule, dueAt: now + DAY_MS, lastReviewedAt: now, updatedAt: now }),
    );
  });

  test('is not reset by adding it again', () =>
    assertFails(writeAsOwner({ ...card, createdAt: createdAt + 1, updatedAt: createdAt + 1 })));

  test('refuses an older review', () => assertFails(writeAsOwner({ updatedAt: createdAt - 1 })));
});
