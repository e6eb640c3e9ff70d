import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { activePlayers } from '@/__mocks__/expo-audio';
import { createTestServices, type TestServices } from '@/tests/support/createTestServices';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createEbook } from '@/tests/support/ebookFixtures';
import { createIssue } from '@/tests/support/magazineFixtures';
import { renderApp, restartApp, setOnline } from '@/tests/support/renderApp';
import { createWordList } from '@/tests/support/reviewFixtures';
import { setWindowSize } from '@/tests/support/setWindowSize';

const GAME_PATH = '/issues/pingxi/game';
const FRUITS = { apple: '蘋果', mango: '芒果' };

const listResults = ({ database }: TestServices) => database.list(`users/${TEST_UID}/gameResults`);
const listCards = ({ database }: TestServices) => database.list(`users/${TEST_UID}/reviewCards`);
const isSoundPlaying = () => [...activePlayers].some((player) => player.currentStatus.playing);

function createGameServices(meaningsByWord: Record<string, string>, options: { subscription?: null } = {}) {
  const documents = {
    'issues/pingxi': createIssue(),
    'ebookIssues/pingxi': createEbook({ wordList: createWordList(meaningsByWord) }),
  };
  return createTestServices({ ...options, documents });
}

async function startRound(mode: 'Matching' | 'Spelling', meaningsByWord: Record<string, string>) {
  const { user, services } = await renderApp(GAME_PATH, createGameServices(meaningsByWord));
  const press = async (name: string | RegExp) => user.press(await screen.findByRole('button', { name }));
  await press(new RegExp(mode));

  async function pressPair(word: string, meaning: string) {
    await user.press(await screen.findByRole('checkbox', { name: new RegExp(`^${word}`) }));
    await user.press(screen.getByRole('checkbox', { name: new RegExp(`^${meaning}`) }));
  }

  async function submitSpelling(text: string) {
    fireEvent.changeText(screen.getByLabelText('Type the word'), text);
    await press('Check');
  }

  return { services, press, pressPair, submitSpelling };
}

describe('matching', () => {
  test('a finished round saves its result', async () => {
    const { services, pressPair } = await startRound('Matching', FRUITS);
    await pressPair('apple', '蘋果');
    await pressPair('mango', '芒果');
    expect(await screen.findByText('Perfect round!')).toBeOnTheScreen();
    const expectedResult = { issueId: 'pingxi', mode: 'matching', score: 2, wordCount: 2 };
    await waitFor(() => expect(listResults(services)).toMatchObject([expectedResult]));
  });

  test('a word missed twice costs one point', async () => {
    const { pressPair } = await startRound('Matching', FRUITS);
    await pressPair('apple', '芒果');
    await pressPair('apple', '芒果');
    await pressPair('apple', '蘋果');
    await pressPair('mango', '芒果');
    expect(await screen.findByLabelText('1 of 2 correct')).toBeOnTheScreen();
  });

  test('a missed word becomes a review card', async () => {
    const { services, pressPair } = await startRound('Matching', FRUITS);
    await pressPair('apple', '芒果');
    const expectedCard = { content: { term: 'apple' }, source: { type: 'game', issueId: 'pingxi' } };
    await waitFor(() => expect(listCards(services)).toMatchObject([expectedCard]));
  });

  test('leaving a started round asks first', async () => {
    const { press, pressPair } = await startRound('Matching', FRUITS);
    await pressPair('apple', '蘋果');
    await press('Close');
    await press('Keep playing');
    expect(screen.getByRole('checkbox', { name: 'apple, Matched' })).toBeOnTheScreen();
  });
});

