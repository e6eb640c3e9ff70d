import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { deleteRecordsCallable } from '@/domain/user/deletionCallables';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createTestServices } from '@/tests/support/createTestServices';
import { createIssue, createProgressDocuments } from '@/tests/support/magazineFixtures';
import { renderApp, restartApp, setOnline } from '@/tests/support/renderApp';
import { setWindowSize } from '@/tests/support/setWindowSize';
import { createStudyDayDocuments } from '@/tests/support/studyFixtures';

jest.mock('@/services/logError');

const RECORDS_PATH = `users/${TEST_UID}/watchProgress`;
const issue = createIssue();
const lessonDocuments = createProgressDocuments(TEST_UID, issue, [1, 0.5]);

function renderProgress(documents: Record<string, object> = lessonDocuments) {
  return renderApp('/progress', createTestServices({ documents }));
}

function createStudyDay(deviceId: string, studySec: number) {
  const date = getTaipeiDate(Date.now());
  return {
    [`users/${TEST_UID}/studyDays/${date}_${deviceId}`]: {
      date,
      deviceId,
      studySec,
      streakDayCount: 12,
      updatedAt: 1,
    },
  };
}

function createLessonRecords(recordCount: number, fraction: number) {
  const lessons = Array.from({ length: recordCount }, (_, index) => ({
    ...issue.lessons[0]!,
    id: `lesson-${index}`,
  }));
  return createProgressDocuments(TEST_UID, { ...issue, lessons }, Array(recordCount).fill(fraction));
}

test("the week's minutes are summed over devices", async () => {
  await renderProgress({ ...createStudyDay('phone', 600), ...createStudyDay('tablet', 420) });

  expect(await screen.findByLabelText(/, 17 minutes$/)).toBeOnTheScreen();
});

test('the streak is shown', async () => {
  await renderProgress(createStudyDay('phone', 600));

  expect(await screen.findByText('12-day streak')).toBeOnTheScreen();
});

test("a tablet's calendar counts the days of study", async () => {
  setWindowSize(1180, 820);
  await renderProgress(createStudyDayDocuments(TEST_UID));

  expect(await screen.findByLabelText('Last 5 weeks: 19 days of study')).toBeOnTheScreen();
});

test('an empty history leads to the tab where its records are made', async () => {
  const { user } = await renderApp('/progress?collection=testAttempts');

  await user.press(await screen.findByRole('button', { name: 'Browse exams' }));

  expect(await screen.findByRole('tab', { name: 'Exams', selected: true })).toBeOnTheScreen();
});

test('only completed lessons are counted', async () => {
  await renderProgress();

  expect(await screen.findByLabelText('Lessons done: 1')).toBeOnTheScreen();
});

test('a total above 1,000 is exact', async () => {
  await renderProgress(createLessonRecords(1234, 1));

  expect(await screen.findByLabelText('Lessons done: 1,234')).toBeOnTheScreen();
});

test('a new user is told where records come from', async () => {
  await renderProgress({});

  expect(await screen.findByText('No lessons watched yet')).toBeOnTheScreen();
});

test('the history loads its next page at the end of the list', async () => {
  await renderProgress(createLessonRecords(25, 0.5));
  const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1)!;
  await waitFor(() => expect(getList().props.data).toHaveLength(20));

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(25));
});

test('a record deleted offline stays deleted after a restart and syncs on reconnect', async () => {
  const { user, services } = await renderProgress();
  const deleteButton = await screen.findByRole('button', { name: 'Delete The Reunion Dinner' });
  await setOnline(services, false);
  await user.press(deleteButton);
  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  await restartApp('/progress', services);
  await screen.findByText("1 change will sync when you're online.");
  expect(screen.queryByRole('button', { name: 'Delete The Reunion Dinner' })).toBeNull();

  await setOnline(services, true);
  await waitFor(() => expect(services.database.list(RECORDS_PATH)).toHaveLength(1));
});

test('a record deleted on another device disappears on refresh', async () => {
  const { services } = await renderProgress();
  await screen.findByRole('button', { name: 'Delete The Reunion Dinner' });
  services.database.set(`${RECORDS_PATH}/${issue.lessons[1]!.id}`, null);

  await act(async () => screen.UNSAFE_getAllByType(FlatList).at(-1)!.props.onRefresh());

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Delete The Reunion Dinner' })).toBeNull());
});

test('all records of a kind are deleted together', async () => {
  const { user, services } = await renderProgress();
  services.handleCallable(deleteRecordsCallable, () => {
    Object.keys(lessonDocuments).forEach((path) => services.database.set(path, null));
    return { deletedAt: Date.now() };
  });

  await user.press(await screen.findByRole('button', { name: 'Manage records' }));
  await user.press(screen.getByRole('button', { name: 'Delete all: Lessons' }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(
    await screen.findByText('No lessons watched yet', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
