import { screen } from '@testing-library/react-native';

import { AppError } from '@/domain/AppError';
import { createErrorReportCallable } from '@/domain/reports/errorReport';
import { createLessonServices, LESSON_URL } from '@/tests/support/openLesson';
import { renderApp } from '@/tests/support/renderApp';

async function fillReport(comment: string, respond: () => Record<string, never> = () => ({})) {
  const services = createLessonServices();
  const createErrorReport = services.handleCallable(createErrorReportCallable, respond);
  const { user } = await renderApp(LESSON_URL, services);
  await user.press(await screen.findByRole('button', { name: 'Report a mistake' }));
  await user.press(screen.getByRole('radio', { name: /A wrong translation/ }));
  await user.paste(screen.getByLabelText('Details (optional)'), comment);
  const pressButton = (name: string) => user.press(screen.getAllByRole('button', { name }).at(-1)!);
  return { createErrorReport, pressButton };
}

test('sends the reason and the comment with what was on the screen', async () => {
  const { createErrorReport, pressButton } = await fillReport('翻錯了');
  await pressButton('Send report');
  expect(await screen.findByText(/Thank you!/)).toBeOnTheScreen();
  expect(createErrorReport.mock.calls[0]?.[0]).toMatchObject({
    reason: 'translation',
    comment: '翻錯了',
    target: { type: 'lesson' },
  });
});

test('keeps the comment when the daily limit refuses the report', async () => {
  const { pressButton } = await fillReport('翻錯了', () => {
    throw new AppError('rateLimited', 'The daily limit is reached.');
  });
  await pressButton('Send report');
  expect(await screen.findByText(/today's report limit/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('翻錯了')).toBeOnTheScreen();
});

test('does not send a comment that is too long', async () => {
  await fillReport('字'.repeat(501));
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('asks before it discards a comment', async () => {
  const { pressButton } = await fillReport('翻錯了');
  await pressButton('Close');
  expect(await screen.findByText('Discard this report?')).toBeOnTheScreen();
});
