import { contentItemSchema } from '@/domain/publishing/contentItem';
import {
  createContentUploadCallable,
  previewContentCallable,
  publishContentCallable,
  withdrawContentCallable,
} from '@/domain/publishing/publishingCallables';
import { DAY_MS } from '@/domain/time/duration';
import { createItemFiles, createThemeVideoJson } from '@/tests/support/contentFixtures';
import { setUpPublishing } from '@/tests/support/setUpPublishing';

const backend = setUpPublishing();
const editor = { uid: 'editor', isEditor: true };
const learner = { uid: 'learner', isEditor: false };
const ITEM_ID = 'themeVideos_tea';

const uploadRequest = {
  ownerCollection: 'issues' as const,
  contentId: 'march',
  fieldPath: ['lessons', 0, 'videoKey'],
  fileName: '第一課.MP4',
  byteCount: 1000,
};

/** Publishes a video, and returns the request that the back office would send after `edits` to it. */
async function createEditRequest(edits: object = {}) {
  await backend.publishFiles(createItemFiles('themeVideos/tea', createThemeVideoJson()));
  const item = contentItemSchema.parse(await backend.readDocument(`contentItems/${ITEM_ID}`));
  const storedSource = await backend.readDocument(`contentSources/${ITEM_ID}`);
  const source = { ...JSON.parse(String(storedSource?.sourceJson)), ...edits };
  return { kind: 'themeVideos', contentId: 'tea', publishAt: null, source, baseRevision: item.revision };
}

const readVideo = () => backend.readDocument('themeVideos/tea');

describe.each([
  ['previewContent', { kind: 'issues', contentId: 'a', publishAt: null, source: {} }, { kind: 'songs' }],
  [
    'publishContent',
    { kind: 'issues', contentId: 'a', publishAt: null, source: {}, baseRevision: null },
    { contentId: 'a/b' },
  ],
  ['withdrawContent', { itemId: ITEM_ID }, { itemId: '../users' }],
  ['createContentUpload', uploadRequest, { fieldPath: ['title'] }],
])('%s', (name, request, invalidFields) => {
  it('refuses a request without a token', async () => {
    await expect(backend.callUnchecked(name, request, null)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('refuses a user without the editor role', async () => {
    await expect(backend.callUnchecked(name, request, learner)).rejects.toMatchObject({
      code: 'accessDenied',
    });
  });

  it('refuses invalid input', async () => {
    await expect(backend.callUnchecked(name, { ...request, ...invalidFields }, editor)).rejects.toMatchObject(
      { code: 'invalidInput' },
    );
  });
});

describe('publishContent', () => {
  it('saves an edit to an item from the command line', async () => {
    await backend.call(publishContentCallable, await createEditRequest({ title: 'Milk Tea' }), editor);
    expect(await readVideo()).toMatchObject({ title: 'Milk Tea', isPublished: true });
  });

  it('returns each problem with the path of its field', async () => {
    const request = await createEditRequest({ explanations: [{ type: 'vocab', term: 'tea', note: '' }] });
    expect(await backend.call(publishContentCallable, request, editor)).toMatchObject({
      status: 'refused',
      problems: [{ path: ['explanations', 0, 'note'], message: { 'zh-TW': '這是必填欄位。' } }],
    });
  });

  it.each([
    ['in a public area', 'covers/themeVideos/tea/a.mp4', /must start with content\/themeVideos\/tea/],
    ['of another item', 'content/themeVideos/other/a.mp4', /must start with content\/themeVideos\/tea/],
    ['that was never uploaded', 'content/themeVideos/tea/a.mp4', /does not exist/],
  ])('refuses a video key %s', async (_description, videoKey, expectedMessage) => {
    expect(
      await backend.call(publishContentCallable, await createEditRequest({ videoKey }), editor),
    ).toMatchObject({
      problems: [{ path: ['videoKey'], message: { en: expect.stringMatching(expectedMessage) } }],
    });
  });

  it("does not overwrite another editor's revision", async () => {
    const request = await createEditRequest({ title: 'First' });
    await backend.call(publishContentCallable, request, editor);
    const staleRequest = { ...request, source: { ...request.source, title: 'Second' } };
    await expect(backend.call(publishContentCallable, staleRequest, editor)).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  it('accepts a repeated request', async () => {
    const request = await createEditRequest({ title: 'First' });
    await backend.call(publishContentCallable, request, editor);
    expect(await backend.call(publishContentCallable, request, editor)).toMatchObject({ status: 'saved' });
  });

  it('hides an item that is scheduled for later', async () => {
    const request = { ...(await createEditRequest()), publishAt: backend.getNow() + DAY_MS };
    await backend.call(publishContentCallable, request, editor);
    expect(await readVideo()).toMatchObject({ isPublished: false });
  });

  it('restores a withdrawn item', async () => {
    const request = await createEditRequest();
    await backend.call(withdrawContentCallable, { itemId: ITEM_ID }, editor);
    await backend.call(publishContentCallable, request, editor);
    expect(await readVideo()).toMatchObject({ isPublished: true });
  });
});

describe('previewContent', () => {
  it('returns the documents without writing them', async () => {
    const response = await backend.call(
      previewContentCallable,
      await createEditRequest({ title: 'Draft' }),
      editor,
    );
    expect(response).toMatchObject({
      documents: [{ data: { title: 'Draft' } }, { data: { title: 'Draft' } }],
    });
    expect(await readVideo()).toMatchObject({ title: 'Bubble Tea' });
  });
});

describe('withdrawContent', () => {
  it('hides the item for good, although its time has come', async () => {
    await createEditRequest();
    await backend.call(withdrawContentCallable, { itemId: ITEM_ID }, editor);
    await backend.runScheduled(backend.functions.publishDueContent);
    expect(await backend.readDocument('themeVideoContents/tea')).toMatchObject({ isPublished: false });
  });

  it('reports an unknown item', async () => {
    await expect(backend.call(withdrawContentCallable, { itemId: 'absent' }, editor)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('createContentUpload', () => {
  it.each([
    [['lessons', 0, 'videoKey'], 'content'],
    [['preview', 'videoKey'], 'previews'],
  ])('stores the field %j under %s/', async (fieldPath, area) => {
    const { key } = await backend.call(createContentUploadCallable, { ...uploadRequest, fieldPath }, editor);
    expect(key).toMatch(new RegExp(`^${area}/issues/march/[\\w-]+\\.mp4$`));
  });

  it.each([{ fileName: 'page.html' }, { byteCount: 0 }, { byteCount: 2_000_000_001 }])(
    'refuses the file %j',
    async (fields) => {
      await expect(
        backend.call(createContentUploadCallable, { ...uploadRequest, ...fields }, editor),
      ).rejects.toMatchObject({ code: 'invalidInput' });
    },
  );
});
