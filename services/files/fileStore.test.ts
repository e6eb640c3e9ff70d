import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { fakeFileSystem } from '@/tests/support/fakeFileSystem';

import { fileStore } from './fileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const DIRECTORY = 'downloads/learner';
const LOCAL_PATH = `${DIRECTORY}/issue_textbook.pdf`;

function downloadFile(): Promise<void> {
  const { signal } = new AbortController();
  return fileStore.downloadFile({
    url: 'https://media.test/1',
    localPath: LOCAL_PATH,
    signal,
    onProgress() {},
  });
}

beforeEach(async () => {
  fakeFileSystem.files.set(`${fakeFileSystem.documentDirectory}/${LOCAL_PATH}`, 'pdf');
  await fileStore.shareFile(LOCAL_PATH, 'Textbook.pdf');
});

test('deleting a file also deletes its shared copy', async () => {
  await fileStore.deleteFile(LOCAL_PATH);

  expect([...fakeFileSystem.files.keys()]).toEqual([]);
});

test('deleting a directory also deletes the shared copies of its files', async () => {
  await fileStore.deleteDirectory(DIRECTORY);

  expect([...fakeFileSystem.files.keys()]).toEqual([]);
});

test("a download's directory is excluded from the backup on iOS only", async () => {
  await downloadFile();

  const expectedCalls = Platform.OS === 'ios' ? [[`/documents/${DIRECTORY}`]] : [];
  expect(jest.mocked(ReactNativeBlobUtil.ios.excludeFromBackupKey).mock.calls).toEqual(expectedCalls);
});

test.each([
  ['Unable to download a file: response has status 503', 'unknown'],
  ['The Internet connection appears to be offline.', 'offline'],
])('the native error "%s" has the code %s', async (message, code) => {
  fakeFileSystem.onDownloadHalfway = () => Promise.reject(new Error(message));

  await expect(downloadFile()).rejects.toMatchObject({ code });
});
