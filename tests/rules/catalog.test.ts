import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { where } from 'firebase/firestore';

import { setUpRules, type Role } from '@/tests/support/setUpRules';

const rules = setUpRules();

const CATALOG_COLLECTIONS = ['issues', 'lessons', 'themeVideos'];
const PAID_COLLECTIONS = ['lessonContents', 'themeVideoContents', 'ebookIssues', 'tutorPrompts'];
const EDITOR_COLLECTIONS = ['contentItems', 'contentSources', 'errorReports'];

async function readPublished(role: Role, collection: string) {
  await rules.writeDocument(`${collection}/a`, { isPublished: true });
  return rules.getClient(role).get(`${collection}/a`);
}

describe.each(CATALOG_COLLECTIONS)('%s', (collection) => {
  it.each<Role>(['owner', 'nonSubscriber', 'expiredUser'])('lets %s read', async (role) => {
    await assertSucceeds(readPublished(role, collection));
  });

  it('denies a signed-out read', async () => {
    await assertFails(readPublished('signedOut', collection));
  });
});

describe.each(PAID_COLLECTIONS)('%s', (collection) => {
  it('lets a subscriber read', async () => {
    await assertSucceeds(readPublished('owner', collection));
  });

  it.each<Role>(['nonSubscriber', 'expiredUser', 'signedOut'])('denies a read by %s', async (role) => {
    await assertFails(readPublished(role, collection));
  });
});

describe.each([...CATALOG_COLLECTIONS, ...PAID_COLLECTIONS])('publication in %s', (collection) => {
  it('hides an unpublished document from a subscriber', async () => {
    await rules.writeDocument(`${collection}/a`, { isPublished: false });
    await assertFails(rules.getClient('owner').get(`${collection}/a`));
  });

  it('allows only a query that asks for published documents', async () => {
    await assertSucceeds(rules.getClient('owner').list(collection, where('isPublished', '==', true)));
    await assertFails(rules.getClient('owner').list(collection));
  });
});

describe.each(EDITOR_COLLECTIONS)('%s', (collection) => {
  it('lets an editor read', async () => {
    await assertSucceeds(rules.getClient('editor').list(collection));
  });

  it.each<Role>(['owner', 'nonSubscriber', 'signedOut'])('denies a read by %s', async (role) => {
    await assertFails(readPublished(role, collection));
  });
});

describe.each([...CATALOG_COLLECTIONS, ...PAID_COLLECTIONS, ...EDITOR_COLLECTIONS])(
  'writing %s',
  (collection) => {
    it.each<Role>(['owner', 'editor'])('is denied to %s', async (role) => {
      await assertFails(rules.getClient(role).merge(`${collection}/a`, { isPublished: true }));
    });
  },
);

it('does not let a user reset their report count', async () => {
  await assertFails(rules.getClient('owner').merge('users/owner/reportUsage/2027-01-01', { reportCount: 0 }));
});
