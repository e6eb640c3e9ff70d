import { z } from 'zod';

import { getFileExtension } from '@/domain/publishing/mediaField';

import { listMediaReferences } from './checkMediaKeys';

/** Pictures and audio stay, because learners' progress, review cards and test attempts hold their keys. */
const DELETABLE_EXTENSIONS = ['mp4', 'pdf', 'srt', 'vtt'];

/** `contentSources/{itemId}`. */
export const storedSourceSchema = z.object({
  sourceJson: z.string(),
  /** The deletable files that an earlier publication named and `sourceJson` does not. */
  replacedKeys: z.array(z.string()).default([]),
});
type StoredSource = z.infer<typeof storedSourceSchema>;

export function isDeletableKey(key: string): boolean {
  return DELETABLE_EXTENSIONS.includes(getFileExtension(key));
}

/** Returns the `replacedKeys` of an item once `sourceJson` has replaced `previous`. */
export function listReplacedKeys(previous: StoredSource | null, sourceJson: string): string[] {
  if (!previous) return [];
  const previousKeys = listMediaReferences(JSON.parse(previous.sourceJson), []).map(({ key }) => key);
  const formerKeys = new Set([...previous.replacedKeys, ...previousKeys.filter(isDeletableKey)]);
  return [...formerKeys].filter((key) => !sourceJson.includes(key));
}
