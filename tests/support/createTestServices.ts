import type { z } from 'zod';
import { createStore } from 'zustand';

import { AppError } from '@/domain/AppError';
import type { Callable } from '@/domain/Callable';
import { getMediaUrlCallable } from '@/domain/media/getMediaUrlCallable';
import {
  getSubscriptionPath,
  type Subscription,
  type SubscriptionStatus,
} from '@/domain/subscription/subscription';
import { getProfilePath } from '@/domain/sync/recordPaths';
import { HOUR_MS } from '@/domain/time/duration';
import { getServerTimeCallable } from '@/domain/time/getServerTimeCallable';
import { createUserProfileCallable, type UserProfile } from '@/domain/user/userProfile';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';
import { createMediaStore } from '@/services/media/createMediaStore';
import type { SubscriptionService } from '@/services/subscription/SubscriptionService';

import { createProfile, createSubscription } from './accountFixtures';
import { createTestAuth, TEST_UID, TEST_USER } from './createTestAuth';
import { MemoryDatabase } from './MemoryDatabase';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';

export interface TestServicesOptions {
  isSignedIn?: boolean;
  /** Null for a user who has no profile yet. */
  profile?: Partial<UserProfile> | null;
  /** Defaults to an active subscription. Null for a user who never subscribed. */
  subscription?: Subscription | null;
  /** The server's documents by path. */
  documents?: Record<string, object>;
}

function createTestSubscriptionService() {
  const succeed = async (..._arguments: unknown[]): Promise<void> => undefined;
  return {
    getStatus: jest.fn(async (): Promise<SubscriptionStatus> => 'none'),
    getPrices: jest.fn(async () => ({ value: 'NT$199', smart: 'NT$299' })),
    startTrial: jest.fn(succeed),
    purchase: jest.fn(succeed),
    restore: jest.fn(async (): Promise<boolean> => false),
    manage: jest.fn(succeed),
    onEvent: jest.fn(() => () => undefined),
  } satisfies SubscriptionService;
}

/** Returns in-memory services, with the controls that a test needs to act as the server and the network. */
export function createTestServices(options: TestServicesOptions = {}) {
  const { isSignedIn = true, profile = {}, subscription = createSubscription(), documents = {} } = options;
  const database = new MemoryDatabase();
  database.set(getProfilePath(TEST_UID), profile && createProfile(profile));
  database.set(getSubscriptionPath(TEST_UID), subscription);
  Object.entries(documents).forEach(([path, data]) => database.set(path, data));

  let isServerReachable = true;
  const handlers = new Map<string, jest.Mock>();
  const functions: FunctionsClient = {
    async call({ name, requestSchema, responseSchema }, request) {
      if (!isServerReachable) throw new AppError('offline', `The server is unreachable for ${name}.`);
      const handler = handlers.get(name);
      if (!handler) throw new Error(`The test has no handler for ${name}; add one with handleCallable.`);
      return responseSchema.parse(await handler(requestSchema.parse(request)));
    },
  };

  /** Answers `callable` with `handler`, and returns the mock that records its requests. */
  function handleCallable<Request extends z.ZodType, Response extends z.ZodType>(
    callable: Callable<Request, Response>,
    handler: (request: z.output<Request>) => z.input<Response> | Promise<z.input<Response>>,
  ) {
    const mock = jest.fn(handler);
    handlers.set(callable.name, mock);
    return mock;
  }

  handleCallable(getServerTimeCallable, () => ({ now: Date.now() }));
  handleCallable(getMediaUrlCallable, ({ keys }) => ({
    grants: keys.map((key) => ({
      status: 'granted' as const,
      url: `https://media.test/${key}`,
      expiresAt: Date.now() + HOUR_MS,
    })),
  }));
  handleCallable(createUserProfileCallable, () => {
    const createdProfile = createProfile({ level: null, goal: null });
    database.set(getProfilePath(TEST_UID), createdProfile);
    return createdProfile;
  });

  const connectivity = createStore(() => ({ isOnline: true }));
  function setServerReachable(isReachable: boolean): void {
    isServerReachable = isReachable;
    database.setReachable(isReachable);
  }

  return {
    auth: createTestAuth(isSignedIn ? TEST_USER : null),
    connectivity,
    database,
    functions,
    keyValueStore: new MemoryKeyValueStore(),
    mediaStore: createMediaStore(functions),
    subscriptionService: createTestSubscriptionService(),
    handleCallable,
    setServerReachable,
    setOnline(isOnline: boolean): void {
      setServerReachable(isOnline);
      connectivity.setState({ isOnline });
    },
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
