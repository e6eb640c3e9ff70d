import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getDueCutoff } from '@/domain/review/dueDates';
import { type ReviewCard, reviewCardSchema } from '@/domain/review/reviewCard';
import { DAY_MS } from '@/domain/time/duration';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createTestServices } from '@/tests/support/createTestServices';
import { createIssue } from '@/tests/support/magazineFixtures';
import { renderApp, restartApp, setAppState, setOnline } from '@/tests/support/renderApp';
import {
  CORRECTION_CONTENT,
  createCard,
  createCardDocuments,
  createNumberedCards,
  createWordContent,
  EXAM_ITEM_CONTENT,
  PRONUNCIATION_CONTENT,
} from '@/tests/support/reviewFixtures';
import { setWindowSize } from '@/tests/support/setWindowSize';

const CARDS_PATH = `users/${TEST_UID}/reviewCards`;
const SESSION_PATH = '/review/session';
const lanternCard = createCard(createWordContent('lantern', '天燈'), {
  sentence: { en: 'Lanterns rise.', zh: '天燈升起。' },
  source: { type: 'game', issueId: 'pingxi' },
});
const futureCard = createCard(createWordContent('flame', '火焰'), { dueAt: Date.now() + 5 * DAY_MS });

async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function rateCard(rating: string) {
  await pressControl('Show answer');
  await pressControl(new RegExp(`^${rating},`));
}

async function openScreen(path: string, cards: ReviewCard[]) {
  const documents = { 'issues/pingxi': createIssue(), ...createCardDocuments(TEST_UID, cards) };
  const { services } = await renderApp(path, createTestServices({ documents }));
  const readCard = ({ id }: ReviewCard) =>
    reviewCardSchema.parse(services.database.get(`${CARDS_PATH}/${id}`));
  return { services, readCard };
}

describe('the queue', () => {
  test('Home counts only the due cards', async () => {
    await openScreen('/', [lanternCard, futureCard]);
    expect(await screen.findByText('1 due')).toBeOnTheScreen();
  });

  test('without cards it says how to get some', async () => {
    await openScreen('/review', []);
    expect(await screen.findByText('No review cards yet')).toBeOnTheScreen();
  });

  test('with nothing due it says when the next card is', async () => {
    await openScreen('/review', [futureCard]);
    expect(await screen.findByText(/^Next card: In \d days$/)).toBeOnTheScreen();
  });

  test('it counts due cards beyond those that are loaded, and offers 20', async () => {
    await openScreen('/review', createNumberedCards(75));
    await screen.findByRole('button', { name: 'Review 20 cards' });
    await waitFor(() => expect(screen.getByTestId('due-count')).toHaveTextContent('75'));
  });

  test("another device's due cards are cached for offline use without opening Review", async () => {
    const { services } = await openScreen('/', [lanternCard]);
    await screen.findByText('1 due');
    await setAppState('background');
    await screen.findByText('Words 1');
    await setAppState('active');
    await setOnline(services, false);

    await restartApp(SESSION_PATH, services);
    expect(await screen.findByRole('heading', { name: 'lantern' })).toBeOnTheScreen();
  });

  test('leaving the app drops a cached card that another device has reviewed', async () => {
    const examCard = createCard(EXAM_ITEM_CONTENT);
    const { services } = await openScreen('/review', [lanternCard, examCard]);
    await screen.findByRole('button', { name: 'Review 2 cards' });
    services.database.set(`${CARDS_PATH}/${examCard.id}`, { ...examCard, dueAt: futureCard.dueAt });

    await restartApp('/', services);
    await screen.findByText('1 due');
    await setAppState('background');
    expect(await screen.findByText('Words 1')).toBeOnTheScreen();
  });
});

