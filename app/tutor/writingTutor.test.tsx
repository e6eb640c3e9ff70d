import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { AppError } from '@/domain/AppError';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { getAiUsagePath } from '@/domain/tutor/aiUsage';
import { gradeEssayCallable } from '@/domain/writing/essay';
import { gradeTranslationCallable } from '@/domain/writing/translationAttempt';
import { createProfile, createSubscription } from '@/tests/support/accountFixtures';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createTestServices, type TestServicesOptions } from '@/tests/support/createTestServices';
import { renderApp, restartApp, setAppState, setOnline } from '@/tests/support/renderApp';
import { setWindowSize } from '@/tests/support/setWindowSize';
import {
  createEssay,
  createGradedEssay,
  createTranslationAttempt,
  ESSAY_WITH_TENSE_ERROR,
  essayPrompt,
  translationPrompt,
} from '@/tests/support/writingFixtures';

jest.mock('@/services/logError');

const ESSAYS_PATH = `users/${TEST_UID}/essays`;
const CARDS_PATH = `users/${TEST_UID}/reviewCards`;
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

function renderTutor(
  path: string,
  documents: Record<string, object> = {},
  options: TestServicesOptions = {},
) {
  const prompts = { 'tutorPrompts/market': translationPrompt, 'tutorPrompts/trip': essayPrompt };
  const services = createTestServices({
    subscription: createSubscription({ plan: 'value' }),
    ...options,
    documents: { ...prompts, ...documents },
  });
  return renderApp(path, services);
}

const createUsage = (count: number) => ({ [getAiUsagePath(TEST_UID, getTaipeiDate(Date.now()))]: { count } });

beforeEach(() => setWindowSize(390, 844));

