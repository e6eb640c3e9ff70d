import { fileStore } from './fileStore.web';

jest.mock('idb-keyval', () => ({ createStore: jest.fn() }));

function downloadFile(): Promise<void> {
  const { signal } = new AbortController();
  return fileStore.downloadFile({
    url: 'https://media.test/1',
    localPath: 'downloads/learner/issue_textbook.pdf',
    signal,
    onProgress() {},
  });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [true, 'unknown'],
  [false, 'offline'],
])('a failed fetch while navigator.onLine is %s has the code %s', async (onLine, code) => {
  Object.defineProperty(globalThis, 'navigator', { value: { onLine }, configurable: true });
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Failed to fetch'));

  await expect(downloadFile()).rejects.toMatchObject({ code });
});
