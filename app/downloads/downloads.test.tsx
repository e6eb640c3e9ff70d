import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Sharing from 'expo-sharing';

import { DAY_MS } from '@/domain/time/duration';
import { createExpiredSubscription } from '@/tests/support/accountFixtures';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createTestServices, type TestServicesOptions } from '@/tests/support/createTestServices';
import { fakeFileSystem } from '@/tests/support/fakeFileSystem';
import { createIssue } from '@/tests/support/magazineFixtures';
import { renderApp, restartApp, setOnline } from '@/tests/support/renderApp';

jest.mock('@/services/logError');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
afterEach(() => jest.restoreAllMocks());

const issue = createIssue();
const VIEWER_PATH = `/downloads/${issue.id}_flashcard`;

const findTile = (status: string) =>
  screen.findByRole('button', { name: new RegExp(`^Flashcard PDF, ${status}`) });

function renderIssue(options?: TestServicesOptions) {
  return renderApp(
    `/issues/${issue.id}`,
    createTestServices({ ...options, documents: { [`issues/${issue.id}`]: issue } }),
  );
}

async function downloadFlashcards() {
  const app = await renderIssue();
  await app.user.press(await findTile('Download'));
  await findTile('Open');
  return app;
}

async function openFlashcards() {
  const app = await downloadFlashcards();
  await app.user.press(await findTile('Open'));
  return { ...app, pdf: await screen.findByTestId('pdf') };
}

