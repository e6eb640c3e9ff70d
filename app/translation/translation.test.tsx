import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/domain/AppError';
import { gradeTranslationCallable } from '@/domain/writing/translationAttempt';
import { setOnline } from '@/tests/support/renderApp';
import { CARDS_PATH, createUsage, findButton, renderTutor } from '@/tests/support/renderTutor';
import { setWindowSize } from '@/tests/support/setWindowSize';
import { createTranslationAttempt } from '@/tests/support/writingFixtures';

jest.mock('@/services/logError');

beforeEach(() => setWindowSize(390, 844));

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