describe('a session', () => {
  test("shows a word's sentence, and its meaning only on request", async () => {
    await openScreen(SESSION_PATH, [lanternCard]);
    await screen.findByText('Lanterns rise.');
    expect(screen.queryByText('天燈')).toBeNull();
    await pressControl('Show answer');
    expect(screen.getByText('天燈')).toBeOnTheScreen();
  });

  test('reschedules a recalled card to a later day', async () => {
    const { readCard } = await openScreen(SESSION_PATH, [lanternCard]);
    await rateCard('Good');
    await screen.findByText('Review complete!');
    await waitFor(() => expect(readCard(lanternCard).dueAt).toBeGreaterThan(getDueCutoff(Date.now())));
  });

  test('shows a forgotten card again', async () => {
    await openScreen(SESSION_PATH, [lanternCard]);
    await rateCard('Again');
    expect(await screen.findByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
  });

  test('undo restores the schedule', async () => {
    const cards = createNumberedCards(2);
    const { readCard } = await openScreen(SESSION_PATH, cards);
    await rateCard('Easy');
    await waitFor(() => expect(readCard(cards[0]!).schedule.reviewCount).toBe(1));
    await pressControl('Undo last card');
    await waitFor(() => expect(readCard(cards[0]!).dueAt).toBe(cards[0]!.dueAt));
  });

  test('the last rating can be undone from the summary', async () => {
    await openScreen(SESSION_PATH, [lanternCard]);
    await rateCard('Good');
    await screen.findByText('Review complete!');
    await pressControl('Undo last card');
    expect(await screen.findByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
  });

  test('a repeated card starts without its earlier answer', async () => {
    await openScreen(SESSION_PATH, [createCard(EXAM_ITEM_CONTENT)]);
    await pressControl('C, onion', 'radio');
    await pressControl('Check');
    await pressControl('Continue');
    expect(await screen.findByRole('radio', { name: 'C, onion' })).not.toBeChecked();
  });

  test('rates a wrong exam answer as forgotten', async () => {
    const card = createCard(EXAM_ITEM_CONTENT);
    const { readCard } = await openScreen(SESSION_PATH, [card]);
    await pressControl('C, onion', 'radio');
    await pressControl('Check');
    await screen.findByRole('radio', { name: 'B, umbrella, Correct' });
    await pressControl('Continue');
    await waitFor(() =>
      expect(readCard(card).schedule).toMatchObject({ reviewCount: 1, scheduledDayCount: 0 }),
    );
  });

  test('checks a typed correction', async () => {
    await openScreen(SESSION_PATH, [createCard(CORRECTION_CONTENT)]);
    fireEvent.changeText(await screen.findByLabelText(/^Write the correct/), 'he goes to school by bus');
    await pressControl('Check');
    expect(screen.getByText("That's right!")).toBeOnTheScreen();
  });

  test('hides the phonetics of a pronunciation card until the answer', async () => {
    await openScreen(SESSION_PATH, [createCard(PRONUNCIATION_CONTENT)]);
    await screen.findByText('three');
    expect(screen.queryByText('[θri]')).toBeNull();
    await pressControl('Show answer');
    expect(screen.getByText('[θri]')).toBeOnTheScreen();
  });

  test('offers the transcript of a listening item when there is no connection', async () => {
    const content = {
      ...EXAM_ITEM_CONTENT,
      audioKey: 'content/examPapers/a/1.m4a',
      passage: 'Look at the rain.',
    };
    const { services } = await openScreen(SESSION_PATH, [createCard(content)]);
    await screen.findByRole('button', { name: 'Show transcript' });
    await setOnline(services, false);
    expect(screen.getByText('Look at the rain.')).toBeOnTheScreen();
  });

  test("links back to a card's source", async () => {
    await openScreen(SESSION_PATH, [lanternCard]);
    await pressControl(/^Go to source/, 'link');
    expect(await screen.findByText('The Reunion Dinner')).toBeOnTheScreen();
  });

  test('takes the cards named in its link, due or not', async () => {
    await openScreen(`${SESSION_PATH}?cardIds=${futureCard.id}`, [lanternCard, futureCard]);
    expect(await screen.findByRole('heading', { name: 'flame' })).toBeOnTheScreen();
  });

  test('continues with the remaining cards after 20', async () => {
    await openScreen(SESSION_PATH, createNumberedCards(21));
    for (let index = 0; index < 20; index++) await rateCard('Good');
    await pressControl('Keep reviewing');
    expect(await screen.findByRole('heading', { name: 'word20' })).toBeOnTheScreen();
  });

  test('a review made offline survives a restart and syncs', async () => {
    const { services, readCard } = await openScreen(SESSION_PATH, [lanternCard]);
    await screen.findByText('lantern');
    await setOnline(services, false);
    await rateCard('Good');

    await restartApp('/review', services);
    expect(await screen.findByText("You're done for today")).toBeOnTheScreen();
    await setOnline(services, true);
    await waitFor(() => expect(readCard(lanternCard).schedule.reviewCount).toBe(1));
  });
});

describe('the card list', () => {
  const searchCards = async (text: string) =>
    fireEvent.changeText(await screen.findByLabelText('Search cards'), text);

  test('finds a card that is not on the first page', async () => {
    await openScreen('/review/cards', [{ ...lanternCard, createdAt: 1 }, ...createNumberedCards(30)]);
    await screen.findByText('word29');
    await searchCards('天燈');
    expect(await screen.findByText('lantern')).toBeOnTheScreen();
  });

  test('searches the cards on the device while offline', async () => {
    const { services } = await openScreen('/review/cards', [lanternCard, futureCard]);
    await screen.findByText('flame');
    await setOnline(services, false);
    await searchCards('Lan');
    await screen.findByText(/^No connection/);
    expect(screen.getAllByTestId('review-card-row')).toHaveLength(1);
    expect(screen.getByText('lantern')).toBeOnTheScreen();
  });

  test('a wide window shows the first card beside the list', async () => {
    setWindowSize(1440, 900);
    // The presets report a font scale of 2, at which two columns do not fit.
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
    await openScreen('/review/cards', [lanternCard]);
    expect(await screen.findByText('天燈升起。')).toBeOnTheScreen();
  });

  test('deletes a card after a confirmation', async () => {
    const { services } = await openScreen('/review/cards', [lanternCard]);
    await pressControl('Delete “lantern”');
    await pressControl('Delete');
    expect(await screen.findByText('No review cards yet')).toBeOnTheScreen();
    await waitFor(() => expect(services.database.list(CARDS_PATH)).toEqual([]));
  });
});
