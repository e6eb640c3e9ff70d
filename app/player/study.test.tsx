import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import * as ExpoAudio from 'expo-audio';
import * as Speech from 'expo-speech';

import { createReviewCard } from '@/domain/review/createReviewCard';
import type { ReviewCardDraft } from '@/domain/review/reviewCard';
import { TEST_UID } from '@/tests/support/createTestAuth';
import type { TestServices } from '@/tests/support/createTestServices';
import {
  createLessonServices,
  LESSON_CONTENT_PATH,
  openLesson,
  pressButton,
} from '@/tests/support/openLesson';
import { getPageHtml, listCommands, loadFrame, sendPageMessage } from '@/tests/support/pageFrame';
import { setOnline } from '@/tests/support/renderApp';
import { createLessonContent, createThemeVideoContent } from '@/tests/support/videoFixtures';

jest.mock('@/components/pageFrame/readFontSource');
jest.mock('@/components/pageFrame/readImageDataUri');

const { activePlayers } = ExpoAudio as unknown as typeof import('@/__mocks__/expo-audio');
const CARDS_PATH = `users/${TEST_UID}/reviewCards`;
const DRINK_DRAFT: ReviewCardDraft = {
  content: { kind: 'word', term: 'drink', kk: null, partOfSpeech: null, zh: '飲料', audioKey: null },
  sentence: null,
  source: { type: 'game', issueId: 'tea' },
  sourceTitle: 'Tea',
};

const pressWord = (word: string) => userEvent.press(screen.getByText(word));
const openTab = (name: string) => userEvent.press(screen.getByRole('tab', { name }));
const getWordCard = () => within(screen.getByTestId('word-card'));

async function openArticle(services = createLessonServices()) {
  const lesson = await openLesson(services);
  await openTab('Article');
  await loadFrame();
  return lesson;
}

function selectArticleWord(word: string) {
  const startIndex = createLessonContent().article[0]?.en.indexOf(word);
  sendPageMessage({ type: 'selectWord', pageIndex: 0, paragraphIndex: 0, startIndex });
}

async function waitForCards(services: TestServices, count: number) {
  await waitFor(() => expect(services.database.list(CARDS_PATH)).toHaveLength(count));
  return services.database.list(CARDS_PATH);
}

beforeEach(() => jest.mocked(Speech.speak).mockClear());

describe('the word card', () => {
  test('shows the dictionary form, KK phonetics and meaning of an inflected phrase', async () => {
    await openLesson();
    await pressWord('caught on');
    expect(screen.getByTestId('word-card')).toHaveTextContent(/catch on\[kætʃ ɑn\]phr\.受歡迎/);
  });

  test('pauses the video until it is closed', async () => {
    const { player } = await openLesson();
    await pressWord('drink');
    expect(player.playing).toBe(false);
    await pressButton('Close word card');
    expect(player.playing).toBe(true);
  });

  test('says when a word has no meaning, and offers no save', async () => {
    await openLesson();
    await pressWord('Tainan');
    expect(getWordCard().getByText('This word has no Chinese meaning yet.')).toBeOnTheScreen();
    expect(getWordCard().queryByRole('button', { name: 'Save to review' })).toBeNull();
  });

  test("plays a word's recording, also on silent", async () => {
    await openLesson();
    await pressWord('drink');
    await pressButton('Hear drink');
    await waitFor(() =>
      expect([...activePlayers].map(({ source }) => source)).toEqual([expect.stringMatching(/drink\.m4a$/)]),
    );
    expect(ExpoAudio.setAudioModeAsync).toHaveBeenLastCalledWith({
      playsInSilentMode: true,
      allowsRecording: false,
    });
  });

  test("uses the device's voice offline", async () => {
    const { services } = await openLesson();
    await setOnline(services, false);
    await pressWord('drink');
    await pressButton('Hear drink');
    await waitFor(() => expect(Speech.speak).toHaveBeenCalledWith('drink', expect.anything()));
  });
});