describe('the hub', () => {
  test('shows the requests left and recent work', async () => {
    await renderTutor('/tutor', { ...createUsage(3), [`${ESSAYS_PATH}/essay`]: createGradedEssay() });

    expect(await screen.findByText('17 left today')).toBeOnTheScreen();
    expect(await screen.findByText('Band 4')).toBeOnTheScreen();
  });

  test('leads a user without access to the plans', async () => {
    const { user } = await renderTutor('/tutor', {}, { subscription: null });

    await user.press(await findButton(/^Translate.*Locked/));

    expect(await screen.findByRole('radio', { name: /Smart/ })).toBeOnTheScreen();
  });

  test('leaves a blank draft out of recent work', async () => {
    await renderTutor('/tutor', { [`${ESSAYS_PATH}/essay`]: createEssay({ text: '' }) });

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  test('a point of grammar opens a sentence that trains it', async () => {
    const articlePrompt = {
      ...translationPrompt,
      id: 'umbrella',
      focus: 'article',
      sourceZh: '我需要一把傘。',
    };
    const { user } = await renderTutor('/tutor', { 'tutorPrompts/umbrella': articlePrompt });

    await user.press(await findButton('Article'));

    expect(await screen.findByText('我需要一把傘。')).toBeOnTheScreen();
  });

  test("Home's suggestion names a recurring error", async () => {
    await renderTutor('/', {
      [`users/${TEST_UID}`]: { ...createProfile(), recentErrorCategories: ['article', 'article'] },
    });

    expect(await screen.findByText('Work on your most frequent error: Article')).toBeOnTheScreen();
  });
});

describe('Translate', () => {
  async function typeTranslation(text = 'We go to the night market yesterday.', documents = {}) {
    const app = await renderTutor('/translate', documents);
    const grade = app.services.handleCallable(gradeTranslationCallable, ({ attemptId }) =>
      createTranslationAttempt({ id: attemptId }),
    );
    const field = await screen.findByLabelText('Your translation');
    fireEvent.changeText(field, text);
    return { ...app, grade, field };
  }

  test('the result has the corrected sentence, the reason, the model answer and the tips', async () => {
    const { user } = await typeTranslation();

    await user.press(await findButton('Check'));

    expect(await screen.findByLabelText('We went to the night market yesterday.')).toBeOnTheScreen();
    for (const text of ['The past needs "went".', 'We visited the night market yesterday.', '夜市']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a tip has its usage note and says that the answer used it', async () => {
    const { user } = await typeTranslation();

    await user.press(await findButton('Check'));

    expect(await screen.findByTestId('word-card')).toHaveTextContent(/at the night market。.*You used this/);
  });

  test.each(['Back', 'Skip'])('%s asks before it discards an unsent answer', async (buttonName) => {
    const { user, field } = await typeTranslation('We went');

    await user.press(await findButton(buttonName));
    await user.press(await findButton('Keep writing'));

    expect(field).toHaveDisplayValue('We went');
  });

  test('a corrected sentence joins the review queue', async () => {
    const { user, services } = await typeTranslation();

    await user.press(await findButton('Check'));

    await waitFor(() =>
      expect(services.database.list(CARDS_PATH)).toMatchObject([{ content: { kind: 'correction' } }]),
    );
  });

  test('a second try after a timeout reuses the request id', async () => {
    const { user, grade } = await typeTranslation();
    grade.mockRejectedValueOnce(new AppError('timeout', 'No response.'));
    await user.press(await findButton('Check'));
    await screen.findByText(/took too long/);

    await user.press(await findButton('Check'));

    await waitFor(() => expect(grade.mock.calls[1]).toEqual(grade.mock.calls[0]));
  });

  test('at the daily limit nothing can be sent', async () => {
    await typeTranslation(undefined, createUsage(20));

    await screen.findByText('Daily AI limit reached, resets at midnight');
    expect(await findButton('Check')).toBeDisabled();
  });

  test('text over the limit is kept whole and cannot be sent', async () => {
    const text = `${'a'.repeat(299)}ㄋㄧˇ`;
    const { field } = await typeTranslation(text);

    expect(field).toHaveDisplayValue(text);
    expect(await findButton('Check')).toBeDisabled();
  });

  test('Enter, which confirms a Zhuyin composition, submits nothing', async () => {
    const { field, grade } = await typeTranslation();

    fireEvent(field, 'submitEditing');

    await findButton('Check');
    expect(grade).not.toHaveBeenCalled();
  });

  test('the offline message goes away on reconnect', async () => {
    const { services } = await typeTranslation();
    await setOnline(services, false);
    await screen.findByText("You're offline");

    await setOnline(services, true);

    expect(await findButton('Check')).toBeEnabled();
  });
});

describe('Essay', () => {
  const renderEssay = (essay = createEssay(), documents = {}) =>
    renderTutor('/essays/essay', { [`${ESSAYS_PATH}/essay`]: essay, ...documents });

  test('80 words show 80/120 and cannot be submitted', async () => {
    const { user } = await renderTutor('/essays');
    await user.press(await findButton(/A Trip I Remember/));

    fireEvent.changeText(await screen.findByLabelText('Your essay'), 'word '.repeat(80));

    expect(screen.getByText('80/120')).toBeOnTheScreen();
    expect(await findButton('Submit')).toBeDisabled();
  });

  test('a title over the limit is kept whole and cannot be submitted', async () => {
    await renderEssay();
    const title = `${'a'.repeat(119)}ㄋㄧˇ`;

    fireEvent.changeText(await screen.findByLabelText('Title (optional)'), title);

    expect(screen.getByLabelText('Title (optional)')).toHaveDisplayValue(title);
    expect(await findButton('Submit')).toBeDisabled();
  });

  test('the keyboard leaves only the text, its counter and Done', async () => {
    await renderEssay();
    fireEvent(await screen.findByLabelText('Your essay'), 'focus');

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } }));

    expect(screen.getAllByRole('button', { name: /Done|Submit/ })).toEqual([await findButton('Done')]);
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  });

  test('on a wide screen a revision has the previous errors beside it', async () => {
    setWindowSize(1440, 900);

    await renderEssay(createEssay({ previousEssayId: 'previous' }), {
      [`${ESSAYS_PATH}/previous`]: createGradedEssay({ id: 'previous' }),
    });

    expect(await screen.findByText('The past needs "hired".')).toBeOnTheScreen();
  });

  test('a draft typed offline survives a kill in the background and syncs', async () => {
    const { services } = await renderEssay();
    const field = await screen.findByLabelText('Your essay');
    await setOnline(services, false);
    fireEvent.changeText(field, 'Typed on the train.');
    await setAppState('background');

    await restartApp('/essays/essay', services);
    await screen.findByDisplayValue('Typed on the train.');
    await setOnline(services, true);

    await waitFor(() =>
      expect(services.database.get(`${ESSAYS_PATH}/essay`)).toMatchObject({ text: 'Typed on the train.' }),
    );
  });

  test('an offline edit of an essay that another device has submitted becomes a revision', async () => {
    const { services } = await renderEssay();
    const field = await screen.findByLabelText('Your essay');
    await setOnline(services, false);
    fireEvent.changeText(field, 'Typed on the train.');
    await setAppState('background');
    services.database.set(`${ESSAYS_PATH}/essay`, createGradedEssay());
    jest
      .spyOn(services.database, 'sendWrite')
      .mockRejectedValueOnce(new AppError('accessDenied', 'Refused.'));

    await setOnline(services, true);

    await waitFor(() =>
      expect(services.database.list(ESSAYS_PATH)).toContainEqual(
        expect.objectContaining({ text: 'Typed on the train.', previousEssayId: 'essay' }),
      ),
    );
  });

  test('leaving at once saves the last keystrokes', async () => {
    const { services } = await renderEssay();
    fireEvent.changeText(await screen.findByLabelText('Your essay'), 'Just typed.');

    fireEvent.press(await findButton('Back'));

    await waitFor(() =>
      expect(services.database.get(`${ESSAYS_PATH}/essay`)).toMatchObject({ text: 'Just typed.' }),
    );
  });

  test('after a timeout, Retry grades the kept text', async () => {
    const { user, services } = await renderEssay();
    const grade = services.handleCallable(gradeEssayCallable, ({ draft }) => createGradedEssay(draft));
    grade.mockRejectedValueOnce(new AppError('timeout', 'No response.'));
    await user.press(await findButton('Submit'));

    await user.press(await findButton('Retry'));

    expect(await screen.findByLabelText('Band 4 of 6')).toBeOnTheScreen();
  });

  test('an abandoned grading can be retried at the daily limit', async () => {
    await renderEssay(
      createEssay({ status: 'grading', gradingDeadlineAt: 1, quotaDate: '2027-01-10' }),
      createUsage(20),
    );

    await screen.findByText('0 left today');
    expect(await findButton('Retry')).toBeEnabled();
  });

  test('a mark opens its fix and reason', async () => {
    const { user } = await renderEssay(createGradedEssay());

    await user.press(await findButton('rented'));

    expect(screen.getByText('The past needs "hired".')).toBeOnTheScreen();
  });

  test('Previous mark wraps around to the last', async () => {
    const { user } = await renderEssay(createGradedEssay());

    await user.press(await findButton('Previous mark'));

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  test('an upgrade marked among the errors opens its own tab', async () => {
    const essay = createGradedEssay();
    const start = ESSAY_WITH_TENSE_ERROR.indexOf('very big');
    const reason = { 'zh-TW': '更精準。', en: 'More precise.' };
    essay.feedback?.vocab.push({
      span: { start, end: start + 8 },
      original: 'very big',
      suggestions: ['huge'],
      reason,
    });
    const { user } = await renderEssay(essay);

    await user.press(await findButton('very big'));

    expect(screen.getByRole('tab', { name: 'Upgrades 1' })).toBeSelected();
  });

  test('a wide screen lists every error beside the essay', async () => {
    setWindowSize(1440, 900);

    await renderEssay(createGradedEssay());

    expect(await screen.findAllByText(/^The past needs/)).toHaveLength(2);
  });

  test('Add to review queues each corrected sentence', async () => {
    const { user, services } = await renderEssay(createGradedEssay());

    await user.press(await findButton('Add to review'));

    await waitFor(() => expect(services.database.list(CARDS_PATH)).toHaveLength(2));
  });

  test('a revision shows the change from the previous version', async () => {
    const { user, services } = await renderEssay(createGradedEssay());
    services.handleCallable(gradeEssayCallable, ({ essayId, draft }) => {
      const revision = createGradedEssay({ ...draft, id: essayId, band: 5, updatedAt: Date.now() });
      services.database.set(`${ESSAYS_PATH}/${essayId}`, revision);
      return revision;
    });
    await user.press(await findButton('Revise'));

    await user.press(await findButton('Submit'));

    expect(await screen.findByText(/band 4 → 5/)).toBeOnTheScreen();
  });
});
