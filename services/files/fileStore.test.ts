import { fakeFileSystem } from '@/tests/support/fakeFileSystem';

import { fileStore } from './fileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const DIRECTORY = 'downloads/learner';
const LOCAL_PATH = `${DIRECTORY}/issue_textbook.pdf`;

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
