import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { AppError } from '@/domain/AppError';
import { gradeEssayCallable } from '@/domain/writing/essay';
import { restartApp, setAppState, setOnline } from '@/tests/support/renderApp';
import { CARDS_PATH, ESSAYS_PATH, createUsage, findButton, renderTutor } from '@/tests/support/renderTutor';
import { setWindowSize } from '@/tests/support/setWindowSize';
import { createEssay, createGradedEssay, ESSAY_WITH_TENSE_ERROR } from '@/tests/support/writingFixtures';

jest.mock('@/services/logError');

beforeEach(() => setWindowSize(390, 844));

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