describe('saving a word', () => {
  test('keeps its sentence and where the video says it', async () => {
    const { services } = await openLesson();
    await pressWord('caught on');
    await pressButton('Save to review');
    expect(await waitForCards(services, 1)).toMatchObject([
      {
        content: { kind: 'word', term: 'catch on', zh: '受歡迎' },
        sentence: { en: 'The drink caught on.', zh: '這種飲料流行起來。' },
        source: { type: 'lesson', lessonId: 'tea_one', startSec: 28 },
      },
    ]);
  });

  test('from the article keeps one sentence of the paragraph', async () => {
    const { services } = await openArticle();
    selectArticleWord('drink');
    await pressButton('Save to review');
    expect(await waitForCards(services, 1)).toMatchObject([{ sentence: { en: 'The drink caught on.' } }]);
  });

  test('works offline and syncs later', async () => {
    const { services } = await openLesson();
    await setOnline(services, false);
    await pressWord('drink');
    await pressButton('Save to review');
    expect(screen.getByRole('button', { name: 'Remove from review' })).toBeOnTheScreen();
    await setOnline(services, true);
    await waitForCards(services, 1);
  });

  test('is undone by the same button', async () => {
    const { services } = await openLesson();
    await pressWord('drink');
    await pressButton('Save to review');
    await waitForCards(services, 1);
    await pressButton('Remove from review');
    await waitForCards(services, 0);
  });

  test('asks before it removes a card that has been reviewed', async () => {
    const reviewedCard = { ...createReviewCard(DRINK_DRAFT, 1), lastReviewedAt: 2 };
    await openLesson(
      createLessonServices({ documents: { [`${CARDS_PATH}/${reviewedCard.id}`]: reviewedCard } }),
    );
    await pressWord('drink');
    await pressButton('Remove from review');
    expect(await screen.findByText('Remove “drink”?')).toBeOnTheScreen();
  });
});

describe('the list of words', () => {
  test('opens from the active sentence with the meaning of each word', async () => {
    await openLesson(createLessonServices(), '/lessons/tea_one?startSec=28');
    await pressButton('Words');
    expect(screen.getByRole('button', { name: 'catch on' })).toHaveTextContent(/受歡迎/);
  });

  test("opens from any sentence by a screen reader's action", async () => {
    await openLesson();
    const nativeEvent = { actionName: 'listWords' };
    fireEvent(screen.getByText('The drink caught on.'), 'accessibilityAction', { nativeEvent });
    expect(screen.getByRole('button', { name: /^catch on/ })).toBeOnTheScreen();
  });

  test('opens from a paragraph of the article', async () => {
    await openArticle();
    sendPageMessage({ type: 'listWords', pageIndex: 0, paragraphIndex: 0 });
    expect(screen.getByRole('button', { name: /^catch on/ })).toBeOnTheScreen();
  });

  test('pauses the video until it is closed', async () => {
    const { player } = await openLesson(createLessonServices(), '/lessons/tea_one?startSec=28');
    await pressButton('Words');
    expect(player.playing).toBe(false);
    await pressButton('Close');
    expect(player.playing).toBe(true);
  });
});

describe('the article', () => {
  test('has a collapsed translation for each paragraph', async () => {
    await openArticle();
    expect(getPageHtml(0)).toMatch(/<details >[^]*第一段的翻譯[^]*<details >[^]*第二段的翻譯/);
  });

  test('expands every translation at once', async () => {
    await openArticle();
    sendPageMessage({ type: 'toggleTranslations' });
    expect(getPageHtml(0)?.match(/<details open>/g)).toHaveLength(2);
  });

  test('highlights the selected word', async () => {
    await openArticle();
    selectArticleWord('began');
    expect(listCommands('setSelection').at(-1)?.message).toMatchObject({ paragraphIndex: 0, startIndex: 3 });
  });

  test('opens when it was stored as plain text only', async () => {
    const content = { ...createLessonContent(), article: [{ en: 'Tea.', zh: '舊的段落。' }] };
    await openArticle(createLessonServices({ documents: { [LESSON_CONTENT_PATH]: content } }));
    expect(getPageHtml(0)).toContain('舊的段落。');
  });
});

describe('the tabs', () => {
  test('an explanation plays the sentence that it is about', async () => {
    const { player } = await openLesson();
    await openTab('Notes');
    expect(screen.getByText('指某事物開始流行。')).toBeOnTheScreen();
    await pressButton('Hear it at 0:28');
    expect(player.currentTime).toBe(28);
  });

  test('a theme video has no article', async () => {
    const documents = { 'themeVideoContents/noodles': createThemeVideoContent() };
    await openLesson(createLessonServices({ documents }), '/videos/noodles');
    expect(screen.getAllByRole('tab', { name: /Script|Notes|Article/ })).toHaveLength(2);
  });

  test('a preview locks the explanations', async () => {
    await openLesson(createLessonServices({ subscription: null }));
    await openTab('Notes');
    expect(screen.getByText('Subscribe for the notes and the article')).toBeOnTheScreen();
  });
});
