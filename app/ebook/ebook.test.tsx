import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { BackHandler, Modal, Platform } from 'react-native';

import { gamesDictionary } from '@/constants/i18n/games';
import { themes } from '@/constants/theme';
import { fontNames } from '@/constants/typography';
import { getSubscriptionPath } from '@/domain/subscription/subscription';
import { createExpiredSubscription } from '@/tests/support/accountFixtures';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { PAGE_INDEXES } from '@/tests/support/ebookFixtures';
import { createIssue } from '@/tests/support/magazineFixtures';
import { createEbookServices, EBOOK_PATH, EBOOK_URL, openEbook } from '@/tests/support/openEbook';
import { pressButton } from '@/tests/support/openLesson';
import { getPageHtml, listCommands, loadFrame, sendPageMessage } from '@/tests/support/pageFrame';
import { renderApp, restartApp, setOnline } from '@/tests/support/renderApp';
import { createLessonContent } from '@/tests/support/videoFixtures';

jest.mock('@/components/pageFrame/readFontSource');
jest.mock('@/components/pageFrame/readImageDataUri');

const getShownPageIndex = () => listCommands('showPage').at(-1)?.pageIndex;
const getStyleVariables = () => listCommands('setAppearance').at(-1)!.variables;
const swipeToPage = (pageIndex: number) => sendPageMessage({ type: 'swipeToPage', pageIndex });
const selectWord = (startIndex: number) =>
  sendPageMessage({ type: 'selectWord', pageIndex: PAGE_INDEXES.article, paragraphIndex: 0, startIndex });
const answerQuestion = (optionIndex: number) =>
  sendPageMessage({ type: 'answerQuestion', pageIndex: PAGE_INDEXES.quiz, questionIndex: 0, optionIndex });

async function openEbookAt(pageIndex: number, services = createEbookServices()) {
  const rendered = await openEbook(services);
  swipeToPage(pageIndex);
  return rendered;
}

