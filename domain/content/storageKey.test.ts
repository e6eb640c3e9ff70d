import { formatContentKey, parseContentKey } from './storageKey';

it('parses the key that it formats', () => {
  const parts = { area: 'content', collection: 'issues', documentId: 'march', fileName: 'a1.mp4' } as const;
  expect(parseContentKey(formatContentKey(parts))).toEqual(parts);
});

it.each([
  'recordings/issues/march/a1.wav',
  'content/users/march/a1.mp4',
  'content/issues/march',
  'covers/issues/../a1.mp4',
  'covers/issues/march/a1.webp/extra',
])('refuses "%s"', (key) => {
  expect(parseContentKey(key)).toBeNull();
});
