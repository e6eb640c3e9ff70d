import { act, screen, waitFor } from '@testing-library/react-native';

import { createExpiredSubscription } from '@/tests/support/accountFixtures';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createTestServices, type TestServicesOptions } from '@/tests/support/createTestServices';
import { createIssue, createProgressDocuments } from '@/tests/support/magazineFixtures';
import { renderApp, restartApp, setOnline } from '@/tests/support/renderApp';
import { setWindowSize } from '@/tests/support/setWindowSize';

const issue = createIssue();
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

function openHome({ documents, ...options }: TestServicesOptions = {}) {
  return renderApp(
    '/',
    createTestServices({ ...options, documents: { 'issues/pingxi': issue, ...documents } }),
  );
}

beforeEach(() => setWindowSize(390, 844));

it("shows this month's issue of the user's level", async () => {
  await openHome({
    documents: {
      'issues/older': createIssue({ id: 'older', month: '2020-01', title: 'Older' }),
      'issues/upper': createIssue({ id: 'upper', level: 'upper', title: 'Upper' }),
    },
  });

  expect(await findButton(/Lights Over Pingxi/)).toHaveTextContent(/This month · Intermediate/);
});

it('falls back to the latest issue when this month has none', async () => {
  await openHome({ documents: { 'issues/pingxi': createIssue({ month: '2020-01' }) } });

  expect(await findButton(/Lights Over Pingxi/)).toHaveTextContent(/Latest · Intermediate/);
});

it('says so when the level has no issue', async () => {
  await openHome({ profile: { level: 'beginner' } });

  expect(await screen.findByText('The first issue is on its way')).toBeOnTheScreen();
});

it('prompts a new user to start the first lesson', async () => {
  await openHome({ subscription: null });

  expect(await findButton(/Start your first lesson/)).toBeOnTheScreen();
});

it.each([
  ['a new user', null],
  ['an expired user', createExpiredSubscription()],
])('offers %s the preview', async (_name, subscription) => {
  await openHome({ subscription });

  expect(await findButton('Free preview')).toBeOnTheScreen();
});

it('offers a subscriber the lesson in progress', async () => {
  await openHome({ documents: createProgressDocuments(TEST_UID, issue, [1, 0.4]) });

  expect(await findButton('Resume lesson 2')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 lessons done')).toBeOnTheScreen();
});

it('names no lesson until the progress has loaded', async () => {
  const services = createTestServices({ documents: { 'issues/pingxi': issue } });
  services.database.beforeRequest = (path) =>
    path.endsWith('watchProgress') ? new Promise(() => undefined) : undefined;
  const listDocuments = jest.spyOn(services.database, 'listDocuments');

  await renderApp('/', services);

  const progressQuery = expect.objectContaining({ filters: [['issueId', '==', issue.id]] });
  await waitFor(() => expect(listDocuments).toHaveBeenCalledWith(progressQuery));
  expect(screen.queryByRole('button', { name: 'Start lesson 1' })).toBeNull();
});

it('lists only unfinished videos under Continue watching', async () => {
  await openHome({ documents: createProgressDocuments(TEST_UID, issue, [1, 0.4]) });

  expect(await findButton(/The Reunion Dinner/)).toHaveTextContent(/3 min left/);
  expect(screen.queryByText('A Wish in the Sky')).toBeNull();
});

it('renders from the cache, without a paywall, when the server never answers', async () => {
  const { services } = await openHome({ documents: createProgressDocuments(TEST_UID, issue, [0.4]) });
  await findButton('Resume lesson 1');
  await screen.findByText(/Smart plan/);
  await act(async () => services.setServerReachable(false));
  services.database.beforeRequest = () => new Promise(() => undefined);

  await restartApp('/', services);

  expect(await findButton('Resume lesson 1')).toBeOnTheScreen();
  expect(screen.getByText(/Smart plan/)).toBeOnTheScreen();
});

it('opens the current issue offline', async () => {
  const { user, services } = await openHome();
  const cover = await findButton('View issue');
  await setOnline(services, false);

  await user.press(cover);

  expect(await findButton(/Going Home by Rail/)).toBeOnTheScreen();
});

describe('on a tablet', () => {
  beforeEach(() => setWindowSize(1180, 820));

  it("lists the current issue's lessons", async () => {
    await openHome();

    expect(await findButton('Going Home by Rail, 5 min, Not started')).toBeOnTheScreen();
  });

  it('reads the content of the next lesson only', async () => {
    const services = createTestServices({ documents: { 'issues/pingxi': issue } });
    const getDocument = jest.spyOn(services.database, 'getDocument');
    await renderApp('/', services);
    await findButton('Start lesson 1');

    const lessonPaths = getDocument.mock.calls.flat().filter((path) => path.startsWith('lesson'));

    expect(lessonPaths).toEqual(['lessonContents/pingxi_1']);
  });
});
