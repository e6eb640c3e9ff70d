import { readFileSync } from 'node:fs';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { deleteApp } from 'firebase-admin/app';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  Timestamp,
  writeBatch,
  type QueryConstraint,
} from 'firebase/firestore';

import { LOOPBACK_HOST } from '@/dev/stack/addresses';
import { connectAdminSdk } from '@/dev/stack/connectAdminSdk';
import { createPresetSnapshot, type SubscriptionPreset } from '@/dev/subscription/subscriptionPresets';
import { buildSubscription } from '@/domain/subscription/subscription';
import { getDeletionMarkerPath } from '@/domain/sync/recordPaths';
import { mapTimestampFields, type DocumentData } from '@/domain/time/timestampFields';
import { buildUserProfile } from '@/functions/src/account/createUserProfile';

import { createDocumentAccess } from './createDocumentAccess';
import { createProjectId, TEST_PORTS } from './testEmulators';

/** Each signed-in role's uid is its name. */
const SUBSCRIPTION_BY_ROLE = {
  owner: 'smart',
  otherUser: 'smart',
  nonSubscriber: null,
  expiredUser: 'expired',
  editor: null,
} satisfies Record<string, SubscriptionPreset | null>;

export type Role = keyof typeof SUBSCRIPTION_BY_ROLE | 'signedOut';

function convertTimestamps(data: DocumentData): DocumentData {
  return mapTimestampFields(data, (value) =>
    typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  );
}

/** The requests that the app makes, with times in milliseconds. */
function createClient(context: RulesTestContext) {
  const firestore = context.firestore();
  return {
    firestore,
    get: (path: string) => getDoc(doc(firestore, path)),
    list: (path: string, ...constraints: QueryConstraint[]) =>
      getDocs(query(collection(firestore, path), ...constraints)),
    merge: (path: string, data: DocumentData) =>
      setDoc(doc(firestore, path), convertTimestamps(data), { merge: true }),
    delete: (path: string) => deleteDoc(doc(firestore, path)),
    deleteWithMarker: (path: string, deletedAt = Date.now()) =>
      writeBatch(firestore)
        .delete(doc(firestore, path))
        .set(doc(firestore, getDeletionMarkerPath(path)), convertTimestamps({ deletedAt }))
        .commit(),
  };
}

function buildRoleDocuments(now: number): Record<string, DocumentData> {
  const documents: Record<string, DocumentData> = {};
  for (const [uid, preset] of Object.entries(SUBSCRIPTION_BY_ROLE)) {
    documents[`users/${uid}`] = buildUserProfile(uid, 'zh-TW', now);
    if (preset)
      documents[`subscriptions/${uid}`] = buildSubscription(uid, createPresetSnapshot(preset, uid, now));
  }
  return documents;
}

/**
 * Loads firestore.rules into a project of this test file's own. Call it once, at the top of the file.
 * Each test starts with nothing but the profile and subscription of each role.
 */
export function setUpRules() {
  const projectId = createProjectId();
  const { app, firestore } = connectAdminSdk(projectId, TEST_PORTS);
  const documents = createDocumentAccess(firestore);
  const clients = new Map<Role, ReturnType<typeof createClient>>();
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs each denied write as a warning.
    setLogLevel('error');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules, host: LOOPBACK_HOST, port: TEST_PORTS.firestore },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await documents.writeDocuments(buildRoleDocuments(Date.now()));
  });
  afterAll(async () => {
    await environment.cleanup();
    await deleteApp(app);
  });

  function createContext(role: Role): RulesTestContext {
    if (role === 'signedOut') return environment.unauthenticatedContext();
    return environment.authenticatedContext(role, role === 'editor' ? { editor: true } : {});
  }

  return {
    ...documents,
    /** Returns a client that the rules apply to. */
    getClient(role: Role) {
      const client = clients.get(role) ?? createClient(createContext(role));
      clients.set(role, client);
      return client;
    },
  };
}
