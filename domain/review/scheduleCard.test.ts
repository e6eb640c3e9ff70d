import { assert, array, constantFrom, integer, property, tuple } from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { createCard, createNumberedCards, createWordContent } from '@/tests/support/reviewFixtures';

import { countDaysUntilDue, getDueCutoff } from './dueDates';
import { REVIEW_RATINGS, reviewCardSchema } from './reviewCard';
import { countRecalledCards, createCardReview, listRemainingCards } from './reviewSession';
import { scheduleCard } from './scheduleCard';

const NOON = Date.parse('2026-03-02T12:00:00+08:00');
const newCard = createCard(createWordContent('lantern', '天燈'));

describe('scheduleCard', () => {
  test('a forgotten card is due again in 10 minutes', () => {
    expect(scheduleCard(newCard, 'again', NOON).dueAt).toBe(NOON + 10 * MINUTE_MS);
  });

  test('a recalled new card is not due again today', () => {
    expect(scheduleCard(newCard, 'good', NOON).dueAt).toBeGreaterThanOrEqual(getDueCutoff(NOON));
  });

  test('the interval grows when a card is recalled on its due date', () => {
    const first = scheduleCard(newCard, 'good', NOON);
    const second = scheduleCard(first, 'good', first.dueAt);
    expect(second.schedule.scheduledDayCount).toBeGreaterThan(first.schedule.scheduledDayCount);
  });

  test('forgetting a learned card counts a lapse', () => {
    const learned = scheduleCard(newCard, 'good', NOON);
    expect(scheduleCard(learned, 'again', learned.dueAt).schedule.lapseCount).toBe(1);
  });

  test('elapsed days follow the date in Taiwan, not in UTC', () => {
    const learned = scheduleCard(newCard, 'good', NOON);
    const earlyReview = scheduleCard(learned, 'good', NOON + 2 * DAY_MS - 6 * HOUR_MS);
    expect(earlyReview.schedule).toEqual(scheduleCard(learned, 'good', NOON + 2 * DAY_MS).schedule);
  });

  test('any series of reviews gives a valid card that is due later, even if the clock goes back', () => {
    const review = tuple(constantFrom(...REVIEW_RATINGS), integer({ min: -3 * 24, max: 400 * 24 }));
    const seriesProperty = property(array(review, { maxLength: 15 }), (reviews) => {
      let card = newCard;
      let now = NOON;
      for (const [rating, elapsedHours] of reviews) {
        now += elapsedHours * HOUR_MS;
        card = reviewCardSchema.parse({ ...card, ...scheduleCard(card, rating, now) });
        expect(card.dueAt).toBeGreaterThan(now);
      }
    });
    assert(seriesProperty, { seed: 7, numRuns: 100 });
  });
});

test.each([
  ['overdue', NOON - 3 * DAY_MS, 0],
  ['due this evening', NOON + 11 * HOUR_MS, 0],
  ['due at midnight', NOON + 12 * HOUR_MS, 1],
])('counts the days until a card that is %s', (_description, dueAt, expectedDayCount) => {
  expect(countDaysUntilDue(dueAt, NOON)).toBe(expectedDayCount);
});

describe('a session', () => {
  const cards = createNumberedCards(2);
  const forgottenReview = createCardReview(cards[0]!, 'again', NOON);

  test('repeats a forgotten card after the others', () => {
    expect(listRemainingCards(cards, [forgottenReview])).toEqual([cards[1], forgottenReview.nextCard]);
  });

  test('does not count a repeated card as recalled at the first try', () => {
    const laterReviews = [cards[1]!, forgottenReview.nextCard].map((card) =>
      createCardReview(card, 'good', NOON),
    );
    expect(countRecalledCards(cards, [forgottenReview, ...laterReviews])).toBe(1);
  });
});
