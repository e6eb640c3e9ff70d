import { publishContentDirectory } from '@/functions/src/content/directory/publishContentDirectory';
import { readContentDirectory } from '@/functions/src/content/directory/readContentDirectory';

import { writeContentDirectory, type FixtureFiles } from './contentFixtures';
import { setUpBackend } from './setUpBackend';

/** `setUpBackend`, with no content at the start of each test and a way to publish fixture files. */
export function setUpPublishing() {
  const backend = setUpBackend();
  const { firestore, objectStorage } = backend.dependencies;

  beforeEach(async () => {
    const collections = await firestore.listCollections();
    await Promise.all(collections.map((collection) => firestore.recursiveDelete(collection)));
    await objectStorage.deletePrefix('content/issues/');
    await objectStorage.deletePrefix('content/themeVideos/');
  });

  async function publishFiles(files: FixtureFiles) {
    const directory = await readContentDirectory(writeContentDirectory(backend.mediaDirectory, files));
    return publishContentDirectory(directory, { firestore, objectStorage, now: backend.getNow() });
  }

  return { ...backend, publishFiles };
}
