import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { deleteApp } from 'firebase-admin/app';
import { HttpsError, type CallableFunction, type CallableRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { createAccount, writeSubscription, type Account } from '@/dev/accounts/createAccount';
import type { AccountOptions } from '@/dev/accounts/testLogins';
import { createDevDependencies } from '@/dev/functions/createDevDependencies';
import { connectAdminSdk } from '@/dev/stack/connectAdminSdk';
import type { SubscriptionPreset } from '@/dev/subscription/subscriptionPresets';
import { AppError, appErrorCodeSchema } from '@/domain/AppError';
import type { Callable } from '@/domain/Callable';
import { SECOND_MS } from '@/domain/time/duration';
import type { FunctionDependencies } from '@/functions/src/core/FunctionDependencies';
import { createFunctions } from '@/functions/src/createFunctions';
import type { PushMessage } from '@/functions/src/push/PushSender';

import { createDocumentAccess } from './createDocumentAccess';
import { createProjectId, TEST_PORTS } from './testEmulators';

type TestCaller = Pick<Account, 'uid' | 'isEditor'> & { authenticatedAt?: number };

const errorDetailsSchema = z.object({ code: appErrorCodeSchema });

/** Copies `value` as the network would. */
function copyAsJson(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value ?? null));
}

/**
 * Runs the functions in the test's process, against a project of this test file's own on the Auth and
 * Firestore emulators. Call it once, at the top of the file. Data persists between the file's tests, so
 * each test creates its own users. The clock is frozen at the start of each test.
 */
export function setUpBackend(overrides: Partial<FunctionDependencies> = {}) {
  const { app, auth, firestore } = connectAdminSdk(createProjectId(), TEST_PORTS);
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'moonread-media-'));
  const sentPushes: PushMessage[] = [];
  let now = Date.now();

  const dependencies: FunctionDependencies = {
    ...createDevDependencies({
      auth,
      firestore,
      modelDirectory: path.resolve('functions/models'),
      media: { directory: mediaDirectory, baseUrl: 'http://media.test' },
      onPush: (message) => sentPushes.push(message),
    }),
    getNow: () => now,
    ...overrides,
  };
  const functions = createFunctions(dependencies);
  const functionsByName: Record<string, unknown> = functions;

  beforeEach(() => {
    now = Date.now();
    sentPushes.length = 0;
  });
  afterAll(async () => {
    await deleteApp(app);
    rmSync(mediaDirectory, { recursive: true });
  });

  /** Calls a function with any `data`. Rejects with the `AppError` that the app would receive. */
  async function callUnchecked(name: string, data: unknown, caller: TestCaller | null): Promise<unknown> {
    const callableFunction = functionsByName[name] as CallableFunction<unknown, Promise<unknown>> | undefined;
    if (!callableFunction) throw new Error(`createFunctions returns no function named "${name}".`);
    const token = caller && {
      editor: caller.isEditor,
      auth_time: (caller.authenticatedAt ?? now) / SECOND_MS,
    };
    const request = { data: copyAsJson(data), auth: caller ? { uid: caller.uid, token } : undefined };
    try {
      return copyAsJson(await callableFunction.run(request as unknown as CallableRequest));
    } catch (error) {
      if (!(error instanceof HttpsError)) throw error;
      throw new AppError(errorDetailsSchema.parse(error.details).code, error.message);
    }
  }

  return {
    ...createDocumentAccess(firestore),
    dependencies,
    functions,
    mediaDirectory,
    sentPushes,
    getNow: () => now,
    setNow(timestamp: number) {
      now = timestamp;
    },
    createUser: (options?: AccountOptions) => createAccount(dependencies, options),
    setSubscription: (uid: string, preset: SubscriptionPreset) =>
      writeSubscription(dependencies, uid, preset),
    callUnchecked,
    /** A null `caller` sends no ID token. */
    async call<Request extends z.ZodType, Response extends z.ZodType>(
      callable: Callable<Request, Response>,
      request: z.input<Request>,
      caller: TestCaller | null,
    ): Promise<z.output<Response>> {
      return callable.responseSchema.parse(await callUnchecked(callable.name, request, caller));
    },
    async runScheduled(scheduledFunction: ScheduleFunction): Promise<void> {
      await scheduledFunction.run({ scheduleTime: new Date(now).toISOString() });
    },
  };
}
