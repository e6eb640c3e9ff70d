import { createContext, use } from 'react';

import type { UserSession } from '@/services/session/openUserSession';

export const SessionContext = createContext<UserSession | null>(null);

export function useOptionalSession(): UserSession | null {
  return use(SessionContext);
}

/** Returns the signed-in user's session. Only screens behind sign-in may call it. */
export function useSession(): UserSession {
  const session = useOptionalSession();
  if (!session) throw new Error('useSession must be called in a screen that requires sign-in.');
  return session;
}
