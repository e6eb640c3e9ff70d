import { getServerTimeCallable } from '@/domain/time/getServerTimeCallable';
import { deleteAccountCallable, deleteRecordsCallable } from '@/domain/user/deletionCallables';
import { createUserProfileCallable } from '@/domain/user/userProfile';

import { createCallable } from '../core/createCallable';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { createUserProfile } from './createUserProfile';
import { deleteAccount } from './deleteAccount';
import { deleteRecords } from './deleteRecords';

export function createAccountFunctions(dependencies: FunctionDependencies) {
  return {
    createUserProfile: createCallable(createUserProfileCallable, ({ language }, { uid }) =>
      createUserProfile(dependencies, uid, language),
    ),
    deleteAccount: createCallable(deleteAccountCallable, async (_request, caller) => {
      await deleteAccount(dependencies, caller);
      return {};
    }),
    deleteRecords: createCallable(deleteRecordsCallable, async ({ collection }, { uid }) => ({
      deletedAt: await deleteRecords(dependencies, uid, collection),
    })),
    getServerTime: createCallable(getServerTimeCallable, async () => ({ now: dependencies.getNow() })),
  };
}