describe('opening', () => {
  test('the Issue screen opens the e-book at its cover', async () => {
    await renderApp('/issues/pingxi', createEbookServices());
    await pressButton(/E-book/);
    await loadFrame();
    expect(getShownPageIndex()).toBe(PAGE_INDEXES.cover);
    expect(getPageHtml(PAGE_INDEXES.cover)).toContain('Lights Over Pingxi');
  });

  test("the page receives the app's fonts", async () => {
    await openEbook();
    await waitFor(() => expect(listCommands('addFont')).toHaveLength(Object.keys(fontNames).length));
  });

  test('the page receives the pictures of the cover and the next page', async () => {
    await openEbook();
    await waitFor(() =>
      expect(new Set(listCommands('addPicture').map(({ mediaKey }) => mediaKey))).toEqual(
        new Set(['covers/issues/pingxi/cover.webp', 'covers/issues/pingxi/1.webp']),
      ),
    );
  });

  test('shows the issue from the catalog while the e-book loads', async () => {
    const services = createEbookServices();
    services.database.beforeRequest = (path) =>
      path === EBOOK_PATH ? new Promise(() => undefined) : undefined;
    await renderApp(EBOOK_URL, services);
    await screen.findByRole('heading', { name: createIssue().title });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test.each(['unknown', 'a%2Fb'])('says that the issue "%s" does not exist', async (issueId) => {
    await renderApp(`/issues/${issueId}/ebook`, createEbookServices());
    expect(await screen.findByText(/We couldn't find this/)).toBeOnTheScreen();
  });

  test('can be retried after an error', async () => {
    const services = createEbookServices();
    services.database.beforeRequest = (path) => {
      if (path === EBOOK_PATH) throw new Error('Server error.');
    };
    await renderApp(EBOOK_URL, services);
    await screen.findByText("We couldn't load this");
    services.database.beforeRequest = () => undefined;
    await pressButton('Retry');
    expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
  });

  test('needs a connection after a restart, and opens when it returns', async () => {
    const { services } = await openEbook();
    await setOnline(services, false);
    await restartApp(EBOOK_URL, services);
    await screen.findByText(/Opening an e-book needs a connection/);
    await setOnline(services, true);
    expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
  });

  test('stays open when the connection is lost', async () => {
    const { services } = await openEbook();
    await setOnline(services, false);
    await pressButton('Next page');
    expect(getShownPageIndex()).toBe(PAGE_INDEXES.contents);
  });

  test('is locked without a subscription, and requests no content', async () => {
    const services = createEbookServices({ subscription: null });
    const beforeRequest = jest.fn();
    services.database.beforeRequest = beforeRequest;
    await renderApp(EBOOK_URL, services);
    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
    expect(beforeRequest.mock.calls.flat()).not.toContain(EBOOK_PATH);
  });

  test('locks when access ends', async () => {
    const { services } = await openEbook();
    act(() => services.database.set(getSubscriptionPath(TEST_UID), createExpiredSubscription()));
    await screen.findByRole('button', { name: 'See plans' });
    expect(screen.queryByTestId('web-view')).toBeNull();
  });
});

describe('turning pages', () => {
  test('a swipe updates the position without moving the page again', async () => {
    await openEbookAt(PAGE_INDEXES.contents);
    expect(screen.getByText('2 / 6')).toBeOnTheScreen();
    expect(listCommands('showPage')).toHaveLength(1);
  });

  test('the right arrow key inside the page opens the next one', async () => {
    await openEbook();
    const shortcutIndex = listCommands('setShortcuts').at(-1)?.codes.indexOf('ArrowRight');
    sendPageMessage({ type: 'pressShortcut', shortcutIndex });
    expect(getShownPageIndex()).toBe(PAGE_INDEXES.contents);
  });

  test('the contents sheet opens a page', async () => {
    await openEbook();
    await pressButton('Contents');
    await pressButton(/Word list/);
    expect(getShownPageIndex()).toBe(PAGE_INDEXES.wordList);
    expect(getPageHtml(PAGE_INDEXES.wordList)).toContain('Light a lantern.');
  });

  test("the system's back action closes the contents sheet and leaves the e-book open", async () => {
    await openEbook();
    await pressButton('Contents');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByText('Word list')).toBeNull();
    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  test('the page is remembered after a restart', async () => {
    const { services } = await openEbookAt(PAGE_INDEXES.quiz);
    await restartApp(EBOOK_URL, services);
    await loadFrame();
    expect(getShownPageIndex()).toBe(PAGE_INDEXES.quiz);
  });

  test('an article opens its lesson', async () => {
    const documents = { 'lessonContents/tea_one': createLessonContent() };
    await openEbookAt(PAGE_INDEXES.article, createEbookServices({ documents }));
    sendPageMessage({ type: 'openLesson', pageIndex: PAGE_INDEXES.article });
    expect(await screen.findByTestId('transcript')).toBeOnTheScreen();
  });

  test('the closing page opens the game', async () => {
    await openEbookAt(PAGE_INDEXES.closing);
    sendPageMessage({ type: 'openGame' });
    expect(await screen.findByRole('heading', { name: gamesDictionary.en.title })).toBeOnTheScreen();
  });
});

describe('words', () => {
  test('a tapped word is spoken in its dictionary form', async () => {
    await openEbookAt(PAGE_INDEXES.article);
    jest.mocked(Speech.speak).mockClear();
    selectWord(0);
    await waitFor(() => expect(Speech.speak).toHaveBeenCalledWith('lantern', expect.anything()));
  });

  test('a saved word keeps its sentence and its issue', async () => {
    const { services } = await openEbookAt(PAGE_INDEXES.article);
    selectWord(0);
    await pressButton('Save to review');
    await waitFor(() =>
      expect(services.database.list(`users/${TEST_UID}/reviewCards`)).toMatchObject([
        { sentence: { en: 'Lanterns rise.' }, source: { type: 'ebook', issueId: 'pingxi' } },
      ]),
    );
  });

  test('a word of the word list opens its card', async () => {
    await openEbookAt(PAGE_INDEXES.wordList);
    sendPageMessage({ type: 'selectListedWord', wordIndex: 0 });
    expect(screen.getByTestId('word-card')).toHaveTextContent(/天燈/);
  });

  test("a paragraph's words are listed in a sheet, where one can be saved", async () => {
    const { services } = await openEbookAt(PAGE_INDEXES.article);
    sendPageMessage({ type: 'listWords', pageIndex: PAGE_INDEXES.article, paragraphIndex: 0 });
    await pressButton(/^lantern/);
    await pressButton('Save to review');
    await waitFor(() =>
      expect(services.database.list(`users/${TEST_UID}/reviewCards`)).toMatchObject([
        { content: { term: 'lantern' }, sentence: { en: 'Lanterns rise.' } },
      ]),
    );
  });

  test('turning the page closes the card', async () => {
    await openEbookAt(PAGE_INDEXES.article);
    selectWord(0);
    swipeToPage(PAGE_INDEXES.quiz);
    expect(screen.queryByTestId('word-card')).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('the back button closes the card', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await openEbookAt(PAGE_INDEXES.article);
      selectWord(0);
      const [, handleBack] = addListener.mock.lastCall!;
      act(() => expect(handleBack({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true));
      expect(screen.queryByTestId('word-card')).toBeNull();
    });
  }
});

describe('quizzes', () => {
  test('a wrong answer shows the right one and the feedback', async () => {
    await openEbookAt(PAGE_INDEXES.quiz);
    answerQuestion(0);
    expect(getPageHtml(PAGE_INDEXES.quiz)).toMatch(/The answer is B[^]*請看第一句/);
  });

  test('only the first answer counts', async () => {
    await openEbookAt(PAGE_INDEXES.quiz);
    answerQuestion(1);
    answerQuestion(0);
    expect(getPageHtml(PAGE_INDEXES.quiz)).toContain('1 of 1 correct');
  });

  test('trying again clears the answers', async () => {
    await openEbookAt(PAGE_INDEXES.quiz);
    answerQuestion(0);
    sendPageMessage({ type: 'resetQuiz', pageIndex: PAGE_INDEXES.quiz });
    expect(getPageHtml(PAGE_INDEXES.quiz)).not.toContain('請看第一句');
  });
});

describe('reading options', () => {
  test('enlarge the text', async () => {
    await openEbook();
    const initialSize = parseFloat(getStyleVariables().rootFontSize!);
    await pressButton('Reading options');
    await pressButton('Larger text');
    expect(parseFloat(getStyleVariables().rootFontSize!)).toBeCloseTo(initialSize * 1.1);
  });

  test('switch the page to the dark theme', async () => {
    const { user } = await openEbook();
    await pressButton('Reading options');
    await user.press(screen.getByRole('tab', { name: 'Dark' }));
    expect(getStyleVariables()).toMatchObject(themes.dark.colors);
  });

  test('expand every translation', async () => {
    await openEbookAt(PAGE_INDEXES.article);
    await pressButton('Reading options');
    fireEvent(screen.getByLabelText('Show all translations'), 'valueChange', true);
    expect(getPageHtml(PAGE_INDEXES.article)).toContain('<details open>');
  });
});

describe('the web view', () => {
  test('messages with indexes outside the issue change nothing', async () => {
    await openEbookAt(PAGE_INDEXES.quiz);
    const html = getPageHtml(PAGE_INDEXES.quiz);
    swipeToPage(99);
    selectWord(3);
    answerQuestion(2);
    expect(screen.getByText('4 / 6')).toBeOnTheScreen();
    expect(screen.queryByTestId('word-card')).toBeNull();
    expect(getPageHtml(PAGE_INDEXES.quiz)).toBe(html);
  });

  test('loads no URL but its own document', async () => {
    await openEbook();
    const { originWhitelist, onShouldStartLoadWithRequest } = screen.getByTestId('web-view').props;
    const urls = ['about:blank', 'https://elsewhere.test/', 'file:///documents', 'moonread://settings'];
    expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual(['about:blank']);
    expect(originWhitelist).toEqual(['*']);
  });

  test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'restores the page after %s',
    async (event) => {
      await openEbookAt(PAGE_INDEXES.quiz);
      fireEvent(screen.getByTestId('web-view'), event);
      await loadFrame();
      expect(getShownPageIndex()).toBe(PAGE_INDEXES.quiz);
      expect(getPageHtml(PAGE_INDEXES.quiz)).toContain('What rises?');
    },
  );
});
