import type { Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { contentItemSchema } from '@/domain/publishing/contentItem';

import { parseDocument } from '../core/documents';
import type { PreparedContent } from './contentStore';
import {
  createIdInUseProblem,
  prepareContent,
  type ContentSubmission,
  type Preparation,
  type PreparationDependencies,
} from './prepareContent';

export const MAX_CONCURRENT_ITEMS = 8;

/** Validates and builds `submissions`, each alone and then against the others and the stored items. */
export async function prepareSubmissions(
  submissions: ContentSubmission[],
  dependencies: PreparationDependencies,
): Promise<Preparation[]> {
  const limit = pLimit(MAX_CONCURRENT_ITEMS);
  const preparations = await Promise.all(
    submissions.map((submission) => limit(() => prepareContent(submission, dependencies))),
  );
  const items = preparations.flatMap(({ content }) => (content ? [content.item] : []));

  async function checkUniqueness(preparation: Preparation): Promise<Preparation> {
    if (preparation.content === null) return preparation;
    const { item } = preparation.content;
    if (items.some((other) => other !== item && other.id === item.id)) {
      return { content: null, problems: [createIdInUseProblem(item.contentId)] };
    }
    const duplicate = await findDuplicate(dependencies.firestore, item, items);
    if (duplicate === undefined) return preparation;
    const message = {
      'zh-TW': `和「${duplicate.title}」重複了，請修改或先下架那一份。`,
      en: `"${duplicate.contentId}" already has "${item.uniqueKey}". Change or withdraw one of the two.`,
    };
    return { content: null, problems: [{ path: preparation.uniqueKeyPath, message }] };
  }

  return Promise.all(preparations.map((preparation) => limit(() => checkUniqueness(preparation))));
}

type PreparedItem = PreparedContent['item'];

/** A stored item counts unless it is withdrawn or `submittedItems` replace it. */
async function findDuplicate(firestore: Firestore, item: PreparedItem, submittedItems: PreparedItem[]) {
  if (item.uniqueKey === null) return undefined;
  const snapshot = await firestore.collection('contentItems').where('uniqueKey', '==', item.uniqueKey).get();
  const storedItems = snapshot.docs
    .map((document) => parseDocument(document, contentItemSchema))
    .filter(({ id, status }) => status !== 'withdrawn' && !submittedItems.some((other) => other.id === id));
  return [...submittedItems, ...storedItems].find(
    (other) => other !== item && other.uniqueKey === item.uniqueKey,
  );
}