describe('spelling', () => {
  test('accepts full-width letters', async () => {
    const { submitSpelling } = await startRound('Spelling', { apple: '蘋果' });
    await submitSpelling('ａｐｐｌｅ');
    expect(screen.getByText("That's right!")).toBeOnTheScreen();
  });

  test('shows the word after a misspelling', async () => {
    const { submitSpelling } = await startRound('Spelling', { apple: '蘋果' });
    await submitSpelling('aple');
    expect(screen.getByText('The word is apple')).toBeOnTheScreen();
  });

  test('Zhuyin stays in the field and is not a miss', async () => {
    const { submitSpelling } = await startRound('Spelling', { apple: '蘋果' });
    await submitSpelling('ㄆㄧㄥˊ');
    expect(screen.getByText('Switch to the English keyboard and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Type the word')).toHaveDisplayValue('ㄆㄧㄥˊ');
    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  });

  test('typed text survives turning the phone', async () => {
    setWindowSize(390, 844);
    await startRound('Spelling', { apple: '蘋果' });
    fireEvent.changeText(screen.getByLabelText('Type the word'), 'app');
    setWindowSize(844, 390);
    expect(screen.getByLabelText('Type the word')).toHaveDisplayValue('app');
  });

  test('the result opens a review of the missed words', async () => {
    const { press } = await startRound('Spelling', { apple: '蘋果' });
    await press("Don't know");
    await press('Continue');
    await press('Review these');
    expect(await screen.findByRole('heading', { name: 'apple' })).toBeOnTheScreen();
  });
});

describe('sound', () => {
  test('plays for an answer', async () => {
    const { submitSpelling } = await startRound('Spelling', { apple: '蘋果' });
    await submitSpelling('apple');
    expect(isSoundPlaying()).toBe(true);
  });

  test('can be turned off', async () => {
    const { press, submitSpelling } = await startRound('Spelling', { apple: '蘋果' });
    await press('Turn sound off');
    await submitSpelling('apple');
    expect(isSoundPlaying()).toBe(false);
  });
});

test('a round finished offline survives a restart and syncs', async () => {
  const { services, press, submitSpelling } = await startRound('Spelling', { apple: '蘋果' });
  await setOnline(services, false);
  await submitSpelling('apple');
  await press('Continue');

  const { user } = await restartApp('/progress', services);
  await user.press(await screen.findByRole('tab', { name: 'Games' }));
  expect(await screen.findByText('1/1')).toBeOnTheScreen();
  await setOnline(services, true);
  await waitFor(() => expect(listResults(services)).toMatchObject([{ score: 1 }]));
});

describe('the menu', () => {
  test('opens from the Issue screen', async () => {
    const { user } = await renderApp('/issues/pingxi', createGameServices(FRUITS));
    await user.press(await screen.findByRole('button', { name: 'Vocabulary game' }));
    expect(await screen.findByText(/^2 words in this issue, 2 per round/)).toBeOnTheScreen();
  });

  test('opens offline once the Issue screen has been shown', async () => {
    const services = createGameServices(FRUITS);
    const beforeRequest = jest.fn();
    services.database.beforeRequest = beforeRequest;
    const { user } = await renderApp('/issues/pingxi', services);
    await waitFor(() => expect(beforeRequest.mock.calls.flat()).toContain('ebookIssues/pingxi'));
    await setOnline(services, false);
    await user.press(await screen.findByRole('button', { name: 'Vocabulary game' }));
    expect(await screen.findByText('Matching')).toBeOnTheScreen();
  });

  test('offers Review when the words cannot be loaded offline', async () => {
    const { services } = await renderApp(GAME_PATH, createGameServices(FRUITS));
    await screen.findByText('Matching');
    await setOnline(services, false);
    await restartApp(GAME_PATH, services);
    expect(await screen.findByRole('button', { name: 'Open Review' })).toBeOnTheScreen();
  });

  test("lists the issue's words with their sound", async () => {
    await renderApp(GAME_PATH, createGameServices(FRUITS));
    expect(await screen.findByRole('button', { name: 'Hear mango' })).toBeOnTheScreen();
  });

  test('offers no matching for a single word', async () => {
    await renderApp(GAME_PATH, createGameServices({ apple: '蘋果' }));
    await screen.findByText('Spelling');
    expect(screen.queryByText('Matching')).toBeNull();
  });

  test('explains an empty word list', async () => {
    await renderApp(GAME_PATH, createGameServices({}));
    expect(await screen.findByText('This issue has no word list')).toBeOnTheScreen();
  });

  test('is locked without a subscription', async () => {
    await renderApp(GAME_PATH, createGameServices(FRUITS, { subscription: null }));
    expect(await screen.findByText('Subscribe to unlock')).toBeOnTheScreen();
  });
});
