import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { AppError } from '@/domain/AppError';
import { createExpiredSubscription } from '@/tests/support/accountFixtures';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createTestServices, type TestServicesOptions } from '@/tests/support/createTestServices';
import { createIssue, createProgressDocuments } from '@/tests/support/magazineFixtures';
import { renderApp, setOnline } from '@/tests/support/renderApp';
import { setWindowSize } from '@/tests/support/setWindowSize';

const issue = createIssue();
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

function createServices({ documents, ...options }: TestServicesOptions = {}) {
  return createTestServices({ ...options, documents: { 'issues/pingxi': issue, ...documents } });
}

beforeEach(() => setWindowSize(390, 844));

describe('library', () => {
  it("lists the issues of the user's level, newest first", async () => {
    const documents = { 'issues/old': createIssue({ id: 'old', title: 'Turtles', month: '2020-12' }) };
    await renderApp('/magazines', createServices({ documents }));

    const tiles = await screen.findAllByRole('button', { name: /lessons done$/ });

    expect(tiles).toHaveLength(2);
    expect(tiles[1]).toHaveAccessibleName('Turtles, December 2020, 0 of 3 lessons done');
  });

  it('features the newest issue above the back issues on a tablet', async () => {
    setWindowSize(820, 1180);
    const documents = { 'issues/old': createIssue({ id: 'old', title: 'Turtles', month: '2020-12' }) };
    await renderApp('/magazines', createServices({ documents }));

    expect(await findButton(/Lights Over Pingxi/)).toHaveTextContent(/This month/);
    expect(screen.getByRole('button', { name: /^Turtles, December 2020/ })).toBeOnTheScreen();
  });

  it('switches level', async () => {
    const documents = {
      'issues/tea': createIssue({ id: 'tea', title: 'A Cup of Taiwan', level: 'beginner' }),
    };
    const { user } = await renderApp('/magazines', createServices({ documents }));

    await user.press(await screen.findByRole('tab', { name: 'Beginner' }));

    expect(await findButton(/^A Cup of Taiwan/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Lights Over Pingxi/ })).toBeNull();
  });

  it('marks a finished issue', async () => {
    setWindowSize(820, 1180);
    const backIssue = createIssue({ id: 'old', month: '2020-12' });
    const documents = { 'issues/old': backIssue, ...createProgressDocuments(TEST_UID, backIssue, [1, 1, 1]) };
    await renderApp('/magazines', createServices({ documents }));

    expect(await findButton(/3 of 3 lessons done/)).toHaveTextContent(/Done/);
  });

  it('loads older issues at the end of the list', async () => {
    const backIssues = Array.from({ length: 14 }, (_, index) =>
      createIssue({ id: `old${index}`, month: `${2000 + index}-01` }),
    );
    const documents = Object.fromEntries(
      backIssues.map((backIssue) => [`issues/${backIssue.id}`, backIssue]),
    );
    await renderApp('/magazines', createServices({ documents }));
    await findButton(/January 2013/);
    const getList = () => screen.UNSAFE_getByType(FlatList);
    expect(getList().props.data).toHaveLength(12);

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(15));
  });

  it('shows the offline state for a level that was never loaded, until the connection returns', async () => {
    const { user, services } = await renderApp('/magazines', createServices());
    await findButton(/^Lights Over Pingxi/);
    await setOnline(services, false);

    await user.press(screen.getByRole('tab', { name: 'Upper' }));
    await screen.findByRole('heading', { name: "You're offline" });
    await setOnline(services, true);

    expect(await screen.findByText('The first issue is on its way')).toBeOnTheScreen();
  });
});

describe('issue', () => {
  it('summarizes the issue', async () => {
    await renderApp('/issues/pingxi', createServices());

    expect(await screen.findByText('3 lessons · 48 words · 15 min')).toBeOnTheScreen();
  });

  it.each([
    ['phone', 390, 844],
    ['tablet', 820, 1180],
  ])('offers the lesson in progress on a %s', async (_device, width, height) => {
    setWindowSize(width, height);
    const documents = createProgressDocuments(TEST_UID, issue, [1, 0.5]);
    await renderApp('/issues/pingxi', createServices({ documents }));

    expect(await findButton('Resume lesson 2')).toBeOnTheScreen();
  });

  it("shows a subscriber each lesson's state", async () => {
    await renderApp(
      '/issues/pingxi',
      createServices({ documents: createProgressDocuments(TEST_UID, issue, [1, 0.5]) }),
    );

    expect(await findButton('A Wish in the Sky, 5 min, Completed')).toBeOnTheScreen();
    expect(await findButton('The Reunion Dinner, 5 min, In progress')).toBeOnTheScreen();
    expect(await findButton('Going Home by Rail, 5 min, Not started')).toBeOnTheScreen();
  });

  it.each([
    ['a new user', null],
    ['an expired user', createExpiredSubscription()],
  ])('locks all but the preview for %s', async (_name, subscription) => {
    await renderApp('/issues/pingxi', createServices({ subscription }));

    expect(await findButton('A Wish in the Sky, 5 min, Preview')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /5 min, Locked$/ })).toHaveLength(2);
  });

  it('leads from a locked lesson to a paywall that names it', async () => {
    const { user } = await renderApp('/issues/pingxi', createServices({ subscription: null }));

    await user.press(await findButton('The Reunion Dinner, 5 min, Locked'));

    expect(await screen.findByRole('heading', { name: 'Watch the full lesson' })).toBeOnTheScreen();
  });

  it.each(['missing', 'a%2Fb'])('says that the issue "%s" was not found', async (issueId) => {
    await renderApp(`/issues/${issueId}`, createServices());

    expect(await screen.findByText(/We couldn't find this/)).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const services = createServices();
    services.database.beforeRequest = (path) => {
      if (path === 'issues/pingxi') throw new AppError('unknown', 'The server failed.');
    };
    const { user } = await renderApp('/issues/pingxi', services);
    const retryButton = await findButton('Retry');
    services.database.beforeRequest = () => undefined;

    await user.press(retryButton);

    expect(await screen.findByRole('heading', { name: 'Lights Over Pingxi' })).toBeOnTheScreen();
  });
});
