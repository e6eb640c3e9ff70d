import { utimesSync } from 'node:fs';
import path from 'node:path';

import { DAY_MS } from '@/domain/time/duration';
import { REPLACED_FILE_RETENTION_MS } from '@/functions/src/content/deleteReplacedFiles';
import { createItemFiles, createMp4, createThemeVideoJson } from '@/tests/support/contentFixtures';
import { setUpPublishing } from '@/tests/support/setUpPublishing';

const backend = setUpPublishing();
const { objectStorage } = backend.dependencies;

const advanceClock = (durationMs: number) => backend.setNow(backend.getNow() + durationMs);
const isStored = async (key: unknown) => (await objectStorage.getObjectSize(String(key))) !== null;

/** Publishes a day later than the real time, which is what the files are stamped with. */
async function publishVideo(fileOverrides = {}) {
  advanceClock(DAY_MS);
  await backend.publishFiles(createItemFiles('themeVideos/tea', createThemeVideoJson(), fileOverrides));
  return backend.readDocument('themeVideoContents/tea');
}

async function runAfter(durationMs: number) {
  advanceClock(durationMs);
  await backend.runScheduled(backend.functions.deleteReplacedFiles);
}

it('deletes a replaced video and keeps its replacement', async () => {
  const oldVideo = await publishVideo();
  const newVideo = await publishVideo({ 'video.mp4': createMp4(91) });

  await runAfter(REPLACED_FILE_RETENTION_MS);

  expect([await isStored(oldVideo?.videoKey), await isStored(newVideo?.videoKey)]).toEqual([false, true]);
});

it('keeps a replaced video during the retention period', async () => {
  const oldVideo = await publishVideo();
  await publishVideo({ 'video.mp4': createMp4(91) });

  await runAfter(REPLACED_FILE_RETENTION_MS - 1);

  expect(await isStored(oldVideo?.videoKey)).toBe(true);
});

it('keeps the subtitles, which only the source names', async () => {
  await publishVideo();

  await runAfter(REPLACED_FILE_RETENTION_MS);

  const keys = (await objectStorage.listObjects('content/themeVideos/tea/')).map(({ key }) => key);
  expect(keys.map((key) => path.extname(key)).sort()).toEqual(['.mp4', '.srt', '.vtt']);
});

it.each([
  ['a recording, which a review card may name', 'content/themeVideos/tea/word.m4a'],
  ['the upload of an item that was never published', 'content/themeVideos/draft/video.mp4'],
])('keeps %s', async (_description, key) => {
  await objectStorage.putObject(key, createMp4(1), 'video/mp4');
  await publishVideo();

  await runAfter(REPLACED_FILE_RETENTION_MS);

  expect(await isStored(key)).toBe(true);
});

it("keeps a draft's upload when a colleague publishes the item afterwards", async () => {
  const key = 'content/themeVideos/tea/draft.mp4';
  await publishVideo();
  await objectStorage.putObject(key, createMp4(1), 'video/mp4');
  await publishVideo({ 'video.mp4': createMp4(91) });

  await runAfter(REPLACED_FILE_RETENTION_MS);

  expect(await isStored(key)).toBe(true);
});

it('deletes a video that an earlier publication replaced', async () => {
  const oldestVideo = await publishVideo();
  await publishVideo({ 'video.mp4': createMp4(91) });
  await publishVideo({ 'video.mp4': createMp4(92) });

  await runAfter(REPLACED_FILE_RETENTION_MS);

  expect(await isStored(oldestVideo?.videoKey)).toBe(false);
});

it('replaces the video of a source that was stored without replacedKeys', async () => {
  const oldVideo = await publishVideo();
  const sourceReference = backend.dependencies.firestore.doc('contentSources/themeVideos_tea');
  await sourceReference.set({ sourceJson: (await sourceReference.get()).get('sourceJson') });
  await publishVideo({ 'video.mp4': createMp4(91) });

  await runAfter(REPLACED_FILE_RETENTION_MS);

  expect(await isStored(oldVideo?.videoKey)).toBe(false);
});

it('keeps a replaced video that was published again', async () => {
  await publishVideo();
  await publishVideo({ 'video.mp4': createMp4(91) });
  const restoredVideo = await publishVideo();

  await runAfter(REPLACED_FILE_RETENTION_MS);

  expect(await isStored(restoredVideo?.videoKey)).toBe(true);
});

it('keeps a replaced video that was uploaded again after the publication', async () => {
  const oldVideo = await publishVideo();
  await publishVideo({ 'video.mp4': createMp4(91) });
  const uploadTime = new Date(backend.getNow() + DAY_MS);
  utimesSync(path.join(backend.mediaDirectory, String(oldVideo?.videoKey)), uploadTime, uploadTime);

  await runAfter(REPLACED_FILE_RETENTION_MS);

  expect(await isStored(oldVideo?.videoKey)).toBe(true);
});
