import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Yields the results of `query` a page at a time. The caller may change or delete each page's documents. */
export async function* readPages(query: Query, pageSize = 300): AsyncGenerator<QueryDocumentSnapshot[]> {
  let { docs } = await query.limit(pageSize).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < pageSize) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(pageSize).get());
  }
}
