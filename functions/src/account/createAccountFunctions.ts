import { getServerTimeCallable } from '@/domain/time/getServerTimeCallable';
import { createUserProfileCallable } from '@/domain/user/userProfile';

import { createCallable } from '../core/createCallable';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { createUserProfile } from './createUserProfile';

export function createAccountFunctions(dependencies: FunctionDependencies) {
  return {
    createUserProfile: createCallable(createUserProfileCallable, ({ language }, { uid }) =>
      createUserProfile(dependencies, uid, language),
    ),
    getServerTime: createCallable(getServerTimeCallable, async () => ({ now: dependencies.getNow() })),
  };
}