describe('downloading', () => {
  test('progress is shown while the file arrives', async () => {
    fakeFileSystem.onDownloadHalfway = () => new Promise(() => undefined);
    const { user } = await renderIssue();

    await user.press(await findTile('Download'));

    expect(await screen.findByText('50')).toBeOnTheScreen();
  });

  test('canceling leaves no file', async () => {
    fakeFileSystem.onDownloadHalfway = () => new Promise(() => undefined);
    const { user } = await renderIssue();
    await user.press(await findTile('Download'));
    await screen.findByText('50');

    await user.press(await findTile('Downloading'));

    await findTile('Download ·');
    expect(fakeFileSystem.files.size).toBe(0);
  });

  test('a download restarts while its canceled request is still pending', async () => {
    const { user, services } = await renderIssue();
    let endFirstRequest = () => {};
    jest
      .spyOn(services.mediaStore, 'download')
      .mockImplementationOnce(() => new Promise((resolve) => (endFirstRequest = resolve)));
    await user.press(await findTile('Download ·'));
    await user.press(await findTile('Downloading'));

    await user.press(await findTile('Download ·'));
    await act(async () => endFirstRequest());

    await findTile('Open');
    expect(fakeFileSystem.files.size).toBe(1);
  });

  test('an interruption leaves no file', async () => {
    fakeFileSystem.onDownloadHalfway = () => Promise.reject(new Error('The connection was lost.'));
    const { user } = await renderIssue();

    await user.press(await findTile('Download'));

    await findTile('Failed');
    expect(fakeFileSystem.files.size).toBe(0);
  });

  test('a download that failed offline succeeds on Retry', async () => {
    const { user, services } = await renderIssue();
    const tile = await findTile('Download');
    await setOnline(services, false);
    await user.press(tile);
    await screen.findByText("You're offline");
    await setOnline(services, true);

    await user.press(await findTile('Failed'));

    expect(await findTile('Open')).toBeOnTheScreen();
  });

  test('less than twice the file size free is refused', async () => {
    fakeFileSystem.freeBytes = 2 * issue.flashcardPdfBytes - 1;
    const { user } = await renderIssue();

    await user.press(await findTile('Download'));

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  });

  test('a disk that fills during the download is named as the cause', async () => {
    fakeFileSystem.onDownloadHalfway = async () => {
      fakeFileSystem.freeBytes = 0;
      throw new Error('The write failed.');
    };
    const { user } = await renderIssue();

    await user.press(await findTile('Download'));

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  });

  test('an expired user is led to the plans', async () => {
    const { user } = await renderIssue({ subscription: createExpiredSubscription() });

    await user.press(await findTile('Subscribers only'));

    expect(await screen.findByRole('radio', { name: /Smart/ })).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('reopens on the last page', async () => {
    const { pdf, services } = await openFlashcards();
    fireEvent(pdf, 'pageChanged', 3, 8);
    await screen.findByText('Page 3 of 8');

    await restartApp(VIEWER_PATH, services);

    expect(await screen.findByTestId('pdf')).toHaveProp('page', 3);
  });

  test('zooms in', async () => {
    const { user } = await openFlashcards();

    await user.press(screen.getByRole('button', { name: 'Zoom in' }));

    expect(screen.getByTestId('pdf')).toHaveProp('scale', 1.5);
  });

  test('shares the file under a readable name', async () => {
    const { user } = await openFlashcards();

    await user.press(screen.getByRole('button', { name: 'Share' }));

    expect(Sharing.shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/Moonread-.*-flashcard\.pdf$/),
      expect.anything(),
    );
  });

  test('opens the file after an update has moved the document directory', async () => {
    const { services } = await downloadFlashcards();
    fakeFileSystem.documentDirectory = 'file:///moved';
    fakeFileSystem.files = new Map(
      [...fakeFileSystem.files].map(([uri, content]) => [uri.replace('documents', 'moved'), content]),
    );

    await restartApp(VIEWER_PATH, services);

    expect((await screen.findByTestId('pdf')).props.source.uri).toMatch(/^file:\/\/\/moved\//);
  });

  test('offers Share and Download again when the renderer fails', async () => {
    const { pdf } = await openFlashcards();

    fireEvent(pdf, 'error', new Error('The file is damaged.'));

    expect(await screen.findByRole('button', { name: 'Download again' })).toBeOnTheScreen();
    expect(screen.getByText('Share')).toBeOnTheScreen();
  });

  test('shows the file again after Download again', async () => {
    const { pdf, user } = await openFlashcards();
    fireEvent(pdf, 'error', new Error('The file is damaged.'));

    await user.press(await screen.findByRole('button', { name: 'Download again' }));

    expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
  });

  test("Download again fetches the issue's current PDF", async () => {
    const { services } = await downloadFlashcards();
    const flashcardPdfKey = 'content/issues/pingxi/corrected.pdf';
    services.database.set(`issues/${issue.id}`, { ...issue, flashcardPdfKey });
    fakeFileSystem.files.clear();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
    const { user } = await restartApp(VIEWER_PATH, services);

    await user.press(await screen.findByRole('button', { name: 'Download again', disabled: false }));

    await screen.findByTestId('pdf');
    expect([...fakeFileSystem.files.values()]).toEqual([expect.stringContaining('corrected.pdf')]);
  });

  test('is locked once access has ended, and the file stays', async () => {
    const { services } = await openFlashcards();

    await act(async () => services.database.set(`subscriptions/${TEST_UID}`, createExpiredSubscription()));

    expect(await screen.findByText('Subscribe to unlock')).toBeOnTheScreen();
    expect(fakeFileSystem.files.size).toBe(1);
  });
});

describe('offline verification', () => {
  async function restartOffline(elapsedDayCount: number) {
    const { services } = await downloadFlashcards();
    await setOnline(services, false);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + elapsedDayCount * DAY_MS);
    return restartApp(VIEWER_PATH, services);
  }

  test('the file opens after six days offline', async () => {
    await restartOffline(6);

    expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
  });

  test('after eight days it opens only once the device is online', async () => {
    const { services } = await restartOffline(8);
    await screen.findByText('Go online to verify your subscription');

    await setOnline(services, true);

    expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
  });
});

test('Delete all downloads removes the files', async () => {
  const { services } = await downloadFlashcards();
  const { user } = await restartApp('/downloads', services);

  await user.press(await screen.findByRole('button', { name: 'Delete all downloads' }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  await screen.findByText('No downloads yet');
  expect(fakeFileSystem.files.size).toBe(0);
});
